import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, realpath } from 'node:fs/promises';
import { createServer, type Server } from 'node:net';
import { basename, dirname, join } from 'node:path';

import lockfile from 'proper-lockfile';

const STALE_MS = 3000;
const RETRY_MS = 100;

// Names that the kernel frees when their process dies. macOS has none.
const kernelNamespace = { linux: '\0', win32: '\\\\.\\pipe\\' }[process.platform as string];

/**
 * Keeps other processes out of `directory`, and returns the function that lets them in again.
 *
 * A socket name refuses a neighbour at once, even while this process is suspended. A lock file
 * with a heartbeat also reaches other containers, and goes stale a few seconds after a crash.
 */
export async function lockDirectory(
  directory: string,
  onLost: (error: Error) => void,
): Promise<() => Promise<void>> {
  await mkdir(dirname(directory), { recursive: true, mode: 0o700 });
  const path = join(await realpath(dirname(directory)), basename(directory));
  let name: Server | undefined;
  try {
    name = await claimName(path);
    const release = await lockfile.lock(path, {
      realpath: false,
      stale: STALE_MS,
      update: 1000,
      retries: { retries: (STALE_MS + 2000) / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
      onCompromised: onLost,
    });
    return async () => {
      // It fails only for a lock that was lost or cannot be removed, and such a lock goes stale.
      await release().catch(() => undefined);
      name?.close();
    };
  } catch (error) {
    name?.close();
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'EADDRINUSE' && code !== 'ELOCKED') throw error;
    throw new Error(
      `The database in ${directory} is held by a running Social Gym server. ` +
        'Stop that server first, or use another DATA_DIR.',
      { cause: error },
    );
  }
}

async function claimName(path: string): Promise<Server | undefined> {
  if (kernelNamespace === undefined) return undefined;
  const server = createServer((socket) => socket.destroy()).unref();
  server.listen(`${kernelNamespace}social-gym-${createHash('sha256').update(path).digest('hex')}`);
  await once(server, 'listening');
  return server;
}
