import { socialApi } from '@social-gym/domain/social';

import { logWorkout } from '../apps/server/src/testing/workouts';
import { expect, expectAccessible, test } from './support/fixtures';
import { goOffline } from './support/session';

test('check 4: a workout finished offline reaches a follower after reconnecting', async ({
  server,
  openApp,
}) => {
  const [lifter, follower] = [await server.signUp(), await server.signUp()];
  await follower.call(socialApi.follow, { params: { userId: lifter.id } });
  await logWorkout(
    lifter,
    { squat: '100x5' },
    { name: 'Leg day', finishedAt: '2026-02-03T19:00:00Z' },
  );
  const phone = await openApp(lifter);
  await expect(phone.getByRole('button', { name: 'Beat last time' })).toBeVisible();
  await goOffline(phone);

  await phone.getByRole('button', { name: 'Beat last time' }).click();
  await phone.getByRole('button', { name: 'Complete set' }).click();
  await phone.getByRole('button', { name: 'Finish', exact: true }).click();
  await phone.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(phone.getByText('1 change saved here, not sent yet').first()).toBeVisible();
  expect((await follower.call(socialApi.feed, { query: {} })).items).toEqual([]);

  await phone.context().setOffline(false);
  await expect
    .poll(async () => (await follower.call(socialApi.feed, { query: {} })).items)
    .toHaveLength(1);
  const feed = await openApp(follower, '/feed');
  await expect(feed.getByText('102.5 × 5')).toBeVisible();
  await expectAccessible(feed);

  await goOffline(feed);
  await feed.reload();
  await expect(feed.getByText('You are offline.')).toBeVisible();
  await feed.getByRole('button', { name: 'Cheer, 0 cheers' }).click();
  await expect(feed.getByRole('button', { name: 'Cheered, 1 cheer' })).toBeVisible();
  await feed.context().setOffline(false);
  await expect
    .poll(async () => (await follower.call(socialApi.feed, { query: {} })).items[0].cheerCount)
    .toBe(1);
});

test('a lifter is found, asked, followed and blocked', async ({ server, openApp }) => {
  const owner = await server.signUp({ privacy: 'followers', displayName: 'Quiet lifter' });
  const fan = await server.signUp();
  await logWorkout(owner, { deadlift: '180x3' }, { name: 'Pull day', shared: true });
  const page = await openApp(fan, '/feed');

  await expect(page.getByText('Follow lifters to fill your feed')).toBeVisible();
  await page.getByRole('button', { name: 'Search for lifters' }).click();
  await page.getByLabel('Search lifters', { exact: true }).fill(owner.handle);
  await page.getByRole('button', { name: /Quiet lifter/ }).click();
  await expect(page.getByText('This account is followers-only')).toBeVisible();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Requested' })).toBeVisible();

  const ownerPage = await openApp(owner, '/profile');
  await expect(ownerPage.getByText('Estimated 1RM 198 kg')).toBeVisible();
  await expectAccessible(ownerPage);
  await ownerPage.getByRole('button', { name: /Follow requests/ }).click();
  await ownerPage.getByRole('button', { name: `Accept @${fan.handle}` }).click();
  await expect(ownerPage.getByText('Nobody is waiting')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Pull day')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Report or block' }).click();
  await page.getByText('Block', { exact: true }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByText('Follow lifters to fill your feed')).toBeVisible();

  await page.goto('/blocked');
  await page.getByRole('button', { name: `Unblock @${owner.handle}` }).click();
  await expect(page.getByText('You have blocked nobody')).toBeVisible();
});

test('a card shows the top of a ramp, and opens to every set offline', async ({
  server,
  openApp,
}) => {
  const [lifter, follower] = [await server.signUp(), await server.signUp()];
  await follower.call(socialApi.follow, { params: { userId: lifter.id } });
  await logWorkout(lifter, { 'bench-press': '60x5 80x5 100x3 100x2' }, { shared: true });
  const page = await openApp(follower, '/feed');
  const card = page.getByRole('button', { name: /^Chest/ });
  await expect(card).toContainText('Bench Presstop of 4 sets100 × 3, 2');

  await goOffline(page);
  await card.click();
  await expect(page.getByText('60 × 5')).toBeVisible();
});

test('an empty feed leads to the search, and on to the leaderboard', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp(), '/feed');
  await expect(page.getByText('Follow lifters to fill your feed')).toBeVisible();
  await page.getByRole('button', { name: 'Search for lifters' }).click();
  await page.getByRole('button', { name: 'Browse the leaderboard' }).click();
  await expect(page.getByRole('tab', { name: 'Leaderboard', selected: true })).toBeVisible();
});
