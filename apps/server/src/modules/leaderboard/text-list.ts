import { sql, type Sql } from '../../db/sql';

/**
 * A list parameter whose length the planner cannot see. Otherwise it plans a prepared statement
 * afresh for each call, which takes longer than running it.
 */
export function textList(values: readonly string[]): Sql {
  return sql`(select ${values}::text[])::text[]`;
}
