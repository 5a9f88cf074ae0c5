import { DEFAULT_REST_SEC } from '../exercise/schema';
import { isWorkingSet, type WorkoutEntry } from '../workout';
import type { TemplateItem } from './schema';

/** Each exercise's working sets, with the most reps among them as the goal. */
export function itemsFromWorkout(entries: readonly WorkoutEntry[]): TemplateItem[] {
  return entries.flatMap(({ exerciseId, sets }) => {
    const done = sets.filter((set) => set.done);
    const counted = done.some(isWorkingSet) ? done.filter(isWorkingSet) : done;
    if (counted.length === 0) return [];
    return {
      exerciseId,
      sets: counted.length,
      reps: Math.max(...counted.map(({ reps }) => reps)),
      restSec: counted[0]?.restSec ?? DEFAULT_REST_SEC,
    };
  });
}
