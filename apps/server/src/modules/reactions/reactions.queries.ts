import type { Reactions, ReactionTarget } from '@social-gym/domain/reactions';

import { execute, json, query, queryOne, raw, sql, type Db, type Sql } from '../../db/sql';
import { reactionColumns } from './reaction-columns';
import { isAbout, visibleOwner, writeCounted, type ReactionKind } from './reaction-sql';

const IN_GOOD_STANDING = raw('not banned and deleted_at is null');

/** The lock on the lifter's row keeps a ban from passing a reaction that is being written. */
export async function lockAndFindOwner(
  trx: Db,
  userId: string,
  { type, id }: ReactionTarget,
): Promise<string | undefined> {
  const row = await queryOne<{ ownerId: string | null }>(
    trx,
    sql`select ${visibleOwner(userId, type, id)} as owner_id
        from users where id = ${userId} and ${IN_GOOD_STANDING} for share`,
  );
  return row?.ownerId ?? undefined;
}

/** False if this lifter has cheered the target before, also if they took it back. */
export async function insertCheer(
  trx: Db,
  userId: string,
  { type, id }: ReactionTarget,
  now: Date,
): Promise<boolean> {
  const write = sql`insert into cheers (target_type, target_id, user_id, created_at)
    values (${type}, ${id}, ${userId}, ${now}) on conflict do nothing
    returning target_type, target_id, 1 as change`;
  return (await writeCounted(trx, 'cheers', write)) > 0;
}

/** Tells whether anything changed. */
export async function setWithdrawn(
  trx: Db,
  userId: string,
  target: ReactionTarget,
  withdrawn: boolean,
): Promise<boolean> {
  const write = sql`update cheers set withdrawn = ${withdrawn}
    where ${isAbout(target)} and user_id = ${userId} and withdrawn <> ${withdrawn}
    returning target_type, target_id, case when withdrawn then -1 else 1 end as change`;
  return (await writeCounted(trx, 'cheers', write)) > 0;
}

export type ReactionsRow = Reactions & { viewerId: string; target: ReactionTarget };

/** A row for each viewer and each target that this viewer may see. */
export function findReactions(
  db: Db,
  viewerIds: string[],
  targets: ReactionTarget[],
): Promise<ReactionsRow[]> {
  const [viewer, type, id] = [raw('v.id'), raw('t.type'), raw('t.id')];
  return query(
    db,
    sql`select v.id as viewer_id, json_build_object('type', t.type, 'id', t.id) as target,
               ${reactionColumns(viewer, type, id)}
        from unnest(${viewerIds}::text[]) v (id),
             jsonb_to_recordset(${json(targets)}) t (type text, id text)
        where ${visibleOwner(viewer, type, id)} is not null`,
  );
}

const STANDS: Record<ReactionKind, Sql> = {
  cheers: raw('not withdrawn'),
  comments: raw('not hidden'),
};

/** Takes a lifter's reactions out of the totals, or puts them back. Usually it touches no row. */
export async function setCounted(trx: Db, userId: string, counted: boolean): Promise<void> {
  for (const kind of ['cheers', 'comments'] as const) {
    const write = sql`update ${raw(kind)} set counted = ${counted}
      where user_id = ${userId} and counted = ${!counted}
      returning target_type, target_id,
                (${STANDS[kind]})::int * case when counted then 1 else -1 end as change`;
    await writeCounted(trx, kind, write);
  }
}

export async function isInGoodStanding(db: Db, userId: string): Promise<boolean> {
  return (
    (await execute(db, sql`select from users where id = ${userId} and ${IN_GOOD_STANDING}`)) > 0
  );
}

/** Removes all that belongs to workouts and posts which were deleted or purged. */
export async function clearDeletedTargets(db: Db): Promise<void> {
  const deleted = (type: string, table: string): Sql => sql`
    select target_type, target_id from reaction_totals where target_type = ${type}
    and not exists (select from ${raw(table)} t where t.id = target_id and not t.deleted)`;
  const isGone = sql`(target_type, target_id) in (select target_type, target_id from gone)`;
  await execute(
    db,
    sql`with gone as (${deleted('workout', 'workouts')} union ${deleted('post', 'posts')}),
             no_cheers as (delete from cheers where ${isGone}),
             no_comments as (delete from comments where ${isGone})
        delete from reaction_totals where ${isGone}`,
  );
}
