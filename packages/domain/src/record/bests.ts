import type { Equipment } from '../exercise/schema';
import type { EntryOf, TickedLift } from '../workout/sets';
import { e1rmTenths, weightTenths, type EquipmentOf } from './measure';

export const RECORD_KINDS = ['maxWeight', 'e1rm'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface IdentifiedLift extends TickedLift {
  id: string;
}

export interface Best {
  /** Tenths of a kg. */
  tenths: number;
  setId: string;
}

/** What one workout achieved on one exercise. */
export interface ExerciseBests extends Record<RecordKind, Best | null> {
  exerciseId: string;
}

function better(best: Best | null, tenths: number, setId: string): Best | null {
  return tenths > (best?.tenths ?? 0) ? { tenths, setId } : best;
}

/**
 * One item for each exercise with a done set; the earliest set keeps a tie. An exercise that set
 * no best is listed too, since it still uses up the baseline.
 */
export function workoutBests(
  entries: readonly EntryOf<IdentifiedLift>[],
  equipmentOf: EquipmentOf,
): ExerciseBests[] {
  const all: ExerciseBests[] = [];
  for (const { exerciseId, sets } of entries) {
    const isAssisted = equipmentOf(exerciseId) === 'assisted';
    let bests = all.find((item) => item.exerciseId === exerciseId);
    for (const set of sets) {
      if (!set.done) continue;
      if (!bests) {
        bests = { exerciseId, maxWeight: null, e1rm: null };
        all.push(bests);
      }
      if (isAssisted) break;
      bests.maxWeight = better(bests.maxWeight, weightTenths(set.weightKg), set.id);
      bests.e1rm = better(bests.e1rm, e1rmTenths(set.weightKg, set.reps), set.id);
    }
  }
  return all;
}

/** The heaviest (or least assisted) done set at each rep count, fewest reps first. */
export function bestSetPerRepCount<S extends TickedLift>(
  setsOldestFirst: Iterable<S>,
  equipment: Equipment,
): S[] {
  const direction = equipment === 'assisted' ? -1 : 1;
  const byReps = new Map<number, S>();
  for (const set of setsOldestFirst) {
    if (!set.done) continue;
    const best = byReps.get(set.reps);
    if (!best || direction * (weightTenths(set.weightKg) - weightTenths(best.weightKg)) > 0) {
      byReps.set(set.reps, set);
    }
  }
  return [...byReps.values()].sort((a, b) => a.reps - b.reps);
}
