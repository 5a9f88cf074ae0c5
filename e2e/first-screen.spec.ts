import { gzipSync } from 'node:zlib';

import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { button } from './support/workout';

const BUDGET_KB = 600;

/** The gzipped size of every script that a fresh start fetches until `ready` shows. */
async function scriptKbUntil(page: Page, ready: Locator): Promise<number> {
  await page.reload();
  await ready.waitFor();
  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  const scripts = urls.filter((url) => url.endsWith('.js'));
  expect(scripts).not.toHaveLength(0);
  let bytes = 0;
  for (const url of scripts) bytes += gzipSync(await (await page.request.get(url)).body()).length;
  return bytes / 1024;
}

test('Welcome loads within the script budget', async ({ openApp }) => {
  const page = await openApp();

  expect(await scriptKbUntil(page, button(page, 'Sign in'))).toBeLessThan(BUDGET_KB);
});

test('the Log tab loads within the script budget', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp());

  expect(await scriptKbUntil(page, button(page, 'Start empty workout'))).toBeLessThan(BUDGET_KB);
});
