import { defineConfig } from '@playwright/test';

import { browserOptions, phone } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: '50%',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...phone,
    launchOptions: browserOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
