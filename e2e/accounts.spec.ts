import type { Page, Route } from '@playwright/test';
import { authApi, meApi } from '@social-gym/domain/account';
import { DAY_MS } from '@social-gym/domain/time';

import { createResetLink } from '../apps/server/src/modules/auth/reset.service';
import { TEST_PASSWORD } from '../apps/server/src/testing/lifters';
import { logWorkout } from '../apps/server/src/testing/workouts';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/workout';

const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });

async function addAuthenticator(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    recognisesOwner: (isUserVerified: boolean) =>
      devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
  };
}

async function fillProfile(page: Page, name: string) {
  await field(page, 'Display name').fill(name);
  await field(page, 'Birth date').fill('1999-03-01');
  await page.getByRole('radio', { name: 'Female' }).click();
  await field(page, 'Bodyweight').fill('143,5');
  await page.getByRole('radio', { name: 'lb' }).click();
  await button(page, 'Continue').click();
}

test('a new lifter goes from Welcome to a first workout', async ({ server, openApp }) => {
  await server.signUp({ handle: 'early_bird' });
  const page = await openApp(null, '/', { timezoneId: 'America/New_York' });
  await field(page, 'E-mail').fill(' New.Lifter@Example.com ');
  await field(page, 'Password').fill('too short');
  await button(page, 'Sign in').click();
  await expect(page.getByText('The e-mail or the password is wrong.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'I’m new here' }).click();
  await button(page, 'Create account').click();
  await expect(page.getByText('Password must be at least 10 characters.')).toBeVisible();
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Create account').click();

  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveCount(5);
  await expectAccessible(page);
  await fillProfile(page, 'Éarly Bird');
  await expect(page.getByText('This handle is taken.')).toBeVisible();
  await field(page, 'Handle').fill('Night_Owl');
  await button(page, 'Continue').click();

  await expect(page.getByText('takes no money')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start 7-day free trial').click();
  await button(page, 'Start empty workout').click();
  await expect(button(page, 'Finish')).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByText('143.5 lb')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /@night_owl/ }).click();
  await expect(field(page, 'Birth date')).toHaveValue('1999-03-01');
});

test('the smallest phone shows the main action of Welcome and the Paywall', async ({
  server,
  openApp,
}) => {
  const small = { viewport: { width: 320, height: 568 } };
  const welcome = await openApp(null, '/', small);
  await expect(button(welcome, 'Sign in')).toBeInViewport({ ratio: 1 });
  const paywall = await openApp(await server.signUp({ subscription: 'none' }), '/paywall', small);
  await expect(button(paywall, 'Start 7-day free trial')).toBeInViewport({ ratio: 1 });
});

test('Settings shows a choice at once, takes back one that fails, and guards an edit', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp(), '/settings', { serviceWorkers: 'block' });
  const pounds = page.getByRole('radio', { name: 'lb' });
  await expect(pounds).not.toBeChecked();
  const held: Route[] = [];
  await page.route('**/api/me', (route) =>
    route.request().method() === 'PATCH' ? held.push(route) : route.continue(),
  );
  await pounds.click();
  await expect(pounds).toBeChecked();
  await expect.poll(() => held.length).toBe(1);
  await held[0]!.abort();
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();
  await expect(pounds).not.toBeChecked();
  await page.unrouteAll();

  await page.getByRole('button', { name: /Test lifter/ }).click();
  await field(page, 'Display name').fill('Renamed');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Renamed/ })).toBeVisible();
});

