import { RANKED_LIFTS, type RankedLift } from '@social-gym/domain/exercise';
import { rankOf, totalOf, type LiftRank, type RankMove } from '@social-gym/domain/leaderboard';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { notFound } from '../../http/errors';
import { findBoardTally } from './board.queries';
import { findEvidence } from './entries.queries';
import { attemptsFrom } from './entries.service';
import { findEntriesFrom, findRanks } from './ranks.queries';

function inLiftOrder<Item extends { lift: RankedLift }>(items: Item[]): Item[] {
  return RANKED_LIFTS.flatMap((lift) => items.filter((item) => item.lift === lift));
}

export async function ranksOf(db: Db, viewerId: string, userId: string): Promise<LiftRank[]> {
  const ranks = await findRanks(db, viewerId, userId);
  if (!ranks) throw notFound('lifter');
  return inLiftOrder(ranks);
}

/** For each lift that ranks by this workout: the place now, against the place without it. */
export async function movesOf(
  context: Context,
  userId: string,
  workoutId: string,
): Promise<RankMove[]> {
  const { db } = context;
  const entries = inLiftOrder(await findEntriesFrom(db, userId, workoutId));
  if (entries.length === 0) return [];
  const now = context.now();
  const scope = { userIds: [userId], lifts: entries.map(({ lift }) => lift) };
  const without = (await findEvidence(db, scope, now, workoutId))
    .flatMap((evidence) => attemptsFrom(context, evidence, now))
    .filter(({ cell }) => cell !== null);

  return Promise.all(
    entries.map(async ({ lift, cell, score }) => {
      const tally = await findBoardTally(db, lift, cell);
      const rank = rankOf(tally, score);
      const before = without.find((attempt) => attempt.lift === lift)?.score;
      // The tally holds the lifter's own new score, which was not ahead of them then.
      const placesGained =
        before === undefined ? null : Math.max(0, rankOf(tally, before) - 1 - rank);
      return { lift, rank, total: totalOf(tally), placesGained };
    }),
  );
}
