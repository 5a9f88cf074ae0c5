import type { Knex } from 'knex';

import { migrations as releasedMigrations } from './migrations';
import { execute, query, queryOne, raw, sql, type Db } from './sql';

export interface Migration {
  name: string;
  sql: string;
}

/**
 * Applies the missing migrations in one transaction. Its lock makes a second server wait its turn,
 * and a server that dies half-way leaves neither changes nor a lock behind.
 */
export async function migrate(
  knex: Knex,
  migrations: readonly Migration[] = releasedMigrations,
): Promise<void> {
  await knex.transaction(async (transaction) => {
    await execute(transaction, sql`select pg_advisory_xact_lock(hashtext('migrations'), 0)`);
    const applied = await appliedNames(transaction);
    const unknown = applied.find((name) => !migrations.some((known) => known.name === name));
    if (unknown !== undefined) {
      throw new Error(
        `This database was written by a newer release of Social Gym (it has the migration "${unknown}"). ` +
          'Upgrade the server, or restore a backup that this release made.',
      );
    }
    if (applied.length === migrations.length) return;
    await transaction.migrate.latest({ migrationSource: sourceOf(migrations) });
  });
}

export async function appliedNames(db: Db): Promise<string[]> {
  const table = await queryOne(db, sql`select where to_regclass('knex_migrations') is not null`);
  if (!table) return [];
  const rows = await query<{ name: string }>(db, sql`select name from knex_migrations order by id`);
  return rows.map(({ name }) => name);
}

function sourceOf(migrations: readonly Migration[]): Knex.MigrationSource<Migration> {
  return {
    getMigrations: () => Promise.resolve([...migrations]),
    getMigrationName: ({ name }) => name,
    getMigration: (migration) =>
      Promise.resolve({
        up: (db) => execute(db, raw(migration.sql)),
        down: () => Promise.reject(new Error('Migrations only run forward.')),
      }),
  };
}
