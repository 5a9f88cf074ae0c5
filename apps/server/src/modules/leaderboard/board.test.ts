import { meApi } from '@social-gym/domain/account';
import { bodyweightApi, workoutApi } from '@social-gym/domain/history';
import { leaderboardApi } from '@social-gym/domain/leaderboard';
import { DAY_MS, localDateOf } from '@social-gym/domain/time';
import { beforeEach, expect, test } from 'vitest';

import { react } from '../../changes';
import { execute, sql } from '../../db/sql';
import { boardFor, clearBoards, driftedCounts, type BoardRequest } from '../../testing/leaderboard';
import type { LifterOptions, TestLifter } from '../../testing/lifters';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';

const server = useTestServer();
beforeEach(() => clearBoards(server.context.db));

const daysAgo = (days: number) =>
  new Date(server.clock.now().getTime() - days * DAY_MS).toISOString();
const bench = (lifter: TestLifter, sets: string, days = 0) =>
  logWorkout(lifter, { 'bench-press': sets }, { finishedAt: daysAgo(days) });

async function bencher(handle: string, sets: string, options: LifterOptions = {}) {
  const lifter = await server.signUp({ handle, ...options });
  await bench(lifter, sets);
  return lifter;
}

async function rowsFor(viewer: TestLifter, request?: BoardRequest) {
  return (await boardFor(viewer, request)).items.map(({ rank, handle }) => `${rank} ${handle}`);
}

test('equal e1RMs share a rank, and the answer says where the viewer stands', async () => {
  await bencher('top', '100x5');
  const ties = [await bencher('tens', '70x10'), await bencher('fives', '80x5')];
  const last = await bencher('last', '77.5x5 200x11');
  const board = await boardFor(last);

  expect(board.items.map(({ rank, e1rm }) => [rank, e1rm])).toEqual([
    [1, 116.7],
    [2, 93.3],
    [2, 93.3],
    [4, 90.4],
  ]);
  expect(board).toMatchObject({
    total: 4,
    me: { rank: 4, e1rm: 90.4, toPass: { weightKg: 82.5, reps: 5, passes: 2 } },
  });
  expect((await boardFor(last, { step: 1 })).me).toMatchObject({ toPass: { weightKg: 81 } });
  for (const tied of ties) expect((await boardFor(tied)).me.rank).toBe(2);
});

test('filters combine, and undisclosed gender shows only without a gender filter', async () => {
  server.clock.set('2027-01-06T12:00:00Z');
  const young = await bencher('young', '80x5', { birthDate: '1999-06-01', bodyweightKg: 66 });
  const older = await bencher('older', '90x5', { birthDate: '1986-06-01', bodyweightKg: 66.01 });
  await bencher('woman', '70x5', { gender: 'female', bodyweightKg: 60 });
  await bencher('unsaid', '85x5', { gender: 'undisclosed', bodyweightKg: 66 });

  expect(await rowsFor(young, { ageBand: '25-34' })).toEqual(['1 unsaid', '2 young', '3 woman']);
  expect(await rowsFor(young, { gender: 'male' })).toEqual(['1 older', '2 young']);
  expect(await rowsFor(young, { gender: 'male', weightClass: '66' })).toEqual(['1 young']);
  expect((await boardFor(older, { weightClass: '66' })).me).toEqual({
    rank: null,
    reason: 'outside_filters',
  });
});

test('pages run through a long tie, and a page can be centred on the viewer', async () => {
  const lifters = [];
  for (let index = 0; index < 9; index += 1) {
    lifters.push(await bencher(`tied_${index}`, '80x5', { bodyweightKg: 55 + index * 9 }));
  }
  const ids: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await boardFor(lifters[0]!, { limit: 2, cursor });
    ids.push(...page.items.map(({ userId }) => userId));
    cursor = page.nextCursor;
  }
  expect([...ids].sort()).toEqual(lifters.map(({ id }) => id).sort());

  for (const lifter of lifters) {
    const from = Math.max(0, ids.indexOf(lifter.id) - 2);
    const { items } = await boardFor(lifter, { limit: 5, around: 'me' });
    expect(items.map(({ userId }) => userId)).toEqual(ids.slice(from, from + 5));
  }

  const last = lifters.find(({ id }) => id === ids.at(-1))!;
  let page = await boardFor(last, { limit: 5, around: 'me' });
  const climbed = page.items.map(({ userId }) => userId);
  while (page.previousCursor) {
    page = await boardFor(last, { limit: 5, around: 'me', cursor: page.previousCursor });
    climbed.unshift(...page.items.map(({ userId }) => userId));
  }
  expect([...new Set(climbed)]).toEqual(ids);
});

