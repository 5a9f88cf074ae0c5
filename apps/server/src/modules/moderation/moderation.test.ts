import { accountApi, meApi } from '@social-gym/domain/account';
import { moderationApi, reportApi } from '@social-gym/domain/moderation';
import { commentApi } from '@social-gym/domain/reactions';
import { HOUR_MS } from '@social-gym/domain/time';
import { wallApi } from '@social-gym/domain/wall';
import { nanoid } from 'nanoid';
import { beforeEach, describe, expect, test } from 'vitest';

import { boardFor, clearBoards, driftedCounts } from '../../testing/leaderboard';
import { TEST_PASSWORD } from '../../testing/lifters';
import { sampleVideo } from '../../testing/media-samples';
import { comment, decide, openCases, report, shareWorkout, undo } from '../../testing/moderation';
import { postMedia, statusOf } from '../../testing/posts';
import { TestSocket } from '../../testing/socket';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';

const server = useTestServer();
let moderator, author, reporter, other;

beforeEach(async () => {
  await clearBoards(server.context.db);
  moderator = await server.signUp({ role: 'moderator' });
  [author, reporter, other] = await Promise.all([1, 2, 3].map(() => server.signUp()));
});

const user = ({ id }) => ({ type: 'user', id }) as const;
const newPost = async (details?) =>
  ({ type: 'post', id: (await postMedia(author, details)).id }) as const;
const fields = ({ type, id }) => ({ targetType: type, targetId: id });
const sees = async (viewer, { id }) => (await viewer.fetch(wallApi.get, { params: { id } })).ok;
const refusedDecision = (target, decision, id = nanoid()) =>
  moderator.refusal(moderationApi.decide, {
    params: { id },
    body: { ...fields(target), decision },
  });
const ranks = async () => (await boardFor(moderator)).items.map((row) => [row.rank, row.userId]);

describe('reports', () => {
  test('count once per reporter, group by target, and hide it from the reporter', async () => {
    const post = await newPost({ caption: 'Buy now' });
    await Promise.all([report(reporter, post), report(reporter, post)]);
    await report(reporter, post, 'Another reason');
    expect([await sees(reporter, post), await sees(other, post)]).toEqual([false, true]);
    await report(other, post);
    await report(moderator, post, 'Nudity');

    expect(await openCases(moderator)).toMatchObject([
      {
        ...fields(post),
        owner: { handle: author.handle },
        preview: { text: 'Buy now' },
        reportCount: 3,
        reasons: [
          { reason: 'Spam', count: 2 },
          { reason: 'Nudity', count: 1 },
        ],
        decisions: ['dismiss', 'hide', 'ban'],
      },
    ]);
  });

  test('are refused for one’s own content, and for what cannot be seen', async () => {
    const post = await newPost();
    const own = { type: 'comment', id: (await comment(author, post)).id };
    const statusFor = async (lifter, target) =>
      (await lifter.refusal(reportApi.post, { body: { ...fields(target), reason: 'Spam' } }))
        .status;
    for (const target of [post, own, user(author)])
      expect(await statusFor(author, target)).toBe(400);

    await author.call(meApi.patch, { body: { privacy: 'followers' } });
    const missing = ['post', 'comment', 'template', 'user', 'lift'].map((type) => ({
      type,
      id: 'no-such-thing',
    }));
    for (const target of [post, own, ...missing]) expect(await statusFor(other, target)).toBe(404);
    expect(await openCases(moderator)).toEqual([]);
  });
});

describe('the queue', () => {
  test('is for moderators only', async () => {
    const request = { params: { id: nanoid() } };
    const body = { ...fields(user(other)), decision: 'ban' };
    for (const endpoint of Object.values(moderationApi)) {
      const refusal = await author.refusal(endpoint, {
        ...request,
        ...(endpoint.body && { body }),
      });
      expect(refusal).toMatchObject({ status: 403, code: 'moderators_only' });
    }
  });

  test('pages by the oldest report, with each target once', async () => {
    for (const [lifter, target] of [
      [reporter, author],
      [reporter, other],
      [other, author],
      [other, reporter],
    ]) {
      server.clock.advance(1000);
      await report(lifter, user(target));
    }
    const first = await moderator.call(moderationApi.queue, { query: { limit: 2 } });
    const rest = await moderator.call(moderationApi.queue, { query: { cursor: first.nextCursor } });
    const ids = [...first.items, ...rest.items].map(({ targetId }) => targetId);
    expect(ids).toEqual([author.id, other.id, reporter.id]);
  });

  test('opens a reported video that the moderator could not otherwise see', async () => {
    await report(reporter, await newPost({ file: await sampleVideo() }));
    await author.call(meApi.patch, { body: { privacy: 'followers' } });

    const [{ preview }] = await openCases(moderator);
    expect([await statusOf(preview.imageUrl), await statusOf(preview.videoUrl)]).toEqual([
      200, 200,
    ]);
  });

  test('keeps a case whose content was deleted, and drops one whose lifter was', async () => {
    const { id } = await comment(author, await shareWorkout(other));
    await report(reporter, { type: 'comment', id });
    await author.call(commentApi.delete, { params: { id } });
    expect(await openCases(moderator)).toMatchObject([{ targetId: id, preview: null }]);

    await author.call(accountApi.delete, { body: { password: TEST_PASSWORD } });
    expect(await openCases(moderator)).toEqual([]);
  });
});

