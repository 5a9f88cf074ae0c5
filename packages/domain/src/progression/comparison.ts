import type { SetKind } from '../workout/schema';
import { isWorkingSet, type Lift } from '../workout/sets';
import { heaviestSets, loadOf, withMostReps, type Gauge } from './gauge';
import { verdictOf, type Verdict } from './verdict';

export interface Comparison extends Verdict {
  /** Of the working sets, how many beat their own set from last time. */
  setsBeaten: number;
  workingSets: number;
}

const pooled = (weightKg: number, sets: readonly Lift[]): Lift => ({
  weightKg,
  reps: sets.reduce((total, set) => total + set.reps, 0),
});

function overall(sets: readonly Lift[], lastSets: readonly Lift[], gauge: Gauge): Verdict {
  const top = heaviestSets(sets, gauge);
  const lastTop = heaviestSets(lastSets, gauge);
  const best = withMostReps(top);
  const lastBest = withMostReps(lastTop);
  if (!best || !lastBest || loadOf(best, gauge) !== loadOf(lastBest, gauge)) {
    return verdictOf(best, lastBest, gauge);
  }
  const verdict = verdictOf(pooled(best.weightKg, top), pooled(best.weightKg, lastTop), gauge);
  if (verdict.outcome !== 'matched') return verdict;
  const lighter = overall(
    sets.filter((set) => !top.includes(set)),
    lastSets.filter((set) => !lastTop.includes(set)),
    gauge,
  );
  return lighter.outcome === 'none' ? verdict : lighter;
}

/**
 * An exercise's done sets against last time's. If the top weight moved, the top sets decide; if
 * not, the total reps at that weight; and if those match too, the lighter sets in the same way.
 */
export function compareWithLastTime(
  doneSets: readonly (Lift & { kind: SetKind })[],
  lastSets: readonly (Lift & { kind: SetKind })[],
  gauge: Gauge,
): Comparison {
  const working = doneSets.filter(isWorkingSet);
  const lastWorking = lastSets.filter(isWorkingSet);
  const beaten = working.filter(
    (set, index) => verdictOf(set, lastWorking[index], gauge).outcome === 'beat',
  );
  return {
    ...overall(working, lastWorking, gauge),
    setsBeaten: beaten.length,
    workingSets: working.length,
  };
}
