import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';

import type { Settings } from './config/settings';
import { openContext } from './context';
import type { Feature } from './feature';
import { announceRunning, serveUntilStopped, toldToEnd } from './server';

interface Child {
  worker: Worker;
  /** Its address once it serves, or null if it ended first. */
  started: Promise<string | null>;
  /** Whether it ended cleanly. */
  ended: Promise<boolean>;
}

function startChild(): Child {
  const worker = cluster.fork();
  const ended = once(worker, 'exit').then(([code]) => code === 0);
  const serving = once(worker, 'message').then(([url]) => url as string);
  return { worker, ended, started: Promise.race([serving, ended.then(() => null)]) };
}

/** The processes stand or fall together, so whatever restarts one server also restarts these. */
async function superviseChildren(count: number): Promise<void> {
  const ending = toldToEnd();
  // The first starts alone, so that it migrates in peace and a wrong setting is reported once.
  const children = [startChild()];
  if (await children[0]!.started) children.push(...Array.from({ length: count - 1 }, startChild));

  const urls = await Promise.all(children.map(({ started }) => started));
  if (urls.every((url) => url !== null)) announceRunning(urls[0]!);
  await Promise.race([ending, ...children.map(({ ended }) => ended)]);

  for (const { worker } of children) worker.process.kill('SIGTERM');
  const endings = await Promise.all(children.map(({ ended }) => ended));
  if (endings.includes(false)) process.exitCode = 1;
}

/** Serves from `PROCESSES` processes on one port. To the database, each is a server of its own. */
export async function serve(settings: Settings, features: Feature[]): Promise<void> {
  if (settings.PROCESSES === 1) return serveUntilStopped(await openContext(settings, features));
  if (cluster.isPrimary) return superviseChildren(settings.PROCESSES);
  try {
    await serveUntilStopped(await openContext(settings, features), (url) => process.send?.(url));
  } finally {
    cluster.worker?.disconnect();
  }
}
