import pg from 'pg';

import { createPool, type Database, type ErrorHandler } from './connection';
import { listenStatement, Subscriptions } from './subscriptions';

/** Each running server keeps one connection under this name. */
export const LISTENER_NAME = 'social-gym listener';

/** Shared out among a server's processes. */
const POOL_SIZE = 20;
const SMALLEST_POOL = 5;
const RECONNECT_MS = 1000;

export async function openPostgres(
  url: string,
  processes: number,
  onError: ErrorHandler,
): Promise<Database> {
  const connection: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  };
  // A failure to open is thrown, and need not be logged as well.
  let isOpen = false;
  const knex = createPool({
    connection: () => Promise.resolve(connection),
    size: Math.max(SMALLEST_POOL, Math.floor(POOL_SIZE / processes)),
    onError: (error) => isOpen && onError(error),
  });
  const listener = createListener(connection, onError);

  async function close(): Promise<void> {
    await Promise.all([listener.close(), knex.destroy()]);
  }

  try {
    await knex.raw('select 1');
    isOpen = true;
  } catch (error) {
    await close();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Could not open the database at DATABASE_URL: ${message || code}`, {
      cause: error,
    });
  }
  // PostgreSQL runs its own autovacuum and checkpoints.
  return { knex, kind: 'postgres', listen: listener.listen, maintain: async () => {}, close };
}

/** A connection outside the pool, opened by the first `listen` and reopened whenever it drops. */
function createListener(
  connection: pg.ClientConfig,
  onError: ErrorHandler,
): Pick<Database, 'listen' | 'close'> {
  const subscriptions = new Subscriptions(onError);
  let current: Promise<pg.Client> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({ ...connection, application_name: LISTENER_NAME });
    client.on('error', onError);
    client.once('end', () => {
      if (closed) return;
      retry = setTimeout(() => {
        current = connect();
        current.catch(onError);
      }, RECONNECT_MS);
    });
    try {
      await client.connect();
      await subscriptions.attach(client);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  return {
    listen: async (channel, onPayload, onResume) => {
      const client = await (current ??= connect());
      subscriptions.add({ channel, onPayload, onResume });
      await client.query(listenStatement(channel));
    },
    close: async () => {
      closed = true;
      clearTimeout(retry);
      const client = await current?.catch(() => undefined);
      await client?.end();
    },
  };
}
