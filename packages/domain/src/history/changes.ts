import { z } from 'zod';

import { endpoint } from '../api';
import { exerciseSchema } from '../exercise/schema';
import { weighInSchema } from './bodyweights';
import { workoutSchema } from './workouts';

const changesSchema = z.object({
  workouts: z.array(workoutSchema),
  deletedWorkoutIds: z.array(z.string()),
  exercises: z.array(exerciseSchema),
  bodyweights: z.array(weighInSchema),
  /** Pass it as `since` next time. */
  version: z.number(),
  hasMore: z.boolean(),
  /** A backup was restored after `since`, so the caller may hold what the server has lost. */
  wasRestored: z.boolean(),
});
export type HistoryChanges = z.output<typeof changesSchema>;

export const changesApi = {
  get: endpoint({
    method: 'GET',
    path: '/me/changes',
    summary: 'What changed in own workouts, custom exercises and bodyweights since a version',
    access: 'member',
    query: z.object({
      since: z.coerce.number<number>('since must be a whole number.').int().min(0).default(0),
    }),
    response: changesSchema,
  }),
};
