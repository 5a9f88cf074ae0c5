import type { RankedLift } from '@social-gym/domain/exercise';
import type { LiftRank } from '@social-gym/domain/leaderboard';

import { prepared, query, queryOne, sql, type Db, type Sql } from '../../db/sql';
import { hasReported, seesLifter } from '../visibility/visibility';

function placeOn(board: Sql): Sql {
  return sql`(
    select json_build_object('total', sum(lifters),
      'rank', 1 + coalesce(sum(lifters) filter (where c.score > e.score), 0))
    from leaderboard_counts c where c.lift = e.lift and c.board = ${board})`;
}

/** Undefined unless the viewer may see the lifter. */
export async function findRanks(
  db: Db,
  viewerId: string,
  userId: string,
): Promise<LiftRank[] | undefined> {
  const row = await queryOne<{ ranks: LiftRank[] }>(
    db,
    prepared(sql`
      select to_json(array(
        select json_build_object('lift', lift, 'e1rm', score / 10.0,
          'overall', ${placeOn(sql`0`)}, 'inClass', ${placeOn(sql`e.cell`)})
        from leaderboard_entries e
        where user_id = u.id and not ${hasReported(viewerId, 'lift', sql`e.attempt_id`)})) as ranks
      from users u where u.id = ${userId} and ${seesLifter(viewerId, 'u')}`),
  );
  return row?.ranks;
}

export function findEntriesFrom(
  db: Db,
  userId: string,
  workoutId: string,
): Promise<{ lift: RankedLift; cell: number; score: number }[]> {
  return query(
    db,
    sql`select lift, cell, score from leaderboard_entries
        where user_id = ${userId} and workout_id = ${workoutId}`,
  );
}
