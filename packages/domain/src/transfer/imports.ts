import { z } from 'zod';

import { endpoint, idParams, pageOf, pageQuery } from '../api';
import { exerciseIdSchema } from '../exercise/schema';
import { timeZoneSchema } from '../time';
import { unitSchema } from '../weight/units';

export const MAX_IMPORT_BYTES = 30 * 1024 * 1024;
export const MAX_LISTED_SKIPS = 5000;

export const LAYOUTS_READ =
  'Social Gym reads the CSV exports of Strong, Hevy and FitNotes, and its own CSV and JSON exports.';
export const IMPORT_TOO_LARGE = `This file is over 30 MB. ${LAYOUTS_READ}`;

const dateOrderSchema = z.enum(
  ['day-first', 'month-first'],
  'dateOrder must be day-first or month-first.',
);
export type DateOrder = z.output<typeof dateOrderSchema>;

/** The lifter's own matches: a name in the file to an exercise, or to null for a new custom one. */
export const matchesSchema = z.array(z.tuple([z.string(), exerciseIdSchema.nullable()]));
export type Matches = z.output<typeof matchesSchema>;

const importResultSchema = z.object({
  /** Null for a dry run, and when there was nothing to add. */
  id: z.string().nullable(),
  workouts: z.number(),
  sets: z.number(),
  /** Workouts in the file that the log already has. */
  duplicates: z.number(),
  firstDate: z.string().nullable(),
  lastDate: z.string().nullable(),
  exercises: z.array(
    z.object({
      nameInFile: z.string(),
      /** Null when it becomes a new custom exercise. */
      exerciseId: z.string().nullable(),
      name: z.string(),
      sets: z.number(),
    }),
  ),
  skipped: z.array(z.object({ line: z.number(), reason: z.string() })),
  /** More than the length of `skipped` when that list was cut short. */
  skippedCount: z.number(),
  /** What was brought in with a change. */
  notices: z.array(z.string()),
});
export type ImportResult = z.output<typeof importResultSchema>;

export const importApi = {
  post: endpoint({
    method: 'POST',
    path: '/imports',
    summary: 'Import a training log, or preview it with dryRun',
    access: 'subscriber',
    upload: ['file', 'matches'],
    query: z.object({
      unit: unitSchema.optional(),
      timeZone: timeZoneSchema.optional(),
      dateOrder: dateOrderSchema.optional(),
      dryRun: z.stringbool('dryRun must be true or false.').default(false),
    }),
    response: importResultSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/imports',
    summary: 'The imports that can be undone, newest first',
    access: 'subscriber',
    query: pageQuery,
    response: pageOf(
      z.object({
        id: z.string(),
        fileName: z.string(),
        workouts: z.number(),
        createdAt: z.string(),
      }),
    ),
  }),
  undo: endpoint({
    method: 'DELETE',
    path: '/imports/:id',
    summary: 'Remove what an import added',
    access: 'subscriber',
    params: idParams,
  }),
};
