import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { serverRoot } from '../paths';
import { createTestDatabase } from './database';

export default async function setup(): Promise<void> {
  // Worker threads run from their bundles, in tests too.
  execFileSync(process.execPath, [join(serverRoot, '../../tools/setup.mjs'), 'server'], {
    stdio: 'inherit',
  });
  // Builds the template once, before test files would each start on it.
  const database = await createTestDatabase();
  await database.drop();
}
