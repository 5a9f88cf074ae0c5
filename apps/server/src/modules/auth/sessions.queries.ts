import { execute, query, queryOne, sql, type Db } from '../../db/sql';

export async function insertSession(db: Db, id: string, userId: string, now: Date): Promise<void> {
  await execute(
    db,
    sql`insert into sessions (id, user_id, used_at) values (${id}, ${userId}, ${now})`,
  );
}

/** Records the use of a refresh token, and returns the newest generation ever used. */
export function advanceSession(
  db: Db,
  id: string,
  generation: number,
  now: Date,
): Promise<{ userId: string; generation: number } | undefined> {
  return queryOne(
    db,
    sql`update sessions set generation = greatest(generation, ${generation}), used_at = ${now}
        where id = ${id} returning user_id, generation`,
  );
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await execute(db, sql`delete from sessions where id = ${id}`);
}

export function deleteSessionsOf(
  db: Db,
  userId: string,
  keptId?: string,
): Promise<{ id: string }[]> {
  return query(
    db,
    sql`delete from sessions where user_id = ${userId} and id is distinct from ${keptId ?? null}
        returning id`,
  );
}