describe('decisions', () => {
  test('a hide and its undoing are logged, and a repeat of either changes nothing', async () => {
    const post = await newPost();
    await report(reporter, post);
    const id = await decide(moderator, post, 'hide');
    await decide(moderator, post, 'hide', id);
    expect([await sees(other, post), await openCases(moderator)]).toEqual([false, []]);
    expect(await refusedDecision(post, 'dismiss', id)).toMatchObject({ code: 'id_taken' });

    const second = await server.signUp({ role: 'moderator' });
    await undo(second, id);
    await undo(moderator, id);
    expect(await sees(other, post)).toBe(true);
    expect(await openCases(moderator)).toHaveLength(1);
    expect((await moderator.call(moderationApi.log, { query: {} })).items).toMatchObject([
      { id, decision: 'hide', moderatorHandle: moderator.handle, undoneByHandle: second.handle },
    ]);
  });

  test('of two at once on one target, one is taken', async () => {
    const post = await newPost();
    await report(reporter, post);
    const results = await Promise.allSettled([
      decide(moderator, post, 'hide'),
      decide(moderator, post, 'dismiss'),
    ]);
    const refusals = results.flatMap((each) => (each.status === 'rejected' ? each.reason : []));
    expect(refusals).toMatchObject([{ message: expect.stringContaining('already_decided') }]);
    expect(await sees(other, post)).toBe(results[0].status === 'rejected');
  });

  test('a ban closes sockets and hides everything until it is undone', async () => {
    const post = await newPost();
    await logWorkout(author, { 'bench-press': '100x1' });
    const socket = await TestSocket.open(author);
    await report(reporter, post);
    await report(reporter, user(author));

    const id = await decide(moderator, post, 'ban');
    expect(await socket.closed).toBe(1008);
    expect([await sees(other, post), await ranks()]).toEqual([false, []]);
    expect(await author.refusal(wallApi.get, { params: post })).toMatchObject({ code: 'banned' });
    expect(await openCases(moderator)).toMatchObject([{ decisions: ['dismiss'] }]);

    await undo(moderator, id);
    expect([await sees(other, post), await ranks()]).toEqual([true, [[1, author.id]]]);
    expect(await sees(author, post)).toBe(true);
  });

  test('a moderator cannot be banned, and a refused decision leaves no trace', async () => {
    await report(reporter, user(moderator));
    for (const decision of ['ban', 'hide', 'strike', 'approve']) {
      const refusal = await refusedDecision(user(moderator), decision);
      expect(refusal).toMatchObject({ status: 409, code: 'decision_not_allowed' });
    }
    expect(await openCases(moderator)).toMatchObject([{ decisions: ['dismiss'] }]);
    expect((await moderator.call(moderationApi.log, { query: {} })).items).toEqual([]);
  });
});

describe('lifts', () => {
  test('after a strike the ranks close up, and it stays off after the hourly pass', async () => {
    await logWorkout(author, { 'bench-press': '150x1' });
    await logWorkout(other, { 'bench-press': '100x1' });
    const lift = { type: 'lift', id: (await boardFor(reporter)).items[0].liftId } as const;
    await report(reporter, lift);
    const id = await decide(moderator, lift, 'strike');
    expect(await ranks()).toEqual([[1, other.id]]);

    server.clock.advance(HOUR_MS);
    await server.runJob('leaderboard');
    await author.call(meApi.patch, { body: { bodyweightKg: 90 } });
    expect(await ranks()).toEqual([[1, other.id]]);

    await undo(moderator, id);
    expect(await ranks()).toEqual([
      [1, author.id],
      [2, other.id],
    ]);
    expect(await driftedCounts(server.context.db)).toEqual([]);
  });

  test('a held lift ranks once approved, and decisions can be undone in any order', async () => {
    await logWorkout(author, { 'bench-press': '433x1' });
    const [held] = await openCases(moderator);
    const lift = { type: 'lift', id: held.targetId } as const;
    expect(held).toMatchObject({
      held: true,
      reportCount: 0,
      decisions: ['approve', 'strike', 'ban'],
    });
    expect(await refusedDecision(lift, 'dismiss')).toMatchObject({ status: 409 });

    const approval = await decide(moderator, lift, 'approve');
    expect(await ranks()).toEqual([[1, author.id]]);
    await report(reporter, lift);
    server.clock.advance(1000);
    const strike = await decide(moderator, lift, 'strike');
    expect(await ranks()).toEqual([]);
    await undo(moderator, strike);
    expect(await ranks()).toEqual([[1, author.id]]);

    await decide(moderator, lift, 'dismiss');
    await undo(moderator, approval);
    expect(await ranks()).toEqual([]);
    expect(await openCases(moderator)).toMatchObject([{ held: true }]);
  });

  test('undoing a ban over a held lift brings the lift back for review', async () => {
    await logWorkout(author, { 'bench-press': '433x1' });
    const [held] = await openCases(moderator);
    await undo(moderator, await decide(moderator, { type: 'lift', id: held.targetId }, 'ban'));
    expect([await ranks(), await openCases(moderator)]).toEqual([[], [held]]);
  });
});
