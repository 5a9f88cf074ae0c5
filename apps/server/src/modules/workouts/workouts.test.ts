import { meApi } from '@social-gym/domain/account';
import { bodyweightApi, changesApi, exerciseApi, workoutApi } from '@social-gym/domain/history';
import { DAY_MS, HOUR_MS } from '@social-gym/domain/time';
import { nanoid } from 'nanoid';
import { describe, expect, test } from 'vitest';

import { useTestServer } from '../../testing/use-test-server';
import { logWorkout, workoutOf } from '../../testing/workouts';

const server = useTestServer();

const day = (n: number) => new Date(Date.UTC(2026, 1, n, 19)).toISOString();
const bestsOf = async (lifter) =>
  Object.fromEntries(
    (await lifter.call(workoutApi.records, { query: {} })).items.map((r) => [
      `${r.exerciseId} ${r.kind}`,
      r.value,
    ]),
  );
const prsOf = (workout) => workout.exercises.flatMap(({ sets }) => sets.map(({ isPR }) => isPR));

describe('records', () => {
  test('the first workout is the baseline, and a better set is a record', async () => {
    const lifter = await server.signUp();
    const first = await logWorkout(lifter, { 'bench-press': '80x5 80x5' }, { finishedAt: day(1) });
    const second = await logWorkout(
      lifter,
      { 'bench-press': '82.5x5 85x5 85x5' },
      { finishedAt: day(3) },
    );

    expect([first.volumeKg, prsOf(first)]).toEqual([800, [false, false]]);
    expect(prsOf(second)).toEqual([false, true, false]);
    expect(await lifter.call(workoutApi.get, { params: { id: second.id } })).toEqual(second);
    expect(await bestsOf(lifter)).toEqual({
      'bench-press e1rm': 99.2,
      'bench-press maxWeight': 85,
    });
  });

  test('correcting a typo gives the record to a later workout, and a delete takes it back', async () => {
    const lifter = await server.signUp();
    await logWorkout(lifter, { 'bench-press': '80x5' }, { finishedAt: day(1) });
    const typo = await logWorkout(lifter, { 'bench-press': '185x5' }, { finishedAt: day(2) });
    const third = await logWorkout(lifter, { 'bench-press': '87.5x5' }, { finishedAt: day(3) });
    expect(prsOf(third)).toEqual([false]);

    await logWorkout(lifter, { 'bench-press': '85x5' }, { id: typo.id, finishedAt: day(2) });
    expect((await bestsOf(lifter))['bench-press e1rm']).toBe(102.1);
    expect(prsOf(await lifter.call(workoutApi.get, { params: { id: third.id } }))).toEqual([true]);

    await lifter.call(workoutApi.delete, { params: { id: third.id }, query: {} });
    expect(await bestsOf(lifter)).toEqual({
      'bench-press e1rm': 99.2,
      'bench-press maxWeight': 85,
    });
  });

  test('an assisted exercise adds no volume and sets no record', async () => {
    const lifter = await server.signUp();
    const params = { id: nanoid() };
    const body = { name: 'Band dip', muscleGroup: 'chest', equipment: 'assisted' } as const;
    await lifter.call(exerciseApi.put, { params, body });

    const workout = await logWorkout(lifter, { [params.id]: '30x8' });
    expect([workout.volumeKg, workout.exercises[0].name]).toEqual([0, 'Band dip']);
    expect(await bestsOf(lifter)).toEqual({});
    expect(
      await lifter.refusal(exerciseApi.put, { params, body: { ...body, equipment: 'machine' } }),
    ).toMatchObject({ status: 400, field: 'equipment' });
  });
});

