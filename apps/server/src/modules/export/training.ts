import { everyItem } from '@social-gym/domain/api';
import type { UnsentTraining } from '@social-gym/domain/transfer';
import type { LoggedWorkout } from '@social-gym/domain/workout';

import type { Db } from '../../db/sql';
import { customExercisesOf, type CustomExercise } from '../exercises/exercises.service';
import { listWorkouts } from '../workouts/workouts.service';

/** A device's unsent workouts first, in place of the server's copies, then the rest, newest first. */
export async function* allWorkouts(
  db: Db,
  userId: string,
  unsent: UnsentTraining,
): AsyncGenerator<LoggedWorkout> {
  const unsentIds = new Set(unsent.workouts.map(({ id }) => id));
  yield* unsent.workouts;
  for await (const workout of everyItem((query) => listWorkouts(db, userId, query))) {
    if (!unsentIds.has(workout.id)) yield workout;
  }
}

export async function allCustomExercises(
  db: Db,
  userId: string,
  unsent: UnsentTraining,
): Promise<Map<string, CustomExercise>> {
  const all = [...(await customExercisesOf(db, userId)), ...unsent.customExercises];
  return new Map(all.map((exercise) => [exercise.id, exercise]));
}
