import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { TestLifter } from '../apps/server/src/testing/lifters';
import type { TestServer } from '../apps/server/src/testing/test-server';
import { logWorkout, type Lifts } from '../apps/server/src/testing/workouts';
import { expect, expectAccessible, test } from './support/fixtures';
import { goOffline } from './support/session';

function train(server: TestServer, lifter: TestLifter, day: string, lifts: Lifts) {
  const finishedAt = `${day}T18:00:00Z`;
  server.clock.set(finishedAt);
  return logWorkout(lifter, lifts, { finishedAt });
}

async function sweepAt(server: TestServer, instant: string) {
  server.clock.set(instant);
  await server.runJob('wraps');
}

/** Stands in for the system's share sheet, and gives the files that it was handed. */
async function watchShareSheet(page: Page) {
  const shared: Buffer[] = [];
  await page.exposeFunction('onShared', (bytes: number[]) => shared.push(Buffer.from(bytes)));
  await page.evaluate(`
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => onShared([...new Uint8Array(await files[0].arrayBuffer())]);
    undefined`);
  return shared;
}

async function expectStory(file: Buffer | string) {
  const image = sharp(file);
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1920 });
  expect((await image.stats()).isOpaque).toBe(true);
  // Text is white on navy in the green channel. Scaling up would leave no edge this hard.
  const green = await image.extractChannel('green').raw().toBuffer();
  const hardEdges = green.filter((value, index) => value - green[index - 1]! > 180);
  expect(hardEdges.length).toBeGreaterThan(500);
}

const shareButton = (page: Page) => page.getByRole('button', { name: 'Share', exact: true });

test('check 7: Monday 03:00 brings a weekly wrap, which is shared as an image', async ({
  server,
  openApp,
}) => {
  server.clock.set('2026-03-01T00:00:00Z');
  const lifter = await server.signUp();
  await train(server, lifter, '2026-03-02', { 'bench-press': '80x5 80x5' });
  await train(server, lifter, '2026-03-04', { squat: '100x5 100x5' });
  await train(server, lifter, '2026-03-07', { 'bench-press': '85x5', deadlift: '140x5' });

  await sweepAt(server, '2026-03-09T02:55:00Z');
  const page = await openApp(lifter, '/wraps', { deviceScaleFactor: 2.625 });
  await expect(page.getByText('No wraps yet')).toBeVisible();

  await sweepAt(server, '2026-03-09T03:00:00Z');
  await page.reload();
  const row = page.getByRole('button', { name: /2–8 Mar 2026/ });
  await expect(row).toContainText('3 sessions');
  await expectAccessible(page);
  await row.click();
  const card = page.getByTestId('wrap-card');
  await expect(card).toContainText('2,925kgTotal volume3Sessions3/7Days trained1PR');
  await expect(card).toContainText('1Deadlift163.32Squat116.73Bench Press99.2');
  await expectAccessible(page);

  const shared = await watchShareSheet(page);
  await shareButton(page).click();
  await expect.poll(() => shared.length).toBe(1);
  await expectStory(shared[0]!);
});

test('the latest wrap is shared offline, without having been opened before', async ({
  server,
  openApp,
}) => {
  server.clock.set('2026-03-01T00:00:00Z');
  const lifter = await server.signUp();
  await train(server, lifter, '2026-03-04', { squat: '100x5' });
  await sweepAt(server, '2026-03-09T03:00:00Z');
  const page = await openApp(lifter);
  const fetched = page.waitForResponse('**/api/wraps/week-2026-03-02');
  await page.goto('/wraps');
  await (await fetched).finished();
  await expect(page.getByText('2–8 Mar 2026')).toBeVisible();

  await goOffline(page);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await page.getByRole('button', { name: /2–8 Mar 2026/ }).click();
  await expect(page.getByTestId('wrap-card')).toContainText('500kgTotal volume');
  const shared = await watchShareSheet(page);
  await shareButton(page).click();
  await expect.poll(() => shared.length).toBe(1);

  // The same picture comes out with a network, so no font was missing.
  await page.context().setOffline(false);
  await shareButton(page).click();
  await expect.poll(() => shared.length).toBe(2);
  expect(shared[0]!.equals(shared[1]!)).toBe(true);
  expect(await sharp(shared[0]).metadata()).toMatchObject({ width: 1080, height: 1920 });
});

test('check 8: a month with no sessions gets no wrap', async ({ server, openApp }) => {
  server.clock.set('2026-01-01T00:00:00Z');
  const lifter = await server.signUp();
  await train(server, lifter, '2026-01-14', { squat: '100x5' });
  await sweepAt(server, '2026-03-01T03:00:00Z');

  const page = await openApp(lifter, '/wraps');
  await expect(page.getByRole('button', { name: /Monthly wrap/ })).toHaveText([/January 2026/]);
  await page.goto('/wraps/month-2026-02-01');
  await expect(page.getByText('This wrap is not available.')).toBeVisible();
});

test('a long month goes on to further cards, and a failed share can be tried again', async ({
  server,
  openApp,
}) => {
  server.clock.set('2026-01-01T00:00:00Z');
  const lifter = await server.signUp();
  for (let day = 10; day < 22; day += 1) {
    await train(server, lifter, `2026-01-${day}`, { squat: `${100 + day}x5` });
  }
  await sweepAt(server, '2026-02-01T03:00:00Z');

  const page = await openApp(lifter, '/wraps/month-2026-01-01');
  const card = page.getByTestId('wrap-card');
  await page.getByRole('button', { name: 'Next card' }).click();
  await expect(card.getByText(/^\d+ × 5$/)).toHaveCount(11);
  await page.getByRole('button', { name: 'Next card' }).click();
  await expect(card.getByText(/^\d+ Jan$/)).toHaveCount(12);
  await expect(page.getByRole('button', { name: 'Next card' })).toBeDisabled();

  await page.evaluate('navigator.canShare = () => { throw new Error("Broken"); }; undefined');
  await shareButton(page).click();
  await expect(page.getByText('The image could not be shared. Try again.')).toBeVisible();

  await page.evaluate('navigator.canShare = () => false; undefined');
  const [download] = await Promise.all([page.waitForEvent('download'), shareButton(page).click()]);
  expect(download.suggestedFilename()).toBe('social-gym-month-2026-01-01-card-3.png');
  await expectStory(await download.path());
});
