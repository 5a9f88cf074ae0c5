import { WORKOUT_LIMITS } from '../workout/schema';
import { fromKg, toKg, type Unit } from './units';

export const DEFAULT_STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };

/**
 * Moves a weight by `change`, which is signed and in `unit`. The result is the very number that
 * typing it would give, so steps never drift. It stops at 0, and takes no step past the limit.
 */
export function stepWeightKg(weightKg: number, change: number, unit: Unit): number {
  const hundredths = Math.round((fromKg(weightKg, unit) + change) * 100);
  const stepped = toKg(Math.max(0, hundredths) / 100, unit);
  return stepped > WORKOUT_LIMITS.weightKg ? weightKg : stepped;
}

export function stepReps(reps: number, change: number): number {
  return Math.min(WORKOUT_LIMITS.reps, Math.max(1, reps + change));
}
