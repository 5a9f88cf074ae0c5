import { z } from 'zod';

import { endpoint, plainDateSchema } from '../api';
import { bodyweightKgSchema } from '../lifter';

/** One day of the bodyweight log. A null weight removes the day. */
export const weighInSchema = z.object({ date: z.string(), weightKg: z.number().nullable() });
export type WeighIn = z.output<typeof weighInSchema>;

const params = z.object({ date: plainDateSchema('date') });

export const bodyweightApi = {
  put: endpoint({
    method: 'PUT',
    path: '/bodyweights/:date',
    summary: 'Log the bodyweight of one day',
    access: 'subscriber',
    params,
    body: z.object({ weightKg: bodyweightKgSchema }),
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/bodyweights/:date',
    summary: 'Remove one day from the bodyweight log',
    access: 'subscriber',
    params,
  }),
};