describe('replays and conflicts', () => {
  test('a replay changes nothing, even after another device edited or deleted the workout', async () => {
    const lifter = await server.signUp();
    const write = {
      params: { id: nanoid() },
      body: workoutOf({ squat: '100x5' }, { revision: 0 }),
    };
    const saved = await lifter.call(workoutApi.put, write);
    expect(await lifter.call(workoutApi.put, write)).toEqual(saved);

    const edited = await logWorkout(lifter, { squat: '105x5' }, { id: saved.id, revision: 1 });
    expect(await lifter.call(workoutApi.put, write)).toEqual(edited);

    await lifter.call(workoutApi.delete, { params: write.params, query: { revision: 2 } });
    await lifter.call(workoutApi.delete, { params: write.params, query: { revision: 2 } });
    expect((await lifter.call(workoutApi.put, write)).status).toBe('deleted');
    expect((await lifter.call(workoutApi.list, { query: {} })).items).toEqual([]);
  });

  test('any other stale write is refused, and a deleted id stays deleted', async () => {
    const lifter = await server.signUp();
    const { id } = await logWorkout(lifter, { squat: '100x5' });
    await logWorkout(lifter, { squat: '105x5' }, { id, revision: 1 });
    const stale = { params: { id }, body: workoutOf({ squat: '90x5' }, { revision: 1 }) };

    expect(await lifter.refusal(workoutApi.put, stale)).toMatchObject({
      status: 409,
      code: 'stale_revision',
    });
    expect(
      (await lifter.refusal(workoutApi.delete, { params: { id }, query: { revision: 1 } })).status,
    ).toBe(409);
    await lifter.call(workoutApi.delete, { params: { id }, query: {} });
    expect(
      (await lifter.refusal(workoutApi.put, { params: { id }, body: workoutOf({ squat: '90x5' }) }))
        .code,
    ).toBe('workout_deleted');
  });

  test('a device that is ahead, as after a restore, can still edit what it has', async () => {
    const lifter = await server.signUp();
    const { id } = await logWorkout(lifter, { squat: '100x5' }, { revision: 0 });
    const edited = await logWorkout(lifter, { squat: '105x5' }, { id, revision: 3 });
    const missing = await logWorkout(lifter, { squat: '110x5' }, { revision: 2 });

    const { workouts } = await lifter.call(changesApi.get, { query: {} });
    expect(workouts.map((each) => [each.id, each.revision])).toEqual([
      [edited.id, 4],
      [missing.id, 3],
    ]);
  });

  test('the same new workout sent five times at once is saved once', async () => {
    const lifter = await server.signUp();
    const write = {
      params: { id: nanoid() },
      body: workoutOf({ squat: '100x5' }, { revision: 0 }),
    };
    const answers = await Promise.all(
      [1, 2, 3, 4, 5].map(() => lifter.call(workoutApi.put, write)),
    );
    expect(answers.map(({ revision }) => revision)).toEqual([1, 1, 1, 1, 1]);
  });
});

describe('ownership and access', () => {
  test("another lifter's ids can be neither written nor used, and notes stay private", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const exercise = {
      params: { id: nanoid() },
      body: { name: 'Mine', muscleGroup: 'back', equipment: 'cable' },
    } as const;
    await owner.call(exerciseApi.put, exercise);
    const unshared = await logWorkout(owner, { squat: '100x5' });
    const shared = await logWorkout(
      owner,
      { [exercise.params.id]: '40x8' },
      { shared: true, note: 'knee' },
    );
    const params = { id: shared.id };

    expect(await other.call(workoutApi.get, { params })).toMatchObject({
      note: null,
      exercises: [{ name: 'Mine' }],
    });
    expect((await other.refusal(workoutApi.get, { params: { id: unshared.id } })).status).toBe(404);
    expect(
      (await other.refusal(workoutApi.put, { params, body: workoutOf({ squat: '1x1' }) })).status,
    ).toBe(404);
    expect((await other.refusal(workoutApi.delete, { params })).status).toBe(404);
    expect((await other.refusal(exerciseApi.put, exercise)).status).toBe(404);
    const borrowed = { params: { id: nanoid() }, body: workoutOf({ [exercise.params.id]: '1x1' }) };
    expect((await other.refusal(workoutApi.put, borrowed)).field).toBe('exerciseId');
  });

  test('a lapsed lifter can send only what they started while entitled', async () => {
    const lifter = await server.signUp({ subscription: 'trial' });
    const inTrial = new Date(Date.now() + 2 * DAY_MS).toISOString();
    server.clock.advance(30 * DAY_MS);

    await logWorkout(lifter, { squat: '100x5' }, { finishedAt: inTrial });
    const body = workoutOf({ squat: '100x5' }, { finishedAt: server.context.now().toISOString() });
    expect(await lifter.refusal(workoutApi.put, { params: { id: nanoid() }, body })).toMatchObject({
      status: 403,
      code: 'subscription_expired',
    });
    expect((await lifter.call(workoutApi.list, { query: {} })).items).toHaveLength(1);
  });
});

