import { bodyweightApi, changesApi, exerciseApi, workoutApi } from '@social-gym/domain/history';
import { leaderboardApi } from '@social-gym/domain/leaderboard';
import { socialApi } from '@social-gym/domain/social';
import { EXPORT_FORMAT, exportApi, importApi } from '@social-gym/domain/transfer';
import { SET_KINDS } from '@social-gym/domain/workout';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { nanoid } from 'nanoid';
import { describe, expect, test } from 'vitest';

import { BENCH_DAY, putTemplate } from '../../testing/templates';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout, workoutOf } from '../../testing/workouts';

const server = useTestServer();

function upload(content, query = {}, matches?) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'log.csv');
  if (matches) form.append('matches', JSON.stringify(matches));
  return { form, query };
}
const historyOf = async (lifter) =>
  (await lifter.call(workoutApi.list, { query: { limit: 100 } })).items;
const exported = async (lifter, format) =>
  (await lifter.fetch(exportApi.get, { query: { format } })).text();

const day = (daysAgo) => new Date(Date.now() - daysAgo * 86_400_000).toISOString().slice(0, 10);
const strong = (...rows) =>
  ['Date,Workout Name,Exercise Name,Set Order,Weight (kg),Reps', ...rows].join('\n');
const [monday, thursday] = [`${day(9)} 18:00:30,Upper`, `${day(6)} 18:00:00,Lower`];
const first = strong(`${monday},Bench Press (Barbell),1,70,5`, `${monday},Landmine Twister,1,20,8`);
const overlapping = `${first.replaceAll('18:00:30', '18:00')}\n${thursday},Bench Press (Barbell),1,75,5`;

