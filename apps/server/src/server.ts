import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import type { Context } from './context';

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs under way, then closes the database. */
  stop(): Promise<void>;
}

/** How long a slow upload or download may hold up a shutdown. */
const SHUTDOWN_GRACE_MS = 10_000;

function explainListenFailure(error: NodeJS.ErrnoException, host: string, port: number): Error {
  const reasons: Record<string, string> = {
    EADDRINUSE: `Port ${port} is in use. Stop what is using it, or set PORT to another.`,
    EACCES: `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
    EADDRNOTAVAIL: `${host} is not an address of this computer. Set HOST to one that is.`,
  };
  const reason = reasons[error.code ?? ''] ?? `Could not listen on HOST ${host}: ${error.message}`;
  return new Error(reason, { cause: error });
}

export async function startServer(context: Context): Promise<RunningServer> {
  const { HOST: host, PORT: port, PUBLIC_URL: publicUrl } = context.settings;
  const app = await buildApp(context);
  const stop = async (): Promise<void> => {
    const cutOff = setTimeout(() => {
      app.server.closeAllConnections();
      app.websocketServer.clients.forEach((socket) => socket.terminate());
    }, SHUTDOWN_GRACE_MS);
    // A connection that falls idle after its last reply would otherwise wait for the cut-off.
    const reaper = setInterval(() => app.server.closeIdleConnections(), 100);
    await Promise.all([app.close(), context.jobs.stop()]);
    clearTimeout(cutOff);
    clearInterval(reaper);
    await context.database.close();
  };

  try {
    await context.jobs.start(
      context.features
        .flatMap((feature) => feature.jobs ?? [])
        .map((job) => ({ ...job, run: () => job.run(context) })),
    );
    await app.listen({ host, port }).catch((error: Error) => {
      throw explainListenFailure(error, host, port);
    });
  } catch (error) {
    await stop();
    throw error;
  }

  // Passkeys work on `localhost` but not on a bare address.
  const name = ['127.0.0.1', '0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return { url: publicUrl ?? `http://${name}:${(app.server.address() as AddressInfo).port}`, stop };
}

export function toldToEnd(): Promise<unknown> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    // npm passes SIGTERM only to its shell, which may die of it and leave this process behind.
    if (!process.env.npm_lifecycle_event) return;
    const parent = process.ppid;
    setInterval(() => process.ppid !== parent && resolve(undefined), 250).unref();
  });
}

export function announceRunning(url: string): void {
  console.log(`Social Gym is running at ${url}`);
}

/** Serves until the process is told to end. */
export async function serveUntilStopped(
  context: Context,
  onServing: (url: string) => void = announceRunning,
): Promise<void> {
  const server = await startServer(context);
  const ending = toldToEnd();
  onServing(server.url);
  await ending;
  await server.stop();
}
