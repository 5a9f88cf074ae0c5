import type { Equipment } from '../exercise/schema';
import type { Lift } from '../workout/sets';
import type { IdentifiedLift } from './bests';
import type { Marks } from './derive';
import { e1rmTenths, weightTenths } from './measure';

const TYPO_RATIO = 1.25;

/**
 * The done sets of one exercise that beat history and the done sets before them. With no marks
 * this workout is the baseline, and nothing flashes.
 */
export function flashingSetIds(
  sets: readonly IdentifiedLift[],
  marks: Marks | undefined,
  equipment: Equipment,
): Set<string> {
  const ids = new Set<string>();
  if (!marks || equipment === 'assisted') return ids;
  let { maxWeight, e1rm } = marks;
  for (const set of sets) {
    if (!set.done) continue;
    const setWeight = weightTenths(set.weightKg);
    const setE1rm = e1rmTenths(set.weightKg, set.reps);
    if (setWeight > maxWeight || setE1rm > e1rm) ids.add(set.id);
    maxWeight = Math.max(maxWeight, setWeight);
    e1rm = Math.max(e1rm, setE1rm);
  }
  return ids;
}

const isFarAbove = (tenths: number, mark: number): boolean =>
  mark > 0 && tenths > mark * TYPO_RATIO;

/** Whether a set is more than 25% above either record. */
export function isLikelyTypo(set: Lift, marks: Marks | undefined, equipment: Equipment): boolean {
  if (!marks || equipment === 'assisted') return false;
  return (
    isFarAbove(weightTenths(set.weightKg), marks.maxWeight) ||
    isFarAbove(e1rmTenths(set.weightKg, set.reps), marks.e1rm)
  );
}
