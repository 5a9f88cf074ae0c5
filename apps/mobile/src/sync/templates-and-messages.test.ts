import { messageApi, type Message } from '@social-gym/domain/message';
import { templateApi, type Template } from '@social-gym/domain/template';

import { planOf } from '@/components/history/repeat';
import { newDevice, restartDevice, workoutOf } from '@/testing/device';
import { refusal, type FakeServer } from '@/testing/fake-server';

import { exerciseOf } from './exercises';
import { syncNow } from './lifecycle';
import { sendMessage } from './messages';
import { useOutbox } from './outbox';
import { pullTemplates, saveTemplate, useTemplates } from './templates';

const item = { exerciseId: 'bench-press', sets: 4, reps: 10, restSec: 60 };
const own = { id: 'template-1', name: 'Bench day', description: '', public: false, items: [item] };

function served(fields: Partial<Template>): Template {
  const described = { name: 'Sandbag carry', muscleGroup: 'core', equipment: 'other' } as const;
  const items = [{ ...item, ...described, exerciseId: 'custom-sandbag' }];
  const rest = { ownerId: 'lifter-00001', owner: null, hidden: false, saves: 0, sourceId: null };
  return { ...own, ...rest, revision: 1, items, ...fields };
}

function takeMessages(server: FakeServer): Map<string, Message> {
  const received = new Map<string, Message>();
  server.on(messageApi.send, ({ params: { id }, body: { recipientId, text = null } }) => {
    if (text === 'Refused') throw refusal(403, 'not_mutual');
    const message = { id, recipientId, text, senderId: server.me.id, conversationId: 'c' };
    const rest = { templateId: null, template: null, sentAt: '2026-02-03T18:00:00Z', readAt: null };
    if (!received.has(id)) received.set(id, { ...message, ...rest, position: received.size + 1 });
    return received.get(id)!;
  });
  return received;
}

test('with no socket, messages go over REST: once, in order, and past a refused one', async () => {
  const server = await newDevice();
  const received = takeMessages(server);
  server.fateOf = () => 'reply-lost';
  for (const text of ['One', 'Refused', 'Two']) await sendMessage('lifter-00002', { text });
  await syncNow();
  await restartDevice();

  server.fateOf = () => 'delivered';
  await syncNow();
  await syncNow();
  expect([...received.values()].map(({ text }) => text)).toEqual(['One', 'Two']);
  expect(useOutbox.getState().items).toMatchObject([
    { payload: { text: 'Refused' }, refusal: { code: 'not_mutual' } },
  ]);
});

test("a pull brings another device's templates, exercises and deletes, and keeps unsent work", async () => {
  const server = await newDevice();
  let items = [served({ id: 'template-2' })];
  server.on(templateApi.mine, () => ({ items, nextCursor: null }));
  server.fateOf = (call) => (call.startsWith('PUT') ? 'unreachable' : 'delivered');
  await saveTemplate(own);
  await pullTemplates();
  await restartDevice();
  expect(Object.keys(useTemplates.getState()).sort()).toEqual(['template-1', 'template-2']);
  expect(exerciseOf('custom-sandbag').name).toBe('Sandbag carry');

  items = [];
  server.fateOf = (call) => (call.endsWith(own.id) ? 'unreachable' : 'delivered');
  server.on(templateApi.put, () => {
    throw refusal(409, 'template_deleted');
  });
  await pullTemplates();
  expect(useTemplates.getState()).toEqual({ 'template-1': own });
});

test('a repeated workout takes sets, reps and rest from its template', () => {
  const workout = workoutOf({ 'bench-press': '80x5', squat: '100x5' }, { templateId: own.id });
  expect(planOf(workout, 'target', { [own.id]: own }).exercises).toEqual([
    { ...item, superset: null },
    { exerciseId: 'squat', sets: null, superset: null },
  ]);
});
