import { workoutApi } from '@social-gym/domain/history';
import { cheerApi } from '@social-gym/domain/reactions';
import { socialApi } from '@social-gym/domain/social';
import { wrapApi } from '@social-gym/domain/wrap';
import { nanoid } from 'nanoid';
import { beforeEach, expect, test } from 'vitest';

import { boardFor, clearBoards } from '../testing/leaderboard';
import { useTestServer } from '../testing/use-test-server';
import { logWorkout, workoutOf } from '../testing/workouts';

const server = useTestServer();
beforeEach(() => clearBoards(server.context.db));

function train(lifter, finishedAt, lifts) {
  server.clock.set(finishedAt);
  return logWorkout(lifter, lifts, { finishedAt });
}

async function benchRecordOf(lifter) {
  const { items } = await lifter.call(workoutApi.records, { query: {} });
  return items.find(({ exerciseId, kind }) => exerciseId === 'bench-press' && kind === 'e1rm');
}

test('a queue that replays after lost replies leaves one workout, one card and one cheer', async () => {
  const [lifter, fan] = [await server.signUp(), await server.signUp()];
  await fan.call(socialApi.follow, { params: { userId: lifter.id } });
  const params = { id: nanoid() };
  const finished = workoutOf({ squat: '100x5' }, { revision: 0 });
  const posted = { ...finished, shared: true, revision: 1 };

  for (const body of [finished, finished, posted, finished, posted]) {
    const { shared } = await lifter.call(workoutApi.put, { params, body });
    if (!shared) continue;
    await fan.call(cheerApi.put, { params: { targetType: 'workout', targetId: params.id } });
  }

  const one = { ...params, shared: true, revision: 2 };
  expect((await lifter.call(workoutApi.list, { query: {} })).items).toMatchObject([one]);
  expect((await fan.call(socialApi.feed, { query: {} })).items).toMatchObject([
    { ...one, cheerCount: 1, cheered: true },
  ]);
});

test('80 × 5 after 70 × 10 is no e1RM record, and leaves the rank as it was', async () => {
  const [lifter, rival] = [await server.signUp(), await server.signUp()];
  await train(rival, '2026-03-02T18:00:00Z', { 'bench-press': '80x5' });
  const tens = await train(lifter, '2026-03-02T19:00:00Z', { 'bench-press': '70x10' });
  const before = await boardFor(lifter);
  await train(lifter, '2026-03-04T19:00:00Z', { 'bench-press': '80x5' });

  expect(await benchRecordOf(lifter)).toMatchObject({ value: 93.3, workoutId: tens.id });
  for (const { items } of [before, await boardFor(lifter)]) {
    expect(items.map(({ rank, e1rm }) => `${rank} ${e1rm}`)).toEqual(['1 93.3', '1 93.3']);
  }
});

test('deleting a workout that held a record takes back its rank, badge and place in wraps', async () => {
  const [lifter, rival] = [await server.signUp(), await server.signUp()];
  await train(rival, '2026-03-02T18:00:00Z', { 'bench-press': '85x5' });
  await train(lifter, '2026-03-02T19:00:00Z', { 'bench-press': '80x5' });
  const lifts = { 'bench-press': '100x5', squat: '100x50 100x50' };
  const { id } = await train(lifter, '2026-03-04T19:00:00Z', lifts);
  server.clock.set('2026-04-01T04:00:00Z');
  await server.runJob('wraps');

  async function standing() {
    const { stats } = await rival.call(socialApi.profile, { params: { userId: lifter.id } });
    const { items } = await lifter.call(wrapApi.list, { query: {} });
    const wraps = await Promise.all(items.map((params) => lifter.call(wrapApi.get, { params })));
    return {
      e1rm: (await benchRecordOf(lifter)).value,
      rank: (await boardFor(lifter)).me.rank,
      badgesKg: stats.badgesKg,
      wraps: wraps.map(
        (each) => `${each.period} ${each.totalVolumeKg} kg, ${each.prIds.length} PR`,
      ),
    };
  }

  expect(await standing()).toEqual({
    e1rm: 116.7,
    rank: 1,
    badgesKg: [10_000],
    wraps: ['month 10900 kg, 1 PR', 'week 10900 kg, 1 PR'],
  });
  await lifter.call(workoutApi.delete, { params: { id }, query: {} });
  expect(await standing()).toEqual({
    e1rm: 93.3,
    rank: 2,
    badgesKg: [],
    wraps: ['month 400 kg, 0 PR', 'week 400 kg, 0 PR'],
  });
});
