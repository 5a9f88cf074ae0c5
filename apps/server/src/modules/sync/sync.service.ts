import type { HistoryChanges } from '@social-gym/domain/history';

import type { Db } from '../../db/sql';
import { weighInsOf } from '../bodyweight/bodyweight.service';
import { customExercisesOf } from '../exercises/exercises.service';
import { workoutChanges } from '../workouts/workouts.service';
import { isFromBeforeRestore } from './sync.queries';

export { skipLostVersions } from './sync.queries';

export async function changesSince(db: Db, userId: string, since: number): Promise<HistoryChanges> {
  const changes = await workoutChanges(db, userId, since);
  return {
    ...changes,
    // Not cut off at the page's version: a workout on it may use an exercise renamed later.
    exercises: await customExercisesOf(db, userId, changes.since),
    bodyweights: await weighInsOf(db, userId, changes.since, changes.version),
    wasRestored: await isFromBeforeRestore(db, userId, since),
  };
}
