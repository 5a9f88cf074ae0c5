import { doneSetsOf } from '@social-gym/domain/workout';

import { useOwnWorkouts, useRecords } from '@/store/training';
import { useExerciseLookUp } from '@/sync/exercises';
import { useHistory } from '@/sync/history';

import type { ExerciseRecords } from './RecordList';

/** A record is kept to 0.1 kg, so its set is read to show 225 lb as it was typed. */
export function useOwnRecords(): ExerciseRecords[] {
  const { records, marks } = useRecords();
  const lookUp = useExerciseLookUp();
  const heaviest = records.filter(
    ({ exerciseId, kind, tenths }) =>
      kind === 'maxWeight' && tenths === marks.get(exerciseId)?.maxWeight,
  );
  const workoutIds = new Set(heaviest.map(({ workoutId }) => workoutId));
  const workouts = useOwnWorkouts(useHistory().filter(({ id }) => workoutIds.has(id)));

  return heaviest.flatMap(({ exerciseId, workoutId, setId }) => {
    const entries = workouts?.find(({ id }) => id === workoutId)?.exercises ?? [];
    const set = doneSetsOf(entries, exerciseId).find(({ id }) => id === setId);
    if (!set) return [];
    const e1rmTenths = marks.get(exerciseId)?.e1rm ?? 0;
    return { exerciseId, name: lookUp(exerciseId).name, heaviestKg: set.weightKg, e1rmTenths };
  });
}
