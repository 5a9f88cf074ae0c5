import { onTestFinished } from 'vitest';

import { createTestDatabase, type TestDatabase } from '../../apps/server/src/testing/database';
import {
  startServerProcess,
  type ServerProcess,
} from '../../apps/server/src/testing/server-process';

export const DATABASES = ['embedded', 'PostgreSQL'] as const;

/** The settings of a fresh instance, which is removed when the test ends. */
export async function newInstance(
  database: (typeof DATABASES)[number],
): Promise<TestDatabase['settings']> {
  const url = database === 'embedded' ? '' : process.env.TEST_DATABASE_URL;
  if (url === undefined) throw new Error('Run these tests with `npm run test:faults`.');
  const { settings, drop } = await createTestDatabase(url);
  onTestFinished(drop);
  return settings;
}

/** `social-gym serve`, until the test ends. On PostgreSQL it has two processes on any machine. */
export async function serve(env: Record<string, string | undefined>): Promise<ServerProcess> {
  const server = await startServerProcess({ PROCESSES: '2', RATE_LIMITS: 'off', ...env });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}
