import { execute, queryOne, sql, type Db } from '../../db/sql';

export interface Credentials {
  id: string;
  email: string;
  passwordHash: string | null;
}

/** False when the address is taken. */
export async function insertAccount(db: Db, account: Credentials, now: Date): Promise<boolean> {
  const added = await execute(
    db,
    sql`insert into users (id, email, password_hash, created_at)
        values (${account.id}, ${account.email}, ${account.passwordHash}, ${now})
        on conflict (email) do nothing`,
  );
  return added > 0;
}

export function findCredentials(
  db: Db,
  by: { email: string } | { id: string },
): Promise<Credentials | undefined> {
  return queryOne(
    db,
    sql`select id, email, password_hash from users
        where ${'id' in by ? sql`id = ${by.id}` : sql`email = ${by.email}`} and deleted_at is null`,
  );
}

/** Changes to the ways of signing in take turns on this lock. */
export function lockCredentials(trx: Db, userId: string): Promise<Credentials | undefined> {
  return queryOne(
    trx,
    sql`select id, email, password_hash from users
        where id = ${userId} and deleted_at is null for no key update`,
  );
}

export async function updatePassword(db: Db, userId: string, passwordHash: string): Promise<void> {
  await execute(db, sql`update users set password_hash = ${passwordHash} where id = ${userId}`);
}

export async function deleteExpired(db: Db, now: Date, sessionsUsedBefore: Date): Promise<void> {
  await execute(db, sql`delete from challenges where expires_at <= ${now}`);
  await execute(db, sql`delete from throttles where expires_at <= ${now}`);
  await execute(db, sql`delete from known_addresses where expires_at <= ${now}`);
  await execute(db, sql`delete from sessions where used_at < ${sessionsUsedBefore}`);
}
