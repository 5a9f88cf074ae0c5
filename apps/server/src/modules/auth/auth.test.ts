import { aboutApi, accountApi, authApi, meApi, type Tokens } from '@social-gym/domain/account';
import { DAY_MS, MINUTE_MS } from '@social-gym/domain/time';
import { describe, expect, test } from 'vitest';

import { TestClient } from '../../testing/client';
import { TEST_PASSWORD } from '../../testing/lifters';
import { TestSocket } from '../../testing/socket';
import { useTestServer } from '../../testing/use-test-server';

const server = useTestServer();

const deviceWith = ({ accessToken }: Tokens) => new TestClient(server.url, () => accessToken);
const login = (email: string, password = TEST_PASSWORD) =>
  server.anonymous.call(authApi.login, { body: { email, password } });
const refusedLogin = (email: string, password: string) =>
  server.anonymous.refusal(authApi.login, { body: { email, password } });
const refresh = (body: Tokens) => server.anonymous.call(authApi.refresh, { body });
const refusedRefresh = (body: Partial<Tokens>) =>
  server.anonymous.refusal(authApi.refresh, { body });

describe('signing up and in', () => {
  test('an e-mail ignores letter case and outer spaces', async () => {
    const body = { email: ' Mixed.Case@Example.com ', password: TEST_PASSWORD };
    await server.anonymous.call(authApi.register, { body });

    const device = deviceWith(await login('MIXED.case@example.COM\t'));
    expect(await device.call(meApi.get)).toMatchObject({
      email: 'mixed.case@example.com',
      handle: null,
    });
    expect(
      await server.anonymous.refusal(authApi.register, {
        body: { ...body, email: 'mixed.case@example.com' },
      }),
    ).toMatchObject({ status: 409, field: 'email' });
  });

  test.each(['123456789', '💪'.repeat(9), 'a'.repeat(73), 'é'.repeat(37)])(
    'the password %s is refused',
    async (password) => {
      const body = { email: 'refused@example.com', password };
      expect(await server.anonymous.refusal(authApi.register, { body })).toMatchObject({
        status: 400,
        field: 'password',
      });
    },
  );

  test('a password of 72 bytes works, and nothing may follow it', async () => {
    const body = { email: 'long@example.com', password: 'é'.repeat(36) };
    await server.anonymous.call(authApi.register, { body });

    await login(body.email, body.password);
    expect((await refusedLogin(body.email, `${body.password}x`)).status).toBe(401);
  });

  test('a refusal does not tell whether the account exists', async () => {
    const wrongPassword = await refusedLogin((await server.signUp()).email, 'not the password');
    expect(wrongPassword.status).toBe(401);
    expect(await refusedLogin('nobody@example.com', 'not the password')).toEqual(wrongPassword);
  });

  test('with no mail server, a forgotten password is left to the operator', async () => {
    expect(await server.anonymous.call(aboutApi.get)).toMatchObject({
      sendsMail: false,
      contact: null,
    });
    expect(
      await server.anonymous.refusal(authApi.forgotPassword, { body: { email: 'a@example.com' } }),
    ).toMatchObject({ code: 'no_mail' });
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and a refresh gives another', async () => {
    const { tokens } = await server.signUp();
    server.clock.advance(16 * MINUTE_MS);

    expect((await deviceWith(tokens).refusal(meApi.get)).status).toBe(401);
    await deviceWith(await refresh(tokens)).call(meApi.get);
  });

  test('a refresh whose reply was lost can be asked for again', async () => {
    const { tokens } = await server.signUp();
    const lost = await refresh(tokens);
    const received = await refresh(tokens);

    expect(received.refreshToken).toBe(lost.refreshToken);
    await deviceWith(await refresh(received)).call(meApi.get);
  });

  test('a token used after its successor signs that device out, and no other', async () => {
    const lifter = await server.signUp();
    const first = await login(lifter.email);
    const third = await refresh(await refresh(first));

    expect((await refusedRefresh(first)).status).toBe(401);
    expect((await refusedRefresh(third)).status).toBe(401);
    expect((await deviceWith(third).refusal(meApi.get)).status).toBe(401);
    await lifter.call(meApi.get);
  });

  test('a damaged token is refused without ending the session', async () => {
    const { tokens } = await server.signUp();
    for (const refreshToken of [
      '',
      '..',
      tokens.accessToken,
      tokens.refreshToken.replace('.0.', '.7.'),
    ]) {
      expect((await refusedRefresh({ refreshToken })).status).toBe(401);
    }
    await refresh(tokens);
  });

  test('the sweep ends sessions that were idle for a year', async () => {
    const [idle, active] = [await server.signUp(), await server.signUp()];
    server.clock.advance(300 * DAY_MS);
    const renewed = await refresh(active.tokens);
    server.clock.advance(66 * DAY_MS);
    await server.runJob('sweep-sign-ins');

    expect((await refusedRefresh(idle.tokens)).status).toBe(401);
    await refresh(renewed);
  });
});

test('changing the password needs the old one, and signs out the other devices', async () => {
  const lifter = await server.signUp();
  const other = deviceWith(await login(lifter.email));
  const socket = await TestSocket.open(other);
  const newPassword = 'a brand new password';
  expect(await lifter.refusal(accountApi.changePassword, { body: { newPassword } })).toMatchObject({
    field: 'password',
  });
  expect(
    await lifter.refusal(accountApi.changePassword, { body: { newPassword, password: 'wrong' } }),
  ).toMatchObject({ status: 403 });

  await lifter.call(accountApi.changePassword, { body: { newPassword, password: TEST_PASSWORD } });
  expect(await socket.closed).toBe(1008);
  expect((await other.refusal(meApi.get)).status).toBe(401);
  expect((await refusedLogin(lifter.email, TEST_PASSWORD)).status).toBe(401);
  await lifter.call(meApi.get);
  await login(lifter.email, newPassword);
});
