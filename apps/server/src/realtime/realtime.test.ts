import { authApi } from '@social-gym/domain/account';
import { expect, test } from 'vitest';

import { TestSocket } from '../testing/socket';
import { useTestServer } from '../testing/use-test-server';

const server = useTestServer();

test('the handshake needs a token and a subscription', async () => {
  await expect(TestSocket.open(server.anonymous)).rejects.toThrow('401');
  await expect(TestSocket.open(await server.signUp({ subscription: 'none' }))).rejects.toThrow(
    '403',
  );
});

test('a bad frame gets an error that names the cause, and the socket stays open', async () => {
  const socket = await TestSocket.open(await server.signUp());
  socket.socket.send('not json');
  expect((await socket.waitFor(({ type }) => type === 'error')).data).toMatchObject({
    status: 400,
  });
  expect((await socket.ask('dance', {})).data).toMatchObject({ field: 'type' });
  expect((await socket.ask('watch', { topics: Array(201).fill('a') })).data).toMatchObject({
    message: 'Watch at most 200 topics.',
  });
  expect((await socket.ask('watch', { topics: ['a'] })).type).toBe('ack');
});

test('signing out closes the socket', async () => {
  const lifter = await server.signUp();
  const socket = await TestSocket.open(lifter);
  await lifter.call(authApi.logout);
  expect(await socket.closed).toBe(1008);
});
