import type { Me } from '@social-gym/domain/lifter';

import { execute, query, sql, type Db } from '../../db/sql';

/** The id takes the e-mail's place, so that the address is free for a new account at once. */
export async function markDeleted(db: Db, userId: string, now: Date): Promise<void> {
  await execute(
    db,
    sql`update users set deleted_at = ${now}, email = id, password_hash = null where id = ${userId}`,
  );
}

export function findDeleted(db: Db): Promise<{ id: string }[]> {
  return query(db, sql`select id from users where deleted_at is not null order by deleted_at`);
}

/** False when another server has purged the account since. */
export async function lockDeleted(trx: Db, userId: string): Promise<boolean> {
  return (await execute(trx, sql`select id from users where id = ${userId} for update`)) > 0;
}

export async function deleteUser(trx: Db, userId: string): Promise<void> {
  await execute(trx, sql`delete from users where id = ${userId}`);
}

export async function updateRole(db: Db, userId: string, role: Me['role']): Promise<void> {
  await execute(db, sql`update users set role = ${role} where id = ${userId}`);
}
