import { commentApi, paramsOfTarget, topicOf } from '@social-gym/domain/reactions';
import { socialApi } from '@social-gym/domain/social';
import { nanoid } from 'nanoid';
import { expect, test } from 'vitest';

import { comment, commentsOn, decide, report, shareWorkout } from '../../testing/moderation';
import { postMedia } from '../../testing/posts';
import { TestSocket } from '../../testing/socket';
import { useTestServer } from '../../testing/use-test-server';

const server = useTestServer();

async function scene() {
  const [owner, author, other] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  return { owner, author, other, target: await shareWorkout(owner) };
}

const textsFor = async (viewer, target) => (await commentsOn(viewer, target)).map((c) => c.text);
const request = (target, text, id = nanoid()) => ({
  params: { id },
  body: { ...paramsOfTarget(target), text },
});

test('comments on a post page newest first, in a fixed number of statements', async () => {
  const { owner, author } = await scene();
  const target = { type: 'post', id: (await postMedia(owner)).id } as const;
  for (const text of ['1', '2', '3', '4', '5']) {
    server.clock.advance(1000);
    await comment(author, target, text);
  }

  const pages: string[][] = [];
  let cursor: string | undefined;
  const statements = await server.statementsOf(async () => {
    do {
      const query = { limit: 2, cursor };
      const page = await owner.call(commentApi.list, { params: paramsOfTarget(target), query });
      pages.push(page.items.map(({ text }) => text));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  });
  expect(pages).toEqual([['5', '4'], ['3', '2'], ['1']]);
  expect(statements).toHaveLength(3 * pages.length);
});

test('a comment is 1 to 300 code points, and comes back as typed', async () => {
  const { author, target } = await scene();
  for (const text of ['💪'.repeat(300), "<b>it's</b> 100%? $1"]) {
    expect(await comment(author, target, text)).toMatchObject({ text });
  }
  for (const text of ['💪'.repeat(301), ' \n ']) {
    const refusal = await author.refusal(commentApi.put, request(target, text));
    expect(refusal).toMatchObject({ status: 400, field: 'text' });
  }
});

test('a repeat adds and announces nothing, and an id serves one comment only', async () => {
  const { owner, author, other, target } = await scene();
  const socket = await TestSocket.open(owner);
  await socket.watch(topicOf(target));
  const first = await comment(author, target, 'Strong');
  expect(await comment(author, target, 'Strong', first.id)).toEqual(first);
  for (const [lifter, text] of [
    [other, 'Strong'],
    [author, 'Weak'],
  ] as const) {
    const refusal = await lifter.refusal(commentApi.put, request(target, text, first.id));
    expect(refusal).toMatchObject({ status: 409 });
  }

  await comment(owner, target, 'Thanks');
  await socket.waitFor(({ type, data }) => type === 'comment:count' && data.count === 2);
  expect(socket.events('comment:count')).toHaveLength(2);
  expect(socket.events('activity:new')).toEqual([
    { kind: 'comment', actor: { id: author.id, handle: author.handle }, target },
  ]);
});

test('the id of a reported comment cannot be given to other words', async () => {
  const { owner, author, target } = await scene();
  const { id } = await comment(author, target);
  await report(owner, { type: 'comment', id });
  await owner.call(commentApi.delete, { params: { id } });

  const refusal = await owner.refusal(commentApi.put, request(target, 'Abuse', id));
  expect(refusal).toMatchObject({ status: 409 });
});

test('its author and the owner of the workout can delete a comment, and nobody else', async () => {
  const { owner, author, other, target } = await scene();
  const [first, second] = [await comment(author, target), await comment(author, target)];
  const mayDelete = async (viewer) => (await commentsOn(viewer, target))[0].canDelete;
  expect(await Promise.all([owner, author, other].map(mayDelete))).toEqual([true, true, false]);
  expect(await other.refusal(commentApi.delete, { params: first })).toMatchObject({ status: 404 });

  await owner.call(commentApi.delete, { params: first });
  await owner.call(commentApi.delete, { params: first });
  await owner.call(socialApi.block, { params: { userId: author.id } });
  await author.call(commentApi.delete, { params: second });
  expect(await commentsOn(other, target)).toEqual([]);
});

test('a block hides comments both ways, and closes the blocker’s workouts', async () => {
  const { owner, author, other, target } = await scene();
  await comment(author, target, 'By author');
  await comment(other, target, 'By other');
  await other.call(socialApi.block, { params: { userId: author.id } });
  expect(await textsFor(author, target)).toEqual(['By author']);
  expect(await textsFor(other, target)).toEqual(['By other']);

  await owner.call(socialApi.block, { params: { userId: author.id } });
  const params = paramsOfTarget(target);
  expect(await author.refusal(commentApi.list, { params })).toMatchObject({ status: 404 });
  expect(await author.refusal(commentApi.put, request(target, 'Hi'))).toMatchObject({
    status: 404,
  });
});

test('a report hides a comment from the reporter, and a hide from all but its author', async () => {
  const { owner, author, other, target } = await scene();
  const reported = { type: 'comment', id: (await comment(author, target, 'Rude')).id } as const;
  await report(other, reported);
  expect([await textsFor(other, target), await textsFor(owner, target)]).toEqual([[], ['Rude']]);

  await decide(await server.signUp({ role: 'moderator' }), reported, 'hide');
  expect(await commentsOn(owner, target)).toEqual([]);
  expect(await commentsOn(author, target)).toMatchObject([{ text: 'Rude', hidden: true }]);
});
