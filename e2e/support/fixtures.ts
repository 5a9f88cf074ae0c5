import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import type { TestLifter } from '../../apps/server/src/testing/lifters';
import { startTestServer, type TestServer } from '../../apps/server/src/testing/test-server';
import { phone } from './chromium';
import { signIn } from './session';

export { expect };

interface Fixtures {
  /** Opens a device of its own, signed in if a lifter is given. An uncaught error fails the test. */
  openApp(
    lifter?: TestLifter | null,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixture names from it
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async openApp({ browser, server }, provide) {
    const pages: Page[] = [];
    const errors: Error[] = [];
    await provide(async (lifter, path = '/', options = {}) => {
      const device = await browser.newContext({ ...phone, baseURL: server.url, ...options });
      const page = await device.newPage();
      pages.push(page);
      device.on('weberror', (event) => errors.push(event.error()));
      await (lifter ? signIn(page, lifter, path) : page.goto(path));
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    server.clock.set(new Date());
    expect(errors).toEqual([]);
  },
});

export async function expectAccessible(page: Page): Promise<void> {
  // Colours are measured as they are drawn, so a fade must have ended.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
      .analyze();
    const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(faults).toEqual([]);
  }).toPass({ timeout: 30_000 });
}
