import type { RankedLift } from '@social-gym/domain/exercise';
import type { BoardChoice, Tally } from '@social-gym/domain/leaderboard';
import type { Privacy } from '@social-gym/domain/lifter';
import type { Lift } from '@social-gym/domain/workout';

import { prepared, query, queryOne, raw, sql, textList, type Db, type Sql } from '../../db/sql';
import { lifterCardColumn, type LifterCardRow } from '../lifters/lifter-card';
import { hasReported, seesLifter, seesPost } from '../visibility/visibility';
import { boardOf, cellsOf } from './cells';

/** A board as one lifter sees it. */
export interface View extends BoardChoice {
  viewerId: string;
}

/** A board runs from the greatest key down. */
export type RowKey = [score: number, userId: string];

/** The entries of the viewer and of those whom they follow: few enough to be read each time. */
function circleOf(view: View): Sql {
  return sql`(
    select score, user_id from leaderboard_entries
    where user_id = any(array(select followee_id from follows
                              where follower_id = ${view.viewerId} and accepted) || ${view.viewerId}::text)
      and lift = ${view.lift} and cell = any(${cellsOf(view)}) offset 0)`;
}

/** Two plain lists, sorted here, cost the database half as much as one sorted list of pairs. */
async function readTally(db: Db, counts: Sql): Promise<Tally> {
  const row = await queryOne<{ scores: number[] | null; lifters: number[] }>(
    db,
    prepared(sql`select json_agg(score) as scores, json_agg(lifters) as lifters from ${counts} c`),
  );
  return (row?.scores ?? [])
    .map((score, index) => [score, row!.lifters[index]!] as const)
    .sort((a, b) => b[0] - a[0]);
}

export function findBoardTally(db: Db, lift: RankedLift, board: number): Promise<Tally> {
  return readTally(
    db,
    sql`(select score, lifters from leaderboard_counts
         where lift = ${lift} and board = ${board} and lifters > 0)`,
  );
}

export function findTally(db: Db, view: View): Promise<Tally> {
  if (view.scope !== 'following') return findBoardTally(db, view.lift, boardOf(view));
  return readTally(
    db,
    sql`(select score, count(*)::integer as lifters from ${circleOf(view)} e group by score)`,
  );
}

/** The keys nearest to one, on one side of it: the nearest of each cell, merged. */
export async function findKeys(
  db: Db,
  view: View,
  side: 'below' | 'above',
  [score, userId]: RowKey,
  limit: number,
): Promise<RowKey[]> {
  const [beyond, direction] = side === 'below' ? [raw('<'), raw('desc')] : [raw('>'), raw('asc')];
  const nearest = sql`order by score ${direction}, user_id ${direction} limit ${limit}`;
  // Listed once, since `isBlockedWith` would look up each of the thousands of keys merged.
  const wanted = sql`(score, user_id) ${beyond} (${score}, ${userId}) and user_id <> all(array(
    select blocked_id from blocks where blocker_id = ${view.viewerId}
    union all select blocker_id from blocks where blocked_id = ${view.viewerId}))`;
  const candidates =
    view.scope === 'following'
      ? sql`${circleOf(view)} e where ${wanted}`
      : sql`unnest(${cellsOf(view)}::smallint[]) c (cell), lateral (
          select score, user_id from leaderboard_entries e
          where lift = ${view.lift} and e.cell = c.cell and ${wanted} ${nearest}) each_cell`;
  const rows = await query<{ score: number; userId: string }>(
    db,
    sql`select score, user_id from ${candidates} ${nearest}`,
  );
  return rows.map((row) => [row.score, row.userId]);
}

export interface EntryRow {
  lifter: LifterCardRow;
  attemptId: string;
  videoPostId: string | null;
}

export function findRows(db: Db, { viewerId, lift }: View, userIds: string[]): Promise<EntryRow[]> {
  return query(
    db,
    prepared(sql`
      select ${lifterCardColumn('u')} as lifter, e.attempt_id,
        (select p.id from posts p
          where p.workout_id = e.workout_id and p.set_id = any(e.set_ids) and p.user_id = u.id
            and p.is_video and ${seesPost(viewerId, 'p', 'u')}
          order by p.created_at desc limit 1) as video_post_id
      from leaderboard_entries e join users u on u.id = e.user_id
      where e.user_id = any(${textList(userIds)}) and e.lift = ${lift}
        and ${seesLifter(viewerId, 'u')} and not ${hasReported(viewerId, 'lift', sql`e.attempt_id`)}`),
  );
}

export interface OwnRow {
  privacy: Privacy;
  bodyweightOn: string | null;
  entry: { score: number; cell: number; reps: number } | null;
  held: Lift | null;
}

export async function findOwnRow(db: Db, { viewerId, lift }: View): Promise<OwnRow> {
  const own = sql`user_id = u.id and lift = ${lift}`;
  const row = await queryOne<OwnRow>(
    db,
    prepared(sql`
      select privacy, bodyweight_on,
        (select json_build_object('score', score, 'cell', cell, 'reps', reps)
         from leaderboard_entries where ${own}) as entry,
        (select json_build_object('weightKg', weight_kg, 'reps', reps)
         from leaderboard_attempts where ${own} and held_until is not null) as held
      from users u where id = ${viewerId}`),
  );
  return row!;
}
