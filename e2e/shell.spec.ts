import { expect, test } from './support/fixtures';
import { goOffline } from './support/session';

test('the app starts signed in with no network', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp());
  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('tab')).toHaveText([/Log/, /Feed/, /Wall/, /Leaderboard/, /Profile/]);
});

test('a second tab takes over from the first', async ({ server, openApp }) => {
  const first = await openApp(await server.signUp());
  const second = await first.context().newPage();
  await second.goto('/');

  await expect(first.getByText('Social Gym is open in another tab')).toBeVisible();
  await expect(second.getByRole('tab', { name: 'Log' })).toBeVisible();
});

test('an unknown address leads back to the log', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp(), '/no/such/screen');
  await page.getByRole('button', { name: 'Go to your log' }).click();

  await expect(page.getByRole('tab', { name: 'Log' })).toHaveAttribute('aria-selected', 'true');
});
