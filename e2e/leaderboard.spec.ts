import { addDaysTo, DAY_MS, localDateOf } from '@social-gym/domain/time';
import type { Page } from '@playwright/test';

import { clearBoards } from '../apps/server/src/testing/leaderboard';
import type { LifterOptions } from '../apps/server/src/testing/lifters';
import type { TestServer } from '../apps/server/src/testing/test-server';
import { logWorkout } from '../apps/server/src/testing/workouts';
import { expect, expectAccessible, test } from './support/fixtures';
import { goOffline } from './support/session';

test.beforeEach(({ server }) => clearBoards(server.context.db));

const aged = (years: number) =>
  addDaysTo(localDateOf(Date.now()), -Math.round((years + 0.5) * 365.25));
const rowsOf = (page: Page) => page.getByRole('link', { name: /^Rank / });
const ownRowOf = (page: Page) => page.getByRole('button', { name: /^You, rank/ });

async function bencher(server: TestServer, sets: string, options: LifterOptions = {}) {
  const lifter = await server.signUp(options);
  await logWorkout(lifter, { 'bench-press': sets }, { name: 'Bench day' });
  return lifter;
}

test('check 6: the 25–34 filter lists only the 27-year-old, and is remembered', async ({
  server,
  openApp,
}) => {
  const viewer = await bencher(server, '80x5', { handle: 'aged_27', birthDate: aged(27) });
  await bencher(server, '100x5', { handle: 'aged_40', birthDate: aged(40) });
  const page = await openApp(viewer, '/leaderboard');
  await expect(rowsOf(page)).toHaveCount(2);
  await expect(page.getByText('Lift 102.5 × 5 to pass 1 lifter')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Age band/ }).click();
  await page.getByRole('dialog').getByText('25–34').click();
  await expect(rowsOf(page)).toHaveText([/^1.*@aged_27/]);
  await expect(page).toHaveURL(/ageBand=25-34/);

  await page.goto('/');
  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await expect(page).toHaveURL(/ageBand=25-34/);
  await expect(rowsOf(page)).toHaveText([/@aged_27/]);

  await page.goto('/leaderboard?lift=bench-press&ageBand=55-plus&gender=mistyped');
  await expect(page.getByText('You are outside these filters')).toBeVisible();
  await page.getByRole('button', { name: 'Widen the filters' }).click();
  await expect(rowsOf(page)).toHaveCount(2);
  await expect(page).toHaveURL(/\?lift=bench-press$/);
});

test('check 12: an expired subscription opens the Paywall, and history stays', async ({
  server,
  openApp,
}) => {
  const lifter = await bencher(server, '80x5', { subscription: 'trial' });
  server.clock.advance(8 * DAY_MS);
  const page = await openApp(lifter, '/leaderboard');
  await expect(page.getByRole('button', { name: /restore/i })).toBeVisible();
  await expect(rowsOf(page)).toHaveCount(0);
  await page.goto('/history');
  await expect(page.getByText('Bench day').filter({ visible: true }).first()).toBeVisible();
});

test('the pinned row jumps to a deep rank, and shows the next day how it moved', async ({
  server,
  openApp,
}) => {
  const viewer = await bencher(server, '40x5');
  for (let kg = 41; kg <= 100; kg += 1) await bencher(server, `${kg}x5`);
  const page = await openApp(viewer, '/leaderboard');

  await ownRowOf(page).click();
  await expect(page.getByRole('link', { name: /^Rank 61, .*\(you\)/ })).toBeInViewport();
  await expect(page.getByRole('link', { name: /^Rank 60, / })).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -800);
    await expect(page.getByRole('link', { name: /^Rank 1, / })).toBeInViewport({ timeout: 500 });
  }).toPass();

  await logWorkout(viewer, { 'bench-press': '44.5x5' });
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await expect(ownRowOf(page)).toContainText('4 since yesterday');
});

test('a private lifter goes public from the pinned row, and keeps the board offline', async ({
  server,
  openApp,
}) => {
  const lifter = await bencher(server, '80x5', { privacy: 'followers', unit: 'lb' });
  const page = await openApp(lifter, '/leaderboard');
  await page.getByRole('button', { name: 'Go public' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Go public' }).click();
  await expect(ownRowOf(page)).toContainText('205.7');
  await page.getByRole('button', { name: 'My class' }).click();
  await expect(page.getByRole('button', { name: 'Weight class: 183 lb' })).toBeVisible();
  await expect(rowsOf(page)).toHaveCount(1);

  await goOffline(page);
  await page.reload();
  await expect(page.getByText(/You are offline\. Last updated/)).toBeVisible();
  await expect(rowsOf(page)).toHaveCount(1);
});

test('finishing a workout moves the rank, and the summary says so', async ({ server, openApp }) => {
  await bencher(server, '81x5');
  const page = await openApp(await bencher(server, '80x5'));
  await page.getByRole('button', { name: 'Beat last time' }).click();
  await page.getByRole('button', { name: 'Complete set' }).click();
  await page.getByRole('button', { name: 'Finish' }).first().click();
  await expect(page.getByText('Up 1 place to #1 in your class')).toBeVisible();
});

test('a reminder comes before the bodyweight goes stale, and one tap renews it', async ({
  server,
  openApp,
}) => {
  server.clock.advance(-85 * DAY_MS);
  const lifter = await server.signUp();
  server.clock.set(new Date());
  const page = await openApp(lifter, '/leaderboard');
  const reminder = page.getByText('Confirm your bodyweight within 6 days to stay ranked.');
  await expect(reminder).toBeVisible();
  await page.getByRole('button', { name: 'Weigh in' }).click();
  await page.getByRole('button', { name: 'Confirm 82 kg' }).click();
  await expect(reminder).toBeHidden();
});

test('a reported lift leaves the board at once, and stays away', async ({ server, openApp }) => {
  await bencher(server, '150x1', { handle: 'doubtful' });
  const page = await openApp(await bencher(server, '80x5', { handle: 'doubter' }), '/leaderboard');
  await page.getByRole('button', { name: /^155.0 kg: more/ }).click();
  await page.getByRole('button', { name: 'Report this lift' }).click();
  await page.getByRole('button', { name: /look made up/ }).click();
  await expect(rowsOf(page)).toHaveText([/^2.*@doubter/]);
  await page.reload();
  await expect(rowsOf(page)).toHaveText([/^2.*@doubter/]);
});
