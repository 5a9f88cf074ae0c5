import { wrapApi } from '@social-gym/domain/wrap';

import type { Feature } from '../../feature';
import { followTimeZone } from './schedule.queries';
import { followHistory, issueDueWraps } from './schedule.service';
import { getWrap, listWraps } from './wraps.service';

export const wraps: Feature = {
  routes(router, context) {
    router.on(wrapApi.list, ({ viewer, query }) => listWraps(context.db, viewer.id, query));
    router.on(wrapApi.get, ({ viewer, params }) => getWrap(context.db, viewer.id, params.id));
  },
  jobs: [{ name: 'wraps', cron: '*/5 * * * *', run: issueDueWraps }],
  reactions: {
    history: followHistory,
    lifter: (_context, trx, { userId }) => followTimeZone(trx, userId),
  },
};