test('a block leaves the row out without renumbering, and Following ranks the circle', async () => {
  const [rival, friend] = [await bencher('rival', '100x5'), await bencher('friend', '90x5')];
  const viewer = await bencher('viewer', '80x5');
  await execute(
    server.context.db,
    sql`with blocked as (insert into blocks (blocker_id, blocked_id, created_at) values (${rival.id}, ${viewer.id}, now()))
        insert into follows (follower_id, followee_id, accepted, created_at) values (${viewer.id}, ${friend.id}, true, now())`,
  );

  expect(await rowsFor(viewer)).toEqual(['2 friend', '3 viewer']);
  expect(await rowsFor(rival)).toEqual(['1 rival', '2 friend']);
  expect(await rowsFor(viewer, { scope: 'following' })).toEqual(['1 friend', '2 viewer']);
  expect(
    await viewer.refusal(leaderboardApi.ranks, { params: { userId: rival.id } }),
  ).toMatchObject({ status: 404 });
});

test('each reason for having no rank ends with its remedy', async () => {
  const lifter = await server.signUp({ privacy: 'followers' });
  const standing = async () => (await boardFor(lifter)).me;
  server.clock.advance(91 * DAY_MS);

  expect(await standing()).toEqual({ rank: null, reason: 'private' });
  await lifter.call(meApi.patch, { body: { privacy: 'public' } });
  expect(await standing()).toEqual({ rank: null, reason: 'stale_bodyweight' });
  const params = { date: localDateOf(server.clock.now(), 'UTC') };
  await lifter.call(bodyweightApi.put, { params, body: { weightKg: 82 } });
  expect(await standing()).toEqual({ rank: null, reason: 'no_lift' });
  await bench(lifter, '80x5');
  expect(await standing()).toMatchObject({ rank: 1 });
});

test('a best that turns 91 days old, or is deleted, gives way to a lighter lift', async () => {
  const lifter = await server.signUp();
  await bench(lifter, '100x5', 89);
  const middle = await bench(lifter, '90x5', 20);
  await bench(lifter, '80x5', 10);
  expect((await boardFor(lifter)).me).toMatchObject({ e1rm: 116.7 });

  server.clock.advance(2 * DAY_MS);
  await server.runJob('leaderboard');
  expect((await boardFor(lifter)).me).toMatchObject({ e1rm: 105 });
  await lifter.call(workoutApi.delete, { params: { id: middle.id }, query: {} });
  expect((await boardFor(lifter)).me).toMatchObject({ e1rm: 93.3 });
});

test("a birthday changes the band at midnight in the lifter's zone", async () => {
  server.clock.set('2025-02-20T12:00:00Z');
  const lifter = await bencher('leap', '80x5', {
    birthDate: '2000-02-29',
    timeZone: 'America/New_York',
  });
  const rowsAt = async (time: string) => {
    server.clock.set(time);
    await server.runJob('leaderboard');
    return rowsFor(lifter, { ageBand: '25-34' });
  };
  expect(await rowsAt('2025-03-01T04:00:00Z')).toEqual([]);
  expect(await rowsAt('2025-03-01T05:00:00Z')).toEqual(['1 leap']);
});

test('a workout tells how many places it gained, and a profile shows both ranks', async () => {
  await bencher('heavy', '150x5', { bodyweightKg: 110 });
  for (const kg of [100, 85, 82.5]) await bencher(`at_${kg * 10}`, `${kg}x5`);
  const lifter = await server.signUp();
  const movesOf = async (sets: string) => {
    const { id } = await bench(lifter, sets);
    return (await lifter.call(leaderboardApi.moves, { params: { id } })).items;
  };

  expect(await movesOf('80x5')).toEqual([
    { lift: 'bench-press', rank: 4, total: 4, placesGained: null },
  ]);
  expect(await movesOf('90x5')).toMatchObject([{ rank: 2, placesGained: 2 }]);
  expect(await movesOf('92.5x5')).toMatchObject([{ rank: 2, placesGained: 0 }]);
  expect(await movesOf('60x5')).toEqual([]);
  expect(
    (await lifter.call(leaderboardApi.ranks, { params: { userId: lifter.id } })).items,
  ).toEqual([
    {
      lift: 'bench-press',
      e1rm: 107.9,
      overall: { rank: 3, total: 5 },
      inClass: { rank: 2, total: 4 },
    },
  ]);
});

