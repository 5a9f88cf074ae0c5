import { z } from 'zod';

import { endpoint } from '../api';
import { planSchema, subscriptionSchema } from './status';

export const subscriptionApi = {
  startTrial: endpoint({
    method: 'POST',
    path: '/subscription/trial',
    summary: 'Start the one free trial of this account',
    access: 'member',
    body: z.object({ plan: planSchema }),
    response: subscriptionSchema,
  }),
  purchase: endpoint({
    method: 'POST',
    path: '/subscription/purchase',
    summary: 'Take a plan. The local billing takes no money',
    access: 'member',
    body: z.object({ plan: planSchema }),
    response: subscriptionSchema,
  }),
};
