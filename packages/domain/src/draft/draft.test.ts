import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { targetFor } from '../progression';
import { HOUR_MS } from '../time';
import { toKg } from '../weight';
import { workoutInputSchema } from '../workout';
import * as d from '.';

const START = Date.parse('2026-02-03T18:00:00Z');
const barbell = { equipment: 'barbell', unit: 'kg' } as const;

let lastId = 0;
const newId = () => `id-${String((lastId += 1)).padStart(8, '0')}`;

/** "w40x10 80x5" is a warm-up and a working set. */
const lifts = (text: string) =>
  (text ? text.split(' ') : []).map((set) => {
    const [weightKg = 0, reps = 0] = set.replace('w', '').split('x').map(Number);
    return {
      weightKg,
      reps,
      kind: set.startsWith('w') ? ('warmup' as const) : ('normal' as const),
    };
  });

const entry = (last: string, plan: Partial<d.PlannedExercise> = {}, fill: d.Fill = 'last-time') =>
  d.planEntry(
    { exerciseId: 'bench-press', ...plan },
    fill,
    { ...barbell, lastSets: lifts(last), lastNote: null },
    newId,
  );

const draftOf = (...entries: d.DraftEntry[]) =>
  entries.reduce((draft, each) => d.addEntry(draft, each), d.newDraft(newId(), START));

const shown = ({ sets }: d.DraftEntry) =>
  sets
    .map(
      (set) =>
        `${set.kind === 'warmup' ? 'w' : ''}${d.fieldText(set, 'weight', 'kg')}x${d.fieldText(set, 'reps', 'kg')}`,
    )
    .join(' ');
const rows = (draft: d.Draft) => draft.entries.map(shown).join(' | ');
const setAt = (draft: d.Draft, index: number) => d.setsOf(draft.entries)[index]!;
const complete = (draft: d.Draft, now = START) => d.tickSet(draft, draft.currentSetId!, now, 90);
const weigh = (draft: d.Draft, index: number, text: string, unit: 'kg' | 'lb' = 'kg') =>
  d.typeWeight(draft, setAt(draft, index).id, text, unit);

describe('the rows that an exercise starts with', () => {
  test.each([
    ['w40x10 80x8 80x7', {}, 'last-time', 'w40x10 80x8 80x7'],
    ['80x8 80x7 80x5', { sets: 4 }, 'last-time', '80x8 80x7 80x5 80x5'],
    ['w40x10 80x5 80x5 80x5', { sets: 2, reps: 10 }, 'last-time', 'w40x10 80x10 80x10'],
    ['80x5 80x5 80x5', {}, 'target', '82.5x5 82.5x5 82.5x5'],
    ['50x6 50x5 50x4', {}, 'target', '50x6 50x6 50x5'],
    ['80x5 80x5', { reps: 8 }, 'target', '80x6 80x6'],
    ['', {}, 'target', 'x x x'],
    ['', { sets: 2, reps: 12 }, 'last-time', 'x12 x12'],
  ] as const)('last time %j with %j, filled with %s: %s', (last, plan, fill, expected) => {
    expect(shown(entry(last, plan, fill))).toBe(expected);
  });

  test('a second block of an exercise goes on where the first left off', () => {
    const draft = draftOf(entry('100x3'));
    const left = d.unmatchedSets(lifts('100x3 80x8'), d.earlierRows(draft, 'bench-press'));
    expect(left).toEqual(lifts('80x8'));
  });

  test('the target fills the working rows that are still to do', () => {
    const last = 'w40x10 80x5 80x5';
    const draft = complete(complete(draftOf(entry(last, { sets: 3 }))));
    const aimed = d.applyTarget(draft, draft.entries[0]!.id, targetFor(lifts(last), barbell)!);
    expect(rows(aimed)).toBe('w40x10 80x5 82.5x5 82.5x5');
  });
});

