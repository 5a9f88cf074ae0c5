import type { Page, PageQuery } from '@social-gym/domain/api';
import { catalogueExercise } from '@social-gym/domain/catalogue';
import { exerciseIdSchema } from '@social-gym/domain/exercise';
import type { PersonalRecord } from '@social-gym/domain/history';
import { deriveRecords, RECORD_KINDS, type WorkoutBests } from '@social-gym/domain/record';
import { z } from 'zod';

import type { Db } from '../../db/sql';
import { readCursor, toPage } from '../../http/cursor';
import {
  findCurrentRecords,
  findSpan,
  replaceBests,
  replaceRecords,
  type Span,
} from './records.queries';

const recordKey = z.tuple([exerciseIdSchema, z.enum(RECORD_KINDS)]);

/**
 * Works the records out again from the earliest changed workout on, so a new workout costs the
 * same however long the history. Returns the ids of the record sets in the span, by workout.
 */
export async function updateRecords(
  trx: Db,
  userId: string,
  changed: WorkoutBests[],
  span: Span,
): Promise<Map<string, string[]>> {
  const rows = changed.flatMap(({ id, finishedAt, bests: all }) =>
    all.map((bests) => ({ workoutId: id, finishedAt, bests })),
  );
  await replaceBests(
    trx,
    userId,
    changed.map(({ id }) => id),
    rows,
  );

  const records = (await findSpan(trx, userId, span)).flatMap(({ later, ...before }) => {
    const workouts = (later ?? []).map(([id, finishedAtMs, bests]) => ({
      id,
      finishedAt: new Date(finishedAtMs).toISOString(),
      bests: [bests],
    }));
    const priorMarks = new Map(before.wasDoneBefore ? [[before.exerciseId, before]] : []);
    return deriveRecords(workouts, priorMarks).records;
  });
  await replaceRecords(trx, userId, span, records);

  const setIds = new Map<string, string[]>();
  for (const { workoutId, setId, baseline } of records) {
    if (!baseline) setIds.set(workoutId, [...(setIds.get(workoutId) ?? []), setId]);
  }
  return setIds;
}

/** The current best per exercise and kind. The caller has checked who may see them. */
export async function listRecords(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PersonalRecord>> {
  const rows = await findCurrentRecords(
    db,
    userId,
    readCursor(cursor, recordKey) ?? ['', ''],
    limit + 1,
  );
  return toPage(
    rows,
    limit,
    ({ exerciseId, kind }) => [exerciseId, kind],
    ({ tenths, customName, set, ...record }) => ({
      ...record,
      exerciseName: customName ?? catalogueExercise(record.exerciseId)!.name,
      value: tenths / 10,
      weightKg: set.weightKg,
      reps: set.reps,
    }),
  );
}
