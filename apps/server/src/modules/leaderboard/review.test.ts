import { meApi } from '@social-gym/domain/account';
import { DAY_MS } from '@social-gym/domain/time';
import { nanoid } from 'nanoid';
import { beforeEach, expect, test } from 'vitest';

import type { Viewer } from '../../middlewares/authenticate';
import type { Verdict } from '../../reportable';
import { boardFor, clearBoards, heldLifts } from '../../testing/leaderboard';
import type { TestLifter } from '../../testing/lifters';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';
import { reportableLift } from './review.service';

const server = useTestServer();
let lifter: TestLifter;
let workoutId: string;

beforeEach(async () => {
  await clearBoards(server.context.db);
  lifter = await server.signUp({ bodyweightKg: 52 });
  workoutId = nanoid();
});

const save = (sets: string) => logWorkout(lifter, { 'bench-press': sets }, { id: workoutId });
const standing = async () => (await boardFor(lifter)).me;
const queue = async () => (await heldLifts(server.context.db)).map(({ id }) => id);
const judge = (id: string, verdict: Verdict) =>
  server.context.db.transaction((trx) =>
    reportableLift.setVerdict!(server.context, trx, { id, ownerId: lifter.id }, verdict),
  );

test('433 × 1 at 52 kg is held, and leaves the queue when it is corrected to 110 × 1', async () => {
  await save('433x1 400x1');
  expect(await standing()).toEqual({ rank: null, reason: 'under_review' });
  expect(
    await reportableLift.preview(server.context, { unit: 'kg' } as Viewer, await queue()),
  ).toMatchObject([
    {
      text: expect.stringMatching(/^Bench Press 433 kg × 1 .*\n.* 447\.4 kg, in the 59 kg class$/),
    },
  ]);

  await save('110x1');
  expect(await standing()).toMatchObject({ rank: 1, e1rm: 113.7, heldE1rm: null });
  expect(await queue()).toEqual([]);
});

test('the next best ranks meanwhile, and an approval covers only the numbers approved', async () => {
  await save('100x1 190x1');
  expect(await standing()).toMatchObject({ e1rm: 103.3, heldE1rm: 196.3 });
  const [id = ''] = await queue();
  await judge(id, 'approved');
  await save('100x1 190x1');
  expect(await standing()).toMatchObject({ e1rm: 196.3, heldE1rm: null });
  expect(await queue()).toEqual([]);

  await judge(id, null);
  expect(await queue()).toEqual([id]);
  await judge(id, 'approved');
  await save('100x1 290x1');
  expect(await standing()).toMatchObject({ e1rm: 103.3, heldE1rm: 299.7 });
  expect(await queue()).toHaveLength(1);
});

test('ranks close up over a struck lift, which stays off through saves and the hourly pass', async () => {
  const rival = await server.signUp();
  await logWorkout(rival, { 'bench-press': '100x5' });
  const finishedAt = new Date(Date.now() - 89 * DAY_MS).toISOString();
  await logWorkout(lifter, { 'bench-press': '70x5' }, { finishedAt });
  await save('150x1 150x1 60x5');
  const { liftId } = (await boardFor(rival)).items[0]!;
  expect(await reportableLift.findVisible(server.context.db, rival.id, liftId)).toEqual({
    ownerId: lifter.id,
  });
  await judge(liftId, 'hidden');
  expect((await boardFor(rival)).me.rank).toBe(1);

  await save('150x1 150x1 65x5');
  expect(await standing()).toMatchObject({ rank: 2, e1rm: 81.7 });
  server.clock.advance(2 * DAY_MS);
  await server.runJob('leaderboard');
  expect(await standing()).toMatchObject({ rank: 2, e1rm: 75.8 });
  await judge(liftId, null);
  expect(await standing()).toMatchObject({ rank: 1, e1rm: 155 });
});

test('a held lift leaves the queue while its lifter is private, and when it is too old', async () => {
  await save('433x1');
  await lifter.call(meApi.patch, { body: { privacy: 'followers' } });
  expect(await queue()).toEqual([]);
  await lifter.call(meApi.patch, { body: { privacy: 'public' } });
  expect(await queue()).toHaveLength(1);

  server.clock.advance(91 * DAY_MS);
  await server.runJob('leaderboard');
  expect(await queue()).toEqual([]);
});