test('a save costs the board no statement without a ranked lift, one without a new best, else two', async () => {
  const lifter = await bencher('counted', '80x5 80x5');
  const cost = async (lifts: Record<string, string>) =>
    (await server.statementsOf(() => logWorkout(lifter, lifts))).filter((text) =>
      text.includes('leaderboard_'),
    ).length;

  expect(await cost({ dip: '0x8' })).toBe(0);
  expect(await cost({ 'bench-press': '80x5' })).toBe(1);
  expect(await cost({ 'bench-press': '85x5', squat: '100x5' })).toBe(2);
  expect(await cost({ 'bench-press': '433x1' })).toBe(2);
  expect(await cost({ 'bench-press': '60x5' })).toBe(1);
});

test('the play mark needs a video of the ranking set that the viewer may see', async () => {
  const [lifter, viewer] = [await server.signUp(), await server.signUp()];
  const workout = await bench(lifter, '60x5 80x5 80x5');
  const [warmUp, , lastSet] = workout.exercises[0]!.sets;
  const markAfter = async (id: string, setId: string, { isVideo = true, hidden = false } = {}) => {
    await execute(
      server.context.db,
      sql`insert into posts (id, user_id, media_id, caption, workout_id, set_id, is_video, hidden, created_at)
          values (${id}, ${lifter.id}, ${id}, '', ${workout.id}, ${setId}, ${isVideo}, ${hidden}, now())`,
    );
    return (await boardFor(viewer)).items[0]!.videoPostId;
  };

  expect(await markAfter('warm-up', warmUp!.id)).toBeNull();
  expect(await markAfter('photo', lastSet!.id, { isVideo: false })).toBeNull();
  expect(await markAfter('hidden', lastSet!.id, { hidden: true })).toBeNull();
  expect(await markAfter('video', lastSet!.id)).toBe('video');
});

test('a purge takes the counts with it', async () => {
  const [{ id: userId }, other] = [await bencher('gone', '100x5'), await bencher('stays', '80x5')];
  await server.context.db.transaction(async (trx) => {
    await react(server.context, trx, 'purge', { userId });
    await execute(trx, sql`delete from users where id = ${userId}`);
  });
  expect(await rowsFor(other)).toEqual(['1 stays']);
  expect(await driftedCounts(server.context.db)).toEqual([]);
});

test('no answer holds a birth date, a bodyweight or the id of an unshared workout', async () => {
  const lifter = await server.signUp({ birthDate: '1993-04-17', bodyweightKg: 81.37 });
  const workout = await bench(lifter, '80x5');
  const viewer = await server.signUp();
  const ranks = await viewer.call(leaderboardApi.ranks, { params: { userId: lifter.id } });
  const answers = JSON.stringify([await boardFor(viewer), ranks]);

  expect(answers).toContain(lifter.handle);
  for (const secret of ['1993-04', '81.37', workout.id, workout.exercises[0]!.sets[0]!.id]) {
    expect(answers).not.toContain(secret);
  }
  expect(await viewer.call(leaderboardApi.moves, { params: { id: workout.id } })).toEqual({
    items: [],
  });
});

test.each([
  [{ lift: undefined }, 'lift'],
  [{ lift: 'dip' }, 'lift'],
  [{ ageBand: '25–34' }, 'ageBand'],
  [{ gender: 'undisclosed' }, 'gender'],
  [{ weightClass: '120+' }, 'weightClass'],
  [{ weightclass: '83' }, 'weightclass'],
  [{ step: 0 }, 'step'],
  [{ cursor: 'not a cursor' }, 'cursor'],
  [{ cursor: Buffer.from('[1e12,"abcdefgh"]').toString('base64url') }, 'cursor'],
])('%j gets a 400 that names %s', async (wrong, name) => {
  const viewer = await server.signUp();
  const refusal = await viewer.refusal(leaderboardApi.board, {
    query: { lift: 'squat', ...wrong },
  });
  expect(refusal).toMatchObject({ status: 400, message: expect.stringContaining(name) });
});