describe('importing', () => {
  test('a preview adds nothing, and says what the import then does', async () => {
    const lifter = await server.signUp();
    const preview = await lifter.call(importApi.post, upload(first, { dryRun: 'true' }));
    expect(await historyOf(lifter)).toEqual([]);
    expect(preview).toMatchObject({
      id: null,
      workouts: 1,
      sets: 2,
      firstDate: day(9),
      exercises: [{ exerciseId: 'bench-press' }, { exerciseId: null, name: 'Landmine Twister' }],
    });
    expect(await lifter.call(importApi.post, upload(first))).toEqual({
      ...preview,
      id: expect.any(String),
    });
  });

  test.each([
    ['Tr%C3%A4ning%20log.csv', 'Träning log.csv'],
    ['100% effort.csv', '100% effort.csv'],
  ])('a file sent as %s is listed as %s', async (sent, fileName) => {
    const lifter = await server.signUp();
    const form = new FormData();
    form.append('file', new Blob([first]), sent);
    await lifter.call(importApi.post, { form, query: {} });
    expect((await lifter.call(importApi.list, { query: {} })).items).toMatchObject([{ fileName }]);
  });

  test('a repeat or an overlap adds only what is new, in any zone', async () => {
    const lifter = await server.signUp();
    await Promise.all([1, 2].map(() => lifter.call(importApi.post, upload(first))));
    expect(
      await lifter.call(importApi.post, upload(first, { timeZone: 'Asia/Tokyo' })),
    ).toMatchObject({ workouts: 0, sets: 0, duplicates: 1 });
    expect(await lifter.call(importApi.post, upload(overlapping))).toMatchObject({
      workouts: 1,
      sets: 1,
      duplicates: 1,
    });
    expect(await historyOf(lifter)).toHaveLength(2);
    expect((await lifter.call(changesApi.get, { query: {} })).exercises).toHaveLength(1);
  });

  test('it sets records and ranks, stays out of the feed, and can be undone and done again', async () => {
    const [lifter, follower] = [await server.signUp(), await server.signUp()];
    await follower.call(socialApi.follow, { params: { userId: lifter.id } });
    const own = await logWorkout(lifter, { 'bench-press': '60x5' });
    const ranked = async () =>
      (await (await lifter.fetch(leaderboardApi.board, { query: { lift: 'bench-press' } })).json())
        .me.e1rm;
    const { id } = await lifter.call(importApi.post, upload(overlapping));

    expect(await ranked()).toBe(87.5);
    expect((await follower.call(socialApi.feed, { query: {} })).items).toEqual([]);
    expect((await follower.refusal(importApi.undo, { params: { id } })).status).toBe(404);

    await lifter.call(importApi.undo, { params: { id } });
    expect([await ranked(), (await historyOf(lifter)).map((each) => each.id)]).toEqual([
      70,
      [own.id],
    ]);
    expect((await lifter.call(changesApi.get, { query: {} })).exercises).toMatchObject([
      { archived: true },
    ]);
    expect((await lifter.call(importApi.post, upload(overlapping))).workouts).toBe(2);
    expect((await lifter.call(changesApi.get, { query: {} })).exercises).toMatchObject([
      { archived: false },
    ]);
  });

  test('an undo leaves whatever the lifter has changed or built on since', async () => {
    const lifter = await server.signUp();
    const names = ['untouched', 'renamed', 'in-a-template', 'in-an-edited-workout'];
    const file = JSON.stringify({
      ...EXPORT_FORMAT,
      customExercises: names.map((name) => ({
        id: `id-of-${name}`,
        name,
        muscleGroup: 'core',
        equipment: 'other',
      })),
      workouts: names.map((name, index) => ({
        ...workoutOf(
          { [`id-of-${name}`]: '20x5' },
          { name, finishedAt: `${day(index + 2)}T12:00:00Z` },
        ),
        id: nanoid(),
        localDate: day(index + 2),
      })),
      bodyweights: [3, 2].map((daysAgo) => ({ date: day(daysAgo), weightKg: 70 })),
    });
    const { id } = await lifter.call(importApi.post, upload(file));
    const everything = () => lifter.call(changesApi.get, { query: {} });
    const { workouts, exercises } = await everything();
    const called = (wanted, all) => all.find(({ name }) => name === wanted);

    const [edited, renamed] = [called(names[3], workouts), called(names[1], exercises)];
    await lifter.call(workoutApi.put, { params: edited, body: { ...edited, note: 'Felt easy' } });
    await lifter.call(exerciseApi.put, { params: renamed, body: { ...renamed, name: 'mine now' } });
    await putTemplate(lifter, {
      items: [{ ...BENCH_DAY.items[0], exerciseId: called(names[2], exercises).id }],
    });
    await lifter.call(bodyweightApi.put, { params: { date: day(2) }, body: { weightKg: 71 } });
    await lifter.call(importApi.undo, { params: { id } });

    const left = await everything();
    expect(left.workouts).toMatchObject([{ id: edited.id, note: 'Felt easy' }]);
    expect(left.bodyweights.map(({ weightKg }) => weightKg)).toEqual([null, 71, 82]);
    expect(left.exercises.filter(({ archived }) => archived)).toMatchObject([
      { name: 'untouched' },
    ]);
  });

  test('an imported bodyweight moves the ranks, and a preview does not touch them', async () => {
    const lifter = await server.signUp();
    await logWorkout(lifter, { squat: '100x5' });
    await lifter.call(bodyweightApi.delete, { params: { date: day(0) } });
    const file = JSON.stringify({
      ...EXPORT_FORMAT,
      workouts: [],
      bodyweights: [{ date: day(1), weightKg: 70 }],
    });
    const rank = async () =>
      (await lifter.call(leaderboardApi.board, { query: { lift: 'squat', weightClass: '74' } })).me
        .rank;

    const statements = await server.statementsOf(() =>
      lifter.call(importApi.post, upload(file, { dryRun: 'true' })),
    );
    expect(statements.filter((statement) => statement.includes('leaderboard'))).toEqual([]);
    const { id } = await lifter.call(importApi.post, upload(file));
    expect(await rank()).toBe(1);
    await lifter.call(importApi.undo, { params: { id } });
    expect(await rank()).toBeNull();
  });

  test("the lifter's own matches win, and a wrong one fails the whole import", async () => {
    const lifter = await server.signUp();
    expect(
      (
        await lifter.refusal(
          importApi.post,
          upload(first, {}, [['Landmine Twister', 'not-an-exercise']]),
        )
      ).field,
    ).toBe('matches');
    expect(await historyOf(lifter)).toEqual([]);

    await lifter.call(
      importApi.post,
      upload(first, {}, [
        ['Landmine Twister', 'barbell-row'],
        ['Bench Press (Barbell)', null],
      ]),
    );
    const [{ exercises }] = await historyOf(lifter);
    expect(exercises.map(({ name }) => name)).toEqual(['Bench Press (Barbell)', 'Barbell Row']);
  });

  test.each([
    [
      'over 30 MB',
      new Uint8Array(30 * 1024 * 1024 + 1),
      413,
      /over 30 MB.*Strong, Hevy and FitNotes/,
    ],
    ['of another layout', 'name,price\nchalk,4', 400, /not in a layout.*Strong, Hevy and FitNotes/],
    ['that is empty', '', 400, /empty/],
  ])('a file %s is refused with the cause', async (_kind, content, status, message) => {
    const lifter = await server.signUp();
    expect(await lifter.refusal(importApi.post, upload(content))).toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
  });
});

