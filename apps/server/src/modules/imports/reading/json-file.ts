import { plainDateSchema } from '@social-gym/domain/api';
import { catalogueExercise } from '@social-gym/domain/catalogue';
import { bodyweightKgSchema } from '@social-gym/domain/lifter';
import { notAheadOf } from '@social-gym/domain/time';
import {
  EXPORT_FORMAT,
  LAYOUTS_READ,
  portableExerciseSchema,
  portableWorkoutSchema,
} from '@social-gym/domain/transfer';
import { z } from 'zod';

import {
  unreadable,
  type FileExercise,
  type ReadingOptions,
  type TrainingFile,
} from './training-file';

const headSchema = z.object({ format: z.literal(EXPORT_FORMAT.format), version: z.number() });

const exportSchema = z.object({
  workouts: z.array(portableWorkoutSchema),
  customExercises: z.array(portableExerciseSchema).default([]),
  bodyweights: z
    .array(z.object({ date: plainDateSchema('date'), weightKg: bodyweightKgSchema }))
    .default([]),
});

function parseExport(text: string): z.output<typeof exportSchema> {
  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch (error) {
    throw unreadable(
      'damaged_file',
      `This JSON file is damaged or cut short: ${(error as Error).message}`,
    );
  }
  const head = headSchema.safeParse(content);
  if (!head.success)
    throw unreadable('unknown_layout', `This JSON file is not one of our exports. ${LAYOUTS_READ}`);
  if (head.data.version > EXPORT_FORMAT.version) {
    throw unreadable(
      'unknown_layout',
      'This file comes from a newer Social Gym than this server runs.',
    );
  }
  const { data, error } = exportSchema.safeParse(content);
  if (data) return data;
  throw unreadable(
    'damaged_file',
    `At ${error.issues[0]?.path.join('.')}: ${error.issues[0]?.message}`,
  );
}

export function readJsonFile(text: string, { now }: ReadingOptions): TrainingFile {
  const { workouts, customExercises, bodyweights } = parseExport(text);
  const custom = new Map(customExercises.map((exercise) => [exercise.id, exercise]));
  const exerciseOf = (id: string): FileExercise => {
    const known = catalogueExercise(id);
    if (known) return { name: known.name, catalogueId: id };
    return { name: id, ...custom.get(id), isCustom: true };
  };
  const ahead = workouts.find(({ finishedAt }) => notAheadOf(finishedAt, now) !== finishedAt);
  if (ahead)
    throw unreadable('damaged_file', `The workout of ${ahead.finishedAt} is in the future.`);

  return {
    workouts: workouts.map(({ exercises, ...workout }) => ({
      ...workout,
      entries: exercises.map((entry) => ({ ...entry, exercise: exerciseOf(entry.exerciseId) })),
    })),
    weighIns: bodyweights.filter(({ date }) => Date.parse(date) <= now.getTime()),
    skipped: [],
    notices: [],
  };
}
