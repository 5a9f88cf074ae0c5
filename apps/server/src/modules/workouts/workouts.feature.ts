import { workoutApi } from '@social-gym/domain/history';

import type { Feature } from '../../feature';
import { listRecords } from './records.service';
import { deleteWorkout, getWorkout, listWorkouts, saveWorkout } from './workouts.service';

export const workouts: Feature = {
  routes(router, context) {
    router.on(workoutApi.put, ({ viewer, params, body }) =>
      saveWorkout(context, viewer, params.id, body),
    );
    router.on(workoutApi.list, ({ viewer, query }) => listWorkouts(context.db, viewer.id, query));
    router.on(workoutApi.get, ({ viewer, params }) => getWorkout(context, viewer, params.id));
    router.on(workoutApi.delete, ({ viewer, params, query }) =>
      deleteWorkout(context, viewer, params.id, query.revision),
    );
    router.on(workoutApi.records, ({ viewer, query }) => listRecords(context.db, viewer.id, query));
  },
};
