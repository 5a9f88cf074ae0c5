import { execute, query, queryOne, sql, type Db } from '../../db/sql';

export interface PasskeyKey {
  id: string;
  /** base64url */
  publicKey: string;
  counter: number;
}

/** False when this passkey is registered already. */
export async function insertPasskey(
  db: Db,
  userId: string,
  key: PasskeyKey,
  now: Date,
): Promise<boolean> {
  const added = await execute(
    db,
    sql`insert into passkeys (id, user_id, public_key, counter, created_at)
        values (${key.id}, ${userId}, ${key.publicKey}, ${key.counter}, ${now})
        on conflict (id) do nothing`,
  );
  return added > 0;
}

export function findPasskey(
  db: Db,
  id: string,
): Promise<(PasskeyKey & { userId: string }) | undefined> {
  return queryOne(db, sql`select id, user_id, public_key, counter from passkeys where id = ${id}`);
}

export function findPasskeysOf(
  db: Db,
  userId: string,
): Promise<{ id: string; createdAt: string; usedAt: string | null }[]> {
  return query(
    db,
    sql`select id, created_at, used_at from passkeys where user_id = ${userId} order by created_at, id`,
  );
}

export async function recordPasskeyUse(
  db: Db,
  id: string,
  counter: number,
  now: Date,
): Promise<void> {
  await execute(
    db,
    sql`update passkeys set counter = ${counter}, used_at = ${now} where id = ${id}`,
  );
}

export async function deletePasskey(db: Db, userId: string, id: string): Promise<void> {
  await execute(db, sql`delete from passkeys where user_id = ${userId} and id = ${id}`);
}

export async function deletePasskeysOf(db: Db, userId: string): Promise<void> {
  await execute(db, sql`delete from passkeys where user_id = ${userId}`);
}
