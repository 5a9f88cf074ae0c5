import { randomUUID } from 'node:crypto';

import { accountApi } from '@social-gym/domain/account';
import { changesApi, exerciseApi } from '@social-gym/domain/history';
import { moderationApi, reportApi } from '@social-gym/domain/moderation';
import { socialApi } from '@social-gym/domain/social';
import { templateApi, templateInputSchema } from '@social-gym/domain/template';
import { DAY_MS } from '@social-gym/domain/time';
import { expect, test } from 'vitest';

import { execute, sql } from '../../db/sql';
import { TEST_PASSWORD, type TestLifter } from '../../testing/lifters';
import { BENCH_DAY, putTemplate } from '../../testing/templates';
import { useTestServer } from '../../testing/use-test-server';
import { upsertTemplate } from './templates.queries';

const server = useTestServer();

const twoLifters = async () => [await server.signUp(), await server.signUp()] as const;
const mine = async (lifter: TestLifter) =>
  (await lifter.call(templateApi.mine, { query: {} })).items;
const search = async (lifter: TestLifter, q: string) =>
  (await lifter.call(templateApi.library, { query: { q } })).items;
const save = (lifter: TestLifter, id: string) => lifter.call(templateApi.save, { params: { id } });

async function publish(owner: TestLifter) {
  const name = randomUUID().replaceAll('-', '');
  return putTemplate(owner, { name, public: true });
}

test('the Library opens with five built-in programs, then the most saved, across pages', async () => {
  const [owner, fan] = await twoLifters();
  const [, popular] = [await publish(owner), await publish(owner)];
  await save(fan, popular.id);

  const first = await fan.call(templateApi.library, { query: { limit: 5 } });
  expect(first.items.map(({ owner }) => owner)).toEqual(Array(5).fill(null));
  first.items.forEach((starter) => templateInputSchema.parse(starter));
  const second = await fan.call(templateApi.library, { query: { cursor: first.nextCursor! } });
  expect(second.items.map(({ saves }) => saves)).toEqual([1, 0]);

  const params = { id: first.items[0]!.id };
  expect(await fan.refusal(templateApi.put, { params, body: BENCH_DAY })).toMatchObject({
    status: 404,
  });
});

test("a copy is private and made once, and the owner's later edit or delete leaves it alone", async () => {
  const [owner, fan] = await twoLifters();
  const source = await publish(owner);
  const [copy, twin] = await Promise.all([save(fan, source.id), save(fan, source.id)]);
  expect(twin).toEqual(copy);
  expect(copy).toMatchObject({ ownerId: fan.id, public: false, items: source.items });

  const items = [{ exerciseId: 'squat', sets: 1, reps: 1, restSec: 0 }];
  await putTemplate(owner, { id: source.id, name: 'Changed', public: true, items });
  expect(await save(fan, source.id)).toEqual(copy);
  await owner.call(templateApi.delete, { params: source });
  expect(await mine(fan)).toEqual([copy]);
});

test('saves counts other lifters, each once', async () => {
  const [owner, fan] = await twoLifters();
  const source = await publish(owner);
  expect((await save(owner, source.id)).id).toBe(source.id);
  await fan.call(templateApi.delete, { params: await save(fan, source.id) });
  await save(fan, source.id);
  expect(await mine(owner)).toMatchObject([{ saves: 1 }]);
});

test("custom exercises come along as the saver's own, once, and outlive the author's account", async () => {
  const [owner, fan] = await twoLifters();
  const { id: exerciseId } = await owner.call(exerciseApi.put, {
    params: { id: randomUUID() },
    body: { name: 'Sandbag carry', muscleGroup: 'core', equipment: 'other' },
  });
  const item = { exerciseId, sets: 2, reps: 10, restSec: 60 };
  for (const items of [[item, item], [item]]) {
    await save(fan, (await putTemplate(owner, { public: true, items })).id);
  }
  const fansOwn = await publish(fan);
  await save(owner, fansOwn.id);
  await owner.call(accountApi.delete, { body: { password: TEST_PASSWORD } });
  server.clock.advance(DAY_MS);
  await server.runJob('purge-accounts');

  const { exercises } = await fan.call(changesApi.get, { query: {} });
  expect(exercises).toMatchObject([{ name: 'Sandbag carry', ownerId: fan.id }]);
  const copied = (await mine(fan)).flatMap(({ sourceId, items }) => (sourceId ? items : []));
  expect(copied).toMatchObject(Array(3).fill({ exerciseId: exercises[0]!.id }));
  expect(await search(fan, fansOwn.name)).toMatchObject([{ saves: 0 }]);
});

test("a deleted template stays deleted, and another lifter's cannot be touched", async () => {
  const [owner, other] = await twoLifters();
  const request = { params: await publish(owner), body: BENCH_DAY };
  expect((await other.refusal(templateApi.put, request)).status).toBe(404);
  expect((await other.refusal(templateApi.delete, { params: request.params })).status).toBe(404);
  await owner.call(templateApi.delete, { params: request.params });
  await owner.call(templateApi.delete, { params: request.params });
  expect((await owner.refusal(templateApi.put, request)).code).toBe('template_deleted');
  expect(await mine(owner)).toEqual([]);
});

