import { z } from 'zod';

const KG_PER_LB = 0.45359237;

export const unitSchema = z.enum(['kg', 'lb'], 'unit must be kg or lb.');
export type Unit = z.output<typeof unitSchema>;

/** Unrounded, so that `fromKg` gives back exactly what was typed. */
export function toKg(value: number, unit: Unit): number {
  return unit === 'kg' ? value : value * KG_PER_LB;
}

/** In the unit, to two decimals. */
export function fromKg(kg: number, unit: Unit): number {
  return Math.round((unit === 'kg' ? kg : kg / KG_PER_LB) * 100) / 100;
}

/** The values of two decimals in a unit that lie inside a range in kg. */
export function rangeIn(unit: Unit, minKg: number, maxKg: number): { min: number; max: number } {
  const hundredthKg = toKg(1, unit) / 100;
  return { min: Math.ceil(minKg / hundredthKg) / 100, max: Math.floor(maxKg / hundredthKg) / 100 };
}
