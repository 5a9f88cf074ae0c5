import type { WeighIn } from '@social-gym/domain/history';
import { MAX_LISTED_SKIPS, type ImportResult, type Matches } from '@social-gym/domain/transfer';
import { byFinish, type LoggedWorkout } from '@social-gym/domain/workout';
import { nanoid } from 'nanoid';

import { react } from '../../changes';
import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { notFound } from '../../http/errors';
import { weighInsOf, writeBodyweights } from '../bodyweight/bodyweight.service';
import { customExercisesOf, writeExercises } from '../exercises/exercises.service';
import { eraseWorkouts, lockHistory, writeHistory } from '../workouts/history.service';
import { withoutDuplicates } from './duplicates';
import { ExerciseMatcher } from './exercise-matcher';
import {
  deleteImport,
  findUsedExerciseIds,
  findWorkoutsAround,
  insertImport,
} from './imports.queries';
import type { FileWorkout, TrainingFile } from './reading';

function asLogged({ entries, ...workout }: FileWorkout, matcher: ExerciseMatcher): LoggedWorkout {
  const { startedAt, finishedAt, localDate, name, note } = workout;
  const exercises = entries.map((entry) => ({
    id: nanoid(),
    exerciseId: matcher.idOf(entry.exercise, entry.sets.length),
    note: entry.note,
    superset: entry.superset,
    sets: entry.sets.map((set) => ({ ...set, id: nanoid() })),
  }));
  // Never shared, so an import raises nothing in anyone's Feed.
  return {
    id: nanoid(),
    startedAt,
    finishedAt,
    localDate,
    name,
    note,
    templateId: null,
    shared: false,
    exercises,
  };
}

async function newWorkoutsIn(
  db: Db,
  userId: string,
  file: TrainingFile,
  matcher: ExerciseMatcher,
): Promise<LoggedWorkout[]> {
  const logged = await findWorkoutsAround(db, userId, [
    ...new Set(file.workouts.map(({ localDate }) => localDate)),
  ]);
  const incoming = file.workouts.map((workout) => ({
    ...workout,
    exercises: workout.entries.map(({ exercise, sets }) => ({
      exerciseId: matcher.idOf(exercise),
      sets,
    })),
  }));
  return withoutDuplicates(incoming, logged)
    .map((workout) => asLogged(workout, matcher))
    .sort(byFinish);
}

async function newWeighInsIn(db: Db, userId: string, file: TrainingFile): Promise<WeighIn[]> {
  const byDate = new Map(file.weighIns.map((weighIn) => [weighIn.date, weighIn]));
  for (const { date, weightKg } of await weighInsOf(db, userId))
    if (weightKg !== null) byDate.delete(date);
  return [...byDate.values()];
}

/** Ranks follow a changed bodyweight in a transaction of their own: see `writeHistory`. */
async function changingLog<Result>(
  context: Context,
  userId: string,
  work: (trx: Db, writeWeighIns: (weighIns: WeighIn[]) => Promise<void>) => Promise<Result>,
): Promise<Result> {
  const locked = <Value>(step: (trx: Db) => Promise<Value>): Promise<Value> =>
    context.db.transaction((trx) => lockHistory(trx, userId).then(() => step(trx)));
  let weighInsWritten = 0;
  const result = await locked((trx) =>
    work(trx, (weighIns) => {
      weighInsWritten += weighIns.length;
      return writeBodyweights(trx, userId, weighIns);
    }),
  );
  if (weighInsWritten > 0) await locked((trx) => react(context, trx, 'lifter', { userId }));
  return result;
}

export interface ImportRequest {
  file: TrainingFile;
  fileName: string;
  matches: Matches;
  dryRun: boolean;
}

/** All or nothing. A dry run takes the same path and stops before the first write. */
export function importTraining(
  context: Context,
  userId: string,
  { file, fileName, matches, dryRun }: ImportRequest,
): Promise<ImportResult> {
  return changingLog(context, userId, async (trx, writeWeighIns) => {
    const matcher = new ExerciseMatcher(await customExercisesOf(trx, userId), matches);
    const workouts = await newWorkoutsIn(trx, userId, file, matcher);
    const weighIns = await newWeighInsIn(trx, userId, file);
    const id = dryRun || workouts.length + weighIns.length === 0 ? null : nanoid();

    if (id) {
      const exercises = await writeExercises(trx, userId, matcher.toWrite());
      await writeWeighIns(weighIns);
      await writeHistory(
        context,
        trx,
        userId,
        workouts.map((workout) => ({ workout, importId: id })),
      );
      await insertImport(trx, userId, {
        id,
        fileName,
        workouts: workouts.length,
        exerciseIds: exercises.map((exercise) => exercise.id),
        weighInDates: weighIns.map(({ date }) => date),
        createdAt: context.now().toISOString(),
      });
    }

    const dates = workouts.map(({ localDate }) => localDate).sort();
    const exercises = matcher.report();
    return {
      id,
      workouts: workouts.length,
      sets: exercises.reduce((sum, { sets }) => sum + sets, 0),
      duplicates: file.workouts.length - workouts.length,
      firstDate: dates[0] ?? null,
      lastDate: dates.at(-1) ?? null,
      exercises,
      skipped: file.skipped.slice(0, MAX_LISTED_SKIPS),
      skippedCount: file.skipped.length,
      notices: file.notices,
    };
  });
}

/** What the lifter has changed since is their own work, and stays. */
export async function undoImport(context: Context, userId: string, id: string): Promise<void> {
  await changingLog(context, userId, async (trx, writeWeighIns) => {
    const undone = await deleteImport(trx, userId, id);
    if (!undone) throw notFound('import');
    await eraseWorkouts(context, trx, userId, undone.workoutIds);
    await writeWeighIns(undone.weighInDates.map((date) => ({ date, weightKg: null })));

    const stillUsed = await findUsedExerciseIds(trx, userId);
    const unused = (await customExercisesOf(trx, userId)).filter(
      (each) => undone.exerciseIds.includes(each.id) && !stillUsed.includes(each.id),
    );
    await writeExercises(
      trx,
      userId,
      unused.map((exercise) => ({ ...exercise, archived: true })),
    );
  });
}
