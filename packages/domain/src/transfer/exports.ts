import { z } from 'zod';

import { endpoint, idSchema, plainDateSchema } from '../api';
import { customExerciseInputSchema } from '../exercise/schema';
import { workoutInputSchema } from '../workout/schema';

export const EXPORT_FORMAT = { format: 'social-gym', version: 1 } as const;

const exportFormatSchema = z.enum(['json', 'csv'], 'format must be json or csv.');
export type ExportFormat = z.output<typeof exportFormatSchema>;

export const EXPORT_TYPES = { json: 'application/json', csv: 'text/csv' } as const;

export function exportFileName(format: ExportFormat, date: string): string {
  return `social-gym-${date}.${format}`;
}

export const portableWorkoutSchema = workoutInputSchema.safeExtend({
  id: idSchema,
  localDate: plainDateSchema('localDate'),
});
export const portableExerciseSchema = customExerciseInputSchema.extend({ id: idSchema });

const unsentSchema = z.object({
  workouts: z.array(portableWorkoutSchema),
  customExercises: z.array(portableExerciseSchema),
});
export type UnsentTraining = z.output<typeof unsentSchema>;

const exportCall = {
  path: '/export',
  access: 'account',
  query: z.object({ format: exportFormatSchema.default('json') }),
  download: 'application/json or text/csv',
} as const;

export const exportApi = {
  get: endpoint({
    ...exportCall,
    method: 'GET',
    summary: 'Everything as JSON, or the sets as CSV',
  }),
  withUnsent: endpoint({
    ...exportCall,
    method: 'POST',
    summary: "The same file, with a device's unsent workouts in it. They are not stored",
    body: unsentSchema,
  }),
};
