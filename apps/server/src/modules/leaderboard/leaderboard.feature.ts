import { isRankedLift, leaderboardApi } from '@social-gym/domain/leaderboard';

import type { Feature } from '../../feature';
import { getBoard } from './board.service';
import { refreshDue, refreshEntries, refreshLifters, removeLifter } from './entries.service';
import { movesOf, ranksOf } from './ranks.service';
import { reportableLift } from './review.service';

export const leaderboard: Feature = {
  routes(router, context) {
    router.on(leaderboardApi.board, ({ viewer, query }) => getBoard(context, viewer, query));
    router.on(leaderboardApi.ranks, async ({ viewer, params }) => ({
      items: await ranksOf(context.db, viewer.id, params.userId),
    }));
    router.on(leaderboardApi.moves, async ({ viewer, params }) => ({
      items: await movesOf(context, viewer.id, params.id),
    }));
  },
  jobs: [{ name: 'leaderboard', cron: '0 * * * *', run: refreshDue }],
  reactions: {
    async history(context, trx, { userId, workoutIds, exerciseIds, rewritten }) {
      const lifts = exerciseIds.filter(isRankedLift);
      if (lifts.length === 0) return;
      const addedWorkoutIds = rewritten ? undefined : workoutIds;
      await refreshEntries(context, trx, { userIds: [userId], lifts, addedWorkoutIds });
    },
    lifter: (context, trx, { userId }) => refreshLifters(context, trx, [userId]),
    purge: (context, trx, { userId }) => removeLifter(context, trx, userId),
  },
  reportables: [reportableLift],
};
