import { catalogueExercise } from '@social-gym/domain/catalogue';
import { DEFAULT_REST_SEC, type Exercise } from '@social-gym/domain/exercise';
import { MAX_CUSTOM_EXERCISES } from '@social-gym/domain/history';

import type { Db } from '../../db/sql';
import { ApiError, invalid, notFound } from '../../http/errors';
import {
  countExercises,
  findExercises,
  findExercisesSince,
  upsertExercises,
  type CustomExercise,
} from './exercises.queries';

export type { CustomExercise };

/** The catalogue's and the lifter's own exercises with these ids. Any other id is refused. */
export async function requireExercises(
  db: Db,
  userId: string,
  ids: string[],
): Promise<Map<string, Exercise>> {
  const customIds = ids.filter((id) => !catalogueExercise(id));
  const custom = customIds.length > 0 ? await findExercises(db, customIds) : [];
  const own = new Map(custom.filter(({ ownerId }) => ownerId === userId).map((e) => [e.id, e]));
  return new Map(
    ids.map((id) => {
      const exercise = catalogueExercise(id) ?? own.get(id);
      if (exercise) return [id, exercise];
      throw invalid('exerciseId', `exerciseId ${id} is neither in the catalogue nor one of yours.`);
    }),
  );
}

export function customExercisesOf(db: Db, userId: string, sinceVersion = 0): Promise<Exercise[]> {
  return findExercisesSince(db, userId, sinceVersion);
}

/** Creates or changes custom exercises, inside the caller's transaction. */
export async function writeExercises(
  trx: Db,
  userId: string,
  exercises: CustomExercise[],
): Promise<Exercise[]> {
  if (exercises.length === 0) return [];
  if (exercises.some(({ id }) => catalogueExercise(id))) {
    throw invalid('id', 'An exercise of the catalogue cannot be changed.');
  }
  const wanted = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  for (const { id, ownerId, equipment } of await findExercises(trx, [...wanted.keys()])) {
    if (ownerId !== userId) throw notFound('exercise');
    // The numbers already logged would turn from assistance into weight, or back.
    if ((equipment === 'assisted') !== (wanted.get(id)?.equipment === 'assisted')) {
      throw invalid(
        'equipment',
        'An exercise cannot become assisted or stop being so. Create another.',
      );
    }
  }
  if ((await upsertExercises(trx, userId, exercises)) < exercises.length)
    throw notFound('exercise');
  if ((await countExercises(trx, userId)) > MAX_CUSTOM_EXERCISES) {
    throw new ApiError(409, 'too_many', `You can have ${MAX_CUSTOM_EXERCISES} custom exercises.`);
  }
  return exercises.map((each) => ({ ...each, ownerId: userId, defaultRestSec: DEFAULT_REST_SEC }));
}
