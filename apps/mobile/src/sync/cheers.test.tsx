import { cheerApi } from '@social-gym/domain/reactions';
import { act, screen, userEvent } from '@testing-library/react-native';

import { ReactionBar } from '@/components/reactions/ReactionBar';
import { newDevice, renderScreen, restartDevice } from '@/testing/device';
import { refusal } from '@/testing/fake-server';

import { setCheer } from './cheers';
import { syncNow } from './lifecycle';
import { useOutbox } from './outbox';

jest.mock('expo-router', () => ({ router: {} }));

const target = { type: 'post', id: 'post-00001' } as const;
const bar = (
  <ReactionBar target={target} reactions={{ cheerCount: 2, commentCount: 0, cheered: false }} />
);
const unsent = () => useOutbox.getState().items;

async function deviceWithPost() {
  const server = await newDevice();
  const fans = new Set(['first', 'second']);
  server.on(cheerApi.put, () => ({ count: fans.add('me').size }));
  server.on(cheerApi.delete, () => (fans.delete('me'), { count: fans.size }));
  return { server, fans };
}

test('a cheer whose reply is lost shows and counts once', async () => {
  const { server, fans } = await deviceWithPost();
  server.fateOf = () => 'reply-lost';
  await renderScreen(bar);
  await userEvent.press(screen.getByRole('button', { name: 'Cheer, 2 cheers' }));
  await act(syncNow);
  expect([fans.size, unsent().length]).toEqual([3, 1]);
  expect(screen.getByRole('button', { name: 'Cheered, 3 cheers' })).toBeOnTheScreen();

  server.fateOf = () => 'delivered';
  await act(syncNow);
  expect([fans.size, unsent().length]).toEqual([3, 0]);
  expect(screen.getByRole('button', { name: 'Cheered, 3 cheers' })).toBeOnTheScreen();
});

test.each([
  [[true, false, true], 'Cheered, 3 cheers', 3],
  [[true, false], 'Cheer, 2 cheers', 2],
])('offline taps %j survive a restart, and the last one stands', async (taps, name, total) => {
  const { server, fans } = await deviceWithPost();
  server.fateOf = () => 'unreachable';
  for (const cheered of taps) await setCheer(target, cheered);
  await restartDevice();
  await renderScreen(bar);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();

  server.fateOf = () => 'delivered';
  await act(syncNow);
  expect([fans.size, unsent().length]).toEqual([total, 0]);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a cheer for a post that has gone is dropped, not parked', async () => {
  const server = await newDevice();
  server.on(cheerApi.put, () => {
    throw refusal(404, 'not_found');
  });
  await setCheer(target, true);
  await syncNow();

  expect(server.calls).toContain('PUT /cheers/post/post-00001');
  expect(unsent()).toEqual([]);
});
