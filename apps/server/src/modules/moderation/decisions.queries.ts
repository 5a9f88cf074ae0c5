import type { Decision, ReportTarget } from '@social-gym/domain/moderation';

import { execute, queryOne, sql, type Db } from '../../db/sql';
import { isOn } from './reports.queries';

export interface Action {
  id: string;
  decision: Decision;
  target: ReportTarget;
  ownerId: string | null;
}

export function findAction(db: Db, id: string): Promise<Action | undefined> {
  return queryOne(
    db,
    sql`select id, decision, owner_id, json_build_object('type', target_type, 'id', target_id) as target
        from moderation_actions where id = ${id}`,
  );
}

export function findReportedOwner(
  db: Db,
  target: ReportTarget,
): Promise<{ ownerId: string | null } | undefined> {
  return queryOne(db, sql`select owner_id from reports where ${isOn(target)} limit 1`);
}

/** Takes the lock that every change to a lifter's data holds. */
export function lockOwner(
  trx: Db,
  ownerId: string | null,
): Promise<{ bannable: boolean } | undefined> {
  return queryOne(
    trx,
    sql`select role = 'lifter' and not banned as bannable from users
        where id = ${ownerId} for no key update`,
  );
}

/** Undefined when none was open. */
export function closeReports(
  trx: Db,
  { id, decision, target }: Action,
): Promise<{ held: boolean } | undefined> {
  const status = decision === 'dismiss' || decision === 'approve' ? 'dismissed' : 'actioned';
  return queryOne(
    trx,
    sql`with closed as (update reports set status = ${status}, action_id = ${id}
                        where ${isOn(target)} and status = 'open' returning reporter_id)
        select bool_or(reporter_id is null) as held from closed having count(*) > 0`,
  );
}

export async function reopenReports(trx: Db, { id, target }: Action): Promise<void> {
  await execute(
    trx,
    sql`update reports set status = 'open', action_id = null
        where ${isOn(target)} and action_id = ${id}`,
  );
}

/** False if the id is in use. */
export async function insertAction(
  trx: Db,
  { id, decision, target, ownerId }: Action,
  moderatorId: string,
  now: Date,
): Promise<boolean> {
  const insert = sql`
    insert into moderation_actions (id, decision, target_type, target_id, owner_id, moderator_id, created_at)
    values (${id}, ${decision}, ${target.type}, ${target.id}, ${ownerId}, ${moderatorId}, ${now})
    on conflict do nothing`;
  return (await execute(trx, insert)) > 0;
}

/** False if it was undone before. */
export async function markUndone(
  trx: Db,
  id: string,
  moderatorId: string,
  now: Date,
): Promise<boolean> {
  const update = sql`update moderation_actions set undone_at = ${now}, undone_by = ${moderatorId}
    where id = ${id} and undone_at is null`;
  return (await execute(trx, update)) > 0;
}

/** The latest hide, strike or approval that was not undone. */
export async function findRuling(trx: Db, target: ReportTarget): Promise<Decision | undefined> {
  const row = await queryOne<{ decision: Decision }>(
    trx,
    sql`select decision from moderation_actions
        where ${isOn(target)} and undone_at is null and decision in ('hide', 'strike', 'approve')
        order by created_at desc, id desc limit 1`,
  );
  return row?.decision;
}

export async function setBanned(trx: Db, userId: string, banned: boolean): Promise<void> {
  await execute(trx, sql`update users set banned = ${banned} where id = ${userId}`);
}