describe('input', () => {
  test.each([
    ['80x0', 'exercises.0.sets.0.reps', 'Reps must be 1–100.'],
    ['80x5.5', 'exercises.0.sets.0.reps', 'Reps must be a whole number, 1–100.'],
    ['500.5x5', 'exercises.0.sets.0.weightKg', 'Weight must be 0–500 kg.'],
  ])('%s is refused with its field and range', async (set, field, message) => {
    const lifter = await server.signUp();
    const request = { params: { id: nanoid() }, body: workoutOf({ squat: set }) };
    expect(await lifter.refusal(workoutApi.put, request)).toEqual({
      status: 400,
      code: 'invalid_input',
      field,
      message,
    });
  });

  test('a time far ahead of the server becomes the time of receipt', async () => {
    const lifter = await server.signUp();
    const finishedAt = new Date(Date.now() + 72 * HOUR_MS).toISOString();
    const saved = await logWorkout(
      lifter,
      { squat: '100x5' },
      { finishedAt, localDate: finishedAt.slice(0, 10) },
    );
    expect(Date.parse(saved.finishedAt)).toBeLessThanOrEqual(Date.now());
    expect(saved.localDate).toBe(saved.startedAt.slice(0, 10));
  });

  test('a save takes at most 15 statements, whatever its size', async () => {
    const lifter = await server.signUp();
    const id = nanoid();
    await lifter.call(exerciseApi.put, {
      params: { id },
      body: { name: 'Mine', muscleGroup: 'back', equipment: 'cable' },
    });
    const sets = Array(50).fill('100x5').join(' ');
    const lifts = {
      squat: sets,
      'bench-press': sets,
      deadlift: sets,
      'overhead-press': '60x5',
      [id]: sets,
    };

    const first = await server.statementsOf(() => logWorkout(lifter, lifts, { id, shared: true }));
    const edit = await server.statementsOf(() =>
      logWorkout(lifter, { ...lifts, squat: '110x5' }, { id }),
    );
    expect(Math.max(first.length, edit.length)).toBeLessThanOrEqual(15);
  });
});

test('history pages newest first, through ties', async () => {
  const lifter = await server.signUp();
  for (const n of [1, 2, 2, 2, 3])
    await logWorkout(lifter, { squat: '100x5' }, { finishedAt: day(n) });
  const seen = [];
  for (let cursor; cursor !== null;) {
    const page = await lifter.call(workoutApi.list, { query: { limit: 2, cursor } });
    seen.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(seen.map(({ finishedAt }) => finishedAt)).toEqual([3, 2, 2, 2, 1].map(day));
  expect(new Set(seen.map(({ id }) => id)).size).toBe(5);
  expect((await lifter.refusal(workoutApi.list, { query: { cursor: 'nonsense' } })).field).toBe(
    'cursor',
  );
});

test('the changes since a version carry saves, deletes and bodyweights', async () => {
  const lifter = await server.signUp();
  const gone = await logWorkout(lifter, { squat: '100x5' });
  const { version } = await lifter.call(changesApi.get, { query: {} });

  const kept = await logWorkout(lifter, { squat: '105x5' });
  await lifter.call(workoutApi.delete, { params: { id: gone.id }, query: {} });
  await lifter.call(bodyweightApi.put, { params: { date: '2026-02-01' }, body: { weightKg: 70 } });

  expect(await lifter.call(changesApi.get, { query: { since: version } })).toMatchObject({
    workouts: [{ id: kept.id }],
    deletedWorkoutIds: [gone.id],
    bodyweights: [{ date: '2026-02-01', weightKg: 70 }],
    hasMore: false,
  });
  // An earlier day does not replace the latest bodyweight.
  expect((await lifter.call(meApi.get)).bodyweightKg).toBe(82);
});
