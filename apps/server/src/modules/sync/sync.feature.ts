import { changesApi } from '@social-gym/domain/history';

import type { Feature } from '../../feature';
import { weighInsOf } from '../bodyweight/bodyweight.service';
import { customExercisesOf } from '../exercises/exercises.service';
import { workoutChanges } from '../workouts/workouts.service';

export const sync: Feature = {
  routes(router, { db }) {
    router.on(changesApi.get, async ({ viewer, query }) => {
      const changes = await workoutChanges(db, viewer.id, query.since);
      return {
        ...changes,
        // Not cut off at the page's version: a workout on it may use an exercise renamed later.
        exercises: await customExercisesOf(db, viewer.id, changes.since),
        bodyweights: await weighInsOf(db, viewer.id, changes.since, changes.version),
      };
    });
  },
};
