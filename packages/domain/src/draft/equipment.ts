import { fromKg, parseWeightKg, type Parsed, type Unit } from '../weight';

const MAX_STEP = 50;
const MAX_BAR = 100;

function parseUpTo(text: string, unit: Unit, label: string, min: number, max: number): Parsed {
  const parsed = parseWeightKg(text, unit);
  const value = parsed.ok ? fromKg(parsed.value, unit) : NaN;
  if (value >= min && value <= max) return { ok: true, value };
  return { ok: false, message: `${label} must be ${min}–${max} ${unit}, to two decimals.` };
}

/** The value is in `unit`. */
export function parseStep(text: string, unit: Unit): Parsed {
  return parseUpTo(text, unit, 'Step', 0.01, MAX_STEP);
}

/** The value is in `unit`. */
export function parseBar(text: string, unit: Unit): Parsed {
  return parseUpTo(text, unit, 'Bar', 0, MAX_BAR);
}
