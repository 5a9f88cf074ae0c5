import { accountApi, authApi, meApi } from '@social-gym/domain/account';
import { workoutApi } from '@social-gym/domain/history';
import { expect, test } from 'vitest';

import { execute, query, sql } from '../../db/sql';
import type { Feature } from '../../feature';
import { runCommand } from '../../testing/commands';
import { TEST_PASSWORD } from '../../testing/lifters';
import { TestSocket } from '../../testing/socket';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';
import { purgeDeletedAccounts } from './account.service';

const server = useTestServer();

const confirmed = { body: { password: TEST_PASSWORD } };

test('deletion without the right password changes nothing, and ends no session', async () => {
  const lifter = await server.signUp();
  expect((await lifter.refusal(accountApi.delete)).status).toBe(400);
  expect(await lifter.refusal(accountApi.delete, { body: {} })).toMatchObject({
    status: 400,
    field: 'password',
  });
  expect(await lifter.refusal(accountApi.delete, { body: { password: 'wrong' } })).toMatchObject({
    status: 403,
    code: 'wrong_password',
  });
  await lifter.call(meApi.get);
});

test('deletion hides the lifter and signs out every device before the purge runs', async () => {
  const [lifter, other] = [await server.signUp(), await server.signUp()];
  const params = { id: (await logWorkout(lifter, { squat: '100x5' }, { shared: true })).id };
  await other.call(workoutApi.get, { params });
  const socket = await TestSocket.open(lifter);
  await lifter.call(accountApi.delete, confirmed);

  const login = { body: { email: lifter.email, password: TEST_PASSWORD } };
  expect(await socket.closed).toBe(1008);
  expect((await other.refusal(workoutApi.get, { params })).status).toBe(404);
  expect((await lifter.refusal(meApi.get)).status).toBe(401);
  expect((await lifter.refusal(authApi.refresh, { body: lifter.tokens })).status).toBe(401);
  expect((await lifter.refusal(authApi.login, login)).status).toBe(401);
  await server.anonymous.call(authApi.register, login);
});

test('a banned lifter with no plan cannot edit the profile, but can delete the account', async () => {
  const lifter = await server.signUp({ subscription: 'none' });
  await execute(server.context.db, sql`update users set banned = true where id = ${lifter.id}`);

  expect(
    (await lifter.refusal(meApi.putProfile, { body: await lifter.call(meApi.get) })).code,
  ).toBe('banned');
  await lifter.call(accountApi.delete, confirmed);
});

test('a purge that fails is tried again, and holds up no other', async () => {
  const [stuck, next] = [await server.signUp(), await server.signUp()];
  for (const lifter of [stuck, next]) await lifter.call(accountApi.delete, confirmed);
  const left = () =>
    query(server.context.db, sql`select id from users where deleted_at is not null`);
  const failing: Feature = {
    reactions: {
      async purge(_context, _trx, { userId }) {
        if (userId === stuck.id) throw new Error('The bucket is away.');
      },
    },
  };

  const features = [failing, ...server.context.features];
  await expect(purgeDeletedAccounts({ ...server.context, features })).rejects.toThrow('bucket');
  expect(await left()).toEqual([{ id: stuck.id }]);
  await server.runJob('purge-accounts');
  expect(await left()).toEqual([]);
});

test('only the command makes a moderator, and it applies at once', async () => {
  const lifter = await server.signUp();
  const role = async () => (await lifter.call(meApi.get)).role;
  await lifter.fetch(meApi.patch, { body: { role: 'moderator' } });
  expect(await role()).toBe('lifter');

  await runCommand(server.context, 'moderator', lifter.email);
  expect(await role()).toBe('moderator');
  await runCommand(server.context, 'moderator', lifter.email, '--revoke');
  expect(await role()).toBe('lifter');
});
