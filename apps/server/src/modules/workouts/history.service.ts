import type { Equipment, Exercise } from '@social-gym/domain/exercise';
import { workoutBests, workoutVolumeKg } from '@social-gym/domain/record';
import type { LoggedWorkout } from '@social-gym/domain/workout';

import { react } from '../../changes';
import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { notFound } from '../../http/errors';
import { requireExercises } from '../exercises/exercises.service';
import { updateRecords } from './records.service';
import type { WorkoutRow } from './workout-view';
import { findStoredWorkouts, upsertWorkouts, type StoredWorkout } from './workouts.queries';

export { lockHistory } from './workouts.queries';

export interface HistoryWrite {
  /** With no exercises, the workout is deleted. */
  workout: LoggedWorkout;
  previous?: StoredWorkout;
  /** The revision that the device had. It ignores an answer that is not above it. */
  startedFrom?: number;
  fingerprint?: string;
  importId?: string;
}

/** A replay is recognised for this many later writes to the same workout. */
const REMEMBERED_WRITES = 100;

const WORKOUTS_PER_STATEMENT = 1000;

const unique = (values: string[]): string[] => [...new Set(values)];
const exerciseIdsOf = (workouts: LoggedWorkout[]): string[] =>
  unique(workouts.flatMap(({ exercises }) => exercises.map(({ exerciseId }) => exerciseId)));

/**
 * The one way into history, for one workout or thousands. The caller's transaction has taken
 * `lockHistory` and calls this once, since ranks stay clear of deadlock only within one change.
 */
export async function writeHistory(
  context: Context,
  trx: Db,
  userId: string,
  writes: HistoryWrite[],
): Promise<WorkoutRow[]> {
  if (writes.length === 0) return [];
  const workouts = writes.map(({ workout }) => workout);
  const known = await requireExercises(trx, userId, exerciseIdsOf(workouts));
  const exerciseOf = (id: string): Exercise => known.get(id)!;
  const equipmentOf = (id: string): Equipment => exerciseOf(id).equipment;

  const measured = writes.map(({ workout, previous, startedFrom, fingerprint, importId }) => ({
    ...workout,
    bests: workoutBests(workout.exercises, equipmentOf),
    volumeKg: workoutVolumeKg(workout.exercises, equipmentOf),
    customExerciseIds: exerciseIdsOf([workout]).filter((id) => exerciseOf(id).ownerId !== null),
    appliedWrites: (previous?.appliedWrites ?? [])
      .concat(fingerprint ?? [])
      .slice(-REMEMBERED_WRITES),
    revision: (startedFrom ?? previous?.revision ?? 0) + 1,
    importId: importId ?? null,
    deleted: workout.exercises.length === 0,
  }));
  const rows = measured.map(({ bests: _bests, ...row }) => row);
  for (let at = 0; at < rows.length; at += WORKOUTS_PER_STATEMENT) {
    const batch = rows.slice(at, at + WORKOUTS_PER_STATEMENT);
    const written = await upsertWorkouts(trx, userId, batch, context.now());
    if (written < batch.length) throw notFound('workout');
  }

  const replaced = writes.flatMap(({ previous }) => previous ?? []);
  const touched = [...workouts, ...replaced];
  const exerciseIds = exerciseIdsOf(touched);
  const from = touched.map(({ finishedAt }) => finishedAt).reduce((a, b) => (a < b ? a : b));
  const recordSetIds = await updateRecords(trx, userId, measured, { exerciseIds, from });

  await react(context, trx, 'history', {
    userId,
    workoutIds: workouts.map(({ id }) => id),
    exerciseIds,
    localDates: unique(touched.map(({ localDate }) => localDate)),
    rewritten: replaced.length > 0,
  });
  return rows.map((row) => ({
    ...row,
    userId,
    recordSetIds: recordSetIds.get(row.id) ?? [],
    customExercises: row.customExerciseIds.map(exerciseOf),
  }));
}

export function deletionOf(previous: StoredWorkout): HistoryWrite {
  const emptied = { name: null, note: null, templateId: null, shared: false, exercises: [] };
  return { workout: { ...previous, ...emptied }, previous };
}

/** Deletes those of the workouts that are the lifter's, under the caller's `lockHistory`. */
export async function eraseWorkouts(
  context: Context,
  trx: Db,
  userId: string,
  ids: string[],
): Promise<void> {
  const stored = await findStoredWorkouts(trx, ids);
  const own = stored.filter((workout) => workout.userId === userId && !workout.deleted);
  await writeHistory(context, trx, userId, own.map(deletionOf));
}
