import type { RequestOf } from '@social-gym/domain/api';
import { leaderboardApi, type Board } from '@social-gym/domain/leaderboard';

import { query, sql, type Db } from '../db/sql';
import { boardsAround } from '../modules/leaderboard/cells';
import type { TestClient } from './client';

export type BoardRequest = Partial<RequestOf<typeof leaderboardApi.board>['query']>;

/** The bench press board, unless the request names another. */
export function boardFor(viewer: TestClient, request: BoardRequest = {}): Promise<Board> {
  return viewer.call(leaderboardApi.board, { query: { lift: 'bench-press', ...request } });
}

/** The counts that differ from what the entries add up to. There should never be any. */
export function driftedCounts(db: Db): Promise<object[]> {
  return query(
    db,
    sql`select lift, board, score, sum(lifters) as excess from (
          select lift, board, score, lifters from leaderboard_counts
          union all
          select lift, board, score, -entries
          from (select lift, cell, score, count(*) as entries from leaderboard_entries group by 1, 2, 3) e,
            ${boardsAround(sql`cell`)} boards) both_sides
        group by lift, board, score having sum(lifters) <> 0`,
  );
}

/** Empties the boards, for tests that share a server. */
export async function clearBoards(db: Db): Promise<void> {
  await query(db, sql`with counts as (delete from leaderboard_counts) delete from users`);
}

/** The lifts that wait in the moderators' queue without a reporter. */
export function heldLifts(db: Db): Promise<{ id: string; ownerId: string }[]> {
  return query(
    db,
    sql`select target_id as id, owner_id from reports
        where target_type = 'lift' and reporter_id is null and status = 'open'`,
  );
}
