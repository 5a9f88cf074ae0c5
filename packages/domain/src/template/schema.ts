import { z } from 'zod';

import { textSchema, wholeRangeSchema } from '../api';
import { EQUIPMENT, exerciseIdSchema, MUSCLE_GROUPS } from '../exercise/schema';
import { lifterCardSchema } from '../lifter';
import { repsSchema, restSecSchema, WORKOUT_LIMITS } from '../workout/schema';

export const TEMPLATE_LIMITS = {
  name: WORKOUT_LIMITS.name,
  description: 500,
  perLifter: 200,
} as const;

const templateItemSchema = z.object({
  exerciseId: exerciseIdSchema,
  sets: wholeRangeSchema('Sets', 1, WORKOUT_LIMITS.sets),
  reps: repsSchema,
  restSec: restSecSchema,
});
export type TemplateItem = z.output<typeof templateItemSchema>;

export const templateInputSchema = z.object({
  name: textSchema('Name', TEMPLATE_LIMITS.name, 1),
  description: textSchema('Description', TEMPLATE_LIMITS.description).default(''),
  public: z.boolean('public must be true or false.').default(false),
  items: z
    .array(templateItemSchema, 'items must be a list of exercises.')
    .min(1, 'Add at least one exercise.')
    .max(WORKOUT_LIMITS.exercises, `A template has at most ${WORKOUT_LIMITS.exercises} exercises.`),
});
export type TemplateInput = z.output<typeof templateInputSchema>;

/** A template that stands alone: each item describes its exercise, which may be a custom one. */
export const templateSnapshotSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  items: z.array(
    z.object({
      exerciseId: z.string(),
      name: z.string(),
      muscleGroup: z.enum(MUSCLE_GROUPS),
      equipment: z.enum(EQUIPMENT),
      sets: z.number(),
      reps: z.number(),
      restSec: z.number(),
    }),
  ),
});
export type TemplateSnapshot = z.output<typeof templateSnapshotSchema>;

export const templateSchema = templateSnapshotSchema.extend({
  /** Null for what is built in. */
  ownerId: z.string().nullable(),
  owner: lifterCardSchema.nullable(),
  public: z.boolean(),
  /** A moderator took it out of the Library. Its owner keeps it. */
  hidden: z.boolean(),
  /** How many other lifters saved or ran it. */
  saves: z.number(),
  /** The template that this is a copy of. */
  sourceId: z.string().nullable(),
  /** Rises with each write. A device that holds a higher one has what the server lost. */
  revision: z.number(),
});
export type Template = z.output<typeof templateSchema>;
