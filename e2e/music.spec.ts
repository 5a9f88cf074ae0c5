import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/workout';

const position = (page: Page) =>
  page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime);
const systemTitle = (page: Page) => page.evaluate(() => navigator.mediaSession.metadata?.title);

async function expectPlaying(page: Page, title: string) {
  await expect.poll(() => systemTitle(page)).toBe(title);
  const from = await position(page);
  await expect.poll(() => position(page)).toBeGreaterThan(from + 0.5);
}

/** Playwright keeps pages visible, so this does to the app what hiding does: no frames, no timers. */
async function hide(page: Page) {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.clock.pauseAt(Date.now() + 60_000);
}

test('check 11: Liquid DnB plays on across screens, across tracks and in a hidden page', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp());
  await button(page, 'Music').click();
  await button(page, 'Liquid DnB').click();
  await expect(button(page, /^Drop Forge/)).toBeHidden();
  await button(page, /^Undertow/).click();
  await expectPlaying(page, 'Undertow');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(button(page, 'Music: Undertow, Liquid DnB')).toBeVisible();
  await expectPlaying(page, 'Undertow');
  await expectAccessible(page);

  await hide(page);
  await expectPlaying(page, 'Undertow');
  await page.locator('audio').evaluate((audio: HTMLAudioElement) => {
    audio.currentTime = audio.duration - 1;
  });
  await expectPlaying(page, 'Second Wind');
});

test('the controls pause, seek, skip and shuffle', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp(), '/music');
  await button(page, 'Play').click();
  await expectPlaying(page, 'Graveyard Shift');
  await button(page, 'Pause').click();

  const bar = page.getByRole('slider', { name: 'Position in track' });
  await bar.click();
  await expect(bar).toHaveAttribute('aria-valuetext', /^1:0[01] of 2:01$/);
  for (const key of ['Home', 'PageUp', 'ArrowRight', 'ArrowRight', 'ArrowLeft'])
    await bar.press(key);
  await expect(bar).toHaveAttribute('aria-valuenow', '35');
  expect(await position(page)).toBe(35);

  await button(page, 'Next track').click();
  await expectPlaying(page, 'Chalk and Smoke');
  await page.getByRole('switch', { name: 'Shuffle' }).click();
  const heard = new Set([await systemTitle(page)]);
  for (let count = 2; count <= 10; count += 1) {
    await button(page, 'Next track').click();
    await expect.poll(async () => heard.add(await systemTitle(page)).size).toBe(count);
  }
});

test('a download plays offline after a reload, and what failed can be tried again', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp(), '/music');
  await button(page, 'Download Undertow').click();
  await expect(button(page, 'Remove download of Undertow')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();

  await button(page, /^Undertow/).click();
  await expectPlaying(page, 'Undertow');
  await button(page, 'Download Drop Forge').click();
  await button(page, /^Weightless/).click();
  await expect(page.getByRole('alert')).toHaveText([
    /Not downloaded. The server cannot be reached/,
    /Weightless cannot be played. The server cannot be reached/,
  ]);
  await expectAccessible(page);

  await page.context().setOffline(false);
  await button(page, 'Try again').last().click();
  await expectPlaying(page, 'Weightless');
  await button(page, 'Try again').click();
  await button(page, 'Remove download of Drop Forge').click();
  await button(page, 'Remove download').click();
  await expect(button(page, 'Download Drop Forge')).toBeVisible();
});