describe('exporting', () => {
  test('text that a spreadsheet would run stays text', async () => {
    const lifter = await server.signUp();
    await logWorkout(lifter, { squat: '100x5' }, { name: '=1+1', note: '@SUM(A1);=2' });
    const [row] = parse(await exported(lifter, 'csv'), { columns: true, bom: true });
    expect(row).toMatchObject({
      workout_name: "'=1+1",
      workout_notes: "'@SUM(A1);=2",
      weight_kg: '100',
    });
  });

  test('a lapsed lifter gets everything, with unsent workouts in place of older copies', async () => {
    const lifter = await server.signUp({ subscription: 'trial' });
    const { id } = await logWorkout(
      lifter,
      { squat: '100x5' },
      { finishedAt: '2026-02-03T19:00:00Z' },
    );
    await lifter.call(bodyweightApi.put, {
      params: { date: '2026-02-03' },
      body: { weightKg: 80 },
    });
    server.clock.advance(30 * 86_400_000);
    const workouts = [id, nanoid()].map((each) => ({
      ...workoutOf({ squat: '105x5' }),
      id: each,
      localDate: '2026-02-03',
    }));

    const response = await lifter.fetch(exportApi.withUnsent, {
      body: { workouts, customExercises: [] },
    });
    const file = await response.json();
    expect(file.workouts.map(({ exercises }) => exercises[0].sets[0].weightKg)).toEqual([105, 105]);
    expect(file).toMatchObject({
      profile: { email: lifter.email },
      bodyweights: [{ weightKg: 80 }, { weightKg: 82 }],
      subscriptionPeriods: [{ kind: 'trial' }],
    });
    expect(await historyOf(lifter)).toHaveLength(1);
  });

  const text = fc.option(
    fc
      .array(fc.constantFrom('a', 'É', '💪', '"', ',', ';', '\n', ' ', '=', "'", '-', '<b>'), {
        minLength: 1,
        maxLength: 6,
      })
      .map((parts) => parts.join('').trim() || 'x'),
  );
  const set = fc.record({
    weightKg: fc.oneof(
      fc.nat(2000).map((n) => n / 4),
      fc.nat(1100).map((lb) => lb * 0.453_592_37),
    ),
    reps: fc.integer({ min: 1, max: 100 }),
    kind: fc.constantFrom(...SET_KINDS),
    rpe: fc.option(fc.constantFrom(7, 8.5)),
    restSec: fc.option(fc.nat(900)),
  });
  const entry = fc.record({
    exercise: fc.nat(3),
    note: text,
    superset: fc.option(fc.constant(0)),
    sets: fc.array(set, { minLength: 1, maxLength: 3 }),
  });
  const workout = fc.record({
    name: text,
    note: text,
    hour: fc.nat(30),
    exercises: fc.array(entry, { minLength: 1, maxLength: 4 }),
  });

  const content = (history) =>
    history
      .map(({ startedAt, finishedAt, localDate, name, note, volumeKg, exercises }) =>
        JSON.stringify(
          [startedAt, finishedAt, localDate, name, note, volumeKg, exercises],
          (key, value) => (['id', 'exerciseId', 'isPR'].includes(key) ? undefined : value),
        ),
      )
      .sort();

  test.each(['csv', 'json'])(
    '%s, imported into a new account, gives the same history',
    async (format) => {
      await fc.assert(
        fc.asyncProperty(fc.array(workout, { minLength: 1, maxLength: 4 }), async (workouts) => {
          const [from, to] = [
            await server.signUp({ timeZone: 'Pacific/Auckland' }),
            await server.signUp({ timeZone: 'America/Denver' }),
          ];
          const ids = ['squat', 'dip', nanoid(), `-${nanoid()}`];
          await from.call(exerciseApi.put, {
            params: { id: ids[2] },
            body: { name: 'Squat', muscleGroup: 'quads', equipment: 'machine' },
          });
          await from.call(exerciseApi.put, {
            params: { id: ids[3] },
            body: { name: '=Band dip', muscleGroup: 'chest', equipment: 'assisted' },
          });
          for (const { name, note, hour, exercises } of workouts) {
            await logWorkout(
              from,
              {},
              {
                name,
                note,
                finishedAt: new Date(Date.UTC(2026, 1, 3, hour, 7, 9, 123)).toISOString(),
                exercises: exercises.map(({ exercise, sets, ...rest }) => ({
                  ...rest,
                  id: nanoid(),
                  exerciseId: ids[exercise],
                  sets: sets.map((each) => ({ ...each, id: nanoid(), done: true })),
                })),
              },
            );
          }
          const file = await exported(from, format);

          expect(await to.call(importApi.post, upload(file))).toMatchObject({
            workouts: workouts.length,
            skipped: [],
          });
          expect(content(await historyOf(to))).toEqual(content(await historyOf(from)));
          expect((await from.call(importApi.post, upload(file))).workouts).toBe(0);
        }),
        { numRuns: 12 },
      );
    },
  );
});
