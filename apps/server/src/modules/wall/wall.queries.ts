import type { Equipment } from '@social-gym/domain/exercise';
import type { MediaType } from '@social-gym/domain/media';
import type { Reactions } from '@social-gym/domain/reactions';
import type { SetTag, WallScope } from '@social-gym/domain/wall';

import { empty, execute, prepared, query, queryOne, sql, type Db, type Sql } from '../../db/sql';
import { lifterCardColumn, type LifterCardRow } from '../lifters/lifter-card';
import { reactionColumns } from '../reactions/reaction-columns';
import { newestByFollowed } from '../visibility/followed';
import { isPostShownTo, seesPost } from '../visibility/visibility';
import { setIn } from '../workouts/workout-view';

export interface PostRow extends Reactions {
  id: string;
  userId: string;
  author: LifterCardRow;
  mediaId: string;
  mediaType: MediaType;
  width: number;
  height: number;
  durationSec: number | null;
  thumbhash: string;
  hasPlainPoster: boolean;
  hasCopy: boolean;
  caption: string;
  hidden: boolean;
  createdAt: string;
  /** These describe the tagged set, and are null without one. */
  exerciseId: string | null;
  set: { weightKg: number; reps: number } | null;
  customExercise: { name: string; equipment: Equipment } | null;
  isRecord: boolean;
}

/** The done set with this id in the `workouts` row `w`, or null. */
function doneSet(setId: string | Sql): Sql {
  return sql`jsonb_path_query_first(${setIn(sql`w.exercises`, setId)}, '$ ? (@.done == true)')`;
}

/** Fills in a few chosen posts. The tag is read from the workout itself, so it follows edits. */
function findPostRows(db: Db, viewerId: string, chosen: Sql): Promise<PostRow[]> {
  return query(
    db,
    sql`select p.id, p.user_id, p.media_id, p.caption, p.hidden, p.created_at,
          (select ${lifterCardColumn('u')} from users u where u.id = p.user_id) as author,
          m.media_type, m.width, m.height, m.duration_sec, m.thumbhash, m.has_plain_poster,
          m.has_copy, t.exercise_id, t.set,
          (select json_build_object('name', e.name, 'equipment', e.equipment)
           from custom_exercises e where e.id = t.exercise_id) as custom_exercise,
          coalesce((select true from records r where r.workout_id = p.workout_id
                    and r.set_id = p.set_id and not r.baseline limit 1), false) as is_record,
          ${reactionColumns(viewerId, 'post', sql`p.id`)}
        from (${chosen}) p
        join media m on m.id = p.media_id
        left join lateral (
          select ${doneSet(sql`p.set_id`)} as set,
            jsonb_path_query_first(w.exercises::jsonb, '$[*] ? (@.sets[*].id == $id).exerciseId',
              jsonb_build_object('id', p.set_id)) #>> '{}' as exercise_id
          from workouts w where w.id = p.workout_id limit 1) t on true
        order by p.created_at desc, p.id desc`,
  );
}

function visiblePosts(viewerId: string): Sql {
  return sql`select p.* from posts p join users u on u.id = p.user_id
    where ${seesPost(viewerId, 'p', 'u')}`;
}

export interface PostSearch {
  scope: WallScope;
  userId?: string;
  before?: [createdAt: string, id: string];
  limit: number;
}

export function findPosts(db: Db, viewerId: string, search: PostSearch): Promise<PostRow[]> {
  const { scope, userId, before, limit } = search;
  const matching = sql`
    ${before ? sql`and (p.created_at, p.id) < (${before[0]}, ${before[1]})` : empty}
    ${userId ? sql`and p.user_id = ${userId}` : empty}
    ${scope === 'lifts' ? sql`and p.workout_id is not null` : empty}`;
  const postsBy = (authorId: Sql): Sql => sql`select p.id, p.created_at as at from posts p
    where p.user_id = ${authorId} and ${isPostShownTo(viewerId, 'p')} ${matching}`;
  return findPostRows(
    db,
    viewerId,
    scope === 'following'
      ? sql`select p.* from (${newestByFollowed(viewerId, postsBy, limit)}) n join posts p using (id)`
      : sql`${visiblePosts(viewerId)} ${matching} order by p.created_at desc, p.id desc limit ${limit}`,
  );
}

export async function findPost(db: Db, viewerId: string, id: string): Promise<PostRow | undefined> {
  return (await findPostRows(db, viewerId, sql`${visiblePosts(viewerId)} and p.id = ${id}`))[0];
}

/** Hidden ones too, whoever may see them. */
export function findPostsToReview(db: Db, moderatorId: string, ids: string[]): Promise<PostRow[]> {
  return findPostRows(
    db,
    moderatorId,
    sql`select p.* from posts p join users u on u.id = p.user_id
        where p.id = any(${ids}) and not p.deleted and u.deleted_at is null`,
  );
}

export async function isOwnDoneSet(db: Db, userId: string, tag: SetTag): Promise<boolean> {
  const found = sql`select from workouts w
    where w.id = ${tag.workoutId} and w.user_id = ${userId} and ${doneSet(tag.setId)} is not null`;
  return (await execute(db, found)) > 0;
}

export interface StoredPost {
  userId: string;
  mediaId: string;
  deleted: boolean;
}

/** Whoever owns it, deleted or not. */
export function findStoredPost(db: Db, id: string): Promise<StoredPost | undefined> {
  return queryOne(db, sql`select user_id, media_id, deleted from posts where id = ${id}`);
}

export interface PostWrite {
  id: string;
  userId: string;
  mediaId: string;
  isVideo: boolean;
  caption: string;
  /** Undefined leaves the tag as it is. */
  tag?: SetTag | null;
}

/** False when another lifter has just taken the id. */
export async function upsertPost(trx: Db, post: PostWrite, now: Date): Promise<boolean> {
  const { id, userId, mediaId, isVideo, caption, tag } = post;
  const retag = sql`, workout_id = excluded.workout_id, set_id = excluded.set_id`;
  const written = await execute(
    trx,
    sql`insert into posts (id, user_id, media_id, is_video, caption, workout_id, set_id, created_at)
        values (${id}, ${userId}, ${mediaId}, ${isVideo}, ${caption}, ${tag?.workoutId},
                ${tag?.setId}, ${now})
        on conflict (id) do update set caption = excluded.caption ${tag === undefined ? empty : retag}
        where posts.user_id = excluded.user_id`,
  );
  return written > 0;
}

export async function markDeleted(trx: Db, id: string): Promise<void> {
  await execute(
    trx,
    sql`update posts set deleted = true, caption = '', workout_id = null, set_id = null
        where id = ${id}`,
  );
}

export async function setHidden(trx: Db, id: string, hidden: boolean): Promise<void> {
  await execute(trx, sql`update posts set hidden = ${hidden} where id = ${id}`);
}

/** Takes the tag off posts whose set is no longer a done set of these workouts. */
export async function dropLostTags(trx: Db, workoutIds: string[]): Promise<void> {
  await execute(
    trx,
    prepared(sql`
      update posts p set workout_id = null, set_id = null
      from workouts w
      where p.workout_id = any(${workoutIds}) and w.id = p.workout_id
        and ${doneSet(sql`p.set_id`)} is null`),
  );
}
