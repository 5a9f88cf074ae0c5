import { randomUUID } from 'node:crypto';

import { messageApi, type Message, type MessageInput } from '@social-gym/domain/message';
import { reportApi } from '@social-gym/domain/moderation';
import { socialApi } from '@social-gym/domain/social';
import { templateApi } from '@social-gym/domain/template';
import { exportApi } from '@social-gym/domain/transfer';
import { expect, test } from 'vitest';

import { execute, sql } from '../../db/sql';
import type { TestLifter } from '../../testing/lifters';
import { TestSocket } from '../../testing/socket';
import { followEachOther, putTemplate } from '../../testing/templates';
import { useTestServer } from '../../testing/use-test-server';

const server = useTestServer();

async function mutuals() {
  const pair = [await server.signUp(), await server.signUp()] as const;
  await followEachOther(...pair);
  return pair;
}

const request = (to: TestLifter, content: Partial<MessageInput> = { text: 'Hello' }) => ({
  params: { id: randomUUID() as string },
  body: { recipientId: to.id, ...content },
});
const about = ({ id }: TestLifter) => ({ params: { userId: id }, query: {} });
const unreadOf = async (lifter: TestLifter) => (await lifter.call(messageApi.unread)).count;

test('a message reaches both lifters live, and so does its reading', async () => {
  const [sender, reader] = await mutuals();
  const [sending, reading] = [await TestSocket.open(sender), await TestSocket.open(reader)];
  for (const text of ['One', 'Two']) {
    await sending.ask('message:send', { id: randomUUID(), recipientId: reader.id, text });
  }
  for (const socket of [sending, reading]) {
    await socket.waitFor(() => socket.events('message:new').length === 2);
    expect(socket.events('message:new')).toMatchObject([
      { text: 'One', position: 1, senderHandle: sender.handle },
      { text: 'Two', position: 2 },
    ]);
  }
  expect([await unreadOf(sender), await unreadOf(reader)]).toEqual([0, 2]);

  await reading.ask('message:read', { userId: sender.id, position: 1 });
  await reading.ask('message:read', { userId: sender.id, position: 1 });
  const receipt = await sending.waitFor(({ type }) => type === 'message:read');
  expect(receipt.data).toMatchObject({ readerId: reader.id, position: 1 });
  expect((await reader.call(messageApi.conversations, { query: {} })).items).toMatchObject([
    { lifter: { id: sender.id }, unread: 1, lastMessage: { text: 'Two', readAt: null } },
  ]);
  await reading.ask('message:read', { userId: sender.id, position: Number.MAX_SAFE_INTEGER });
  expect(await unreadOf(reader)).toBe(0);
});

