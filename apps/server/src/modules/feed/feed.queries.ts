import type { Reactions } from '@social-gym/domain/reactions';

import { empty, query, sql, type Db, type Sql } from '../../db/sql';
import { lifterCardColumn, type LifterCardRow } from '../lifters/lifter-card';
import { reactionColumns } from '../reactions/reaction-columns';
import { newestByFollowed } from '../visibility/followed';
import { seesWorkout } from '../visibility/visibility';
import { workoutColumns, type WorkoutRow } from '../workouts/workout-view';

export type SharedWorkoutRow = WorkoutRow &
  Reactions & { author: LifterCardRow; firstSharedAt: string };

export interface Slice {
  before: [firstSharedAt: string, id: string] | undefined;
  limit: number;
}

function sharedBy(authorId: Sql | string, { before }: Slice): Sql {
  return sql`select id, first_shared_at as at from workouts where user_id = ${authorId} and shared
    ${before ? sql`and (first_shared_at, id) < (${before[0]}, ${before[1]})` : empty}`;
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

export function findFeed(db: Db, viewerId: string, slice: Slice): Promise<SharedWorkoutRow[]> {
  const rowsBy = (authorId: Sql): Sql => sharedBy(authorId, slice);
  return findWorkouts(db, viewerId, newestByFollowed(viewerId, rowsBy, slice.limit));
}

export function findSharedBy(
  db: Db,
  viewerId: string,
  userId: string,
  slice: Slice,
): Promise<SharedWorkoutRow[]> {
  const newest = sql`${sharedBy(userId, slice)} order by at desc, id desc limit ${slice.limit}`;
  return findWorkouts(db, viewerId, newest);
}

export async function findSharedWorkout(
  db: Db,
  viewerId: string,
  id: string,
): Promise<SharedWorkoutRow | undefined> {
  return (await findWorkouts(db, viewerId, sql`select ${id}::text as id`))[0];
}
