import { chromium } from '@playwright/test';

import { browserOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { NEXT_SCRIPTS, serveReleases } from './support/releases';
import { goOffline, signIn } from './support/session';
import { addExercises, button, completeSet, field } from './support/workout';

test('the browser finds nothing against installing the app', async ({ server }, { outputDir }) => {
  // A profile on disk, since nothing can be installed from a private window.
  const browser = await chromium.launchPersistentContext(outputDir, browserOptions);
  const page = await browser.newPage();
  await page.goto(server.url);
  const devTools = await browser.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  await browser.close();

  expect(installabilityErrors).toEqual([]);
});

test('a release in the middle of a workout loses nothing', async ({ server, openApp }) => {
  const releases = await serveReleases(server.url);
  const page = await openApp();
  await signIn(page, { ...(await server.signUp()), url: releases.url });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await button(page, 'Start empty workout').click();
  await addExercises(page, 'Bench Press');
  await completeSet(page, '80', '5');
  await field(page, 'Weight').fill('82.5');

  releases.releaseNext();
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        navigator.serviceWorker.addEventListener('controllerchange', resolve);
        document.dispatchEvent(new Event('visibilitychange'));
      }),
  );
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

  // The open page is still the old build, and the server no longer has the screens that it asks for.
  await page.goBack();
  await button(page, 'History').click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();

  await goOffline(page);
  await page.goto(`${releases.url}/workout`);
  await expect(page.locator('script[src]').first()).toHaveAttribute('src', RegExp(NEXT_SCRIPTS));
  await expect(field(page, 'Bench Press set 2 weight')).toHaveValue('82.5');
  await button(page, 'Finish').click();
  await expect(page.getByText('80 × 5').filter({ visible: true })).toBeVisible();
  releases.stop();
});