test('a passkey signs up, signs in, is kept as the last way in, and deletes', async ({
  openApp,
}) => {
  const page = await openApp();
  const device = await addAuthenticator(page);
  await page.getByRole('radio', { name: 'I’m new here' }).click();
  await field(page, 'E-mail').fill('passkey@example.com');
  await button(page, 'Use a passkey instead').click();
  await fillProfile(page, 'Key Holder');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();

  await device.recognisesOwner(false);
  await button(page, 'Use a passkey').click();
  await expect(page.getByText('The passkey prompt was closed')).toBeVisible();
  await device.recognisesOwner(true);
  await button(page, 'Use a passkey').click();
  await expect(page.getByRole('tab', { name: 'Log' })).toBeVisible();

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Password and passkeys' }).click();
  await button(page, 'Remove passkey 1').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('your only way to sign in')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Delete account').click();
  await button(page, 'Confirm with a passkey').click();
  await button(page, 'Use a passkey').click();
  await expect(page.getByText('This passkey was not accepted.')).toBeVisible();
});

test('Settings add a passkey, change the password and remove the passkey', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp();
  const page = await openApp(lifter, '/settings/sign-in');
  await addAuthenticator(page);
  await button(page, 'Add a passkey').click();
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await button(page, 'Confirm').click();
  await expect(page.getByText('Not used yet')).toBeVisible();

  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Change password').click();
  await button(page, 'Confirm with a passkey').click();
  await expect(page.getByText('Password saved.')).toBeVisible();
  await server.anonymous.call(authApi.login, {
    body: { email: lifter.email, password: 'a brand new password' },
  });

  await button(page, 'Remove passkey 1').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('A passkey signs you in')).toBeVisible();
});

test('a reset link sets a password once and signs other devices out', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp();
  const otherDevice = await openApp(lifter);
  const page = await openApp();
  await button(page, 'Forgot password?').click();
  await expect(page.getByText('Ask its operator for a reset link')).toBeVisible();

  const { pathname, search } = new URL(await createResetLink(server.context, lifter.id));
  const useLink = async () => {
    await page.goto(pathname + search);
    await field(page, 'New password').fill('a brand new password');
    await button(page, 'Save password').click();
  };
  await useLink();
  await expect(page.getByRole('tab', { name: 'Log' })).toBeVisible();
  await otherDevice.reload();
  await expect(button(otherDevice, 'Sign in')).toBeVisible();
  await useLink();
  await expect(page.getByText('This link has expired or was used.')).toBeVisible();
});

test('deletion needs the right password, and leaves nothing on the device', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp();
  await logWorkout(lifter, { squat: '100x5' });
  const page = await openApp(lifter, '/settings');
  const storedKeys = () =>
    page.evaluate(async (id) => {
      const done = <Result>(request: IDBRequest<Result>) =>
        new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const keys = Object.keys(localStorage);
      for (const { name } of await indexedDB.databases()) {
        const database = await done(indexedDB.open(name!));
        for (const store of Array.from(database.objectStoreNames)) {
          keys.push(
            ...(await done(database.transaction(store).objectStore(store).getAllKeys())).map(
              String,
            ),
          );
        }
      }
      return keys.filter((key) => key.includes(id));
    }, lifter.id);

  await button(page, 'Delete account').click();
  await field(page, 'Current password').fill('not my password');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('This password is wrong.')).toBeVisible();
  expect(await storedKeys()).not.toEqual([]);

  await field(page, 'Current password').fill(TEST_PASSWORD);
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await lifter.refusal(meApi.get)).status).toBe(401);
  expect(await storedKeys()).toEqual([]);
});

test('check 12: after the trial, Leaderboard shows the Paywall and history stays', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp({ subscription: 'trial' });
  await logWorkout(lifter, { 'bench-press': '80x5' }, { name: 'Push day' });
  const page = await openApp(lifter);
  await expect(button(page, 'Start empty workout')).toBeVisible();

  // Only the server's clock moves, so the app learns of the lapse from a refusal.
  server.clock.advance(8 * DAY_MS);
  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await page.getByRole('button', { name: 'View your history' }).click();
  await expect(page.getByText('Push day').filter({ visible: true })).toBeVisible();

  await page.goBack();
  await button(page, 'Restore').click();
  await expect(page.getByText('no trial or plan to restore')).toBeVisible();
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('heading', { name: 'Leaderboard' })).toBeVisible();
});
