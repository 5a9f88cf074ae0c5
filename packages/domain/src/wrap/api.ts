import { z } from 'zod';

import { endpoint, idParams, pageOf, pageQuery } from '../api';
import { WRAP_PERIODS } from './periods';

export const TOP_LIFTS = 3;

const wrapSummarySchema = z.object({
  id: z.string(),
  userId: z.string(),
  period: z.enum(WRAP_PERIODS),
  start: z.string(),
  end: z.string(),
  totalVolumeKg: z.number(),
  sessions: z.number(),
  daysTrained: z.number(),
});
export type WrapSummary = z.output<typeof wrapSummarySchema>;

const exerciseSet = { exerciseId: z.string(), weightKg: z.number(), reps: z.number() };

const wrapSchema = wrapSummarySchema.extend({
  /** The exercises with the best e1RMs. `value` is the e1RM in kg. */
  topLifts: z.array(z.object({ ...exerciseSet, value: z.number() })),
  /** The ids of the sets in `records`. */
  prIds: z.array(z.string()),
  /** The sets that broke a record, oldest first. A baseline breaks none. */
  records: z.array(z.object({ ...exerciseSet, setId: z.string(), localDate: z.string() })),
  /** Oldest first. */
  workouts: z.array(
    z.object({
      id: z.string(),
      name: z.string().nullable(),
      localDate: z.string(),
      volumeKg: z.number(),
      exerciseIds: z.array(z.string()),
    }),
  ),
});
export type Wrap = z.output<typeof wrapSchema>;

export const wrapApi = {
  list: endpoint({
    method: 'GET',
    path: '/wraps',
    summary: 'Own weekly and monthly wraps, newest first',
    access: 'subscriber',
    query: pageQuery,
    response: pageOf(wrapSummarySchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/wraps/:id',
    summary: 'One own wrap, with its top lifts, records and sessions',
    access: 'subscriber',
    params: idParams,
    response: wrapSchema,
  }),
};
