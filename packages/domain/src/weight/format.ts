import type { Equipment } from '../exercise/schema';
import type { Lift } from '../workout/sets';
import { fromKg, toKg, type Unit } from './units';

export const MINUS = '−';

/** With thousands separators and no trailing zeros. Hermes's Intl is too slow for long lists. */
export function formatNumber(value: number, maxDecimals = 2): string {
  const scale = 10 ** maxDecimals;
  const rounded = Math.round(Math.abs(value) * scale) / scale;
  const digits = String(rounded);
  const grouped = rounded < 1000 ? digits : digits.replace(/\B(?=(\d{3})+(\.|$))/g, ',');
  return value < 0 && rounded > 0 ? MINUS + grouped : grouped;
}

/** "82.5". It has no thousands separator, so that a field can hold it and read it back. */
export function formatWeight(kg: number, unit: Unit): string {
  return String(fromKg(kg, unit));
}

/** "12,480", in whole units. */
export function formatVolume(kg: number, unit: Unit): string {
  return formatNumber(kg / toKg(1, unit), 0);
}

/** "96.3", from tenths of a kg. */
export function formatE1rm(tenths: number, unit: Unit): string {
  return formatNumber(tenths / 10 / toKg(1, unit), 1);
}

export function formatReps(reps: number): string {
  return reps === 1 ? '1 rep' : `${reps} reps`;
}

function formatRun(kg: number, reps: number[], unit: Unit, equipment: Equipment): string {
  const counts = reps.join(', ');
  if (kg === 0) return counts === '1' ? '1 rep' : `${counts} reps`;
  const sign = equipment === 'assisted' ? MINUS : equipment === 'bodyweight' ? '+' : '';
  return `${sign}${formatWeight(kg, unit)} × ${counts}`;
}

/** "82.5 × 5"; "8 reps" with no weight; "+10 × 8" on top of bodyweight; "−20 × 8" assisted. */
export function formatSet(set: Lift, unit: Unit, equipment: Equipment): string {
  return formatRun(set.weightKg, [set.reps], unit, equipment);
}

/** "80 × 5, 5, 5", and "100 × 3 · 80 × 8, 8" where the weight changes. */
export function formatSets(sets: readonly Lift[], unit: Unit, equipment: Equipment): string {
  const runs: string[] = [];
  let reps: number[] = [];
  sets.forEach((set, index) => {
    reps.push(set.reps);
    const next = sets[index + 1];
    if (next && fromKg(next.weightKg, unit) === fromKg(set.weightKg, unit)) return;
    runs.push(formatRun(set.weightKg, reps, unit, equipment));
    reps = [];
  });
  return runs.join(' · ');
}
