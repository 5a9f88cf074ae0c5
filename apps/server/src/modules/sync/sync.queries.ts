import { execute, queryOne, sql, type Db } from '../../db/sql';

/** The clock's milliseconds are above any version that a device saw before the restore. */
export async function skipLostVersions(db: Db, now: Date): Promise<void> {
  const next = sql`greatest(history_version + 1, ${now.getTime()})`;
  await execute(db, sql`update users set history_version = ${next}, restored_version = ${next}`);
}

/** A version that is yet to come means that the database was set back by other means. */
export async function isFromBeforeRestore(
  db: Db,
  userId: string,
  version: number,
): Promise<boolean> {
  const row = await queryOne(
    db,
    sql`select from users where id = ${userId}
          and ${version}::bigint not between restored_version and history_version`,
  );
  return Boolean(row);
}
