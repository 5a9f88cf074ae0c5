import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { compareWithLastTime, matchRows, targetFor, verdictOf } from '.';
import { formatSets, toKg } from '../weight';

const BARBELL = { equipment: 'barbell', unit: 'kg' };
const ASSISTED = { equipment: 'assisted', unit: 'kg' };

/** "w40x10 80x5 ?80x5" is a warm-up, a working set and an unticked set. */
const sets = (text) =>
  text
    .split(' ')
    .filter(Boolean)
    .map((word) => {
      const [weightKg, reps] = word.replace(/^[w?]/, '').split('x').map(Number);
      return { weightKg, reps, kind: word[0] === 'w' ? 'warmup' : 'normal', done: word[0] !== '?' };
    });
const anySet = fc.record({
  weightKg: fc.nat(200).map((n) => n * 2.5),
  reps: fc.integer({ min: 1, max: 15 }),
  kind: fc.constant('normal'),
});
const anyGauge = fc.record({
  equipment: fc.constantFrom('barbell', 'assisted'),
  unit: fc.constantFrom('kg', 'lb'),
});

describe('last time', () => {
  it('matches working rows and warm-ups apart', () => {
    const last = sets('w40x10 80x8 80x7 80x5');
    expect(matchRows(sets('0x1 0x1 0x1 0x1'), last)).toEqual([...last.slice(1), null]);
    expect(matchRows(sets('w0x1 w0x1 0x1'), last)).toEqual([last[0], null, last[1]]);
  });
});

describe('the verdict', () => {
  it.each([
    ['82.5x5 80x5', BARBELL, 'beat', '+2.5 kg'],
    ['80x6 80x5', BARBELL, 'beat', '+1 rep'],
    ['80x5 80x5', BARBELL, 'matched', 'Matched'],
    ['80x3 80x5', BARBELL, 'missed', '−2 reps'],
    ['85x4 80x5', BARBELL, 'beat', '+3 kg e1RM'],
    ['70x10 80x5', BARBELL, 'matched', 'Matched'],
    ['60x12 80x5', BARBELL, 'none', ''],
    ['10x5 0x8', BARBELL, 'none', ''],
    ['80x5', BARBELL, 'none', ''],
    ['20x8 30x8', ASSISTED, 'beat', '10 kg less help'],
    ['40x8 20x8', ASSISTED, 'missed', '20 kg more help'],
    ['20x6 30x8', ASSISTED, 'none', ''],
  ])('on %s', (text, gauge, outcome, label) => {
    const [set, last] = sets(text);
    expect(verdictOf(set, last, gauge)).toMatchObject({ outcome, label });
  });

  it('matches a weight that reads the same after a change of unit', () => {
    const [set, last] = sets(`${toKg(176.37, 'lb')}x5 80x5`);
    expect(verdictOf(set, last, { ...BARBELL, unit: 'lb' }).outcome).toBe('matched');
  });

  it('is mirrored when the sets change places', () => {
    const mirror = { beat: 'missed', missed: 'beat', matched: 'matched', none: 'none' };
    fc.assert(
      fc.property(anySet, anySet, anyGauge, (a, b, gauge) => {
        const { outcome, margin } = verdictOf(a, b, gauge);
        expect(verdictOf(b, a, gauge)).toMatchObject({ outcome: mirror[outcome], margin });
      }),
    );
  });
});

describe('the target', () => {
  it.each([
    ['80x5 80x5 80x5', {}, '82.5 × 5, 5, 5'],
    ['50x6 50x5 50x4', {}, '50 × 6, 6, 5'],
    ['w40x10 100x3 80x8', { step: 1 }, '40 × 10 · 101 × 3 · 80 × 8'],
    ['60x10 60x9', { repGoal: 8 }, '62.5 × 8, 8'],
    ['60x8 60x8', { repGoal: 10 }, '60 × 9, 9'],
    ['0x8 0x7', {}, '9, 8 reps'],
    ['0x100', {}, '100 reps'],
    ['500x1', {}, '500 × 2'],
    ['30x8 20x8', ASSISTED, '−30 × 8 · −17.5 × 8'],
    ['1x8', ASSISTED, '8 reps'],
    ['0x8', ASSISTED, '9 reps'],
    [`${toKg(225, 'lb')}x5`, { unit: 'lb' }, '230 × 5'],
  ])('after %s with %j', (last, overrides, expected) => {
    const options = { ...BARBELL, ...overrides };
    expect(formatSets(targetFor(sets(last), options).sets, options.unit, options.equipment)).toBe(
      expected,
    );
  });

  it('is named by its best set, and needs a working set', () => {
    expect(targetFor(sets('50x5 50x6'), BARBELL).headline).toEqual({ weightKg: 50, reps: 6 });
    expect(targetFor(sets('w40x10'), BARBELL)).toBeNull();
  });

  it('always beats last time, within the limits', () => {
    fc.assert(
      fc.property(fc.array(anySet, { minLength: 1, maxLength: 5 }), anyGauge, (last, gauge) => {
        const target = targetFor(last, gauge).sets;
        expect(compareWithLastTime(target, last, gauge).outcome).toBe('beat');
        expect(target.filter(({ weightKg }) => weightKg < 0 || weightKg > 500)).toEqual([]);
      }),
    );
  });
});

it.each([
  ['w40x10 82.5x5 82.5x5 82.5x5', '80x5 80x5 80x5', '+2.5 kg', 3],
  ['50x6 50x6 50x5', '50x6 50x5 50x5', '+1 rep', 1],
  ['0x8 0x8 0x8', '0x8 0x8 0x8', 'Matched', 0],
  ['80x5 80x5', '80x5 80x5 80x5', '−5 reps', 0],
  ['100x3 85x8', '100x3 80x8', '+5 kg', 1],
  ['80x5', '', '', 0],
])('sums up %s against %s', (today, last, label, setsBeaten) => {
  expect(compareWithLastTime(sets(today), sets(last), BARBELL)).toMatchObject({
    label,
    setsBeaten,
  });
});
