import { createHash, randomBytes } from 'node:crypto';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { openDatabase, type Database, type DatabaseOptions } from '../db/database';
import { migrate } from '../db/migrate';
import { migrations } from '../db/migrations';
import { serverRoot } from '../paths';

export interface TestDatabase {
  settings: { DATA_DIR: string; DATABASE_URL?: string };
  drop: () => Promise<void>;
}

const { dependencies } = JSON.parse(
  readFileSync(join(serverRoot, '../../package.json'), 'utf8'),
) as { dependencies: Record<string, string> };

const templateName = `social_gym_template_${createHash('sha256')
  .update(JSON.stringify([migrations, dependencies['@electric-sql/pglite'], userInfo().uid]))
  .digest('hex')
  .slice(0, 16)}`;

/**
 * A fresh, migrated database: in the PostgreSQL at `serverUrl`, or embedded when that is empty.
 * It is a copy of a template, which is kept between runs for as long as the migrations stay alike.
 */
export async function createTestDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
): Promise<TestDatabase> {
  return createDatabase(serverUrl, true);
}

async function createDatabase(
  serverUrl: string | undefined,
  isMigrated: boolean,
): Promise<TestDatabase> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'social-gym-test-'));
  function removeFiles(): Promise<void> {
    return rm(DATA_DIR, { recursive: true, force: true, maxRetries: 3 });
  }

  if (!serverUrl) {
    if (isMigrated) {
      cpSync(await embeddedTemplate(), join(DATA_DIR, 'database'), { recursive: true });
    }
    return { settings: { DATA_DIR }, drop: removeFiles };
  }

  const name = `social_gym_test_${randomBytes(8).toString('hex')}`;
  await administer(serverUrl, async (client) => {
    if (isMigrated) await ensurePostgresTemplate(client, serverUrl);
    await client.query(
      `create database ${name} template ${isMigrated ? templateName : 'template0'}`,
    );
  });
  return {
    settings: { DATA_DIR, DATABASE_URL: urlOf(serverUrl, name) },
    drop: async () => {
      await administer(serverUrl, (client) =>
        client.query(`drop database if exists ${name} with (force)`),
      );
      await removeFiles();
    },
  };
}

/** A place for a database that has not been migrated yet. */
export async function createEmptyDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
): Promise<TestDatabase> {
  return createDatabase(serverUrl, false);
}

/** A test database that is already open, for tests that need no server around it. */
export async function openTestDatabase(
  onError?: DatabaseOptions['onError'],
): Promise<{ database: Database; options: DatabaseOptions; dispose: () => Promise<void> }> {
  const { settings, drop } = await createTestDatabase();
  const directory = join(settings.DATA_DIR, 'database');
  const options = { url: settings.DATABASE_URL, directory, onError };
  const database = await openDatabase(options);
  return { database, options, dispose: () => database.close().then(drop) };
}

async function fillTemplate(options: DatabaseOptions): Promise<void> {
  const database = await openDatabase(options);
  try {
    await migrate(database.knex);
  } finally {
    await database.close();
  }
}

async function embeddedTemplate(): Promise<string> {
  const template = join(tmpdir(), templateName);
  if (existsSync(template)) return template;
  const draft = await mkdtemp(`${template}-`);
  try {
    const directory = join(draft, 'database');
    await fillTemplate({ directory });
    await rename(directory, template).catch((error: unknown) => {
      // Another process may have finished the same template first.
      if (!existsSync(template)) throw error;
    });
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return template;
}

async function ensurePostgresTemplate(client: pg.Client, serverUrl: string): Promise<void> {
  await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
  const found = await client.query('select from pg_database where datname = $1', [templateName]);
  if (found.rowCount === 0) {
    const draft = `${templateName}_draft`;
    await client.query(`drop database if exists ${draft} with (force)`);
    await client.query(`create database ${draft}`);
    await fillTemplate({ url: urlOf(serverUrl, draft), directory: '' });
    await client.query(`alter database ${draft} rename to ${templateName}`);
  }
  await client.query('select pg_advisory_unlock_all()');
}

async function administer(
  serverUrl: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

function urlOf(serverUrl: string, database: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${database}`;
  return url.href;
}
