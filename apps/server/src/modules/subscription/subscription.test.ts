import { meApi } from '@social-gym/domain/account';
import { subscriptionApi } from '@social-gym/domain/subscription';
import { DAY_MS, MINUTE_MS } from '@social-gym/domain/time';
import { expect, test } from 'vitest';

import type { TestClient } from '../../testing/client';
import { runCommand } from '../../testing/commands';
import { TestSocket } from '../../testing/socket';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';

const server = useTestServer();

const monthly = { body: { plan: 'monthly' } } as const;
const statusOf = async (lifter: TestClient) => (await lifter.call(meApi.get)).subscription?.status;
const logNow = (lifter: TestClient, minutesLater = 0) => {
  const startedAt = new Date(
    server.context.now().getTime() + minutesLater * MINUTE_MS,
  ).toISOString();
  return logWorkout(lifter, { squat: '100x5' }, { startedAt, finishedAt: startedAt });
};

test('one trial of 7 days, with no grace, however many devices ask at once', async () => {
  const lifter = await server.signUp({ subscription: 'none' });
  const asks = await Promise.all(
    [1, 2, 3].map(() => lifter.fetch(subscriptionApi.startTrial, monthly)),
  );
  expect(asks.map(({ status }) => status).sort()).toEqual([200, 409, 409]);

  server.clock.advance(7 * DAY_MS - 5 * MINUTE_MS);
  expect(await statusOf(lifter)).toBe('trial');
  server.clock.advance(5 * MINUTE_MS);
  expect(await statusOf(lifter)).toBe('expired');
  expect((await lifter.refusal(subscriptionApi.startTrial, monthly)).code).toBe('trial_used');
});

test('a plan runs, has 3 days of grace, expires, and can be taken again', async () => {
  const lifter = await server.signUp({ subscription: 'none' });
  await lifter.call(subscriptionApi.purchase, monthly);
  const statuses = [];
  for (const days of [29, 1, 2, 1]) {
    server.clock.advance(days * DAY_MS);
    statuses.push(await statusOf(lifter));
  }
  expect(statuses).toEqual(['active', 'grace', 'grace', 'expired']);
  await expect(logNow(lifter)).rejects.toThrow('subscription_expired');
  await logNow(lifter, -24 * 60);

  expect((await lifter.call(subscriptionApi.purchase, monthly)).status).toBe('active');
  await logNow(lifter);
});

test('a purchase keeps the rest of the trial, and its replay adds nothing', async () => {
  server.clock.set('2027-01-01T12:00:00Z');
  const lifter = await server.signUp({ subscription: 'trial' });
  const bought = await lifter.call(subscriptionApi.purchase, monthly);

  expect(bought.expiresAt).toMatch(/^2027-02-07T12/);
  expect(await lifter.call(subscriptionApi.purchase, monthly)).toEqual(bought);
});

test.each(['trial', 'active', 'grace', 'expired'])('the command sets %s', async (status) => {
  const lifter = await server.signUp({ subscription: 'none' });
  await runCommand(server.context, 'subscription', lifter.email.toUpperCase(), status);
  expect(await statusOf(lifter)).toBe(status);
});

test('expiring a trial by command ends it there and then', async () => {
  const lifter = await server.signUp({ subscription: 'trial' });
  const socket = await TestSocket.open(lifter);
  server.clock.advance(DAY_MS);
  await expect(runCommand(server.context, 'subscription', lifter.email, 'gold')).rejects.toThrow(
    'trial, active, grace, expired',
  );
  await runCommand(server.context, 'subscription', lifter.email, 'expired');

  expect(await socket.closed).toBe(1008);
  await expect(logNow(lifter)).rejects.toThrow('subscription_expired');
  await logNow(lifter, -60);
});
