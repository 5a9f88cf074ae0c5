import { accountApi } from '@social-gym/domain/account';
import { DAY_MS, MINUTE_MS } from '@social-gym/domain/time';
import { expect, test } from 'vitest';

import { query, sql } from '../../db/sql';
import { TEST_PASSWORD } from '../../testing/lifters';
import { useTestServer } from '../../testing/use-test-server';
import { LIMITS, throttle } from './throttle';

const server = useTestServer({ env: { RATE_LIMITS: 'on', TRUSTED_PROXIES: '1' } });

const [GYM, HOME, CAFE] = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

/** The status of a sign-in that our proxy says came from this address. */
async function signInFrom(address: string, email: string, password = TEST_PASSWORD) {
  const response = await fetch(`${server.url}/api/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
    body: JSON.stringify({ email, password }),
  });
  return response.status;
}

const times = <Result>(count: number, work: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));

test('a burst gets ten guesses, and holds up only that account, there, for five minutes', async () => {
  const [owner, neighbour] = [await server.signUp(), await server.signUp()];
  const statuses = await times(25, () => signInFrom(GYM, owner.email, 'a guess'));

  expect(statuses.filter((status) => status === 401)).toHaveLength(10);
  expect(await signInFrom(GYM, owner.email)).toBe(429);
  expect(await signInFrom(GYM, neighbour.email)).toBe(200);
  expect(await signInFrom(HOME, owner.email)).toBe(200);
  server.clock.advance(5 * MINUTE_MS);
  expect(await signInFrom(GYM, owner.email)).toBe(200);
});

test('guesses from many addresses are capped, but not where the owner has signed in', async () => {
  const { email } = await server.signUp();
  await signInFrom(HOME, email);
  await times(LIMITS.guessesAtAccount.attempts, (n) =>
    signInFrom(`198.51.100.${n}`, email, 'a guess'),
  );

  expect(await signInFrom(CAFE, email)).toBe(429);
  expect(await signInFrom(HOME, email)).toBe(200);
  server.clock.advance(15 * MINUTE_MS);
  expect(await signInFrom(CAFE, email)).toBe(200);
});

test('only wrong passwords count against an address, so a whole gym gets through', async () => {
  const address = '192.0.2.4';
  const lifters = await times(4, () => server.signUp());
  await times(LIMITS.guessesFromAddress.attempts - 1, () =>
    throttle(server.context, ['guessesFromAddress', address]),
  );

  for (const { email } of lifters.slice(1)) expect(await signInFrom(address, email)).toBe(200);
  expect(await signInFrom(address, 'nobody@example.com')).toBe(401);
  expect(await signInFrom(address, lifters[0]!.email)).toBe(429);
});

test('a signed-in device cannot guess the password either', async () => {
  const lifter = await server.signUp();
  const guess = () => lifter.refusal(accountApi.delete, { body: { password: 'a guess' } });
  await times(LIMITS.guessesInSession.attempts, guess);

  expect(await guess()).toMatchObject({
    status: 429,
    message: 'Too many attempts. Try again in 15 min.',
  });
});

test('with RATE_LIMITS=off nothing is refused', async () => {
  const context = {
    ...server.context,
    settings: { ...server.context.settings, RATE_LIMITS: 'off' as const },
  };
  await expect(
    times(20, () => throttle(context, ['resetsOfAccount', 'a@example.com'])),
  ).resolves.toHaveLength(20);
});

test('the sweep removes what has expired', async () => {
  const leftovers = () =>
    query(
      server.context.db,
      sql`select key from throttles union all select key from known_addresses`,
    );
  await signInFrom(HOME, (await server.signUp()).email);
  await server.runJob('sweep-sign-ins');
  expect(await leftovers()).not.toEqual([]);

  server.clock.advance(91 * DAY_MS);
  await server.runJob('sweep-sign-ins');
  expect(await leftovers()).toEqual([]);
});
