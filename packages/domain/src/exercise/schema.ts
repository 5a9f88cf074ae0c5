import { z } from 'zod';

import { textSchema } from '../api';

export const RANKED_LIFTS = ['squat', 'bench-press', 'deadlift', 'overhead-press'] as const;
export type RankedLift = (typeof RANKED_LIFTS)[number];

export const DEFAULT_REST_SEC = 90;

// prettier-ignore
export const MUSCLE_GROUPS = [
  'chest', 'back', 'shoulders', 'biceps', 'triceps', 'forearms', 'core',
  'quads', 'hamstrings', 'glutes', 'calves', 'full-body', 'other',
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

/** With `bodyweight` a set's weight is what was added; with `assisted`, what was taken off. */
// prettier-ignore
export const EQUIPMENT = [
  'barbell', 'dumbbell', 'machine', 'smith-machine', 'cable', 'kettlebell', 'band',
  'bodyweight', 'assisted', 'other',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

const EXERCISE_ID_RULE = 'exerciseId must be a catalogue id or the id of a custom exercise.';
export const exerciseIdSchema = z
  .string(EXERCISE_ID_RULE)
  .regex(/^[A-Za-z0-9_-]{2,60}$/, EXERCISE_ID_RULE);

export const customExerciseInputSchema = z.object({
  name: textSchema('Exercise name', 80, 1),
  muscleGroup: z.enum(MUSCLE_GROUPS, `Muscle group must be one of ${MUSCLE_GROUPS.join(', ')}.`),
  equipment: z.enum(EQUIPMENT, `Equipment must be one of ${EQUIPMENT.join(', ')}.`),
  archived: z.boolean().default(false),
});

export const exerciseSchema = z.object({
  id: z.string(),
  name: z.string(),
  muscleGroup: z.enum(MUSCLE_GROUPS),
  equipment: z.enum(EQUIPMENT),
  /** Null for the catalogue's entries. */
  ownerId: z.string().nullable(),
  defaultRestSec: z.number(),
  archived: z.boolean(),
});
export type Exercise = z.output<typeof exerciseSchema>;
