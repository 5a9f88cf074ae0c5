import { execute, queryOne, sql, type Db } from '../../db/sql';

interface Tally {
  attempts: number;
  expiresAt: string;
}

/** A tally that has expired starts again, until `expiresAt`. */
export async function countAttempt(
  db: Db,
  key: string,
  now: Date,
  expiresAt: Date,
): Promise<Tally> {
  const tally = await queryOne<Tally>(
    db,
    sql`insert into throttles as t (key, attempts, expires_at) values (${key}, 1, ${expiresAt})
        on conflict (key) do update set
          attempts = case when t.expires_at > ${now} then t.attempts + 1 else 1 end,
          expires_at = case when t.expires_at > ${now} then t.expires_at else excluded.expires_at end
        returning attempts, expires_at`,
  );
  return tally!;
}

export async function uncountAttempt(db: Db, key: string): Promise<void> {
  await execute(
    db,
    sql`update throttles set attempts = greatest(attempts - 1, 0) where key = ${key}`,
  );
}

export async function isKnownAddress(db: Db, key: string, now: Date): Promise<boolean> {
  const found = await queryOne(
    db,
    sql`select key from known_addresses where key = ${key} and expires_at > ${now}`,
  );
  return found !== undefined;
}

export async function upsertKnownAddress(
  db: Db,
  key: string,
  userId: string,
  expiresAt: Date,
): Promise<void> {
  await execute(
    db,
    sql`insert into known_addresses (key, user_id, expires_at) values (${key}, ${userId}, ${expiresAt})
        on conflict (key) do update set user_id = excluded.user_id, expires_at = excluded.expires_at`,
  );
}
