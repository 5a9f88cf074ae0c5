import { meApi } from '@social-gym/domain/account';
import { workoutApi } from '@social-gym/domain/history';
import { importApi } from '@social-gym/domain/transfer';
import { wrapApi } from '@social-gym/domain/wrap';
import { describe, expect, test } from 'vitest';

import { execute, sql } from '../../db/sql';
import type { LifterOptions, TestLifter } from '../../testing/lifters';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout, type Lifts } from '../../testing/workouts';

const server = useTestServer();

function signUp(options?: LifterOptions) {
  server.clock.set('2024-01-01T00:00:00Z');
  return server.signUp(options);
}

/** Logs a workout that reaches the server as it ends. */
function train(lifter: TestLifter, finishedAt: string, lifts: Lifts = { squat: '100x5' }) {
  server.clock.set(finishedAt);
  return logWorkout(lifter, lifts, { finishedAt });
}

async function idsOf(lifter: TestLifter) {
  const { items } = await lifter.call(wrapApi.list, { query: {} });
  return items.map(({ id }) => id);
}

async function sweptAt(instant: string, lifter: TestLifter) {
  server.clock.set(instant);
  await server.runJob('wraps');
  return idsOf(lifter);
}

const wrapOf = (lifter: TestLifter, id: string) => lifter.call(wrapApi.get, { params: { id } });

describe('the schedule', () => {
  test("Berlin's week of 167 hours is due at 01:00 UTC, while New York's still waits", async () => {
    const berliner = await signUp({ timeZone: 'Europe/Berlin' });
    const newYorker = await signUp({ timeZone: 'America/New_York' });
    for (const lifter of [berliner, newYorker]) await train(lifter, '2026-03-25T18:00:00Z');

    expect(await sweptAt('2026-03-30T00:55:00Z', berliner)).toEqual([]);
    const early = await berliner.refusal(wrapApi.get, { params: { id: 'week-2026-03-23' } });
    expect(early.status).toBe(404);
    expect(await sweptAt('2026-03-30T01:00:00Z', berliner)).toEqual(['week-2026-03-23']);
    expect(await idsOf(newYorker)).toEqual([]);
    expect(await sweptAt('2026-03-30T07:00:00Z', newYorker)).toEqual(['week-2026-03-23']);
    expect(await idsOf(berliner)).toEqual(['week-2026-03-23']);
  });

  test('that week holds its first and its 167th hour, and not the minute after', async () => {
    const lifter = await signUp({ timeZone: 'Europe/Berlin' });
    const monday = Date.parse('2026-03-22T23:00:00Z');
    for (const minutes of [-1, 0, 167 * 60 - 1, 167 * 60]) {
      const at = new Date(monday + minutes * 60_000).toISOString();
      server.clock.set(at);
      await logWorkout(lifter, { squat: '100x5' }, { startedAt: at, finishedAt: at });
    }
    await sweptAt('2026-03-30T01:00:00Z', lifter);
    const { workouts } = await wrapOf(lifter, 'week-2026-03-23');
    expect(workouts.map(({ localDate }) => localDate)).toEqual(['2026-03-23', '2026-03-29']);
  });

  test("23:00 UTC on New Year's Eve is January in Paris, and December has no wrap", async () => {
    const lifter = await signUp({ timeZone: 'Europe/Paris' });
    await train(lifter, '2024-12-31T23:50:00Z');
    expect(await sweptAt('2025-02-01T01:55:00Z', lifter)).toEqual(['week-2024-12-30']);
    expect(await sweptAt('2025-02-01T02:00:00Z', lifter)).toEqual([
      'month-2025-01-01',
      'week-2024-12-30',
    ]);
  });

  test("Sunday 23:50 to Monday 00:20 is one day of Sunday's week", async () => {
    const lifter = await signUp();
    const times = { startedAt: '2026-03-08T23:50:00Z', finishedAt: '2026-03-09T00:20:00Z' };
    server.clock.set(times.finishedAt);
    await logWorkout(lifter, { squat: '100x5' }, times);
    expect(await sweptAt('2026-03-20T00:00:00Z', lifter)).toEqual(['week-2026-03-02']);
    expect(await wrapOf(lifter, 'week-2026-03-02')).toMatchObject({ sessions: 1, daysTrained: 1 });
  });

  test('a change of zone moves what waits and takes back nothing', async () => {
    const lifter = await signUp({ timeZone: 'America/Los_Angeles' });
    const moveTo = (timeZone: string) => lifter.call(meApi.patch, { body: { timeZone } });
    await train(lifter, '2026-03-25T18:00:00Z');
    await moveTo('Asia/Tokyo');
    expect(await sweptAt('2026-03-29T18:00:00Z', lifter)).toEqual(['week-2026-03-23']);
    await moveTo('America/Los_Angeles');
    expect(await sweptAt('2026-03-31T18:00:00Z', lifter)).toEqual(['week-2026-03-23']);
  });

  test('one sweep makes up for any downtime, and the next finds nothing to write', async () => {
    const lifter = await signUp();
    await execute(
      server.context.db,
      sql`insert into wraps select ${lifter.id}, 'week-' || day, 'week', day, day + 6, 'UTC'
          from (select date '1970-01-05' + 7 * n as day from generate_series(0, 2499) n) weeks`,
    );
    await server.runJob('wraps');
    server.clock.set('2024-06-01T00:00:00Z');
    expect(await server.statementsOf(() => server.runJob('wraps'))).toHaveLength(1);
  });
});

