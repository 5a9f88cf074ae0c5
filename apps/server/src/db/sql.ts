import type { Knex } from 'knex';
import type pg from 'pg';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';

export { isUniqueViolation } from './errors';
export { empty, join, raw, sql, type Sql };

/** The pool or a transaction. */
export type Db = Knex;

const preparedStatements = new WeakSet<Sql>();
const statementNames = new Map<string, string>();
const propertyNames = new Map<string, string>();

/**
 * Marks a whole statement to be parsed once per connection. Every distinct text is kept, so it
 * suits hot statements of a fixed shape, and not those that `join` a list of values.
 */
export function prepared(statement: Sql): Sql {
  preparedStatements.add(statement);
  return statement;
}

/** A jsonb parameter. */
export function json(value: unknown): Sql {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/**
 * A list parameter whose length the planner cannot see. Otherwise it plans a prepared statement
 * afresh for each call, which takes longer than running it.
 */
export function textList(values: readonly string[]): Sql {
  return sql`(select ${values}::text[])::text[]`;
}

/** The statement's rows, with column names in camelCase. Keys inside JSON stay as they are. */
export async function query<Row>(db: Db, statement: Sql): Promise<Row[]> {
  const { fields, rows } = await run(db, statement);
  const properties = fields.map(({ name }) => propertyName(name));
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    properties.forEach((property, index) => {
      row[property] = values[index];
    });
    return row as Row;
  });
}

export async function queryOne<Row>(db: Db, statement: Sql): Promise<Row | undefined> {
  const [row] = await query<Row>(db, statement);
  return row;
}

/** Runs the statement and tells how many rows it affected. */
export async function execute(db: Db, statement: Sql): Promise<number> {
  const { rowCount } = await run(db, statement);
  return rowCount ?? 0;
}

/** Hands text and `$n` values to pg untouched: knex would take each `?` for a placeholder. */
export async function runVerbatim<Result = pg.QueryResult>(
  db: Db,
  config: pg.QueryConfig | pg.QueryArrayConfig,
): Promise<Result> {
  return (await db.raw(config.text).options(config)) as Result;
}

function run(db: Db, statement: Sql): Promise<pg.QueryArrayResult<unknown[]>> {
  const { text, values } = statement;
  const name = preparedStatements.has(statement) ? statementName(text) : undefined;
  return runVerbatim(db, { text, values, name, rowMode: 'array' });
}

function statementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function propertyName(column: string): string {
  let property = propertyNames.get(column);
  if (property === undefined) {
    property = column.replace(/_([a-z0-9])/g, (_, first: string) => first.toUpperCase());
    propertyNames.set(column, property);
  }
  return property;
}