describe('the fields', () => {
  test('3, 3, comma, 5 shows "33," on the way and saves 33.5', () => {
    const half = weigh(draftOf(entry('80x5')), 0, '33,');
    expect([rows(half), d.setError(setAt(half, 0))]).toEqual(['33,x5', null]);
    const saved = d.workoutFromDraft(complete(weigh(half, 0, '33,5')), START);
    expect(saved.exercises[0]?.sets[0]?.weightKg).toBe(33.5);
  });

  test.each(['1,2,3', '501', '-5', '8o', '80.125'])('%s stays as typed and is refused', (text) => {
    const draft = weigh(draftOf(entry('80x5')), 0, text);
    expect(d.fieldText(setAt(draft, 0), 'weight', 'lb')).toBe(text);
    expect(d.setError(setAt(draft, 0))).toMatch(/^Weight must be 0–500 kg/);
    expect(complete(draft)).toBe(draft);
    expect(d.obstacleOf(draft, START)?.cause).toBe('set');
  });

  test('a blank field cannot be ticked, and is an error only in a ticked row', () => {
    const draft = complete(draftOf(entry('80x5 80x5')));
    const blank = d.typeReps(draft, setAt(draft, 1).id, '');
    expect(complete(blank)).toBe(blank);
    expect(d.obstacleOf(blank, START)).toBeNull();
    expect(d.setError(setAt(d.typeReps(draft, setAt(draft, 0).id, ''), 0))).toBe(
      'Reps must be 1–100.',
    );
  });

  test('a weight carries to later rows, but not to touched ones or from a warm-up', () => {
    const draft = weigh(draftOf(entry('w40x10 80x5 80x5 80x5 80x5')), 3, '70');
    expect(rows(draft)).toBe('w40x10 80x5 80x5 70x5 70x5');
    expect(rows(weigh(draft, 1, '85'))).toBe('w40x10 85x5 85x5 70x5 85x5');
    expect(rows(weigh(draft, 0, '45'))).toBe('w45x10 80x5 80x5 70x5 70x5');
  });

  test('the first set of a new exercise fills the others', () => {
    const draft = weigh(draftOf(entry('')), 0, '60');
    expect(rows(complete(d.typeReps(draft, draft.currentSetId!, '12')))).toBe('60x12 60x12 60x12');
  });

  test('any quarter pound comes back as typed after a step up and down, a save and an edit', () => {
    const property = fc.property(fc.integer({ min: 0, max: 4380 }), (quarters) => {
      const text = String(quarters / 4);
      const stepped = [5, -5].reduce(
        (draft, change) =>
          d.nudgeWeight(draft, draft.currentSetId!, { change, unit: 'lb', firstKg: 0 }),
        weigh(draftOf(entry('80x5')), 0, text, 'lb'),
      );
      const reopened = setAt(d.draftFromWorkout(d.workoutFromDraft(complete(stepped), START)), 0);
      expect(d.fieldText(reopened, 'weight', 'lb')).toBe(text);
      expect(reopened.weightKg).toBe(toKg(quarters / 4, 'lb'));
    });
    fc.assert(property, { seed: 3 });
  });

  test('a change of unit converts what was typed', () => {
    const draft = weigh(draftOf(entry('80x5')), 0, '100');
    expect(d.fieldText(setAt(draft, 0), 'weight', 'lb')).toBe('220.46');
  });
});

describe('rest', () => {
  test('comes from the workout before the setting, is stored with the set, and 0 is no timer', () => {
    const rested = (restSec: number | null) => complete(draftOf(entry('80x5', { restSec })));
    expect(rested(null).rest).toMatchObject({ endsAt: START + 90_000, totalSec: 90 });
    expect(setAt(rested(180), 0).restSec).toBe(180);
    expect(rested(0).rest).toBeNull();
  });

  test('moves by 15 s within its limits, and ends with its set', () => {
    const draft = complete(draftOf(entry('80x5 80x5')));
    const longer = d.adjustRest(draft, 15, START + 10_000);
    expect([longer.rest?.endsAt, setAt(longer, 0).restSec]).toEqual([START + 105_000, 105]);
    expect(d.adjustRest(draft, -15, START + 80_000).rest).toBeNull();
    expect(d.adjustRest(draft, 811, START)).toBe(draft);
    expect(d.untickSet(draft, setAt(draft, 0).id).rest).toBeNull();
    expect(d.removeSet(draft, setAt(draft, 0).id).rest).toBeNull();
  });

  test('a superset alternates, and rests after each round', () => {
    let draft = draftOf(entry('w1x1 2x1 3x1 4x1'), entry('5x1 6x1'), entry('7x1'));
    draft = d.linkWithNext(draft, draft.entries[0]!.id);
    const order: string[] = [];
    while (draft.currentSetId) {
      const { weightKg } = d.placeOf(draft, draft.currentSetId)!.set;
      draft = complete(draft);
      order.push(`${weightKg}${draft.rest ? ' rest' : ''}`);
    }
    expect(order).toEqual(['1 rest', '2', '5 rest', '3', '6 rest', '4 rest', '7 rest']);
  });
});

