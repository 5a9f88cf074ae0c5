import { byFinish, type Finished } from '../workout/order';
import type { SetKind } from '../workout/schema';
import { isWorkingSet, type EntryOf } from '../workout/sets';

type PastWorkout = Finished & { exercises: readonly EntryOf<{ done: boolean }>[] };

/**
 * The latest of these finished workouts with a done set of the exercise. For a workout that is
 * itself in history, pass it as `before`.
 */
export function lastWorkoutWith<W extends PastWorkout>(
  workouts: Iterable<W>,
  exerciseId: string,
  before?: Finished,
): W | null {
  const isDoneEntry = (entry: EntryOf<{ done: boolean }>): boolean =>
    entry.exerciseId === exerciseId && entry.sets.some((set) => set.done);
  let latest: W | null = null;
  for (const workout of workouts) {
    if (before && (workout.id === before.id || byFinish(workout, before) > 0)) continue;
    if (latest && byFinish(workout, latest) < 0) continue;
    if (workout.exercises.some(isDoneEntry)) latest = workout;
  }
  return latest;
}

/** For each row, its set from last time: working n to working n, and warm-up n to warm-up n. */
export function matchRows<S extends { kind: SetKind }>(
  rows: readonly { kind: SetKind }[],
  lastSets: readonly S[],
): (S | null)[] {
  const working = lastSets.filter(isWorkingSet);
  const warmUps = lastSets.filter((set) => !isWorkingSet(set));
  return rows.map((row) => (isWorkingSet(row) ? working : warmUps).shift() ?? null);
}
