import { cheerApi, targetOfParams } from '@social-gym/domain/reactions';

import type { Feature } from '../../feature';
import { activityBroadcast } from './activity.service';
import {
  clearDeletedTargets,
  findReactions,
  isInGoodStanding,
  setCounted,
} from './reactions.queries';
import { setCheer, totalBroadcast } from './reactions.service';

export const reactions: Feature = {
  routes(router, context) {
    router.on(cheerApi.put, async ({ viewer, params }) => ({
      count: await setCheer(context, viewer.id, targetOfParams(params), true),
    }));
    router.on(cheerApi.delete, async ({ viewer, params }) => ({
      count: await setCheer(context, viewer.id, targetOfParams(params), false),
    }));
    router.on(cheerApi.totals, async ({ viewer, body }) => ({
      items: await findReactions(context.db, [viewer.id], body.targets),
    }));
  },
  broadcasts: [totalBroadcast, activityBroadcast],
  reactions: {
    lifter: async (_context, trx, { userId }) =>
      setCounted(trx, userId, await isInGoodStanding(trx, userId)),
    purge: (_context, trx, { userId }) => setCounted(trx, userId, false),
  },
  jobs: [
    { name: 'clear-reactions', cron: '40 */6 * * *', run: ({ db }) => clearDeletedTargets(db) },
  ],
};
