import type { SetKind } from './schema';

/** A weight moved for a number of reps. */
export interface Lift {
  weightKg: number;
  reps: number;
}

export interface TickedLift extends Lift {
  done: boolean;
}

/** The part of a workout's exercise that the rules read, whether it is live or finished. */
export interface EntryOf<S> {
  exerciseId: string;
  sets: readonly S[];
}

export function isWorkingSet(set: { kind: SetKind }): boolean {
  return set.kind !== 'warmup';
}

/** In order, across every block of the workout in which the exercise appears. */
export function doneSetsOf<S extends { done: boolean }>(
  entries: readonly EntryOf<S>[],
  exerciseId: string,
): S[] {
  const sets: S[] = [];
  for (const entry of entries) {
    if (entry.exerciseId !== exerciseId) continue;
    for (const set of entry.sets) if (set.done) sets.push(set);
  }
  return sets;
}
