import { aboutApi, accountApi, meApi, passkeyApi } from '@social-gym/domain/account';
import { MINUTE_MS } from '@social-gym/domain/time';
import { expect, test } from 'vitest';

import { readSettings } from '../../config/settings';
import { addTestPasskey, TestPasskey } from '../../testing/authenticator';
import { TestClient } from '../../testing/client';
import { useTestServer } from '../../testing/use-test-server';
import { relyingPartyAt } from './relying-party';

const SITE = 'https://gym.example';
const FINGERPRINT = Array(32).fill('AB').join(':');
const server = useTestServer({
  env: {
    PUBLIC_URL: SITE,
    APPLE_APP_ID: 'TEAM123456.app.socialgym',
    ANDROID_PACKAGE: 'app.socialgym',
    ANDROID_CERT_SHA256: FINGERPRINT,
  },
});

async function signUpWith(passkey: TestPasskey, email: string) {
  const options = await server.anonymous.call(passkeyApi.beginSignUp, { body: { email } });
  const { accessToken } = await server.anonymous.call(passkeyApi.signUp, {
    body: passkey.create(options),
  });
  return new TestClient(server.url, () => accessToken);
}
const answer = async (passkey: TestPasskey) =>
  passkey.get(await server.anonymous.call(passkeyApi.beginSignIn));
const proof = async (lifter: TestClient, passkey: TestPasskey) => ({
  passkey: passkey.get(await lifter.call(passkeyApi.beginProof)),
});
const signInStatus = async (body: unknown) =>
  (await server.anonymous.fetch(passkeyApi.signIn, { body })).status;

test('a passkey makes an account and signs in to it, once for each challenge', async () => {
  const passkey = new TestPasskey(SITE);
  await signUpWith(passkey, ' Key@Example.com');
  const body = await answer(passkey);
  const { accessToken } = await server.anonymous.call(passkeyApi.signIn, { body });

  expect((await new TestClient(server.url, () => accessToken).call(meApi.get)).email).toBe(
    'key@example.com',
  );
  expect(await signInStatus(body)).toBe(403);
  await expect(signUpWith(new TestPasskey(SITE), 'key@example.com')).rejects.toThrow('email_taken');
});

test('an answer that is late, damaged, or from another key or site is refused', async () => {
  const passkey = await addTestPasskey(await server.signUp(), SITE);
  expect(await signInStatus({ ...(await answer(new TestPasskey(SITE))), id: passkey.id })).toBe(
    403,
  );
  for (const part of ['clientDataJSON', 'authenticatorData', 'signature']) {
    const { id, response } = await answer(passkey);
    expect(await signInStatus({ id, response: { ...response, [part]: 'AAAA' } })).toBe(403);
  }
  const late = await answer(passkey);
  server.clock.advance(6 * MINUTE_MS);
  expect(await signInStatus(late)).toBe(403);
  passkey.origin = 'https://other.example';
  expect(await signInStatus(await answer(passkey))).toBe(403);
});

test('only the lifter’s own passkey, asked for as proof, confirms a change', async () => {
  const [lifter, other] = [await server.signUp(), await server.signUp()];
  const [own, others] = [await addTestPasskey(lifter, SITE), await addTestPasskey(other, SITE)];

  for (const body of [
    await proof(lifter, others),
    await proof(other, others),
    { passkey: await answer(own) },
  ]) {
    expect((await lifter.refusal(accountApi.delete, { body })).code).toBe('passkey_refused');
  }
  await lifter.call(passkeyApi.remove, { body: { id: others.id } });
  expect(await signInStatus(await answer(others))).toBe(200);
  await lifter.call(accountApi.delete, { body: await proof(lifter, own) });
  expect(await signInStatus(await answer(own))).toBe(403);
});

test('an account keeps its last way in, even when two removals race', async () => {
  const [first, second] = [new TestPasskey(SITE), new TestPasskey(SITE)];
  const lifter = await signUpWith(first, 'two-keys@example.com');
  const options = await lifter.call(passkeyApi.beginAdd, { body: await proof(lifter, first) });
  await lifter.call(passkeyApi.add, { body: second.create(options) });

  const removals = await Promise.all(
    [first, second].map(({ id }) => lifter.fetch(passkeyApi.remove, { body: { id } })),
  );
  expect(removals.map(({ status }) => status).sort()).toEqual([204, 409]);

  const kept = removals[0]!.ok ? second : first;
  await lifter.call(accountApi.changePassword, {
    body: { ...(await proof(lifter, kept)), newPassword: 'a first password' },
  });
  await lifter.call(passkeyApi.remove, { body: { id: kept.id } });
  expect(await lifter.call(accountApi.signInMethods)).toEqual({ hasPassword: true, passkeys: [] });
});

test('the settings let the iOS and Android apps use the site’s passkeys', async () => {
  const read = async (name: string) => (await fetch(`${server.url}/.well-known/${name}`)).json();
  expect(await read('apple-app-site-association')).toEqual({
    webcredentials: { apps: ['TEAM123456.app.socialgym'] },
  });
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'app.socialgym', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
  expect((await server.anonymous.call(aboutApi.get)).passkeys).toEqual({
    origin: SITE,
    platforms: ['web', 'ios', 'android'],
  });

  const onAndroid = await addTestPasskey(
    await server.signUp(),
    `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`,
  );
  expect(await signInStatus(await answer(onAndroid))).toBe(200);
});

test.each([
  [undefined, 'http://localhost:3000', true],
  [undefined, 'http://127.0.0.1:3000', false],
  [undefined, 'https://any-host.example', false],
  [undefined, 'http://', false],
  ['http://gym.example', 'http://gym.example', false],
  ['https://192.0.2.1', 'https://192.0.2.1', false],
  [SITE, SITE, true],
])('with PUBLIC_URL %s, passkeys at %s: %s', (PUBLIC_URL, origin, work) => {
  expect(relyingPartyAt(readSettings({ PUBLIC_URL }), origin) !== null).toBe(work);
});
