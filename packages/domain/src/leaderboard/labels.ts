import type { RankedLift } from '../exercise/schema';
import { rangeIn, toKg, type Unit } from '../weight/units';
import { WEIGHT_CLASSES, type AgeBand, type WeightClass } from './classes';

export const LIFT_NAMES: Record<RankedLift, string> = {
  squat: 'Squat',
  'bench-press': 'Bench Press',
  deadlift: 'Deadlift',
  'overhead-press': 'Overhead Press',
};

export function ageBandLabel(band: AgeBand): string {
  return band === 'under-18' ? 'Under 18' : band.replace('-plus', '+').replace('-', '–');
}

/** "83 kg", "183 lb" or "120+ kg". */
export function weightClassLabel(weightClass: WeightClass, unit: Unit): string {
  const bound = Math.round(parseInt(weightClass) / toKg(1, unit));
  return `${bound}${weightClass === '120-plus' ? '+' : ''} ${unit}`;
}

/** The exact bounds, which the label rounds in lb: "Over 74, up to 83 kg". */
export function weightClassRange(weightClass: WeightClass, unit: Unit): string {
  const boundOf = (each: WeightClass): number => rangeIn(unit, 0, parseInt(each)).max;
  const below = WEIGHT_CLASSES[WEIGHT_CLASSES.indexOf(weightClass) - 1];
  if (!below) return `Up to ${boundOf(weightClass)} ${unit}`;
  const upper = weightClass === '120-plus' ? '' : `, up to ${boundOf(weightClass)}`;
  return `Over ${boundOf(below)}${upper} ${unit}`;
}

/** An e1RM in kg, always with one decimal so that a column of them lines up: "140.0". */
export function formatScore(e1rm: number, unit: Unit): string {
  return (e1rm / toKg(1, unit)).toFixed(1);
}
