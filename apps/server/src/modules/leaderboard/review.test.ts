import { meApi } from '@social-gym/domain/account';
import { leaderboardApi } from '@social-gym/domain/leaderboard';
import { moderationApi, reportApi, type Decision } from '@social-gym/domain/moderation';
import { DAY_MS } from '@social-gym/domain/time';
import { nanoid } from 'nanoid';
import { beforeEach, expect, test } from 'vitest';

import { boardFor, clearBoards } from '../../testing/leaderboard';
import type { TestLifter } from '../../testing/lifters';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';

const server = useTestServer();
let moderator: TestLifter;
let lifter: TestLifter;
let workoutId: string;

beforeEach(async () => {
  await clearBoards(server.context.db);
  moderator = await server.signUp({ role: 'moderator' });
  lifter = await server.signUp({ bodyweightKg: 52.3 });
  workoutId = nanoid();
});

const save = (sets: string) => logWorkout(lifter, { 'bench-press': sets }, { id: workoutId });
const standing = async () => (await boardFor(lifter)).me;
const queue = async () => (await moderator.call(moderationApi.queue, { query: {} })).items;

async function decide(decision: Decision) {
  const [{ targetType, targetId }] = (await queue()) as [Awaited<ReturnType<typeof queue>>[0]];
  const params = { id: nanoid() };
  await moderator.call(moderationApi.decide, { params, body: { targetType, targetId, decision } });
  return () => moderator.call(moderationApi.undo, { params });
}

test('433 × 1 at 52 kg is held, and leaves the queue when it is corrected to 110 × 1', async () => {
  await save('433x1 400x1');
  expect(await standing()).toEqual({ rank: null, reason: 'under_review' });
  const cases = await queue();
  expect(cases).toMatchObject([{ held: true, owner: { id: lifter.id } }]);
  expect(cases[0]!.preview!.text).toMatch(
    /Bench Press 433 kg × 1.*\n.*447\.4 kg, in the 59 kg class/,
  );

  await save('110x1');
  expect(await standing()).toMatchObject({ rank: 1, e1rm: 113.7, heldE1rm: null });
  expect(await queue()).toEqual([]);
});

test('the next best ranks meanwhile, and an approval covers only the numbers approved', async () => {
  await save('100x1 190x1');
  expect(await standing()).toMatchObject({ e1rm: 103.3, heldE1rm: 196.3 });
  const undo = await decide('approve');
  await save('100x1 190x1');
  expect(await standing()).toMatchObject({ e1rm: 196.3, heldE1rm: null });

  await undo();
  expect(await standing()).toMatchObject({ e1rm: 103.3, heldE1rm: 196.3 });
  await decide('approve');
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
  const targetId = (await boardFor(rival)).items[0]!.liftId;
  await rival.call(reportApi.post, { body: { targetType: 'lift', targetId, reason: 'Made up' } });
  const undo = await decide('strike');
  expect((await boardFor(rival)).me.rank).toBe(1);

  await save('150x1 150x1 65x5');
  expect(await standing()).toMatchObject({ rank: 2, e1rm: 81.7 });
  server.clock.advance(2 * DAY_MS);
  await server.runJob('leaderboard');
  expect(await standing()).toMatchObject({ rank: 2, e1rm: 75.8 });
  await undo();
  expect(await standing()).toMatchObject({ rank: 1, e1rm: 155 });
});

test('a reported lift is gone for its reporter alone, without renumbering', async () => {
  const rival = await server.signUp();
  await logWorkout(rival, { 'bench-press': '100x5' });
  await save('150x1');
  const targetId = (await boardFor(rival)).items[0]!.liftId;
  await rival.call(reportApi.post, { body: { targetType: 'lift', targetId, reason: 'Made up' } });
  await save('150x1 60x5');

  expect((await boardFor(rival)).items).toMatchObject([{ userId: rival.id, rank: 2 }]);
  const ranks = await rival.call(leaderboardApi.ranks, { params: { userId: lifter.id } });
  expect(ranks.items).toEqual([]);
  expect((await boardFor(moderator)).items).toHaveLength(2);
});

test('a ban takes a lifter off at once, and a held lift leaves the queue when it is too old', async () => {
  await save('100x1 433x1');
  const undo = await decide('ban');
  expect((await boardFor(moderator)).total).toBe(0);
  await undo();
  expect([(await boardFor(moderator)).total, (await queue()).length]).toEqual([1, 1]);

  server.clock.advance(91 * DAY_MS);
  await server.runJob('leaderboard');
  expect(await queue()).toEqual([]);
});

test("a private lifter's held lift is not shown to moderators", async () => {
  await save('433x1');
  await lifter.call(meApi.patch, { body: { privacy: 'followers' } });
  expect(await queue()).toEqual([]);
  await lifter.call(meApi.patch, { body: { privacy: 'public' } });
  expect(await queue()).toHaveLength(1);
});
