import { z } from 'zod';

export const errorSchema = z.object({
  code: z.string(),
  /** A sentence for the lifter that names the cause. */
  message: z.string(),
  /** The path of the field at fault, such as `exercises.0.sets.1.reps`. */
  field: z.string().optional(),
});
export type ErrorBody = z.output<typeof errorSchema>;
