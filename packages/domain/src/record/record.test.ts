import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  bestSetPerRepCount,
  deriveRecords,
  e1rmTenths,
  flashingSetIds,
  isLikelyTypo,
  prSetIds,
  weightTenths,
  workoutBests,
  workoutVolumeKg,
} from '.';
import { stepWeightKg, toKg } from '../weight';

const equipmentOf = (id) => (id === 'assisted-dip' ? 'assisted' : 'barbell');
const setsOf = (pairs, prefix = 's') =>
  pairs.map(([weightKg, reps, done = true], index) => ({
    id: `${prefix}${index}`,
    weightKg,
    reps,
    done,
  }));
const workout = (day, pairs, exerciseId = 'bench-press') => ({
  id: `w${day}`,
  finishedAt: new Date(Date.UTC(2026, 0, day)).toISOString(),
  bests: workoutBests([{ exerciseId, sets: setsOf(pairs, `w${day}s`) }], equipmentOf),
});
const prsOf = (...workouts) =>
  deriveRecords(workouts)
    .records.filter(({ baseline }) => !baseline)
    .map(({ workoutId, kind, tenths }) => `${workoutId} ${kind} ${tenths}`);

describe('e1RM', () => {
  it.each([
    [70, 10, 933],
    [80, 5, 933],
    [82.5, 5, 963],
    [100, 1, 1033],
    [100, 11, 0],
    [0, 5, 0],
  ])('of %d × %d is %d tenths', (kg, reps, tenths) => {
    expect(e1rmTenths(kg, reps)).toBe(tenths);
  });

  it('rounds half up on every quarter of a kg and a lb, as exact arithmetic does', () => {
    const wrong = [];
    for (const [unit, factor] of [
      ['kg', 100_000_000n],
      ['lb', 45_359_237n],
    ]) {
      for (let quarters = 0; quarters <= 2000; quarters++) {
        for (let reps = 1; reps <= 10; reps++) {
          const exact = (BigInt(quarters * (30 + reps)) * factor + 600_000_000n) / 1_200_000_000n;
          if (e1rmTenths(toKg(quarters / 4, unit), reps) !== Number(exact))
            wrong.push([quarters / 4, unit, reps]);
        }
      }
    }
    expect(wrong).toEqual([]);
    expect(weightTenths(1.15)).toBe(12);
  });

  it('ties sets that are mathematically equal', () => {
    const reps = fc.integer({ min: 1, max: 10 });
    fc.assert(
      fc.property(fc.nat(1250), reps, reps, fc.constantFrom('kg', 'lb'), (scale, a, b, unit) => {
        const weightFor = (otherReps) => toKg((scale * (30 + otherReps)) / 100, unit);
        expect(e1rmTenths(weightFor(b), a)).toBe(e1rmTenths(weightFor(a), b));
      }),
    );
  });
});

it('counts done sets as volume, and no assistance', () => {
  const entries = [
    {
      exerciseId: 'bench-press',
      sets: setsOf([
        [80, 5],
        [80, 5, false],
        [0.1, 3],
      ]),
    },
    { exerciseId: 'assisted-dip', sets: setsOf([[30, 8]]) },
  ];
  expect(workoutVolumeKg(entries, equipmentOf)).toBe(400.3);
});