type Hide = (owner: TestLifter, viewer: TestLifter, id: string) => Promise<unknown>;
const setOnOwner =
  (change: ReturnType<typeof sql>): Hide =>
  (owner) =>
    execute(server.context.db, sql`update users set ${change} where id = ${owner.id}`);
const report: Hide = (_owner, viewer, targetId) =>
  viewer.call(reportApi.post, { body: { targetType: 'template', targetId, reason: 'Spam' } });

test.each<[string, Hide]>([
  ['made private', (owner, _viewer, id) => putTemplate(owner, { id })],
  ['deleted', (owner, _viewer, id) => owner.call(templateApi.delete, { params: { id } })],
  ['by a blocker', (owner, { id }) => owner.call(socialApi.block, { params: { userId: id } })],
  ['by one blocked', ({ id }, viewer) => viewer.call(socialApi.block, { params: { userId: id } })],
  ['by a followers-only stranger', setOnOwner(sql`privacy = 'followers'`)],
  ['by a banned lifter', setOnOwner(sql`banned = true`)],
  ['by a deleted account', setOnOwner(sql`deleted_at = now()`)],
  ['reported by the viewer', report],
])('a template %s is neither listed nor saved', async (_case, hide) => {
  const [owner, viewer] = await twoLifters();
  const { id, name } = await publish(owner);
  expect(await search(viewer, name)).toHaveLength(1);
  await hide(owner, viewer, id);
  expect(await search(viewer, name)).toEqual([]);
  expect((await viewer.refusal(templateApi.save, { params: { id } })).status).toBe(404);
});

test('a reported template reaches the queue, and stays hidden through an edit until the undo', async () => {
  const [owner, reporter] = await twoLifters();
  const moderator = await server.signUp({ role: 'moderator' });
  const { id, name } = await publish(owner);
  await report(owner, reporter, id);
  const { items } = await moderator.call(moderationApi.queue, { query: {} });
  expect(items.find(({ targetId }) => targetId === id)?.preview?.text).toBe(
    `${name}\nBench Press 3 × 5`,
  );

  const params = { id: randomUUID() };
  const body = { targetType: 'template', targetId: id, decision: 'hide' } as const;
  await moderator.call(moderationApi.decide, { params, body });
  expect(await putTemplate(owner, { id, name, public: true })).toMatchObject({ hidden: true });
  expect(await search(moderator, name)).toEqual([]);
  await moderator.call(moderationApi.undo, { params });
  expect(await search(moderator, name)).toHaveLength(1);
});

test('a search matches the starts of words, and no character has a meaning', async () => {
  const lifter = await server.signUp();
  const description = `Тяга ${'힣'.repeat(490)}`;
  const { id } = await putTemplate(lifter, { name: 'Über-Zercher 5/3', description, public: true });
  for (const q of ['zerch UBER', "5/3 zercher':*", 'тяг', '!zercher | \\']) {
    expect(await search(lifter, q)).toMatchObject([{ id }]);
  }
  for (const q of ['ercher', '%', '💪']) expect(await search(lifter, q)).toEqual([]);
});

test.each([
  [{ name: '  ' }, 'Name must be 1–80 characters.'],
  [{ items: [] }, 'Add at least one exercise.'],
  [{ items: [{ ...BENCH_DAY.items[0], sets: 0 }] }, 'Sets must be 1–50.'],
  [{ items: [{ ...BENCH_DAY.items[0], exerciseId: 'nope' }] }, 'neither in the catalogue'],
])('%j is refused with its cause', async (fields, cause) => {
  const request = { params: { id: randomUUID() }, body: { ...BENCH_DAY, ...fields } };
  const refusal = await (await server.signUp()).refusal(templateApi.put, request);
  expect(refusal).toMatchObject({ status: 400, message: expect.stringContaining(cause) });
});

test('a page takes the same statements however long it is', async () => {
  const lifter = await server.signUp();
  const page = (limit: number) =>
    server.statementsOf(() => lifter.call(templateApi.library, { query: { limit } }));
  expect(await page(100)).toHaveLength((await page(1)).length);
});

test('a search for a common word pages through every match', async () => {
  const { id: ownerId } = await server.signUp();
  const viewer = await server.signUp();
  for (let count = 0; count < 205; count += 1) {
    const template = { ...BENCH_DAY, id: randomUUID(), name: 'Everyday', public: true };
    await upsertTemplate(server.context.db, ownerId, template);
  }
  const found = new Set<string>();
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await viewer.call(templateApi.library, {
      query: { q: 'everyd', cursor, limit: 100 },
    });
    page.items.forEach(({ id }) => found.add(id));
    cursor = page.nextCursor;
  }
  expect(found.size).toBe(205);
});
