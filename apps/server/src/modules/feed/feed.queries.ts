import type { Reactions } from '@social-gym/domain/reactions';

import { empty, query, sql, type Db, type Sql } from '../../db/sql';
import { lifterCardColumn, type LifterCardRow } from '../lifters/lifter-card';
import { reactionColumns } from '../reactions/reaction-columns';
import { seesContentOf, seesWorkout } from '../visibility/visibility';
import { workoutColumns, type WorkoutRow } from '../workouts/workout-view';

export type SharedWorkoutRow = WorkoutRow &
  Reactions & { author: LifterCardRow; firstSharedAt: string };

export interface Slice {
  before: [firstSharedAt: string, id: string] | undefined;
  limit: number;
}

function lastSharedBy(authorId: Sql | string, { before, limit }: Slice): Sql {
  return sql`select id, first_shared_at from workouts where user_id = ${authorId} and shared
    ${before ? sql`and (first_shared_at, id) < (${before[0]}, ${before[1]})` : empty}
    order by first_shared_at desc, id desc limit ${limit}`;
}

/** `chosen` selects the ids. */
function findWorkouts(db: Db, viewerId: string, chosen: Sql): Promise<SharedWorkoutRow[]> {
  return query(
    db,
    sql`select ${workoutColumns('w')}, w.first_shared_at, ${lifterCardColumn('u')} as author,
          ${reactionColumns(viewerId, 'workout', sql`w.id`)}
        from (${chosen}) chosen join workouts w on w.id = chosen.id join users u on u.id = w.user_id
        where ${seesWorkout(viewerId, 'w', 'u')}
        order by w.first_shared_at desc, w.id desc`,
  );
}

/**
 * Only the authors with the newest workouts can reach a page, so it costs one index probe per
 * followed lifter, at any depth and however much they have shared.
 */
export function findFeed(db: Db, viewerId: string, slice: Slice): Promise<SharedWorkoutRow[]> {
  const authors = sql`
    select u.id from follows f join users u on u.id = f.followee_id,
      lateral (${lastSharedBy(sql`u.id`, { ...slice, limit: 1 })}) newest
    where f.follower_id = ${viewerId} and f.accepted and ${seesContentOf(viewerId, 'u')}
    order by newest.first_shared_at desc, newest.id desc limit ${slice.limit}`;
  return findWorkouts(
    db,
    viewerId,
    sql`select shared.id from (${authors}) author, lateral (${lastSharedBy(sql`author.id`, slice)}) shared
        order by shared.first_shared_at desc, shared.id desc limit ${slice.limit}`,
  );
}

export function findSharedBy(
  db: Db,
  viewerId: string,
  userId: string,
  slice: Slice,
): Promise<SharedWorkoutRow[]> {
  return findWorkouts(db, viewerId, lastSharedBy(userId, slice));
}

export async function findSharedWorkout(
  db: Db,
  viewerId: string,
  id: string,
): Promise<SharedWorkoutRow | undefined> {
  return (await findWorkouts(db, viewerId, sql`select ${id}::text as id`))[0];
}
