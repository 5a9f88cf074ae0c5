import { mkdirSync, mkdtempSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { createTestDatabase } from '../../testing/database';
import { crash, startProcess } from '../../testing/second-process';
import { isUnavailable, openDatabase } from '../database';
import { execute, prepared, query, queryOne, sql } from '../sql';

async function migratedDirectory() {
  const { settings, drop } = await createTestDatabase('');
  onTestFinished(drop);
  return join(settings.DATA_DIR, 'database');
}

async function open(directory: string, onError?: (error: Error) => void) {
  const database = await openDatabase({ directory, onError });
  onTestFinished(() => database.close());
  return database;
}

it('refuses a second process, and after a crash keeps exactly what was committed', async () => {
  const directory = await migratedDirectory();
  const server = await startProcess(`
    import { openDatabase } from './src/db/database.ts';
    const { knex } = await openDatabase({ directory: ${JSON.stringify(directory)} });
    await knex.raw('create table plates (kg int)');
    await knex.raw('insert into plates values (20)');
    await (await knex.transaction()).raw('insert into plates values (25)');
    console.log('ready')`);
  onTestFinished(() => crash(server));

  await expect(openDatabase({ directory })).rejects.toThrow('held by a running Social Gym server');
  await crash(server);

  const { knex } = await open(directory);
  expect(await query(knex, sql`select kg from plates`)).toEqual([{ kg: 20 }]);
});

it('starts over after a crash during creation, with fsync on, and maintains itself', async () => {
  const parent = mkdtempSync(join(tmpdir(), 'social-gym-test-'));
  onTestFinished(() => rmSync(parent, { recursive: true }));
  mkdirSync(join(parent, 'database.new'));
  writeFileSync(join(parent, 'database.new/PG_VERSION'), '18');

  const database = await open(join(parent, 'database'));
  const { knex } = database;
  await execute(knex, sql`create table plates as select generate_series(1, 7) as kg`);
  await database.maintain();

  expect(
    await queryOne(
      knex,
      sql`select reltuples, current_setting('fsync') as fsync, current_setting('wal_sync_method') as method
        from pg_class where relname = 'plates'`,
    ),
  ).toEqual({ reltuples: 7, fsync: 'on', method: 'fsync' });
  await database.close();
  expect(readdirSync(parent)).toEqual(['database']);
});

it('recovers when the engine crashes', async () => {
  const directory = await migratedDirectory();
  const database = await open(directory, () => {});
  const { knex } = database;
  const [onPayload, onResume] = [vi.fn(), vi.fn()];
  await database.listen('news', onPayload, onResume);
  await execute(knex, sql`create table plates as select 20 as kg`);
  await query(knex, prepared(sql`select kg from plates`));

  const connection = await knex.client.acquireConnection();
  const interrupted = connection.query(
    'select count(*) from generate_series(1, 1e6), generate_series(1, 1e6) as b',
  );
  connection.connection.stream.kill();
  expect(isUnavailable(await interrupted.catch((error: unknown) => error))).toBe(true);
  await knex.client.releaseConnection(connection);

  expect(await query(knex, prepared(sql`select kg from plates`))).toEqual([{ kg: 20 }]);
  await execute(knex, sql`select pg_notify('news', 'back')`);
  expect(onResume).toHaveBeenCalledOnce();
  expect(onPayload).toHaveBeenCalledExactlyOnceWith('back');
});

it('stops writing once another process has taken its lock', async () => {
  const directory = await migratedDirectory();
  const onError = vi.fn();
  const { knex } = await open(directory, onError);
  await vi.waitFor(
    () => {
      utimesSync(`${directory}.lock`, 0, 0);
      expect(onError).toHaveBeenCalled();
    },
    { timeout: 30_000 },
  );
  await vi.waitFor(() => expect(query(knex, sql`select 1`)).rejects.toThrow('was lost'), {
    timeout: 30_000,
  });
});

it('names a damaged directory, and lets go of it', async () => {
  const directory = await migratedDirectory();
  writeFileSync(join(directory, 'global/pg_control'), 'damaged');
  await expect(openDatabase({ directory })).rejects.toThrow(
    `Could not open the database in ${directory}`,
  );
  expect(readdirSync(join(directory, '..'))).toEqual(['database']);
});
