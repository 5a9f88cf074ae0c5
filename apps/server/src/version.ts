import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { serverRoot } from './paths';

const manifest = readFileSync(join(serverRoot, '../../package.json'), 'utf8');

export const { version } = JSON.parse(manifest) as { version: string };
