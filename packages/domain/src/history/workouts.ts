import { z } from 'zod';

import { endpoint, idParams, pageOf, pageQuery } from '../api';
import { EQUIPMENT } from '../exercise/schema';
import { SET_KINDS, workoutInputSchema } from '../workout/schema';

const setSchema = z.object({
  id: z.string(),
  weightKg: z.number(),
  reps: z.number(),
  done: z.boolean(),
  restSec: z.number().nullable(),
  kind: z.enum(SET_KINDS),
  rpe: z.number().nullable(),
  isPR: z.boolean(),
});

const entrySchema = z.object({
  id: z.string(),
  exerciseId: z.string(),
  /** Carried along, since a viewer does not have another lifter's custom exercises. */
  name: z.string(),
  equipment: z.enum(EQUIPMENT),
  note: z.string().nullable(),
  superset: z.number().nullable(),
  sets: z.array(setSchema),
});

/** A workout as the server gives it. Notes reach its owner alone. */
export const workoutSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** `deleted` only answers the replay of a write whose workout has been deleted since. */
  status: z.enum(['finished', 'deleted']),
  name: z.string().nullable(),
  note: z.string().nullable(),
  templateId: z.string().nullable(),
  startedAt: z.string(),
  finishedAt: z.string(),
  localDate: z.string(),
  shared: z.boolean(),
  revision: z.number(),
  volumeKg: z.number(),
  exercises: z.array(entrySchema),
});
export type Workout = z.output<typeof workoutSchema>;
export type WorkoutRequest = z.input<typeof workoutInputSchema>;

export const personalRecordSchema = z.object({
  exerciseId: z.string(),
  exerciseName: z.string(),
  kind: z.enum(['maxWeight', 'e1rm']),
  /** In kg, to 0.1. */
  value: z.number(),
  weightKg: z.number(),
  reps: z.number(),
  workoutId: z.string(),
  setId: z.string(),
  achievedAt: z.string(),
});
export type PersonalRecord = z.output<typeof personalRecordSchema>;

export const workoutApi = {
  put: endpoint({
    method: 'PUT',
    path: '/workouts/:id',
    summary:
      'Save or replace a finished workout. A lapsed lifter can send one started while entitled',
    access: 'member',
    params: idParams,
    body: workoutInputSchema,
    response: workoutSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/workouts',
    summary: 'Own history with sets, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(workoutSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/workouts/:id',
    summary: 'Any workout that the caller may see',
    access: 'member',
    params: idParams,
    response: workoutSchema,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/workouts/:id',
    summary: 'Delete a workout for good',
    access: 'subscriber',
    params: idParams,
    query: z.object({
      revision: z.coerce.number<number>('revision must be a whole number.').int().min(0).optional(),
    }),
  }),
  records: endpoint({
    method: 'GET',
    path: '/me/records',
    summary: 'The current best per exercise and kind',
    access: 'member',
    query: pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(100) }),
    response: pageOf(personalRecordSchema),
  }),
};