describe('the figures', () => {
  test('totals, the three best e1RMs, each record set and each session', async () => {
    const lifter = await signUp();
    await train(lifter, '2026-02-25T18:00:00Z', { squat: '100x5', 'bench-press': '80x5' });
    await train(lifter, '2026-03-02T08:00:00Z', { squat: '105x5 110x1', dip: '0x8' });
    await train(lifter, '2026-03-02T18:00:00Z', { 'bench-press': '85x5', 'barbell-row': '60x8' });
    await train(lifter, '2026-03-08T18:00:00Z', { deadlift: '140x3 200x11', squat: '90x5' });
    await sweptAt('2026-03-09T03:00:00Z', lifter);

    const wrap = await wrapOf(lifter, 'week-2026-03-02');
    expect(wrap).toMatchObject({
      userId: lifter.id,
      period: 'week',
      start: '2026-03-02',
      end: '2026-03-08',
      totalVolumeKg: 635 + 905 + 3070,
      sessions: 3,
      daysTrained: 2,
    });
    expect(wrap.topLifts).toEqual([
      { exerciseId: 'deadlift', value: 154, weightKg: 140, reps: 3 },
      { exerciseId: 'squat', value: 122.5, weightKg: 105, reps: 5 },
      { exerciseId: 'bench-press', value: 99.2, weightKg: 85, reps: 5 },
    ]);
    expect(wrap.records.map(({ weightKg }) => weightKg)).toEqual([105, 110, 85]);
    expect(wrap.prIds).toHaveLength(3);
    expect(wrap.workouts.map(({ volumeKg }) => volumeKg)).toEqual([635, 905, 3070]);
  });

  test('deleting a workout that held a record makes its wrap and later ones fall back', async () => {
    const lifter = await signUp();
    await train(lifter, '2026-01-05T18:00:00Z', { squat: '80x5' });
    const { id } = await train(lifter, '2026-01-14T18:00:00Z', { squat: '185x5' });
    await train(lifter, '2026-02-04T18:00:00Z', { squat: '87.5x5' });
    expect(await sweptAt('2026-03-02T00:00:00Z', lifter)).toContain('week-2026-01-12');
    expect((await wrapOf(lifter, 'month-2026-01-01')).records).toMatchObject([{ weightKg: 185 }]);
    expect((await wrapOf(lifter, 'month-2026-02-01')).records).toEqual([]);

    await lifter.call(workoutApi.delete, { params: { id }, query: {} });
    expect(await idsOf(lifter)).not.toContain('week-2026-01-12');
    expect(await wrapOf(lifter, 'month-2026-01-01')).toMatchObject({
      totalVolumeKg: 400,
      topLifts: [{ value: 93.3 }],
      prIds: [],
    });
    expect((await wrapOf(lifter, 'month-2026-02-01')).records).toMatchObject([{ weightKg: 87.5 }]);
  });

  test('a late upload, an edit of the date and an import need no sweep', async () => {
    const lifter = await signUp();
    const finishedAt = '2026-01-14T18:00:00Z';
    server.clock.set('2026-06-10T12:00:00Z');
    const { id } = await logWorkout(lifter, { squat: '100x5' }, { finishedAt });
    expect(await idsOf(lifter)).toEqual(['month-2026-01-01', 'week-2026-01-12']);
    await logWorkout(lifter, { squat: '100x5' }, { id, finishedAt: '2026-02-04T18:00:00Z' });
    expect(await idsOf(lifter)).toEqual(['month-2026-02-01', 'week-2026-02-02']);

    const form = new FormData();
    const log = `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps
2026-02-10 18:00:00,Arms,1h,Rope curl,1,20,10`;
    form.append('file', new Blob([log]), 'log.csv');
    await lifter.call(importApi.post, { query: { unit: 'kg' }, form });
    expect(await idsOf(lifter)).toContain('week-2026-02-09');
    expect(await wrapOf(lifter, 'month-2026-02-01')).toMatchObject({ totalVolumeKg: 700 });
  });
});

test('the list pages newest first, also where a week and a month end together', async () => {
  const lifter = await signUp();
  for (const day of ['05-20', '05-27', '06-03']) await train(lifter, `2026-${day}T18:00:00Z`);
  await sweptAt('2026-06-09T00:00:00Z', lifter);
  const ids: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const query: { cursor: string; limit: number } = { cursor, limit: 1 };
    const page = await lifter.call(wrapApi.list, { query });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(ids).toEqual([
    'week-2026-06-01',
    'week-2026-05-25',
    'month-2026-05-01',
    'week-2026-05-18',
  ]);
});

test("wraps are their lifter's alone, and need a subscription", async () => {
  const [owner, other] = [await signUp(), await signUp()];
  const lapsed = await signUp({ subscription: 'trial' });
  await train(owner, '2026-03-25T18:00:00Z');
  const [id] = await sweptAt('2026-03-31T00:00:00Z', owner);
  expect(await other.refusal(wrapApi.get, { params: { id } })).toMatchObject({ status: 404 });
  expect(await lapsed.refusal(wrapApi.list)).toMatchObject({ code: 'subscription_expired' });
  expect(await owner.refusal(wrapApi.list, { query: { cursor: 'x' } })).toMatchObject({
    status: 400,
  });
});
