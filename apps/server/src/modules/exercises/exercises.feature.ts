import { exerciseApi } from '@social-gym/domain/history';

import type { Feature } from '../../feature';
import { writeExercises } from './exercises.service';

export const exercises: Feature = {
  routes(router, { db }) {
    router.on(exerciseApi.put, async ({ viewer, params, body }) => {
      const [saved] = await db.transaction((trx) =>
        writeExercises(trx, viewer.id, [{ ...params, ...body }]),
      );
      return saved!;
    });
  },
};
