import type { Page } from '@playwright/test';
import { workoutApi } from '@social-gym/domain/history';
import { DAY_MS, localDateOf } from '@social-gym/domain/time';

import type { TestLifter } from '../apps/server/src/testing/lifters';
import { logWorkout } from '../apps/server/src/testing/workouts';
import { expect, expectAccessible, test } from './support/fixtures';
import { goOffline } from './support/session';
import { addExercises, button, completeSet, field } from './support/workout';

const daysAgo = (days: number) => ({
  finishedAt: new Date(Date.now() - days * DAY_MS).toISOString(),
});

const historyOf = async (lifter: TestLifter) =>
  (await lifter.call(workoutApi.list, { query: {} })).items.map(({ exercises, shared }) => ({
    shared,
    sets: exercises
      .flatMap(({ sets }) => sets.map((s) => `${s.weightKg}x${s.reps}${s.isPR ? '!' : ''}`))
      .join(' '),
  }));

/** The Log tab offers to beat last time once the history has reached the device. */
const historyPulled = (page: Page) => button(page, 'Beat last time').waitFor();

async function startBench(page: Page) {
  await button(page, 'Start empty workout').click();
  await addExercises(page, 'Bench Press');
}

test('check 1: last time shows 80 × 5; check 2: 85 × 5 is a celebrated PR', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp();
  await logWorkout(lifter, { 'bench-press': '80x5' }, daysAgo(3));
  const page = await openApp(lifter);
  await historyPulled(page);
  await startBench(page);
  await expect(page.getByText('80 × 5', { exact: true }).filter({ visible: true })).toBeVisible();

  await field(page, 'Bench Press set 1 weight').fill('85');
  await page.getByRole('checkbox', { name: 'Bench Press set 1 done' }).click();
  await expect(page.getByText('PR', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Finish').click();
  const celebration = page.getByRole('group', { name: 'Celebration' });
  await expect(celebration).toContainText('85 × 5Estimated 1RM 99.2 kg, up from 93.3');
  await expectAccessible(page);

  await page.goto('/');
  await expect(page.getByRole('switch', { name: /Post to followers/ })).toBeChecked();
  await expect(celebration).toBeHidden();
  await button(page, 'Done').click();
  await expect
    .poll(async () => (await historyOf(lifter))[0])
    .toEqual({ shared: true, sets: '85x5!' });
});

test('check 3: rest counts down from 1:30 and vibrates at 0', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp());
  await page.clock.install();
  await page.addInitScript(() => {
    navigator.vibrate = () => Boolean((document.body.dataset.vibrated = 'yes'));
  });
  await page.reload();
  await startBench(page);
  await page.clock.pauseAt(Date.now() + 120_000);
  await completeSet(page, '80', '5');
  await expect(page.getByRole('timer')).toHaveText('1:30');

  await page.clock.fastForward(89_000);
  await expect(page.getByRole('timer')).toHaveText('0:01');
  await expect(page.locator('body')).not.toHaveAttribute('data-vibrated');
  await page.clock.runFor(1000);
  await expect(page.getByRole('timer')).toHaveText('0:00');
  await expect(page.locator('body')).toHaveAttribute('data-vibrated');
});

test('check 4: a workout logged offline, through a kill, arrives after reconnecting', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp();
  const page = await openApp(lifter, '/', { locale: 'fr-FR' });
  await goOffline(page);
  await page.reload();
  await startBench(page);
  await completeSet(page, '65,5', '5');
  await field(page, 'Bench Press set 2 weight').fill('33,');
  await button(page, 'Minimise workout').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(button(page, 'Resume Workout')).toContainText('1 of 3 sets');

  await page.reload();
  await button(page, 'Resume Workout').click();
  await expect(field(page, 'Bench Press set 2 weight')).toHaveValue('33,');
  await completeSet(page, '33,5', '5');
  await button(page, 'Finish').click();
  await expect(page.getByText(/saved here, not sent yet/).filter({ visible: true })).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByRole('tab', { name: 'Log' })).toBeVisible();
  expect(await historyOf(lifter)).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(() => historyOf(lifter)).toEqual([{ shared: true, sets: '65.5x5 33.5x5' }]);
});

