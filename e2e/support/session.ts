import type { Page } from '@playwright/test';

import { TEST_PASSWORD, type TestLifter } from '../../apps/server/src/testing/lifters';

/** Signs in on Welcome, then opens a path. */
export async function signIn(
  page: Page,
  lifter: Pick<TestLifter, 'url' | 'email'>,
  path = '/',
): Promise<void> {
  await page.goto(lifter.url);
  await page.getByLabel('E-mail', { exact: true }).fill(lifter.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByLabel('E-mail', { exact: true }).waitFor({ state: 'hidden' });
  if (path !== '/') await page.goto(lifter.url + path);
}

/** Waits until the app could start with no network, then cuts the network. */
export async function goOffline(page: Page): Promise<void> {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await page.context().setOffline(true);
}
