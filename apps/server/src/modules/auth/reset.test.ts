import { accountApi, authApi, meApi } from '@social-gym/domain/account';
import { MINUTE_MS } from '@social-gym/domain/time';
import { afterAll, expect, test, vi } from 'vitest';

import { addTestPasskey } from '../../testing/authenticator';
import { TestClient } from '../../testing/client';
import { runCommand } from '../../testing/commands';
import { openMailbox } from '../../testing/mailbox';
import { TestSocket } from '../../testing/socket';
import { useTestServer } from '../../testing/use-test-server';

const PUBLIC_URL = 'https://gym.example';
const mailbox = await openMailbox();
afterAll(mailbox.close);
const server = useTestServer({ env: { SMTP_URL: mailbox.url, PUBLIC_URL, RATE_LIMITS: 'on' } });

const password = 'a brand new password';
const tokenIn = (text: string) =>
  /^https:\/\/gym\.example\/reset-password\?token=(\S+)$/m.exec(text)![1]!;
const printedToken = async (email: string) =>
  tokenIn(await runCommand(server.context, 'reset-link', email));
const forget = (email: string) =>
  server.anonymous.fetch(authApi.forgotPassword, { body: { email } });
const reset = (token: string) =>
  server.anonymous.call(authApi.resetPassword, { body: { token, password } });
const refusedReset = (token: string) =>
  server.anonymous.refusal(authApi.resetPassword, { body: { token, password } });

test('a link to PUBLIC_URL is mailed to an account, and a stranger gets the same answer', async () => {
  const { email } = await server.signUp();
  expect((await forget('nobody@example.com')).status).toBe(204);
  expect((await forget(` ${email.toUpperCase()}`)).status).toBe(204);

  await vi.waitFor(() => expect(mailbox.mails.map(({ to }) => to)).toEqual([email]), 20_000);
  await reset(tokenIn(mailbox.mails[0]!.text));
  await server.anonymous.call(authApi.login, { body: { email, password } });
});

test('a reset ends every other way in: sessions, sockets, passkeys and links', async () => {
  const lifter = await server.signUp();
  await addTestPasskey(lifter, PUBLIC_URL);
  const socket = await TestSocket.open(lifter);
  const [used, spare] = [await printedToken(lifter.email), await printedToken(lifter.email)];
  const { accessToken } = await reset(used);

  expect(await socket.closed).toBe(1008);
  expect((await lifter.refusal(meApi.get)).status).toBe(401);
  expect((await refusedReset(used)).code).toBe('link_expired');
  expect((await refusedReset(spare)).code).toBe('link_expired');
  expect(
    await new TestClient(server.url, () => accessToken).call(accountApi.signInMethods),
  ).toEqual({ hasPassword: true, passkeys: [] });
});

test('a link outlasts a refused password, but not an hour', async () => {
  const [token, late] = [
    await printedToken((await server.signUp()).email),
    await printedToken((await server.signUp()).email),
  ];
  await server.anonymous.refusal(authApi.resetPassword, { body: { token, password: 'short' } });
  await reset(token);

  server.clock.advance(60 * MINUTE_MS);
  expect((await refusedReset(late)).code).toBe('link_expired');
});

test('an address cannot be flooded with links', async () => {
  for (let sent = 0; sent < 5; sent += 1) await forget('flooded@example.com');
  expect((await forget('flooded@example.com')).status).toBe(429);
});

test('the command names an address that has no account', async () => {
  await expect(printedToken('typo@example.com')).rejects.toThrow(
    'No account has the e-mail typo@example.com.',
  );
});
