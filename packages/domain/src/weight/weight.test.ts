import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  DEFAULT_RACK,
  formatE1rm,
  formatLoading,
  formatNumber,
  formatSet,
  formatSets,
  formatVolume,
  formatWeight,
  parseBodyweightKg,
  parseReps,
  parseRestSec,
  parseWeightKg,
  platesFor,
  stepReps,
  stepWeightKg,
  toKg,
} from '.';

const sets = (...pairs) => pairs.map(([weightKg, reps]) => ({ weightKg, reps }));

describe('typed numbers', () => {
  it.each([
    ['65,5', 65.5],
    ['22.5', 22.5],
    ['33,', 33],
    ['33,5', 33.5],
    [',5', 0.5],
    [' 80 ', 80],
    ['0', 0],
    ['500', 500],
  ])('reads %j', (text, value) => {
    expect(parseWeightKg(text, 'kg')).toEqual({ ok: true, value });
  });

  it.each(['1,2,3', '', ',', '-5', '1e2', '0x10', '8 0', '500.01'])('refuses %j', (text) => {
    expect(parseWeightKg(text, 'kg')).toEqual({ ok: false, message: 'Weight must be 0–500 kg.' });
  });

  it("names the field and its range in the lifter's unit", () => {
    expect(parseWeightKg('1102.32', 'lb').message).toBe('Weight must be 0–1,102.31 lb.');
    expect(parseWeightKg('1,000', 'lb').message).toContain('at most two decimals');
    expect(parseBodyweightKg('19.99', 'kg').message).toBe('Bodyweight must be 20–400 kg.');
    expect(parseBodyweightKg('44', 'lb').message).toBe('Bodyweight must be 44.1–881.84 lb.');
    expect(parseReps('0').message).toBe('Reps must be 1–100.');
    expect(parseReps('5,5').message).toBe('Reps must be a whole number, 1–100.');
    expect(parseRestSec('901').message).toBe('Rest must be 0–900 s.');
  });

  it('accepts the ends of each range', () => {
    expect(
      [
        parseReps('100'),
        parseRestSec('0'),
        parseBodyweightKg('20', 'kg'),
        parseBodyweightKg('400', 'kg'),
      ].map(({ value }) => value),
    ).toEqual([100, 0, 20, 400]);
    expect(parseWeightKg('1102.31', 'lb').value).toBeLessThanOrEqual(500);
  });

  it('gives back every 0.25 lb as typed', () => {
    for (let lb = 0; lb <= 1100; lb += 0.25) {
      expect(formatWeight(parseWeightKg(String(lb), 'lb').value, 'lb')).toBe(String(lb));
    }
  });

  it('gives back any two decimals in either unit', () => {
    fc.assert(
      fc.property(fc.nat(50_000), fc.constantFrom('kg', 'lb'), (hundredths, unit) => {
        const text = String(hundredths / 100);
        expect(formatWeight(parseWeightKg(text.replace('.', ','), unit).value, unit)).toBe(text);
      }),
    );
  });
});

describe('steps', () => {
  it('returns to 225 lb exactly', () => {
    const start = toKg(225, 'lb');
    expect(stepWeightKg(stepWeightKg(start, 5, 'lb'), -5, 'lb')).toBe(start);
  });

  it('lands on the number that typing gives', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 500 }),
        fc.nat(90),
        fc.constantFrom('kg', 'lb'),
        (step, count, unit) => {
          let kg = 0;
          for (let taken = 0; taken < count; taken++) kg = stepWeightKg(kg, step / 100, unit);
          expect(kg).toBe(toKg((step * count) / 100, unit));
        },
      ),
    );
  });

  it('stays in range', () => {
    expect([stepWeightKg(1, -2.5, 'kg'), stepWeightKg(499, 2.5, 'kg')]).toEqual([0, 499]);
    expect([stepReps(1, -1), stepReps(100, 1), stepReps(5, 1)]).toEqual([1, 100, 6]);
  });
});

describe('formatting', () => {
  it('writes figures', () => {
    expect(formatVolume(2487.5, 'kg')).toBe('2,488');
    expect(formatVolume(1_000_000, 'lb')).toBe('2,204,623');
    expect([formatE1rm(963, 'kg'), formatE1rm(963, 'lb')]).toEqual(['96.3', '212.3']);
    expect([formatNumber(-1234.567), formatNumber(-0.001)]).toEqual(['−1,234.57', '0']);
  });

  it('writes sets as lifters say them', () => {
    expect(formatSets(sets([80, 5], [80, 5], [80, 5]), 'kg', 'barbell')).toBe('80 × 5, 5, 5');
    expect(formatSets(sets([100, 3], [80, 8], [80, 7]), 'kg', 'barbell')).toBe(
      '100 × 3 · 80 × 8, 7',
    );
    expect(formatSets(sets([0, 8], [0, 8], [0, 8]), 'kg', 'bodyweight')).toBe('8, 8, 8 reps');
    expect(formatSet({ weightKg: 10, reps: 8 }, 'kg', 'bodyweight')).toBe('+10 × 8');
    expect(formatSet({ weightKg: 20, reps: 8 }, 'kg', 'assisted')).toBe('−20 × 8');
    expect(formatSet({ weightKg: 0, reps: 1 }, 'lb', 'assisted')).toBe('1 rep');
  });
});

describe('plates', () => {
  it.each([
    [82.5, 'kg', 'Per side 25 · 5 · 1.25'],
    [225, 'lb', 'Per side 45 · 45'],
    [20, 'kg', 'Empty bar'],
    [15, 'kg', 'Less than the 20 kg bar'],
    [81, 'kg', 'Plates make only 80 kg'],
  ])('loads %d %s', (weight, unit, text) => {
    expect(formatLoading(platesFor(toKg(weight, unit), DEFAULT_RACK[unit]), unit)).toBe(text);
  });

  it('backs off the biggest plate when it leaves a gap', () => {
    const plates = [
      { weight: 25, pairs: 1 },
      { weight: 15, pairs: 2 },
    ];
    expect(platesFor(80, { unit: 'kg', bar: 20, plates }).perSide).toEqual([15, 15]);
  });

  it('gets as close as any choice of the plates at hand', () => {
    const plate = fc.record({ weight: fc.nat(100).map((n) => n / 4), pairs: fc.nat(3) });
    fc.assert(
      fc.property(
        fc.array(plate, { maxLength: 5 }),
        fc.integer({ min: 20, max: 200 }),
        (plates, kg) => {
          let totals = [20];
          for (const { weight, pairs } of plates) {
            totals = totals.flatMap((total) =>
              Array.from({ length: pairs + 1 }, (_, n) => total + 2 * n * weight),
            );
          }
          const { fit, perSide, total } = platesFor(kg, { unit: 'kg', bar: 20, plates });
          expect(total).toBe(Math.max(...totals.filter((possible) => possible <= kg)));
          expect(perSide.reduce((sum, weight) => sum + 2 * weight, 20)).toBe(total);
          expect(fit).toBe(total === kg ? 'exact' : 'short');
        },
      ),
    );
  });
});
