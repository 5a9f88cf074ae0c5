import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  plainDateSchema,
  rangeSchema,
  revisionSchema,
  textSchema,
  wholeRangeSchema,
} from '../api';
import { exerciseIdSchema } from '../exercise/schema';

export const WORKOUT_LIMITS = {
  weightKg: 500,
  reps: 100,
  restSec: 900,
  exercises: 50,
  sets: 50,
  name: 80,
  note: 1000,
} as const;

export const SET_KINDS = ['normal', 'warmup', 'drop', 'failure'] as const;
export type SetKind = (typeof SET_KINDS)[number];

const weightKgSchema = rangeSchema('Weight', 0, WORKOUT_LIMITS.weightKg, 'kg');
export const repsSchema = wholeRangeSchema('Reps', 1, WORKOUT_LIMITS.reps);
export const restSecSchema = wholeRangeSchema('Rest', 0, WORKOUT_LIMITS.restSec, 's');
export const rpeSchema = rangeSchema('RPE', 1, 10);
export const workoutNameSchema = textSchema('Workout name', WORKOUT_LIMITS.name);
export const noteSchema = textSchema('Note', WORKOUT_LIMITS.note);

const setInputSchema = z.object({
  id: idSchema,
  weightKg: weightKgSchema,
  reps: repsSchema,
  done: z.boolean('done must be true or false.'),
  restSec: restSecSchema.nullable().default(null),
  kind: z.enum(SET_KINDS, `kind must be one of ${SET_KINDS.join(', ')}.`).default('normal'),
  rpe: rpeSchema.nullable().default(null),
});
export type WorkoutSet = z.output<typeof setInputSchema>;

const entryInputSchema = z.object({
  id: idSchema,
  exerciseId: exerciseIdSchema,
  note: noteSchema.nullable().default(null),
  /** Exercises with the same number form a superset. */
  superset: wholeRangeSchema('superset', 0, WORKOUT_LIMITS.exercises).nullable().default(null),
  sets: z
    .array(setInputSchema)
    .max(WORKOUT_LIMITS.sets, `An exercise has at most ${WORKOUT_LIMITS.sets} sets.`),
});
/** One exercise of a workout, with its sets. */
export type WorkoutEntry = z.output<typeof entryInputSchema>;

const hasUniqueIds = (items: { id: string }[]): boolean =>
  new Set(items.map(({ id }) => id)).size === items.length;

export const workoutInputSchema = z
  .object({
    startedAt: instantSchema('startedAt'),
    finishedAt: instantSchema('finishedAt'),
    /** The date on which it started, where it was done. By default, in the lifter's zone. */
    localDate: plainDateSchema('localDate').optional(),
    shared: z.boolean('shared must be true or false.'),
    name: workoutNameSchema.nullable().default(null),
    note: noteSchema.nullable().default(null),
    templateId: idSchema.nullable().default(null),
    /** The revision that this write started from, 0 for a new workout. Left out, it always wins. */
    revision: revisionSchema.optional(),
    exercises: z
      .array(entryInputSchema)
      .max(
        WORKOUT_LIMITS.exercises,
        `A workout has at most ${WORKOUT_LIMITS.exercises} exercises.`,
      ),
  })
  .refine(({ startedAt, finishedAt }) => startedAt <= finishedAt, {
    path: ['finishedAt'],
    error: 'A workout cannot finish before it starts.',
  })
  .refine(({ exercises }) => exercises.some(({ sets }) => sets.some(({ done }) => done)), {
    path: ['exercises'],
    error: 'A workout needs at least one done set.',
  })
  .refine(
    ({ exercises }) => hasUniqueIds(exercises) && hasUniqueIds(exercises.flatMap((e) => e.sets)),
    { path: ['exercises'], error: 'Each exercise and each set needs an id of its own.' },
  );
export type WorkoutInput = z.output<typeof workoutInputSchema>;

/** A finished workout as the lifter logged it, with nothing derived. */
export interface LoggedWorkout extends Omit<WorkoutInput, 'localDate' | 'revision'> {
  id: string;
  localDate: string;
}
