import type { Comment, ReactionTarget, TargetParams } from '@social-gym/domain/reactions';

import { empty, query, queryOne, raw, sql, type Db, type Sql } from '../../db/sql';
import { lifterCardColumn, type LifterCardRow } from '../lifters/lifter-card';
import { isAbout, visibleOwner, writeCounted } from '../reactions/reaction-sql';
import { seesComment } from '../visibility/visibility';

export type CommentRow = Omit<Comment, 'author' | 'canDelete'> & { author: LifterCardRow };

const COLUMNS = sql`c.id, c.target_type, c.target_id, c.user_id, c.text, c.hidden, c.created_at,
  ${lifterCardColumn('u')} as author`;

function selectSeen(viewerId: string, columns: Sql): Sql {
  return sql`select ${columns} from comments c join users u on u.id = c.user_id
    where ${seesComment(viewerId, 'c', 'u')}`;
}

export async function findTargetOwner(
  db: Db,
  viewerId: string,
  { type, id }: ReactionTarget,
): Promise<string | undefined> {
  const row = await queryOne<{ ownerId: string | null }>(
    db,
    sql`select ${visibleOwner(viewerId, type, id)} as owner_id`,
  );
  return row?.ownerId ?? undefined;
}

/** The caller has checked that the viewer may see the target. */
export function findComments(
  db: Db,
  viewerId: string,
  target: ReactionTarget,
  before: [createdAt: string, id: string] | undefined,
  limit: number,
): Promise<CommentRow[]> {
  return query(
    db,
    sql`${selectSeen(viewerId, COLUMNS)} and ${isAbout(target)}
        ${before ? sql`and (c.created_at, c.id) < (${before[0]}, ${before[1]})` : empty}
        order by c.created_at desc, c.id desc limit ${limit}`,
  );
}

/** Undefined unless the viewer may see both the comment and what it is about. */
export function findComment(
  db: Db,
  viewerId: string,
  id: string,
): Promise<(CommentRow & { targetOwnerId: string }) | undefined> {
  const owner = visibleOwner(viewerId, raw('c.target_type'), raw('c.target_id'));
  return queryOne(
    db,
    sql`${selectSeen(viewerId, sql`${COLUMNS}, ${owner} as target_owner_id`)}
        and c.id = ${id} and ${owner} is not null`,
  );
}

export function findTexts(db: Db, ids: string[]): Promise<{ id: string; text: string }[]> {
  return query(db, sql`select id, text from comments where id = any(${ids})`);
}

/**
 * False if the id is in use. That of a reported comment stays so after its deletion, or a moderator
 * could be shown one lifter's words under another's name.
 */
export async function insertComment(
  trx: Db,
  userId: string,
  { id, targetType, targetId, text }: TargetParams & { id: string; text: string },
  now: Date,
): Promise<boolean> {
  const write = sql`insert into comments (id, target_type, target_id, user_id, text, created_at)
    select ${id}, ${targetType}, ${targetId}, ${userId}, ${text}, ${now}
    where not exists (select from reports where target_type = 'comment' and target_id = ${id})
    on conflict do nothing returning target_type, target_id, 1 as change`;
  return (await writeCounted(trx, 'comments', write)) > 0;
}

export function findPlace(
  db: Db,
  id: string,
): Promise<(TargetParams & { userId: string }) | undefined> {
  return queryOne(db, sql`select target_type, target_id, user_id from comments where id = ${id}`);
}

export async function removeComment(trx: Db, id: string): Promise<void> {
  const write = sql`delete from comments where id = ${id}
    returning target_type, target_id, -(counted and not hidden)::int as change`;
  await writeCounted(trx, 'comments', write);
}

export async function setHidden(trx: Db, id: string, hidden: boolean): Promise<void> {
  const write = sql`update comments set hidden = ${hidden} where id = ${id} and hidden <> ${hidden}
    returning target_type, target_id, counted::int * case when hidden then -1 else 1 end as change`;
  await writeCounted(trx, 'comments', write);
}
