import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  )
  .find((file) => existsSync(file));

export const browserOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--disable-gpu', '--disable-quic'],
};

export const phone: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'UTC',
};
