import type { Equipment } from '../exercise/schema';
import { fromKg, type Unit } from '../weight/units';
import type { Lift } from '../workout/sets';

/** How the lifter reads an exercise's weights. */
export interface Gauge {
  equipment: Equipment;
  unit: Unit;
}

/**
 * How hard a weight is, in hundredths of the unit: less assistance is harder. Two weights that the
 * lifter sees as the same number are equal, even if one was logged in the other unit.
 */
export function loadOf(set: Lift, { equipment, unit }: Gauge): number {
  const hundredths = Math.round(fromKg(set.weightKg, unit) * 100);
  return equipment === 'assisted' ? -hundredths : hundredths;
}

export function heaviestSets<S extends Lift>(sets: readonly S[], gauge: Gauge): S[] {
  const top = Math.max(...sets.map((set) => loadOf(set, gauge)));
  return sets.filter((set) => loadOf(set, gauge) === top);
}

/** The earliest on a tie. */
export function withMostReps<S extends Lift>(sets: readonly S[]): S | undefined {
  let most = sets[0];
  for (const set of sets) if (most && set.reps > most.reps) most = set;
  return most;
}