describe('records', () => {
  it('keeps the earliest best across the blocks of an exercise', () => {
    const entries = [
      {
        exerciseId: 'squat',
        sets: setsOf(
          [
            [70, 10],
            [200, 1, false],
          ],
          'a',
        ),
      },
      { exerciseId: 'deadlift', sets: setsOf([[100, 5, false]]) },
      {
        exerciseId: 'squat',
        sets: setsOf(
          [
            [80, 5],
            [80, 12],
          ],
          'b',
        ),
      },
    ];
    expect(workoutBests(entries, equipmentOf)).toEqual([
      {
        exerciseId: 'squat',
        maxWeight: { tenths: 800, setId: 'b0' },
        e1rm: { tenths: 933, setId: 'a0' },
      },
    ]);
  });

  it('lists the baseline without making it a PR', () => {
    const { records } = deriveRecords([workout(1, [[80, 5]]), workout(2, [[85, 5]])]);
    expect(records.map(({ baseline, previousTenths }) => [baseline, previousTenths])).toEqual([
      [true, null],
      [true, null],
      [false, 800],
      [false, 933],
    ]);
    expect([...prSetIds(records)]).toEqual(['w2s0']);
  });

  it('needs a strictly greater number', () => {
    expect(prsOf(workout(1, [[70, 10]]), workout(2, [[80, 5]]))).toEqual(['w2 maxWeight 800']);
    const kg = toKg(225, 'lb');
    const stepped = stepWeightKg(stepWeightKg(kg, 5, 'lb'), -5, 'lb');
    expect(prsOf(workout(1, [[kg, 5]]), workout(2, [[stepped, 5]]))).toEqual([]);
  });

  it('sets none at 0 kg or with assistance, yet those workouts are the baseline', () => {
    const assisted = [30, 20, 40].map((kg, day) => workout(day, [[kg, 8]], 'assisted-dip'));
    expect(deriveRecords([...assisted, workout(9, [[0, 8]])]).records).toEqual([]);
    expect(prsOf(workout(1, [[0, 8]]), workout(2, [[10, 12]]))).toEqual(['w2 maxWeight 100']);
  });

  it('corrects itself after an edit or a delete', () => {
    const [first, third] = [workout(1, [[80, 5]]), workout(3, [[87.5, 5]])];
    expect(prsOf(first, workout(2, [[185, 5]]), third)).toEqual([
      'w2 maxWeight 1850',
      'w2 e1rm 2158',
    ]);
    expect(prsOf(first, workout(2, [[85, 5]]), third)).toContain('w3 e1rm 1021');
    expect(deriveRecords([first]).marks.get('bench-press')).toEqual({ maxWeight: 800, e1rm: 933 });
  });

  it('gives the same result in any order, and when resumed from any point', () => {
    const pair = fc.tuple(
      fc.nat(8).map((n) => n * 10),
      fc.integer({ min: 1, max: 12 }),
      fc.boolean(),
    );
    const session = fc.tuple(
      fc.array(pair, { maxLength: 4 }),
      fc.constantFrom('squat', 'dip', 'assisted-dip'),
    );
    fc.assert(
      fc.property(fc.array(session, { maxLength: 9 }), fc.nat(9), (sessions, cut) => {
        // Workouts finish in pairs, so ids must break the ties.
        const history = sessions.map(([pairs, id], n) => ({
          ...workout(n >> 1, pairs, id),
          id: `w${n}`,
        }));
        const whole = deriveRecords([...history].reverse());
        const head = deriveRecords(history.slice(0, cut));
        const tail = deriveRecords(history.slice(cut), head.marks);
        expect({ records: [...head.records, ...tail.records], marks: tail.marks }).toEqual(whole);
        expect(head).toEqual(deriveRecords(history.slice(0, cut)));
      }),
    );
  });

  it('finds the best weight at each rep count', () => {
    const sets = setsOf([
      [80, 5],
      [90, 3],
      [85, 5],
      [85, 5],
      [99, 5, false],
    ]);
    expect(bestSetPerRepCount(sets, 'barbell').map(({ id }) => id)).toEqual(['s1', 's2']);
    expect(bestSetPerRepCount(sets, 'assisted').map(({ id }) => id)).toEqual(['s1', 's0']);
  });
});

describe('while logging', () => {
  const marks = { maxWeight: 800, e1rm: 933 };
  const barbell = { equipment: 'barbell', stepKg: 2.5 };

  it('flashes a set that beats history and the done sets before it', () => {
    const sets = setsOf([
      [80, 5],
      [99, 5, false],
      [85, 5],
      [85, 5],
      [85, 6],
    ]);
    expect([...flashingSetIds(sets, marks, 'barbell')]).toEqual(['s2', 's4']);
    expect(flashingSetIds(sets, undefined, 'barbell').size).toBe(0);
    expect(flashingSetIds(sets, marks, 'assisted').size).toBe(0);
  });

  it.each([
    [185, 5, true],
    [100, 4, false],
    [100.1, 1, true],
    [95, 10, true],
  ])('doubts %d × %d: %s', (weightKg, reps, doubted) => {
    expect(isLikelyTypo({ weightKg, reps }, marks, barbell)).toBe(doubted);
    expect(isLikelyTypo({ weightKg, reps }, { maxWeight: 0, e1rm: 0 }, barbell)).toBe(false);
  });

  it.each([
    ['kg', 2.5],
    ['lb', 5],
  ])('never doubts one step up in %s, however light the weight', (unit, step) => {
    const exercise = { equipment: 'dumbbell', stepKg: toKg(step, unit) };
    for (let weight = 0.25; weight < 4 * step; weight += 0.25) {
      const kg = toKg(weight, unit);
      const light = { maxWeight: weightTenths(kg), e1rm: e1rmTenths(kg, 8) };
      const doubts = (change) =>
        isLikelyTypo({ weightKg: stepWeightKg(kg, change, unit), reps: 8 }, light, exercise);
      expect([doubts(step), doubts(2 * step)]).toEqual([false, true]);
    }
  });

  it('does not hold a set against the e1RM of a warm-up', () => {
    // After 10 × 10 and 20 × 12.
    const highReps = { maxWeight: 200, e1rm: 133 };
    expect(isLikelyTypo({ weightKg: 25, reps: 8 }, highReps, barbell)).toBe(false);
    expect(isLikelyTypo({ weightKg: 200, reps: 8 }, highReps, barbell)).toBe(true);
  });
});
