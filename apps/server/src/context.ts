import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { pino, type Logger } from 'pino';

import type { Settings } from './config/settings';
import { loadSigner, type Signer } from './config/signer';
import { openDatabase, type Database } from './db/database';
import { migrate } from './db/migrate';
import type { Db } from './db/sql';
import type { Feature } from './feature';
import { openFileStore, type FileStore } from './files/store';
import { createJobQueue, type JobQueue } from './jobs/queue';
import { Sockets } from './realtime/sockets';

/** Everything that a module needs from outside itself. */
export interface Context {
  settings: Settings;
  database: Database;
  /** Inside a transaction use the transaction: the embedded database has one connection. */
  db: Db;
  /** The only clock. Rules never read `Date.now()` or SQL's `now()`, so tests can move time. */
  now(): Date;
  signer: Signer;
  files: FileStore;
  jobs: JobQueue;
  sockets: Sockets;
  features: Feature[];
  log: Logger;
}

function createLog(level: Settings['LOG_LEVEL']): Logger {
  return pino({
    level,
    serializers: {
      // Queries hold signatures and database errors hold row values, so neither is logged.
      req: ({ method, url }: { method: string; url: string }) => ({
        method,
        path: url.split('?')[0],
      }),
      err: ({ code, stack }: NodeJS.ErrnoException) => ({ code, stack }),
    },
  });
}

function openFiles(settings: Settings): FileStore {
  const { S3_URL: url, S3_REGION: region } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId = '', S3_SECRET_ACCESS_KEY: secretAccessKey = '' } =
    settings;
  return openFileStore({
    directory: join(settings.DATA_DIR, 'media'),
    s3: url ? { url, region, accessKeyId, secretAccessKey } : undefined,
  });
}

/** For commands, which would otherwise answer from a new, empty database in a mistyped folder. */
export function requireDatabase({ DATABASE_URL, DATA_DIR }: Settings): void {
  if (DATABASE_URL || existsSync(join(DATA_DIR, 'database'))) return;
  throw new Error(
    `There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL, or start the server once.`,
  );
}

/** The database and the files as they stand, before any migration. */
export type Stores = Pick<Context, 'settings' | 'log' | 'database' | 'files'>;

export async function openStores(settings: Settings): Promise<Stores> {
  const log = createLog(settings.LOG_LEVEL);
  const database = await openDatabase({
    url: settings.DATABASE_URL,
    directory: join(settings.DATA_DIR, 'database'),
    processes: settings.PROCESSES,
    onError: (err) => log.error({ err }, 'Database connection failed'),
  });
  return { settings, log, database, files: openFiles(settings) };
}

export async function openContext(
  settings: Settings,
  features: Feature[],
  now: () => Date = () => new Date(),
): Promise<Context> {
  const stores = await openStores(settings);
  const { database, log } = stores;
  try {
    await migrate(database.knex);
    return {
      ...stores,
      db: database.knex,
      now,
      signer: await loadSigner(database.knex),
      jobs: createJobQueue(database, (err, job) => log.error({ err, job }, 'Job failed')),
      sockets: new Sockets(),
      features,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
