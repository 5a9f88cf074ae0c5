import pg from 'pg';

import { LISTENER_NAME } from '../../db/postgres';
import { execute, join, query, queryOne, raw, sql, type Db, type Sql } from '../../db/sql';

export interface Table {
  name: string;
  columns: { name: string; type: string }[];
}

const BATCH_ROWS = 500;

const quoted = (name: string): Sql => raw(pg.escapeIdentifier(name));

/** Every table of the product. The job queue has its own schema, and rebuilds itself. */
export function findTables(db: Db): Promise<Table[]> {
  return query(
    db,
    sql`select c.relname as name,
          json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
                   order by attnum) as columns
        from pg_class c join pg_attribute on attrelid = c.oid
        where c.relnamespace = current_schema()::regnamespace and c.relkind = 'r'
          and c.relname !~ '^knex_' and attnum > 0 and not attisdropped and attgenerated = ''
        group by c.relname order by c.relname`,
  );
}

export async function findSequences(db: Db): Promise<Record<string, string>> {
  const rows = await query<{ name: string; value: string }>(
    db,
    sql`select sequencename as name, last_value::text as value from pg_sequences
        where schemaname = current_schema() and sequencename !~ '^knex_' and last_value is not null`,
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function setSequences(db: Db, values: Record<string, string>): Promise<void> {
  await execute(
    db,
    sql`select setval(to_regclass(quote_ident(key)), value::bigint)
        from json_each_text(${JSON.stringify(values)}::json)`,
  );
}

/** The table's rows in batches, each row as a JSON list. */
export async function* readRows(trx: Db, { name, columns }: Table): AsyncIterable<string[]> {
  const values = join(columns.map((column) => sql`${quoted(column.name)}::text`));
  await execute(
    trx,
    sql`declare backup no scroll cursor for
        select to_json(array[${values}])::text as line from ${quoted(name)}`,
  );
  for (;;) {
    const rows = await query<{ line: string }>(trx, raw(`fetch ${BATCH_ROWS} from backup`));
    if (rows.length === 0) break;
    yield rows.map(({ line }) => line);
  }
  await execute(trx, sql`close backup`);
}

export function insertRows(trx: Db, { name, columns }: Table, batch: string): Promise<number> {
  return execute(
    trx,
    sql`insert into ${quoted(name)} (${join(columns.map((column) => quoted(column.name)))})
        overriding system value
        select ${join(columns.map(({ type }, index) => raw(`(line->>${index})::${type}`)))}
        from jsonb_array_elements(${batch}::jsonb) line`,
  );
}

/** Empties the tables, lets `fill` load them in any order, and then checks their foreign keys. */
export async function refill(trx: Db, tables: Table[], fill: () => Promise<void>): Promise<void> {
  const names = tables.map(({ name }) => name);
  const keys = await query<{ remove: string; restore: string }>(
    trx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname,
                 pg_get_constraintdef(oid)) as restore
        from pg_constraint
        where contype = 'f' and conrelid in (select quote_ident(unnest(${names}::text[]))::regclass)`,
  );
  const setTriggers = async (state: Sql): Promise<void> => {
    for (const name of names) {
      await execute(trx, sql`alter table ${quoted(name)} ${state} trigger user`);
    }
  };

  for (const { remove } of keys) await execute(trx, raw(remove));
  await setTriggers(sql`disable`);
  await execute(trx, sql`truncate ${join(names.map(quoted))}`);
  await fill();
  await setTriggers(sql`enable`);
  for (const { restore } of keys) await execute(trx, raw(restore));
  await execute(trx, sql`analyze ${join(names.map(quoted))}`);
}

export async function hasAccounts(db: Db): Promise<boolean> {
  return Boolean(await queryOne(db, sql`select from users limit 1`));
}

export async function isServed(db: Db): Promise<boolean> {
  const listener = await queryOne(
    db,
    sql`select from pg_stat_activity
        where datname = current_database() and application_name = ${LISTENER_NAME} limit 1`,
  );
  return Boolean(listener);
}
