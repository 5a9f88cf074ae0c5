import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { e1rmTenths } from '../record';
import { toKg } from '../weight';
import {
  ageBandOf,
  chooseAttempts,
  classOf,
  distributionOf,
  earlierLook,
  exclusionOf,
  isPlausible,
  nextBandOn,
  passingSet,
  rankOf,
  topPercent,
  weightClassLabel,
  weightClassOf,
  weightClassRange,
  withLook,
  type JudgedAttempt,
  type Tally,
} from '.';

const tallyOf = (scores: number[]): Tally =>
  [...new Set(scores)]
    .sort((a, b) => b - a)
    .map((score) => [score, scores.filter((each) => each === score).length]);

describe('classes', () => {
  test.each([
    [18, 'under-18', '18-24'],
    [25, '18-24', '25-34'],
    [35, '25-34', '35-44'],
    [45, '35-44', '45-54'],
    [55, '45-54', '55-plus'],
  ])('turning %i moves a lifter from %s to %s', (age, before, after) => {
    expect([ageBandOf(age - 1), ageBandOf(age)]).toEqual([before, after]);
  });

  test.each([
    [59, '66'],
    [66, '74'],
    [74, '83'],
    [83, '93'],
    [93, '105'],
    [105, '120'],
    [120, '120-plus'],
  ])('%i kg is in its own class, and 10 g more is in %s', (bound, next) => {
    expect([weightClassOf(bound), weightClassOf(bound + 0.01)]).toEqual([String(bound), next]);
  });

  test('a 29 February birthday changes band on 1 March', () => {
    const lifter = { birthDate: '2000-02-29', gender: 'undisclosed', bodyweightKg: 70 } as const;
    expect(nextBandOn(lifter.birthDate, '2024-06-01')).toBe('2025-03-01');
    expect(classOf(lifter, '2025-02-28')).toEqual({ ageBand: '18-24', weightClass: '74' });
    expect(classOf(lifter, '2025-03-01').ageBand).toBe('25-34');
    expect(nextBandOn('1960-01-01', '2025-03-01')).toBeNull();
  });

  test('a class in lb names the heaviest bodyweight that is in it', () => {
    expect(weightClassLabel('83', 'lb')).toBe('183 lb');
    expect(weightClassRange('83', 'lb')).toBe('Over 163.14, up to 182.98 lb');
    expect([182.98, 182.99].map((lb) => weightClassOf(toKg(lb, 'lb')))).toEqual(['83', '93']);
  });

  test('a bodyweight counts on its 90th day and not on its 91st', () => {
    const lifter = { privacy: 'public', bodyweightOn: '2026-01-01' } as const;
    expect(exclusionOf(lifter, '2026-04-01')).toBeNull();
    expect(exclusionOf(lifter, '2026-04-02')).toBe('stale_bodyweight');
  });
});

describe('the ranking attempt', () => {
  const workout = (id: string, day: number, ...sets: [string, number, number][]) => ({
    id,
    finishedAt: `2026-01-0${day}T10:00:00.000Z`,
    sets: sets.map(([setId, weightKg, reps]) => ({ id: setId, weightKg, reps, done: true })),
  });
  const judged = (verdict: JudgedAttempt['verdict']) => [
    { workoutId: 'w', setIds: ['a'], weightKg: 300, reps: 1, verdict },
  ];

  test.each([
    ['squat', 60.1, 3005],
    ['squat', 150, 5200],
    ['bench-press', 52, 1820],
    ['bench-press', 150, 3600],
    ['deadlift', 70.6, 3883],
    ['deadlift', 150, 5200],
    ['overhead-press', 57.5, 1265],
    ['overhead-press', 150, 2300],
  ] as const)('%s at %d kg is plausible up to %i tenths', (lift, bodyweightKg, limit) => {
    expect(isPlausible(lift, limit, bodyweightKg)).toBe(true);
    expect(isPlausible(lift, limit + 1, bodyweightKg)).toBe(false);
  });

  test('the earliest of equal attempts ranks, with all of its sets', () => {
    const workouts = [
      workout('late', 2, ['c', 70, 10]),
      workout('w', 1, ['a', 80, 5], ['b', 80, 5]),
    ];
    expect(chooseAttempts('squat', 80, workouts, []).ranking).toMatchObject({ setIds: ['a', 'b'] });
  });

  test('a strike holds for the same set with new numbers and the same numbers in a new set', () => {
    const saved = [workout('w', 1, ['a', 120, 1], ['b', 300, 1], ['c', 100, 1])];
    const { ranking, held } = chooseAttempts('bench-press', 60, saved, judged('struck'));
    expect([ranking?.weightKg, held]).toEqual([100, undefined]);
  });

  test('an approval covers only the numbers approved', () => {
    const choose = (weightKg: number) =>
      chooseAttempts('bench-press', 60, [workout('w', 1, ['a', weightKg, 1])], judged('approved'));
    expect(choose(300)).toMatchObject({ ranking: { weightKg: 300 }, held: undefined });
    expect(choose(301)).toMatchObject({ ranking: undefined, held: { weightKg: 301 } });
  });
});

describe('a tally', () => {
  const scores = fc.array(fc.integer({ min: 1, max: 5200 }), {
    minLength: 1,
    maxLength: 300,
    size: 'max',
  });

  test('ranks run 1, 2, 2, 4, and the percentage never flatters', () => {
    const held = [1000, 933, 933, 900];
    expect(held.map((score) => rankOf(tallyOf(held), score))).toEqual([1, 2, 2, 4]);
    expect([topPercent(18, 240), topPercent(1, 1_000_000)]).toEqual([8, 1]);
  });

  test('the bars hold every lifter, the viewer among them', () => {
    fc.assert(
      fc.property(scores, (all) => {
        const { bars, ownBar } = distributionOf(tallyOf(all), all[0]);
        expect(bars.reduce((sum, bar) => sum + bar)).toBe(all.length);
        expect(bars[ownBar!]).toBeGreaterThan(0);
      }),
    );
  });

  test('the passing set passes someone, and one step less passes nobody', () => {
    const plates = fc.constantFrom(
      ...([2.5, 1.25, 5] as const).flatMap((step) => [
        { step, unit: 'kg' as const },
        { step, unit: 'lb' as const },
      ]),
    );
    fc.assert(
      fc.property(scores, fc.integer({ min: 1, max: 10 }), plates, (all, reps, { step, unit }) => {
        const score = all[0]!;
        const passedBy = (weightKg: number) =>
          all.filter((other) => other > score && other < e1rmTenths(weightKg, reps)).length;
        const set = passingSet(tallyOf(all), { score, reps }, { step, unit });
        const stepLess = (set?.weightKg ?? 500) - toKg(step, unit);
        expect(passedBy(stepLess)).toBe(0);
        if (set) expect([set.passes, set.passes > 0]).toEqual([passedBy(set.weightKg), true]);
      }),
    );
  });
});

test('movement is measured from the last look of an earlier day, all day long', () => {
  const monday = withLook(undefined, { date: '2026-01-05', rank: 22 });
  const morning = withLook(monday, { date: '2026-01-07', rank: 20 });
  const evening = withLook(morning, { date: '2026-01-07', rank: 18 });
  expect(earlierLook(monday, '2026-01-05')).toBeUndefined();
  expect(earlierLook(evening, '2026-01-07')?.rank).toBe(22);
  expect(earlierLook(evening, '2026-01-08')?.rank).toBe(18);
});
