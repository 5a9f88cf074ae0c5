import { meApi } from '@social-gym/domain/account';
import { workoutApi } from '@social-gym/domain/history';
import { socialApi } from '@social-gym/domain/social';
import { describe, expect, test } from 'vitest';

import { execute, sql } from '../../db/sql';
import { TestSocket } from '../../testing/socket';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';

const server = useTestServer();

const about = ({ id }) => ({ params: { userId: id }, query: {} });
const share = (lifter, details = {}) =>
  logWorkout(lifter, { squat: '100x5' }, { shared: true, ...details });

async function everyPage(lifter, endpoint, request = {}) {
  const ids = [];
  for (let cursor; cursor !== null;) {
    const page = await lifter.call(endpoint, {
      ...request,
      query: { ...request.query, limit: 2, cursor },
    });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

describe('follows', () => {
  test('a followers-only account approves its followers and can remove them', async () => {
    const [owner, fan] = [await server.signUp({ privacy: 'followers' }), await server.signUp()];
    const workout = await share(owner);
    const socket = await TestSocket.open(owner);

    expect(await fan.call(socialApi.follow, about(owner))).toEqual({ status: 'requested' });
    expect((await socket.waitFor(({ type }) => type === 'activity:new')).data).toMatchObject({
      kind: 'follow-request',
    });
    expect(await fan.call(socialApi.profile, about(owner))).toMatchObject({
      followStatus: 'requested',
      stats: null,
    });
    expect([
      await everyPage(owner, socialApi.requests),
      await everyPage(fan, socialApi.feed),
    ]).toEqual([[fan.id], []]);

    await owner.call(socialApi.acceptFollower, about(fan));
    expect(await everyPage(fan, socialApi.feed)).toEqual([workout.id]);
    expect(await everyPage(owner, socialApi.mutuals)).toEqual([]);
    await owner.call(socialApi.follow, about(fan));
    expect(await everyPage(owner, socialApi.mutuals)).toEqual([fan.id]);

    await owner.call(socialApi.removeFollower, about(fan));
    expect(await everyPage(fan, socialApi.feed)).toEqual([]);
    expect((await owner.refusal(socialApi.acceptFollower, about(fan))).status).toBe(404);
  });

  test('going public accepts those who wait', async () => {
    const [owner, fan] = [await server.signUp({ privacy: 'followers' }), await server.signUp()];
    await fan.call(socialApi.follow, about(owner));
    await owner.call(meApi.patch, { body: { unit: 'lb' } });
    expect(await everyPage(owner, socialApi.followers, about(owner))).toEqual([]);
    await owner.call(meApi.patch, { body: { privacy: 'public' } });
    expect(await everyPage(owner, socialApi.followers, about(owner))).toEqual([fan.id]);
  });

  test('a block ends follows both ways, also one sent at the same moment, and can be lifted', async () => {
    const [one, other] = [await server.signUp(), await server.signUp()];
    await one.call(socialApi.follow, about(other));
    await Promise.all([
      other.fetch(socialApi.follow, about(one)),
      one.call(socialApi.block, about(other)),
    ]);
    expect([
      await everyPage(one, socialApi.blocked),
      await everyPage(other, socialApi.blocked),
    ]).toEqual([[other.id], []]);
    expect((await other.refusal(socialApi.follow, about(one))).status).toBe(404);

    await one.call(socialApi.unblock, about(other));
    expect(await one.call(socialApi.profile, about(other))).toMatchObject({
      followStatus: 'none',
      followsYou: false,
    });
    expect((await one.refusal(socialApi.block, about(one))).status).toBe(400);
  });
});

describe('the visibility rule', () => {
  const mark = (change) => (author) =>
    execute(server.context.db, sql`update users set ${change} where id = ${author.id}`);
  const goPrivate = (author) => author.call(meApi.patch, { body: { privacy: 'followers' } });
  const estrange = async (author, viewer) => {
    await goPrivate(author);
    await author.call(socialApi.removeFollower, about(viewer));
  };

  test.each([
    ['public', async () => {}, true, true],
    ['followers-only, to a follower', goPrivate, true, true],
    ['followers-only, to a stranger', estrange, true, false],
    [
      'blocked by the viewer',
      (author, viewer) => viewer.call(socialApi.block, about(author)),
      false,
      false,
    ],
    [
      'blocking the viewer',
      (author, viewer) => author.call(socialApi.block, about(viewer)),
      false,
      false,
    ],
    ['banned', mark(sql`banned = true`), false, false],
    ['deleted', mark(sql`deleted_at = now()`), false, false],
  ])('an author who is %s', async (_state, arrange, seesCard, seesContent) => {
    const [author, viewer] = [await server.signUp(), await server.signUp()];
    await viewer.call(socialApi.follow, about(author));
    const params = { id: (await share(author)).id };
    await arrange(author, viewer);
    const statusOf = async (endpoint, request) => (await viewer.fetch(endpoint, request)).status;

    expect(await statusOf(socialApi.profile, about(author))).toBe(seesCard ? 200 : 404);
    expect(await everyPage(viewer, socialApi.search, { query: { q: author.handle } })).toEqual(
      seesCard ? [author.id] : [],
    );
    expect(await everyPage(viewer, socialApi.feed)).toEqual(seesContent ? [params.id] : []);
    const statuses = await Promise.all([
      ...[socialApi.workouts, socialApi.records, socialApi.followers, socialApi.following].map(
        (each) => statusOf(each, about(author)),
      ),
      ...[socialApi.sharedWorkout, workoutApi.get].map((each) => statusOf(each, { params })),
    ]);
    expect(new Set(statuses)).toEqual(new Set([seesContent ? 200 : 404]));
  });

  test('an unshared workout gives others its records and badges, and nothing else', async () => {
    const [author, viewer] = [await server.signUp(), await server.signUp()];
    await share(author, { note: 'private note' });
    const unshared = await logWorkout(author, { squat: Array(10).fill('200x5').join(' ') });
    const [profile, records, workouts] = await Promise.all(
      [socialApi.profile, socialApi.records, socialApi.workouts].map((each) =>
        viewer.call(each, about(author)),
      ),
    );

    expect(profile.stats).toEqual({
      sharedWorkouts: 1,
      sharedVolumeKg: 500,
      badgesKg: [10_000],
      followers: 0,
      following: 0,
    });
    expect(records.items).toContainEqual({
      exerciseId: 'squat',
      exerciseName: 'Squat',
      kind: 'maxWeight',
      value: 200,
      weightKg: 200,
    });
    const everything = JSON.stringify([profile, records, workouts]);
    for (const secret of [
      unshared.id,
      'private note',
      author.email,
      '1998-06-15',
      'bodyweight',
      'subscription',
    ]) {
      expect(everything).not.toContain(secret);
    }
  });
});

test('the feed runs by first sharing: a late upload leads and an edit does not bump', async () => {
  const viewer = await server.signUp();
  const authors = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  for (const author of authors) await viewer.call(socialApi.follow, about(author));
  const ids = [];
  for (const index of [0, 1, 1, 1, 2, 3, 0]) {
    server.clock.advance(1000);
    ids.unshift((await share(authors[index])).id);
  }
  server.clock.advance(1000);
  await share(authors[0], { id: ids.at(-1), name: 'Edited' });
  ids.unshift((await share(authors[2], { finishedAt: '2025-01-01T10:00:00Z' })).id);

  expect(await everyPage(viewer, socialApi.feed)).toEqual(ids);
  expect(await server.statementsOf(() => viewer.call(socialApi.feed, { query: {} }))).toHaveLength(
    2,
  );
});

test('search finds handles, then names, and takes every character as text', async () => {
  const viewer = await server.signUp();
  const found = [];
  for (const profile of [
    { handle: 'zed_a', displayName: 'Zed one' },
    { handle: 'zed_b' },
    { handle: 'zedxc' },
    { displayName: 'ZED 100%' },
    { displayName: 'Zedekiah' },
  ]) {
    found.push((await server.signUp(profile)).id);
  }
  const search = (q) => everyPage(viewer, socialApi.search, { query: { q } });

  expect(await search(' @Zed')).toEqual(found);
  expect(await search('zed_')).toEqual(found.slice(0, 2));
  expect([await search('%'), await search('zed 100%')]).toEqual([[], [found[3]]]);
});
