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

test('a screen whose script is slow to arrive shows a spinner', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp(), '/', { serviceWorkers: 'block' });
  const spinner = page.getByRole('progressbar', { name: 'Opening' });
  let arrive = () => {};
  const arrival = new Promise<void>((resolve) => (arrive = resolve));
  await page.route('**/history-*.js', (route) => arrival.then(() => route.continue()));

  await page.getByRole('button', { name: 'History' }).click();
  await expect(spinner).toBeVisible();
  arrive();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(spinner).toBeHidden();
});
