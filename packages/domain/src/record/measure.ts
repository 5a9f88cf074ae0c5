import type { Equipment } from '../exercise/schema';
import type { EntryOf, TickedLift } from '../workout/sets';

const MAX_E1RM_REPS = 10;

export type EquipmentOf = (exerciseId: string) => Equipment | undefined;

// Any weight of two decimals, in kg or lb, is a whole number of these grains. Sums and products
// of them are exact, so sets that are mathematically equal get the same result.
const GRAINS_PER_KG = 1e10;
const GRAINS_PER_TENTH = GRAINS_PER_KG / 10;

const grainsOf = (kg: number): number => Math.round(kg * GRAINS_PER_KG);

/** In tenths of a kg, half up. */
export function weightTenths(weightKg: number): number {
  return Math.round(grainsOf(weightKg) / GRAINS_PER_TENTH);
}

/** weight × (1 + reps/30) in tenths of a kg, half up; 0 for a set that has no e1RM. */
export function e1rmTenths(weightKg: number, reps: number): number {
  if (reps < 1 || reps > MAX_E1RM_REPS) return 0;
  return Math.round((grainsOf(weightKg) * (30 + reps)) / (30 * GRAINS_PER_TENTH));
}

function volumeGrains(sets: readonly TickedLift[], equipment: Equipment | undefined): number {
  if (equipment === 'assisted') return 0;
  let grains = 0;
  for (const set of sets) if (set.done) grains += grainsOf(set.weightKg) * set.reps;
  return grains;
}

/** Weight × reps over the done sets. Assistance is not volume. */
export function setsVolumeKg(sets: readonly TickedLift[], equipment: Equipment): number {
  return volumeGrains(sets, equipment) / GRAINS_PER_KG;
}

export function workoutVolumeKg(
  entries: readonly EntryOf<TickedLift>[],
  equipmentOf: EquipmentOf,
): number {
  let grains = 0;
  for (const entry of entries) grains += volumeGrains(entry.sets, equipmentOf(entry.exerciseId));
  return grains / GRAINS_PER_KG;
}