test('repeats and crossing messages arrive once, with no gap, across pages', async () => {
  const [one, other] = await mutuals();
  const sends = Array.from({ length: 8 }, (_, index) =>
    index % 2 ? ([one, request(other)] as const) : ([other, request(one)] as const),
  );
  await Promise.all([...sends, ...sends].map(([from, each]) => from.call(messageApi.send, each)));

  const seen: Message[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await one.call(messageApi.thread, {
      ...about(other),
      query: { cursor, limit: 3 },
    });
    seen.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(seen.map(({ position }) => position)).toEqual([8, 7, 6, 5, 4, 3, 2, 1]);
  expect([await unreadOf(one), await unreadOf(other)]).toEqual([4, 4]);
});

test('conversations page by their last message', async () => {
  const [lifter, first] = await mutuals();
  const second = await server.signUp();
  await followEachOther(lifter, second);
  for (const to of [first, second, first]) {
    server.clock.advance(1000);
    await lifter.call(messageApi.send, request(to));
  }
  const top = await lifter.call(messageApi.conversations, { query: { limit: 1 } });
  const rest = await lifter.call(messageApi.conversations, { query: { cursor: top.nextCursor! } });
  expect([...top.items, ...rest.items].map((each) => each.lifter.id)).toEqual([
    first.id,
    second.id,
  ]);
});

test('a message between non-mutuals is refused, over the socket too', async () => {
  const [one, other] = await mutuals();
  const delivered = request(other);
  await one.call(messageApi.send, delivered);
  await other.call(socialApi.unfollow, about(one));

  for (const [from, to] of [
    [one, other],
    [other, one],
    [one, one],
  ] as const) {
    expect(await from.refusal(messageApi.send, request(to))).toMatchObject({ code: 'not_mutual' });
  }
  const socket = await TestSocket.open(one);
  const answer = await socket.ask('message:send', { id: randomUUID(), ...request(other).body });
  expect(answer).toMatchObject({ type: 'error', data: { code: 'not_mutual' } });
  expect(await one.call(messageApi.send, delivered)).toMatchObject({ position: 1 });
  expect(await other.call(messageApi.thread, about(one))).toMatchObject({
    isMutual: false,
    items: [{ text: 'Hello' }],
  });
});

test('a follow request that waits does not make lifters mutual', async () => {
  const [open, closed] = [await server.signUp(), await server.signUp({ privacy: 'followers' })];
  await followEachOther(open, closed);
  expect((await open.refusal(messageApi.send, request(closed))).code).toBe('not_mutual');
});

test.each([
  [{ text: ' ' }, 'A message must be 1–2,000 characters.'],
  [{ text: '💪'.repeat(2001) }, 'A message must be 1–2,000 characters.'],
  [{ text: 'a\0' }, 'cannot be stored'],
  [{}, 'A message needs text or a template.'],
])('bad input %# over the socket is refused with its cause', async (content, cause) => {
  const [one, other] = await mutuals();
  const socket = await TestSocket.open(one);
  const answer = await socket.ask('message:send', {
    id: randomUUID(),
    recipientId: other.id,
    ...content,
  });
  expect(answer.data).toMatchObject({ status: 400, message: expect.stringContaining(cause) });
});

test('a card is saved as it was sent, by its two lifters only, until a moderator hides it', async () => {
  const [sender, recipient] = await mutuals();
  const outsider = await server.signUp();
  await followEachOther(outsider, recipient);
  const template = await putTemplate(sender);
  const card = request(recipient, { templateId: template.id });
  const { params } = card;
  await sender.call(messageApi.send, card);
  await putTemplate(sender, { id: template.id, name: 'Changed' });

  const copy = await recipient.call(messageApi.saveTemplate, { params });
  expect(copy).toMatchObject({ name: 'Bench day', ownerId: recipient.id, public: false });
  expect((await recipient.call(templateApi.mine, { query: {} })).items).toEqual([copy]);

  const refusals = [
    await outsider.refusal(messageApi.saveTemplate, { params }),
    await outsider.refusal(messageApi.send, { ...request(recipient), params }),
    await outsider.refusal(messageApi.send, request(recipient, { templateId: template.id })),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await unreadOf(recipient)).toBe(1);

  await execute(
    server.context.db,
    sql`update templates set hidden = true where id = ${template.id}`,
  );
  expect((await recipient.call(messageApi.thread, about(sender))).items).toMatchObject([
    { template: null },
  ]);
  const file = await (await recipient.fetch(exportApi.get, { query: { format: 'json' } })).json();
  expect(file.messages).toMatchObject([{ template: null }]);
  expect((await recipient.refusal(messageApi.saveTemplate, { params })).status).toBe(404);
  expect((await sender.refusal(messageApi.send, request(recipient, card.body))).code).toBe(
    'hidden',
  );
});

type Hide = (other: TestLifter, viewer: TestLifter) => Promise<unknown>;
const setOnOther =
  (change: ReturnType<typeof sql>): Hide =>
  (other) =>
    execute(server.context.db, sql`update users set ${change} where id = ${other.id}`);

test.each<[string, Hide]>([
  ['who blocked', (other, viewer) => other.call(socialApi.block, about(viewer))],
  ['who is blocked', (other, viewer) => viewer.call(socialApi.block, about(other))],
  ['who is banned', setOnOther(sql`banned = true`)],
  ['whose account is deleted', setOnOther(sql`deleted_at = now()`)],
])('nothing is left of a conversation with a lifter %s', async (_case, hide) => {
  const [other, viewer] = await mutuals();
  const card = request(viewer, { templateId: (await putTemplate(other)).id });
  await other.call(messageApi.send, card);
  await hide(other, viewer);

  expect((await viewer.call(messageApi.conversations, { query: {} })).items).toEqual([]);
  expect(await unreadOf(viewer)).toBe(0);
  const socket = await TestSocket.open(viewer);
  expect([
    await viewer.refusal(messageApi.thread, about(other)),
    await viewer.refusal(messageApi.send, request(other)),
    await viewer.refusal(messageApi.saveTemplate, { params: card.params }),
    (await socket.ask('message:read', { userId: other.id, position: 1 })).data,
  ]).toMatchObject(Array(4).fill({ status: 404 }));
});

test('a lifter who reported another hears neither their messages nor their reading', async () => {
  const [reported, viewer] = await mutuals();
  const friend = await server.signUp();
  await followEachOther(friend, viewer);
  await viewer.call(messageApi.send, request(reported));
  await viewer.call(reportApi.post, {
    body: { targetType: 'user', targetId: reported.id, reason: 'Spam' },
  });
  const socket = await TestSocket.open(viewer);

  await reported.call(messageApi.send, request(viewer));
  await (await TestSocket.open(reported)).ask('message:read', { userId: viewer.id, position: 1 });
  // Events keep their order, so the two above would have come before this one.
  await friend.call(messageApi.send, request(viewer));
  await socket.waitFor(({ data }) => (data as Message).senderId === friend.id);
  expect(socket.frames).toHaveLength(1);
});