test('check 5: 0 reps is refused inline, and Finish stays disabled', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp(), '/', { colorScheme: 'dark' });
  await button(page, 'Start empty workout').click();
  await addExercises(page, 'Bench Press');
  await expect(button(page, 'Finish')).toBeDisabled();
  await completeSet(page, '80', '5');
  await expect(button(page, 'Finish')).toBeEnabled();

  // As when a phone's keyboard takes the lower part of the screen.
  await field(page, 'Bench Press set 3 reps').fill('0');
  await page.setViewportSize({ width: 390, height: 460 });
  await expect(page.getByText('Reps must be 1–100.')).toBeInViewport({ ratio: 1 });
  await expect(field(page, 'Bench Press set 3 reps')).toBeInViewport({ ratio: 1 });
  await expect(field(page, 'Bench Press set 3 reps')).toBeFocused();
  await expect(button(page, 'Finish')).toBeDisabled();
  await expectAccessible(page);

  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, 'Add exercise').click();
  await expectAccessible(page);
});

test('three exercises of three sets take 11 taps', async ({ server, openApp }) => {
  const lifter = await server.signUp();
  const lifts = {
    'bench-press': '80x5 80x5 80x5',
    'overhead-press': '50x6 50x5 50x4',
    dip: '0x8 0x8 0x8',
  };
  await logWorkout(lifter, lifts, daysAgo(4));
  const page = await openApp(lifter);

  for (const name of ['Beat last time', ...Array(9).fill('Complete set'), 'Finish']) {
    await button(page, name).click();
  }

  await expect(page.getByText('New Bench Press record')).toBeVisible();
  await expect
    .poll(async () => (await historyOf(lifter))[0])
    .toEqual({ shared: false, sets: '82.5x5! 82.5x5 82.5x5 50x6 50x6 50x5 0x9 0x9 0x9' });

  // Going back leaves the summary too.
  await page.goBack();
  await expect.poll(async () => (await historyOf(lifter))[0]?.shared).toBe(true);
});

test('correcting a typo moves the record to a later workout', async ({ server, openApp }) => {
  const lifter = await server.signUp();
  await logWorkout(lifter, { 'bench-press': '80x5' }, daysAgo(9));
  const typo = await logWorkout(lifter, { 'bench-press': '185x5' }, daysAgo(6));
  await logWorkout(lifter, { 'bench-press': '87.5x5' }, daysAgo(3));
  const page = await openApp(lifter);
  await historyPulled(page);
  await page.goto(`/workout/edit?id=${typo.id}`);

  await field(page, 'Bench Press set 1 weight').fill('85');
  await button(page, 'Close editor').click();
  await button(page, 'Keep editing').click();
  await expectAccessible(page);
  await page.reload();
  await expect(field(page, 'Bench Press set 1 weight')).toHaveValue('85');
  await button(page, 'Save').click();

  await expect
    .poll(async () => (await historyOf(lifter)).map(({ sets }) => sets))
    .toEqual(['87.5x5!', '85x5!', '80x5']);
  const { items } = await lifter.call(workoutApi.records, { query: {} });
  expect(items.find(({ kind }) => kind === 'e1rm')?.value).toBe(102.1);
  await expect(page.getByRole('tab', { name: 'Log' })).toBeVisible();
});

test('a back-dated workout is judged against the one before it', async ({ server, openApp }) => {
  const lifter = await server.signUp();
  await logWorkout(lifter, { 'bench-press': '80x5' }, daysAgo(9));
  await logWorkout(lifter, { 'bench-press': '90x5' }, daysAgo(2));
  const page = await openApp(lifter);
  await historyPulled(page);
  await page.goto(`/workout/edit?date=${localDateOf(daysAgo(5).finishedAt, 'UTC')}`);
  await addExercises(page, 'Bench Press');
  await button(page, 'Increase weight').click();
  await button(page, 'Complete set').click();
  await button(page, 'Save').click();

  await expect
    .poll(async () => (await historyOf(lifter)).map(({ sets }) => sets))
    .toEqual(['90x5!', '82.5x5!', '80x5']);
});
