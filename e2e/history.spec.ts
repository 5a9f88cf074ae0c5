import type { Locator, Page } from '@playwright/test';
import { workoutApi, type Workout } from '@social-gym/domain/history';
import { DAY_MS } from '@social-gym/domain/time';

import type { TestLifter } from '../apps/server/src/testing/lifters';
import { logWorkout } from '../apps/server/src/testing/workouts';
import { expect, expectAccessible, test } from './support/fixtures';
import { goOffline } from './support/session';
import { button, field } from './support/workout';

const session = (page: Page, name: string): Locator =>
  page.getByRole('button', { name: new RegExp(`^${name} `) });

function bench(lifter: TestLifter, name: string, sets: string, daysAgo: number): Promise<Workout> {
  const finishedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  return logWorkout(lifter, { 'bench-press': sets }, { name, finishedAt });
}

/** Opens the Log tab afresh until a pull has brought what is expected. */
async function onceSynced(page: Page, check: () => Promise<void>): Promise<void> {
  await expect(async () => {
    await page.goto('/');
    await check();
  }).toPass();
}

/** Scripts are fetched on demand, so the service worker must be serving them first. */
async function cutNetwork(page: Page): Promise<void> {
  await button(page, 'Beat last time').waitFor();
  await goOffline(page);
  await page.reload();
}

async function editWeight(page: Page, name: string, weight: string): Promise<void> {
  await session(page, name).click();
  await button(page, 'Edit workout').click();
  await field(page, 'Bench Press set 1 weight').fill(weight);
  await button(page, 'Save').click();
  await expect(page.getByText(`${weight} × 5`, { exact: true }).last()).toBeVisible();
  await button(page, 'Edit workout').waitFor();
}

async function deleteOpenWorkout(page: Page): Promise<void> {
  await button(page, 'Delete workout').click();
  await button(page, 'Delete').click();
}

test('two offline devices each finish a workout, and both keep both', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp();
  await bench(lifter, 'Push', '80x5', 3);
  const devices = [await openApp(lifter), await openApp(lifter)];
  for (const page of devices) {
    await cutNetwork(page);
    for (const name of ['Beat last time', 'Complete set', 'Finish', 'Done']) {
      await button(page, name).click();
    }
    await expect(session(page, 'Push')).toHaveCount(2);
  }

  for (const page of devices) await page.context().setOffline(false);

  for (const page of devices) {
    await onceSynced(page, () => expect(session(page, 'Push')).toHaveCount(3, { timeout: 3000 }));
  }
});

test('an edit and a delete reach the other device, and the record moves', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp();
  await bench(lifter, 'First', '80x5', 6);
  await bench(lifter, 'Second', '90x5', 4);
  await bench(lifter, 'Third', '85x5', 2);
  const [phone, tablet] = [await openApp(lifter), await openApp(lifter)];
  await expect(session(phone, 'Second')).toContainText('1 PR');
  await expect(session(phone, 'Third')).not.toContainText('PR');
  await expectAccessible(phone);

  await session(phone, 'Second').click();
  await expect(phone.getByText('PR', { exact: true })).toBeVisible();
  await expectAccessible(phone);
  await deleteOpenWorkout(phone);
  await expect(session(phone, 'Third')).toContainText('1 PR');
  await editWeight(phone, 'Third', '87.5');

  await onceSynced(tablet, () =>
    expect(tablet.getByLabel('Bench Press: last time 87.5 × 5')).toBeVisible({ timeout: 3000 }),
  );
  await expect(session(tablet, 'Second')).toHaveCount(0);
  await expect(session(tablet, 'Third')).toContainText('1 PR');
  const { items } = await lifter.call(workoutApi.records, { query: {} });
  expect(items.map(({ value }) => value).sort((a, b) => a - b)).toEqual([87.5, 102.1]);
});

test('when two devices edit one workout, the lifter chooses', async ({ server, openApp }) => {
  const lifter = await server.signUp();
  const { id } = await bench(lifter, 'Push', '80x5', 3);
  const volumeOnServer = async (): Promise<number> =>
    (await lifter.call(workoutApi.get, { params: { id } })).volumeKg;
  const [phone, tablet] = [await openApp(lifter), await openApp(lifter)];
  await cutNetwork(phone);
  await editWeight(phone, 'Push', '82.5');
  await expect(phone.getByText('Saved on this device, not sent yet.')).toBeVisible();
  await editWeight(tablet, 'Push', '85');
  await expect.poll(volumeOnServer).toBe(425);

  await phone.context().setOffline(false);
  await phone.getByText(/^Not sent\./).waitFor();
  await button(phone, 'Review').click();
  await button(phone, 'Keep this device’s version').click();

  await expect.poll(volumeOnServer).toBe(412.5);
});

test('the calendar and the exercise screen show the figures', async ({ server, openApp }) => {
  const lifter = await server.signUp();
  await bench(lifter, 'Push', '80x5 80x5', 14);
  await bench(lifter, 'Push', '70x10', 7);
  await bench(lifter, 'Push', '82.5x5 75x8', 0);
  const page = await openApp(lifter, '/history');
  await expect(session(page, 'Push')).toHaveCount(3);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Exercises' }).click();
  await page.getByRole('button', { name: /^Bench Press 3 sessions/ }).click();
  const chart = page.getByRole('img', {
    name: /^Est\. 1RM: from 93\.3 kg on .+ to 96\.3 kg on .+, with 1 record$/,
  });
  await expect(page.getByText('+3 kg in 2 weeks')).toBeVisible();
  await chart.click();
  await expect(page.getByText(/ · 70 × 10$/)).toBeVisible();
  for (const best of ['5 reps: 82.5 kg', '8 reps: 75 kg', '10 reps: 70 kg']) {
    await expect(page.getByLabel(best)).toBeVisible();
  }
  await page.getByRole('radio', { name: 'Volume' }).click();
  await expect(page.getByRole('img', { name: /from 800 kg .+ to 1,013 kg/ })).toBeVisible();
  await expectAccessible(page);
});

test('a weigh-in is added, changed and removed', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp({ bodyweightKg: 82 }), '/bodyweight');
  const earlier = page.getByRole('button', { name: /^2 Mar 2025/ });
  await page.getByRole('button', { name: /82 kg/ }).waitFor();

  await button(page, 'Log bodyweight').click();
  await page.getByLabel('Date', { exact: true }).fill('2025-03-02');
  await button(page, 'Confirm 82 kg').click();
  await earlier.click();
  await field(page, 'Bodyweight').fill('8');
  await button(page, 'Save').click();
  await expect(field(page, 'Bodyweight')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Bodyweight').fill('84,5');
  await button(page, 'Save').click();
  await expect(earlier).toContainText('84.5 kg');
  await expectAccessible(page);

  await earlier.click();
  await button(page, 'Remove this day').click();
  await expect(earlier).toHaveCount(0);
});
