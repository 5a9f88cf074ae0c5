import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The server's package. This file lies one level below it both as source and in a bundle. */
export const serverRoot = fileURLToPath(new URL('..', import.meta.url));

/** The bundle that the build makes of `<name>.worker.ts`. */
export function workerFile(name: string): string {
  return join(serverRoot, 'dist', `${name}.worker.mjs`);
}
