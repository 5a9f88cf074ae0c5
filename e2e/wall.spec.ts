import type { Page } from '@playwright/test';
import { cheerApi } from '@social-gym/domain/reactions';
import { wallApi } from '@social-gym/domain/wall';

import { samplePhoto, sampleVideo } from '../apps/server/src/testing/media-samples';
import { postMedia, upload } from '../apps/server/src/testing/posts';
import { logWorkout } from '../apps/server/src/testing/workouts';
import { expect, expectAccessible, test } from './support/fixtures';
import { goOffline } from './support/session';
import { dragFingers } from './support/touch';
import { button } from './support/workout';

const postOf = (page: Page, caption: string | RegExp) =>
  page.getByRole('article').filter({ hasText: caption });
const tileOf = (page: Page, caption: string) => button(page, new RegExp(`: ${caption}$`));
const showFeed = (page: Page) => page.getByRole('radio', { name: 'Feed view' }).click();

async function pick(page: Page, opener: string, mimeType: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles({ name: `gym.${mimeType.split('/')[1]}`, mimeType, buffer });
}

async function compose(page: Page, caption: string, mimeType: string, buffer: Buffer) {
  await pick(page, 'New post', mimeType, buffer);
  await page.getByLabel('Caption').fill(caption);
}

async function expectPicture(page: Page, caption: string) {
  const picture = tileOf(page, caption).locator('img[src*="/api/media/"]');
  await expect(picture).toHaveJSProperty('naturalWidth', 200);
}

test('check 10: a 90 s video is refused before any upload', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp(), '/wall');
  const uploads: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/api/media?') && uploads.push(request.url()),
  );
  await compose(
    page,
    'Long set',
    'video/webm',
    await sampleVideo({ format: 'webm', durationSec: 90 }),
  );

  await expect(
    page.getByText('This video is 90 seconds long. The limit is 60 seconds.'),
  ).toBeVisible();
  await expect(button(page, 'Post')).toBeDisabled();
  expect(uploads).toEqual([]);

  // Only the server can tell that this is no photo. The caption outlasts both refusals.
  await pick(page, 'Choose another file', 'image/jpeg', Buffer.from('Not a photo'));
  await button(page, 'Post').click();
  await expect(page.getByText(/not a photo or video that can be posted/)).toBeVisible();
  await pick(page, 'Choose another file', 'image/jpeg', await samplePhoto());
  await button(page, 'Post').click();
  await expectPicture(page, 'Long set');
  await expect(button(page, 'Discard draft')).toBeHidden();
});

test('a photo and a tagged video reach another lifter, who cheers live', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp();
  await logWorkout(lifter, { 'bench-press': '100x5' }, { finishedAt: '2026-01-01T10:00:00Z' });
  await logWorkout(lifter, { 'bench-press': '130x5' });
  const author = await openApp(lifter, '/wall');
  await compose(author, 'New <b>rack</b>', 'image/jpeg', await samplePhoto({ orientation: 6 }));
  await expect(author.getByText('Everyone on Social Gym can see it')).toBeVisible();
  await expectAccessible(author);
  await button(author, 'Post').click();
  await expectPicture(author, 'New <b>rack</b>');

  const fan = await openApp(await server.signUp(), '/wall');
  await expectPicture(fan, 'New <b>rack</b>');
  await expectAccessible(fan);
  await showFeed(fan);
  await expect(fan.getByText('New <b>rack</b>').filter({ visible: true })).toBeVisible();

  await compose(author, 'Paused reps', 'video/webm', await sampleVideo({ format: 'webm' }));
  await button(author, /^Tag a set/).click();
  await button(author, /130 × 5/).click();
  await button(author, 'Post').click();
  await showFeed(author);

  await expect(button(fan, 'New posts')).toBeVisible();
  await expect(postOf(fan, 'Paused reps')).toBeHidden();
  await button(fan, 'New posts').click();
  const post = postOf(fan, 'Paused reps');
  await expect(post.getByText('Bench Press 130 × 5 · PR')).toBeVisible();
  await expect(post.locator('video')).toHaveJSProperty('muted', true);
  await expect(post.locator('video')).not.toHaveJSProperty('currentTime', 0);
  await expectAccessible(fan);

  await tileOf(fan, 'Paused reps').dblclick();
  await expect(post.getByRole('button', { name: 'Cheered, 1 cheer' })).toBeVisible();
  await expect(
    postOf(author, 'Paused reps').getByRole('button', { name: 'Cheer, 1 cheer' }),
  ).toBeVisible();

  await fan.getByRole('tab', { name: 'Log' }).click();
  await expect(fan.locator('video')).toHaveCount(0);
});

test('offline, thumbnails show and a draft survives a reload', async ({ server, openApp }) => {
  const lifter = await server.signUp();
  await postMedia(await server.signUp(), { caption: 'Seen before' });
  const page = await openApp(lifter);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.getByRole('tab', { name: 'Wall' }).click();
  await expectPicture(page, 'Seen before');
  // What shows from here on comes from the app's own cache, not the browser's.
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

  await goOffline(page);
  await compose(page, 'From the basement', 'image/jpeg', await samplePhoto());
  await button(page, 'Post').click();
  await expect(page.getByText('Saved as a draft')).toBeVisible();
  await page.reload();
  await expect(page.getByText('From the basement')).toBeVisible();
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await expectPicture(page, 'Seen before');

  await page.context().setOffline(false);
  await expectPicture(page, 'From the basement');
  expect((await lifter.call(wallApi.list, { query: { userId: lifter.id } })).items).toHaveLength(1);
});

