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

/** How an exercise is loaded. */
export interface Loadable {
  equipment: Equipment;
  stepKg: number;
}

/** Whether a set is more than 25% above either record. */
export function isLikelyTypo(
  { weightKg, reps }: Lift,
  marks: Marks | undefined,
  { equipment, stepKg }: Loadable,
): boolean {
  if (!marks || equipment === 'assisted') return false;
  // One step up is the target, however large a share of a light weight that is.
  const isAboveTop = (kg: number): boolean => weightTenths(kg) > marks.maxWeight;
  const isOneStepUp = isAboveTop(weightKg) && !isAboveTop(weightKg - stepKg);
  const judgedKg = isOneStepUp ? weightKg - stepKg : weightKg;
  // An e1RM below the top weight is a warm-up's: the heavy sets had too many reps to give one.
  const e1rm = marks.e1rm < marks.maxWeight ? 0 : marks.e1rm;
  return (
    isFarAbove(weightTenths(judgedKg), marks.maxWeight) ||
    isFarAbove(e1rmTenths(judgedKg, reps), e1rm)
  );
}
