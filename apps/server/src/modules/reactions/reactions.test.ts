import { accountApi } from '@social-gym/domain/account';
import { workoutApi } from '@social-gym/domain/history';
import { cheerApi, commentApi, paramsOfTarget, topicOf } from '@social-gym/domain/reactions';
import { socialApi } from '@social-gym/domain/social';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { query, sql } from '../../db/sql';
import { TEST_PASSWORD } from '../../testing/lifters';
import {
  cheer,
  comment,
  commentsOn,
  decide,
  report,
  shareWorkout,
  undo,
} from '../../testing/moderation';
import { postMedia } from '../../testing/posts';
import { TestSocket } from '../../testing/socket';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';

const server = useTestServer();

const lifters = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));

async function totalsOf(viewer, target) {
  const [totals] = (await viewer.call(cheerApi.totals, { body: { targets: [target] } })).items;
  return totals && [totals.cheerCount, totals.commentCount];
}

test('a lifter counts once, however often the cheer arrives, and can take it back', async () => {
  const [owner, fan] = await lifters(2);
  const post = { type: 'post', id: (await postMedia(owner)).id } as const;

  for (const target of [await shareWorkout(owner), post]) {
    expect(await Promise.all([cheer(fan, target), cheer(fan, target)])).toEqual([1, 1]);
    expect(await cheer(owner, target)).toBe(2);
    expect([await cheer(fan, target, false), await cheer(fan, target, false)]).toEqual([1, 1]);
    expect(await cheer(fan, target)).toBe(2);
  }
});

test('what may not be seen takes no cheer and shows no totals', async () => {
  const [owner, blocked] = await lifters(2);
  const unshared = { type: 'workout', id: (await logWorkout(owner, { dip: '0x8' })).id } as const;
  const ofPrivate = await shareWorkout(await server.signUp({ privacy: 'followers' }));
  const ofBlocker = await shareWorkout(owner);
  await owner.call(socialApi.block, { params: { userId: blocked.id } });

  for (const target of [unshared, ofPrivate, ofBlocker, { ...ofBlocker, type: 'post' as const }]) {
    const params = paramsOfTarget(target);
    expect(await blocked.refusal(cheerApi.put, { params })).toMatchObject({ status: 404 });
    expect(await totalsOf(blocked, target)).toBeUndefined();
  }
});

test('cheer:new reaches only watchers who may see, and the owner is notified once', async () => {
  const [owner, fan, blocked, idle] = await lifters(4);
  const [target, marker] = [await shareWorkout(owner), await shareWorkout(idle)];
  await owner.call(socialApi.block, { params: { userId: blocked.id } });
  const sockets = await Promise.all([owner, fan, blocked, idle].map(TestSocket.open));
  for (const socket of sockets) {
    await socket.watch(topicOf(marker), ...(socket === sockets[3] ? [] : [topicOf(target)]));
  }

  await cheer(fan, target);
  await cheer(fan, target, false);
  await cheer(fan, target);
  // Events arrive in order, so once this one is in, none is outstanding.
  await comment(fan, marker);
  await Promise.all(sockets.map((each) => each.waitFor(({ type }) => type === 'comment:count')));

  const event = { ...paramsOfTarget(target), count: 1 };
  expect(sockets.map((each) => each.events('cheer:new').at(-1))).toEqual([
    { ...event, cheered: false },
    { ...event, cheered: true },
    undefined,
    undefined,
  ]);
  expect(sockets[0].events('activity:new')).toEqual([
    { kind: 'cheer', actor: { id: fan.id, handle: fan.handle }, target },
  ]);
});