test('a reported post goes at once, and a moderator hides it', async ({ server, openApp }) => {
  const lifter = await server.signUp();
  const { id } = await postMedia(lifter, { caption: 'Buy my pills' });
  const reporter = await openApp(await server.signUp(), '/wall');
  await showFeed(reporter);
  await postOf(reporter, 'Buy my pills').getByRole('button', { name: 'Post options' }).click();
  await reporter.getByText('Report post').click();
  await reporter.getByText('Spam or advertising').click();
  await expect(postOf(reporter, 'Buy my pills')).toBeHidden();

  const moderator = await openApp(await server.signUp({ role: 'moderator' }), '/moderation');
  await expect(moderator.getByText('Buy my pills')).toBeVisible();
  await expect(moderator.locator('img[src*="/full?"]').first()).toHaveJSProperty(
    'naturalWidth',
    300,
  );
  await button(moderator, 'Hide').first().click();
  await expect(moderator.getByText('Buy my pills')).toBeHidden();

  const author = await openApp(lifter, `/posts/${id}`);
  await expect(author.getByText('A moderator removed this post.')).toBeVisible();
});

test('the views keep their place, and the viewer swipes, edits and deletes', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp();
  const { id: mediaId } = await upload(lifter);
  for (let n = 70; n > 0; n -= 1) await postMedia(lifter, { mediaId, caption: `Set ${n}` });
  const page = await openApp(lifter, '/wall');
  await tileOf(page, 'Set 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 260);
    await expect(tileOf(page, 'Set 46')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await showFeed(page);
  await expect(postOf(page, /Set [23]\d/).first()).toBeVisible();
  await page.getByRole('radio', { name: 'Grid' }).click();
  await expect(tileOf(page, 'Set 37')).toBeInViewport();

  await tileOf(page, 'Set 37').click();
  await page.getByRole('img', { name: /Set 37$/ }).waitFor();
  await page.mouse.move(330, 300);
  await page.mouse.down();
  await page.mouse.move(60, 300, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('Set 38', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Post options').click();
  await page.getByText('Edit caption').click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Top set');
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: /Top set$/ })).toBeVisible();

  await button(page, 'Post options').click();
  await page.getByText('Delete post').click();
  await button(page, 'Delete').click();
  await expect(tileOf(page, 'Set 39')).toBeInViewport();
  await expect(tileOf(page, 'Top set')).toBeHidden();
});

test('a finger pulls to refresh, pinches and swipes', async ({ server, openApp }) => {
  const lifter = await server.signUp();
  // More than a page, so that the refresh meets the loading of the next one.
  const { id: mediaId } = await upload(lifter);
  for (let n = 0; n < 40; n += 1) await postMedia(lifter, { mediaId });
  await postMedia(lifter, { caption: 'Before the pull' });
  const page = await openApp(lifter, '/wall', { hasTouch: true });
  await expectPicture(page, 'Before the pull');
  await postMedia(await server.signUp(), { caption: 'After the pull' });
  await expect(button(page, 'New posts')).toBeVisible();
  await dragFingers(page, { x: 200, y: 250, down: 200 });
  await expect(button(page, 'New posts')).toBeHidden();

  await tileOf(page, 'After the pull').tap();
  const picture = page.getByRole('img', { name: /After the pull$/ });
  const width = async () => (await picture.boundingBox())?.width;
  await expect.poll(width).toBe(390);
  await dragFingers(page, { x: 170, y: 300, right: -120 }, { x: 220, y: 300, right: 120 });
  await expect.poll(width).toBeGreaterThan(700);

  // Enlarged, a drag moves about the picture. At its own size, the same drag turns the page.
  await dragFingers(page, { x: 330, y: 300, right: -270 });
  await dragFingers(page, { x: 20, y: 300, right: 165 }, { x: 370, y: 300, right: -165 });
  await expect.poll(width).toBe(390);
  await dragFingers(page, { x: 330, y: 300, right: -270 });
  await expect(page.getByRole('img', { name: /Before the pull$/ })).toBeInViewport();
});

test('a cheer shows though it came before the post was watched, or with the socket down', async ({
  server,
  openApp,
}) => {
  const lifter = await server.signUp();
  const { id } = await postMedia(lifter, { caption: 'Top set' });
  const cheer = async () =>
    (await server.signUp()).call(cheerApi.put, { params: { targetType: 'post', targetId: id } });
  const page = await openApp(lifter);
  const line = { isUp: true, cut: async () => {}, letThrough: () => {} };
  const isLetThrough = new Promise<void>((resolve) => (line.letThrough = resolve));
  await page.routeWebSocket(/./, (socket) => {
    line.cut = () => socket.close();
    if (!line.isUp) return line.cut();
    const toServer = socket.connectToServer();
    socket.onMessage((frame) => isLetThrough.then(() => toServer.send(frame)));
  });
  await page.goto('/wall');
  await tileOf(page, 'Top set').click();
  await expect(button(page, /^Cheer/)).toBeVisible();
  await cheer();
  line.letThrough();
  await expect(button(page, 'Cheer, 1 cheer')).toBeVisible();

  line.isUp = false;
  await line.cut();
  await cheer();
  await expect(button(page, 'Cheer, 1 cheer')).toBeVisible();
  line.isUp = true;
  await expect(button(page, 'Cheer, 2 cheers')).toBeVisible();
});
