import { catalogueExercise } from '@social-gym/domain/catalogue';
import { DEFAULT_REST_SEC, type Exercise } from '@social-gym/domain/exercise';
import { exerciseApi } from '@social-gym/domain/history';

import { call } from '@/data/api';
import { createSavedStore } from '@/data/saved-store';
import { userStorage } from '@/data/user-storage';

import { defineWrite, enqueue } from './outbox';
import { withUnsent } from './with-unsent';

type ById = Record<string, Exercise>;

export const useConfirmedExercises = createSavedStore<ById>('custom-exercises', {});

export function confirmExercises(exercises: Exercise[]): Promise<void> {
  if (exercises.length > 0)
    useConfirmedExercises.setState(Object.fromEntries(exercises.map((e) => [e.id, e])));
  return useConfirmedExercises.saved();
}

export const exerciseWrite = defineWrite<Exercise>({
  kind: 'exercise',
  describe: ({ name }) => `Exercise: ${name}`,
  async send(exercise, storage) {
    const saved = await call(exerciseApi.put, { params: { id: exercise.id }, body: exercise });
    if (storage.isOpen) await confirmExercises([saved]);
  },
});

/** The lifter's custom exercises by id, archived and unsent ones included. */
export const useCustomExercises = withUnsent(
  useConfirmedExercises,
  exerciseWrite,
  (byId, unsent) => ({
    ...byId,
    ...Object.fromEntries(unsent.map((exercise) => [exercise.id, exercise])),
  }),
);

export async function saveCustomExercise(
  fields: Omit<Exercise, 'ownerId' | 'defaultRestSec'>,
): Promise<Exercise> {
  const exercise = { ...fields, ownerId: userStorage().userId, defaultRestSec: DEFAULT_REST_SEC };
  await enqueue(exerciseWrite, `exercise/${exercise.id}`, exercise);
  return exercise;
}

function lookUp(custom: ById, id: string): Exercise {
  return (
    catalogueExercise(id) ??
    // A server of a later release can name an exercise that this catalogue lacks.
    custom[id] ?? {
      id,
      name: 'Unknown exercise',
      muscleGroup: 'other',
      equipment: 'other',
      ownerId: null,
      defaultRestSec: DEFAULT_REST_SEC,
      archived: true,
    }
  );
}

export function exerciseOf(id: string): Exercise {
  return lookUp(useCustomExercises.getState(), id);
}

/** `exerciseOf` for components, which then follow a rename. */
export function useExerciseLookUp(): (id: string) => Exercise {
  const custom = useCustomExercises();
  return (id) => lookUp(custom, id);
}
