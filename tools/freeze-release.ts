// Writes this release's data to fixtures/releases/<version>/, for every later release to open.
// Run it once the schema and the device's storage are final: `npx tsx tools/freeze-release.ts`.
import { execFileSync, execSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { backUp } from '../apps/server/src/modules/backup/backup.service';
import { addBelongings } from '../apps/server/src/testing/belongings';
import { startTestServer } from '../apps/server/src/testing/test-server';
import { version } from '../apps/server/src/version';

import { appDirectory } from './expo';

const root = fileURLToPath(new URL('..', import.meta.url));
const folder = join(root, 'fixtures/releases', version);
mkdirSync(folder, { recursive: true });

execFileSync(process.execPath, [join(root, 'tools/setup.mjs'), 'server'], { stdio: 'inherit' });
const server = await startTestServer();
try {
  await addBelongings(server);
  await backUp(server.context, join(folder, 'backup.tar'));
} finally {
  await server.stop();
}

// The app's code runs only under Jest's stand-ins for the phone, so its test writes the dump.
execSync('npx jest src/data/releases.test.ts --selectProjects ios --testNamePattern freezes', {
  cwd: appDirectory,
  env: { ...process.env, FREEZE_DEVICE_TO: join(folder, 'device.json') },
  stdio: 'inherit',
});
console.log(`Wrote ${folder}`);
