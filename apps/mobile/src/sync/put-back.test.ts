import { templateApi } from '@social-gym/domain/template';
import { workoutInputSchema } from '@social-gym/domain/workout';

import { refreshMe } from '@/store/me';
import { newDevice, restartDevice, workoutOf } from '@/testing/device';
import { refusal } from '@/testing/fake-server';

import { saveBodyweight, useBodyweights } from './bodyweights';
import { saveCustomExercise } from './exercises';
import { deleteWorkout, loadWorkouts, saveWorkout, useHistory } from './history';
import { syncNow } from './lifecycle';
import { useOutbox } from './outbox';
import { deleteTemplate, pullTemplates, saveTemplate, useTemplates } from './templates';

const logPress = {
  id: 'log-press-1',
  name: 'Log press',
  muscleGroup: 'shoulders',
  equipment: 'other',
  archived: false,
} as const;
const named = (name, lift = 'squat') =>
  workoutOf({ [lift]: '100x5' }, { id: `${name}-workout`, name });
const loaded = async (name) => (await loadWorkouts([`${name}-workout`]))[0];
const namesOf = (all) =>
  [...all]
    .filter(({ status }) => status !== 'deleted')
    .map(({ name }) => name)
    .sort();
const writesTo = (server) => server.calls.filter((call) => !call.startsWith('GET'));
const saveElsewhere = (server, workout) =>
  server.putWorkout(workout.id, workoutInputSchema.parse(workout));

function serveTemplates(server) {
  const state = { rows: {} };
  server.on(templateApi.mine, () => ({
    items: Object.values(state.rows).filter(Boolean),
    nextCursor: null,
  }));
  server.on(templateApi.put, ({ params: { id }, body }) => {
    if (state.rows[id] === null) throw refusal(409, 'template_deleted');
    const revision = Math.max(state.rows[id]?.revision ?? 0, body.revision ?? 0) + 1;
    const items = body.items.map((item) => ({
      ...item,
      name: 'Squat',
      muscleGroup: 'quads',
      equipment: 'barbell',
    }));
    const rest = { ownerId: server.me.id, owner: null, hidden: false, saves: 0, sourceId: null };
    state.rows = { ...state.rows, [id]: { ...body, ...rest, id, items, revision } };
    return state.rows[id];
  });
  server.on(templateApi.delete, ({ params: { id } }) => {
    if (!(id in state.rows)) throw refusal(404, 'not_found');
    state.rows = { ...state.rows, [id]: null };
  });
  return state;
}

async function restoredAfter(before, after) {
  const server = await newDevice();
  serveTemplates(server);
  await before(server);
  await syncNow();
  const restore = server.backUp();
  await after(server);
  await syncNow();
  restore();
  await restartDevice();
  return server;
}

test('what was saved, edited and deleted after a backup is so again, and only once', async () => {
  const server = await restoredAfter(
    async () => {
      for (const name of ['kept', 'edited', 'deleted']) await saveWorkout(named(name));
      for (const day of ['01', '02', '03']) await saveBodyweight(`2026-02-${day}`, 80);
    },
    async () => {
      await saveCustomExercise(logPress);
      await saveWorkout(named('later', logPress.id));
      await saveWorkout({ ...(await loaded('edited')), name: 'edited since' });
      await deleteWorkout(await loaded('deleted'));
      await saveBodyweight('2026-02-02', 81);
      await saveBodyweight('2026-02-03', null);
      await saveBodyweight('2026-02-04', 82);
    },
  );
  server.calls.length = 0;
  await syncNow();
  await syncNow();

  const names = ['edited since', 'kept', 'later'];
  expect([namesOf(server.workouts.values()), namesOf(useHistory.getState())]).toEqual([
    names,
    names,
  ]);
  expect(server.workouts.get('edited-workout').revision).toBe(2);
  expect([...server.bodyweights.values()].map(({ weightKg }) => weightKg)).toEqual([
    80,
    81,
    null,
    82,
  ]);
  expect(writesTo(server)).toHaveLength(7);
});

test('what another device did after the restore stands', async () => {
  const server = await restoredAfter(
    () => saveBodyweight('2026-02-01', 80),
    async () => {
      await saveWorkout(named('doomed'));
      await saveBodyweight('2026-02-01', 81);
    },
  );
  server.deleteWorkout(saveElsewhere(server, named('doomed')).id);
  server.weighIn('2026-02-01', 79);
  server.calls.length = 0;
  await syncNow();
  expect([writesTo(server), useHistory.getState(), useBodyweights.getState()]).toEqual([
    [],
    [],
    [{ date: '2026-02-01', weightKg: 79 }],
  ]);
});

test('a deleted workout that a device which missed the deletion puts back is deleted again', async () => {
  const server = await restoredAfter(
    () => {},
    async () => {
      await saveWorkout(named('deleted'));
      await deleteWorkout(await loaded('deleted'));
    },
  );
  await syncNow();
  saveElsewhere(server, named('deleted'));
  await syncNow();
  expect([namesOf(server.workouts.values()), useHistory.getState()]).toEqual([[], []]);
});

test('unsent changes to what the server lost go through', async () => {
  const server = await restoredAfter(
    () => {},
    async (network) => {
      await saveCustomExercise(logPress);
      await saveWorkout(named('deleted'));
      await syncNow();
      network.fateOf = () => 'unreachable';
      await deleteWorkout(await loaded('deleted'));
      await saveWorkout(named('unsent', logPress.id));
    },
  );
  server.fateOf = () => 'delivered';
  await syncNow();
  await syncNow();
  expect([namesOf(server.workouts.values()), useOutbox.getState().items]).toEqual([['unsent'], []]);
  expect(namesOf(useHistory.getState())).toEqual(['unsent']);
});

test('putting back waits out a lost subscription, a lost reply and a kill', async () => {
  const server = await restoredAfter(
    (account) => (account.me = { ...account.me, subscription: null }),
    async () => {
      for (const name of ['one', 'two']) await saveWorkout(named(name));
    },
  );
  await syncNow();
  expect(server.workouts.size).toBe(0);

  const subscription = { status: 'active', plan: 'annual', expiresAt: '2100-01-01T00:00:00.000Z' };
  server.me = { ...server.me, subscription };
  await refreshMe();
  server.fateOf = (call) => (call.startsWith('PUT') ? 'reply-lost' : 'delivered');
  await syncNow();
  expect(server.workouts.size).toBe(1);

  await restartDevice();
  await syncNow();
  server.fateOf = () => 'delivered';
  await syncNow();
  expect(namesOf(server.workouts.values())).toEqual(['one', 'two']);
});

test('templates come back as they last were, and deleted ones stay deleted', async () => {
  const state = serveTemplates(await newDevice());
  const items = [{ exerciseId: 'squat', sets: 3, reps: 5, restSec: 90 }];
  const save = (id, name = id) =>
    saveTemplate({ id: `${id}-template`, name, description: '', public: false, items });
  for (const id of ['edited', 'deleted', 'deleted-elsewhere']) await save(id);
  await syncNow();
  const backup = state.rows;
  await save('edited', 'edited since');
  await save('later');
  await deleteTemplate(useTemplates.getState()['deleted-template']);
  await syncNow();

  state.rows = { ...backup, 'deleted-elsewhere-template': null };
  await restartDevice();
  await pullTemplates();
  const names = ['edited since', 'later'];
  expect(namesOf(Object.values(state.rows).filter(Boolean))).toEqual(names);
  expect(namesOf(Object.values(useTemplates.getState()))).toEqual(names);
});
