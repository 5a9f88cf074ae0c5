import { z } from 'zod';

import { endpoint } from '../api';
import { MAX_WATCHED_TOPICS, type ServerEvent } from '../realtime';
import { reactionsSchema, reactionTargetSchema, targetParams } from './target';

const cheerCall = {
  path: '/cheers/:targetType/:targetId',
  access: 'subscriber',
  params: targetParams,
  response: z.object({ count: z.number() }),
} as const;

export const cheerApi = {
  put: endpoint({ ...cheerCall, method: 'PUT', summary: 'Cheer a workout or a post' }),
  delete: endpoint({ ...cheerCall, method: 'DELETE', summary: 'Take a cheer back' }),
  totals: endpoint({
    method: 'POST',
    path: '/reactions/lookup',
    summary: 'The present totals of those of the targets that the caller may see',
    access: 'subscriber',
    body: z.object({
      targets: z
        .array(reactionTargetSchema)
        .max(MAX_WATCHED_TOPICS, `Look up at most ${MAX_WATCHED_TOPICS} targets.`),
    }),
    response: z.object({
      items: z.array(reactionsSchema.extend({ target: reactionTargetSchema })),
    }),
  }),
};

/** A cheer was given or taken back. `cheered` tells whether the listener's own is in `count`. */
export const cheerEvent = {
  type: 'cheer:new',
  data: targetParams.extend({ count: z.number(), cheered: z.boolean() }),
} satisfies ServerEvent;