describe('rearranging', () => {
  test('an undone removal keeps what changed since', () => {
    const draft = draftOf(entry('1x1 2x1 3x1'));
    const place = d.placeOf(draft, setAt(draft, 1).id)!;
    const changed = weigh(d.removeSet(draft, place.set.id), 1, '9');
    expect(rows(d.restoreSet(d.restoreSet(changed, place), place))).toBe('1x1 2x1 9x1');
  });

  test('a replaced exercise keeps its ticked sets', () => {
    const draft = complete(draftOf(entry('80x5 80x5'), entry('1x1')));
    const next = d.replaceEntry(draft, draft.entries[0]!.id, entry('30x8', { exerciseId: 'dip' }));
    expect([rows(next), next.currentSetId]).toEqual(['80x5 | 30x8 | 1x1', setAt(next, 1).id]);
  });

  test('there are at most 50 exercises of 50 sets', () => {
    const draft = draftOf(...Array.from({ length: 51 }, () => entry('80x5', { sets: 50 })));
    expect(draft.entries).toHaveLength(50);
    expect(d.addSet(draft, draft.entries[0]!.id, newId(), [])).toBe(draft);
  });

  test('after any changes the draft survives storage, and one with no obstacle is accepted', () => {
    type Move = (draft: d.Draft, setId: string, entryId: string) => d.Draft;
    const moves: Move[] = [
      (draft, id) => d.tickSet(draft, id, START, 90),
      (draft) => (draft.currentSetId ? complete(draft) : draft),
      d.removeSet,
      (draft, id) => (id ? d.untickSet(draft, id) : draft),
      (draft, id) => d.moveSet(draft, id, -1),
      ...['', '82,5', '9999'].map(
        (text): Move =>
          (draft, id) =>
            d.typeWeight(draft, id, text, 'lb'),
      ),
      ...['', '0', '7'].map(
        (text): Move =>
          (draft, id) =>
            d.typeReps(draft, id, text),
      ),
      (draft, id) => d.nudgeReps(draft, id, -1),
      (draft) => d.addEntry(draft, entry('w20x5 60x5')),
      (draft, _, id) => d.addSet(draft, id, newId(), []),
      (draft, _, id) => d.addWarmUp(draft, id, newId(), []),
      (draft, _, id) => d.removeEntry(draft, id),
      (draft, _, id) => d.moveEntry(draft, id, 1),
      (draft, _, id) => d.linkWithNext(draft, id),
      (draft, _, id) => d.replaceEntry(draft, id, entry('')),
    ];
    const steps = fc.array(fc.tuple(fc.constantFrom(...moves), fc.nat()), { maxLength: 40 });
    const property = fc.property(steps, (chosen) => {
      let draft = complete(draftOf(entry('80x5 80x5'), entry('')));
      for (const [move, n] of chosen) {
        const sets = d.setsOf(draft.entries);
        const entryId = draft.entries[n % draft.entries.length]?.id ?? '';
        draft = move(draft, sets[n % sets.length]?.id ?? '', entryId);
        const hasWork = d.setsOf(draft.entries).some(({ done }) => !done);
        if (hasWork) expect(d.placeOf(draft, draft.currentSetId)).toBeDefined();
      }
      expect(JSON.parse(JSON.stringify(draft))).toEqual(draft);
      if (d.obstacleOf(draft, START)) return;
      const { exercises } = workoutInputSchema.parse(d.workoutFromDraft(draft, START));
      expect(exercises.flatMap(({ sets }) => sets.map(({ id }) => id))).toEqual(
        d.setsOf(draft.entries).flatMap(({ id, done }) => (done ? id : [])),
      );
    });
    fc.assert(property, { seed: 3, numRuns: 500 });
  });
});