test('totals follow a hide, a ban, their undoing, a deletion and the purge', async () => {
  const [owner, fan, reporter] = await lifters(3);
  const moderator = await server.signUp({ role: 'moderator' });
  const target = await shareWorkout(owner);
  await cheer(fan, target);
  await cheer(reporter, target);
  await comment(fan, target);
  const rude = { type: 'comment', id: (await comment(fan, target)).id } as const;
  await report(reporter, rude);
  await report(reporter, { type: 'user', id: fan.id });
  expect(await totalsOf(owner, target)).toEqual([2, 2]);

  const hide = await decide(moderator, rude, 'hide');
  expect(await totalsOf(owner, target)).toEqual([2, 1]);
  const ban = await decide(moderator, { type: 'user', id: fan.id }, 'ban');
  expect(await totalsOf(owner, target)).toEqual([1, 0]);
  await undo(moderator, hide);
  expect(await totalsOf(owner, target)).toEqual([1, 0]);
  await undo(moderator, ban);
  expect(await totalsOf(owner, target)).toEqual([2, 2]);

  await fan.call(accountApi.delete, { body: { password: TEST_PASSWORD } });
  expect(await totalsOf(owner, target)).toEqual([1, 0]);
  await server.runJob('purge-accounts');
  expect(await totalsOf(owner, target)).toEqual([1, 0]);
});

test('totals match the rows after any mix of changes at once', async () => {
  const [owner, reporter] = await lifters(2);
  const moderator = await server.signUp({ role: 'moderator' });
  const kinds = ['cheer', 'take back', 'comment', 'delete', 'hide', 'ban', 'undo'] as const;
  const step = fc.tuple(fc.constantFrom(...kinds), fc.nat(1), fc.nat(9));
  const rounds = fc.array(fc.array(step, { minLength: 3, maxLength: 5 }), { minLength: 6 });

  const property = fc.asyncProperty(rounds, async (batches) => {
    const [fans, target] = [await lifters(2), await shareWorkout(owner)];
    const comments = await Promise.all(fans.map((fan) => comment(fan, target)));
    const decisions: string[] = [];
    const rule = async (subject, decision) => {
      await report(reporter, subject);
      decisions.push(await decide(moderator, subject, decision));
    };
    const run = async ([kind, who, pick]) => {
      const { id } = comments[pick % comments.length];
      if (kind === 'comment') comments.push(await comment(fans[who], target));
      else if (kind === 'delete') await owner.call(commentApi.delete, { params: { id } });
      else if (kind === 'hide') await rule({ type: 'comment', id }, 'hide');
      else if (kind === 'ban') await rule({ type: 'user', id: fans[who].id }, 'ban');
      else if (kind !== 'undo') await cheer(fans[who], target, kind === 'cheer');
      else if (decisions.length > 0) await undo(moderator, decisions[pick % decisions.length]);
    };

    for (const batch of batches) {
      // A step may lose a race and be refused, but none may fail.
      await Promise.all(
        batch.map((each) => run(each).catch(({ message }) => expect(message).toMatch(/: 40\d /))),
      );
      const cheers = await query(
        server.context.db,
        sql`select from cheers c join users u on u.id = c.user_id
            where c.target_id = ${target.id} and not c.withdrawn and not u.banned`,
      );
      const listed = await commentsOn(owner, target);
      expect(await totalsOf(owner, target)).toEqual([cheers.length, listed.length]);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 6 });
});

test('the sweep removes the reactions to a deleted workout, and no others', async () => {
  const [owner, fan] = await lifters(2);
  const [gone, kept] = [await shareWorkout(owner), await shareWorkout(owner)];
  for (const target of [gone, kept]) await Promise.all([cheer(fan, target), comment(fan, target)]);
  await owner.call(workoutApi.delete, { params: { id: gone.id }, query: {} });
  await server.runJob('clear-reactions');

  const left = sql`select target_id from cheers where user_id = ${fan.id}
    union all select target_id from comments where user_id = ${fan.id}`;
  expect(await query(server.context.db, left)).toEqual(Array(2).fill({ targetId: kept.id }));
  expect(await totalsOf(owner, kept)).toEqual([1, 1]);
});
