import { execute, queryOne, sql, type Db } from '../../db/sql';

/** False when the address is taken. */
export async function insertAccount(
  db: Db,
  account: { id: string; email: string; passwordHash: string | null; now: Date },
): Promise<boolean> {
  const added = await execute(
    db,
    sql`insert into users (id, email, password_hash, created_at)
        values (${account.id}, ${account.email}, ${account.passwordHash}, ${account.now})
        on conflict (email) do nothing`,
  );
  return added > 0;
}

export function findCredentials(
  db: Db,
  email: string,
): Promise<{ id: string; passwordHash: string | null } | undefined> {
  return queryOne(
    db,
    sql`select id, password_hash from users where email = ${email} and deleted_at is null`,
  );
}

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
