import { empty, execute, query, queryOne, sql, type Db, type Sql } from '../../db/sql';
import { lifterCardColumn, type LifterCardRow } from '../lifters/lifter-card';
import { isFollowing, seesContentOf, seesLifter } from '../visibility/visibility';

/** Keeps a follow from slipping past a block or a change of privacy. In id order, so no deadlock. */
export async function lockPair(trx: Db, one: string, other: string): Promise<void> {
  await execute(
    trx,
    sql`select from users where id in (${one}, ${other}) order by id for no key update`,
  );
}

export interface Prospect {
  isPublic: boolean;
  /** Null when the viewer has not asked yet. */
  accepted: boolean | null;
  followingCount: number;
}

export function findProspect(
  db: Db,
  viewerId: string,
  userId: string,
): Promise<Prospect | undefined> {
  return queryOne(
    db,
    sql`select u.privacy = 'public' as is_public,
          (select accepted from follows where follower_id = ${viewerId} and followee_id = u.id),
          (select count(*) from follows where follower_id = ${viewerId}) as following_count
        from users u where u.id = ${userId} and ${seesLifter(viewerId, 'u')}`,
  );
}

export async function insertFollow(
  db: Db,
  followerId: string,
  followeeId: string,
  accepted: boolean,
  now: Date,
): Promise<void> {
  await execute(
    db,
    sql`insert into follows (follower_id, followee_id, accepted, created_at)
        values (${followerId}, ${followeeId}, ${accepted}, ${now})`,
  );
}

export async function deleteFollow(db: Db, followerId: string, followeeId: string): Promise<void> {
  await execute(
    db,
    sql`delete from follows where follower_id = ${followerId} and followee_id = ${followeeId}`,
  );
}

/** Undefined when there is no such follow. */
export function markAccepted(
  db: Db,
  followerId: string,
  followeeId: string,
): Promise<{ wasAccepted: boolean } | undefined> {
  return queryOne(
    db,
    sql`update follows f set accepted = true from follows before
        where (f.follower_id, f.followee_id) = (${followerId}, ${followeeId})
          and (before.follower_id, before.followee_id) = (f.follower_id, f.followee_id)
        returning before.accepted as was_accepted`,
  );
}

export async function acceptAllIfPublic(db: Db, userId: string): Promise<void> {
  await execute(
    db,
    sql`update follows set accepted = true where followee_id = ${userId} and not accepted
          and (select privacy from users where id = ${userId}) = 'public'`,
  );
}

/** False when there is no such lifter. */
export async function insertBlock(
  db: Db,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<boolean> {
  const written = await execute(
    db,
    sql`with ended as (
          delete from follows
          where (follower_id, followee_id) in ((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId})))
        insert into blocks (blocker_id, blocked_id, created_at)
        select ${blockerId}, id, ${now} from users
        where id = ${blockedId} and handle is not null and deleted_at is null
        on conflict (blocker_id, blocked_id) do update set created_at = blocks.created_at`,
  );
  return written > 0;
}

export async function deleteBlock(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await execute(
    db,
    sql`delete from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId}`,
  );
}

export async function isContentVisible(db: Db, viewerId: string, userId: string): Promise<boolean> {
  return (
    (await execute(
      db,
      sql`select from users u where u.id = ${userId} and ${seesContentOf(viewerId, 'u')}`,
    )) > 0
  );
}

export type Relation = 'followers' | 'following' | 'requests' | 'mutuals' | 'blocked';

/** Each gives `other_id` and `created_at`. */
function relatedTo(userId: string): Record<Relation, Sql> {
  const inbound = sql`select follower_id as other_id, created_at from follows f where followee_id = ${userId}`;
  const outbound = sql`select followee_id as other_id, created_at from follows f
    where follower_id = ${userId} and accepted`;
  return {
    followers: sql`${inbound} and accepted`,
    requests: sql`${inbound} and not accepted`,
    following: outbound,
    mutuals: sql`${outbound} and ${isFollowing(sql`f.followee_id`, userId)}`,
    blocked: sql`select blocked_id as other_id, created_at from blocks where blocker_id = ${userId}`,
  };
}

export function findRelated(
  db: Db,
  viewerId: string,
  { relation, userId }: { relation: Relation; userId: string },
  before: [createdAt: string, id: string] | undefined,
  limit: number,
): Promise<{ lifter: LifterCardRow; createdAt: string }[]> {
  // The list of the blocked is the one place where they show, so that a block can be lifted.
  const isListed =
    relation === 'blocked' ? sql`u.deleted_at is null and not u.banned` : seesLifter(viewerId, 'u');
  return query(
    db,
    sql`select ${lifterCardColumn('u')} as lifter, r.created_at
        from (${relatedTo(userId)[relation]}) r join users u on u.id = r.other_id
        where ${isListed}
          ${before ? sql`and (r.created_at, r.other_id) < (${before[0]}, ${before[1]})` : empty}
        order by r.created_at desc, r.other_id desc limit ${limit}`,
  );
}