describe('finishing', () => {
  test('a typo is asked about once', () => {
    const marks = { maxWeight: 800, e1rm: 933 };
    const draft = draftOf(entry('80x5'));
    const asks = ({ entries }: d.Draft, weightKg: number) =>
      d.needsVouching(entries[0]!, { weightKg, reps: 5 }, marks, {
        equipment: 'barbell',
        stepKg: 2.5,
      });
    const vouched = d.vouchFor(draft, draft.entries[0]!.id, { weightKg: 110, reps: 5 });
    expect([asks(draft, 97.5), asks(draft, 110)]).toEqual([false, true]);
    expect([asks(vouched, 112.5), asks(vouched, 185)]).toEqual([false, true]);
  });

  test('the last tick is offered as the end after more than 3 hours', () => {
    const tick = START + HOUR_MS;
    const draft = complete(draftOf(entry('80x5')), tick);
    expect(d.forgottenEndOf(draft, tick + 3 * HOUR_MS)).toBeNull();
    expect(d.forgottenEndOf(draft, tick + 13 * HOUR_MS)).toBe(tick);
  });

  test('a name or note that the server would refuse is an obstacle', () => {
    const draft = complete(draftOf(entry('80x5')));
    expect(d.obstacleOf({ ...draft, note: '🏋'.repeat(1000) }, START)).toBeNull();
    expect(d.obstacleOf({ ...draft, name: 'x'.repeat(81) }, START)?.cause).toBe('details');
  });

  const finished = () => {
    let draft = draftOf(entry('w40x10 80x5'), entry('20x12', { exerciseId: 'dip' }));
    draft = complete(complete(complete(d.linkWithNext(draft, draft.entries[0]!.id))));
    draft = d.changeSet(draft, setAt(draft, 1).id, { kind: 'failure', rpe: 9.5 });
    draft = d.changeEntry(draft, draft.entries[1]!.id, () => ({ note: 'Lean forward' }));
    const details = { name: 'Push', note: 'Tired', templateId: newId(), shared: true, revision: 4 };
    return d.workoutFromDraft({ ...draft, ...details, localDate: '2026-02-04' }, START + 3_012_345);
  };

  test('a workout that is opened and saved is the same in every field', () => {
    const workout = finished();
    expect(d.workoutFromDraft(d.draftFromWorkout(workout), START + 99 * HOUR_MS)).toEqual(workout);
  });

  test('back-dating moves the day and keeps the length; the future is refused', () => {
    const draft = d.draftFromWorkout(finished());
    const read = (change: Partial<d.Schedule>) =>
      d.readSchedule(
        draft,
        { ...draft.past!, schedule: { ...draft.past!.schedule, ...change } },
        START + 99 * HOUR_MS,
      );
    const start = new Date(2026, 0, 20, 7, 30).getTime();
    expect(read({ date: '2026-01-20', time: '07:30' })).toEqual({
      ok: true,
      span: {
        startedAt: new Date(start).toISOString(),
        finishedAt: new Date(start + 50 * 60_000).toISOString(),
        localDate: '2026-01-20',
      },
    });
    expect(read({ date: '2026-03-01' })).toMatchObject({ ok: false, field: 'date' });
    expect(read({ time: '' })).toMatchObject({ ok: false, field: 'time' });
    expect(read({ minutes: '1.5' })).toMatchObject({ ok: false, field: 'minutes' });
  });

  test('a workout written down just after midnight neither ends later nor starts yesterday', () => {
    const now = new Date(2026, 1, 3, 0, 20).getTime();
    expect(d.scheduleOf(d.likelySpan('2026-02-03', now))).toEqual({
      date: '2026-02-03',
      time: '00:00',
      minutes: '20',
    });
  });
});
