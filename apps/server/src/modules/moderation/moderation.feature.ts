import { moderationApi, reportApi } from '@social-gym/domain/moderation';

import type { Feature } from '../../feature';
import { decide, undo } from './decisions.service';
import { listCases, listLog } from './queue.service';
import { report, reportableUser } from './reports.service';

export const moderation: Feature = {
  routes(router, context) {
    router.on(reportApi.post, ({ viewer, body }) =>
      report(context, viewer.id, { type: body.targetType, id: body.targetId }, body.reason),
    );
    router.on(moderationApi.queue, ({ viewer, query }) => listCases(context, viewer, query));
    router.on(moderationApi.log, ({ viewer, query }) => listLog(context, viewer, query));
    router.on(moderationApi.decide, ({ viewer, params, body }) =>
      decide(context, viewer.id, {
        id: params.id,
        decision: body.decision,
        target: { type: body.targetType, id: body.targetId },
      }),
    );
    router.on(moderationApi.undo, ({ viewer, params }) => undo(context, viewer.id, params.id));
  },
  reportables: [reportableUser],
};
