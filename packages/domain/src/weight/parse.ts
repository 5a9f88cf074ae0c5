import { BODYWEIGHT_KG } from '../lifter/schema';
import { WORKOUT_LIMITS } from '../workout/schema';
import { formatNumber } from './format';
import { rangeIn, toKg, type Unit } from './units';

export type Parsed = { ok: true; value: number } | { ok: false; message: string };

// "33," and ",5" are numbers, so a field shows no error halfway through a value.
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const THIRD_DECIMAL = /[.,]\d{3}/;

/** NaN, which lies in no range, for text that is not one number. */
function readNumber(text: string): number {
  const typed = text.trim();
  return DECIMAL.test(typed) ? Number(typed.replace(',', '.')) : NaN;
}

function rangeRule(unit: Unit, label: string, minKg: number, maxKg: number): string {
  const { min, max } = rangeIn(unit, minKg, maxKg);
  return `${label} must be ${formatNumber(min)}–${formatNumber(max)} ${unit}`;
}

export function weightRule(unit: Unit): string {
  return `${rangeRule(unit, 'Weight', 0, WORKOUT_LIMITS.weightKg)}.`;
}

function parseKg(text: string, unit: Unit, label: string, minKg: number, maxKg: number): Parsed {
  const { min, max } = rangeIn(unit, minKg, maxKg);
  const value = readNumber(text);
  const tooPrecise = THIRD_DECIMAL.test(text);
  if (value >= min && value <= max && !tooPrecise) return { ok: true, value: toKg(value, unit) };
  const rule = rangeRule(unit, label, minKg, maxKg);
  return { ok: false, message: tooPrecise ? `${rule}, with at most two decimals.` : `${rule}.` };
}

function parseWhole(text: string, label: string, min: number, max: number, suffix = ''): Parsed {
  const value = THIRD_DECIMAL.test(text) ? NaN : readNumber(text);
  const range = `${min}–${max}${suffix}`;
  if (!(value >= min && value <= max)) return { ok: false, message: `${label} must be ${range}.` };
  if (Number.isInteger(value)) return { ok: true, value };
  return { ok: false, message: `${label} must be a whole number, ${range}.` };
}

/** Reads a weight typed in `unit`. The value is in kg. */
export function parseWeightKg(text: string, unit: Unit, label = 'Weight'): Parsed {
  return parseKg(text, unit, label, 0, WORKOUT_LIMITS.weightKg);
}

/** Reads a bodyweight typed in `unit`. The value is in kg. */
export function parseBodyweightKg(text: string, unit: Unit): Parsed {
  return parseKg(text, unit, 'Bodyweight', BODYWEIGHT_KG.min, BODYWEIGHT_KG.max);
}

export function parseReps(text: string): Parsed {
  return parseWhole(text, 'Reps', 1, WORKOUT_LIMITS.reps);
}

export function parseSetCount(text: string): Parsed {
  return parseWhole(text, 'Sets', 1, WORKOUT_LIMITS.sets);
}

export function parseRestSec(text: string): Parsed {
  return parseWhole(text, 'Rest', 0, WORKOUT_LIMITS.restSec, ' s');
}
