import { authApi, meApi } from '@social-gym/domain/account';
import { changesApi, workoutApi } from '@social-gym/domain/history';
import { workoutInputSchema } from '@social-gym/domain/workout';
import fc from 'fast-check';

import { call } from '@/data/api';
import { isOffline, useConnection } from '@/data/connection';
import { queryClient } from '@/data/query-client';
import { keyValue } from '@/services/key-value';
import { signIn, signOut, useSession } from '@/store/session';
import { lastTimeOf } from '@/store/training';
import { newDevice, restartDevice, workoutOf } from '@/testing/device';
import { FakeServer, refusal, type Fate } from '@/testing/fake-server';

import { keepOtherVersion, keepThisVersion } from './conflicts';
import { exerciseOf, saveCustomExercise } from './exercises';
import { deleteWorkout, loadWorkouts, saveWorkout, useHistory, workoutSubject } from './history';
import { syncNow } from './lifecycle';
import { useOutbox } from './outbox';

const unsent = () => useOutbox.getState().items;
const historyIds = () => useHistory.getState().map(({ id }) => id);
const loaded = async (id) => (await loadWorkouts([id]))[0];
const editElsewhere = (server, workout, name) =>
  server.putWorkout(
    workout.id,
    workoutInputSchema.parse({ ...workout, name, revision: undefined }),
  );

afterEach(() => jest.restoreAllMocks());

describe('the outbox', () => {
  test('a workout finished offline survives a kill, is last time, and arrives later', async () => {
    const server = await newDevice();
    server.fateOf = () => 'unreachable';
    const exercise = await saveCustomExercise({
      id: 'my-exercise',
      name: 'Log press',
      muscleGroup: 'shoulders',
      equipment: 'other',
      archived: false,
    });
    const workout = workoutOf({ [exercise.id]: '60x5' });
    await saveWorkout(workout);
    await restartDevice();
    await syncNow();

    expect(useSession.getState().phase).toBe('signedIn');
    expect(isOffline(useConnection.getState())).toBe(true);
    expect(lastTimeOf(useHistory.getState(), exercise.id)).toMatchObject({
      id: workout.id,
      volumeKg: 300,
    });
    expect(exerciseOf(exercise.id).name).toBe('Log press');

    server.fateOf = () => 'delivered';
    await syncNow();
    expect([unsent(), [...server.workouts.keys()]]).toEqual([[], [workout.id]]);
  });

  test("a captive portal's 200 is not taken for an answer", async () => {
    const server = await newDevice();
    server.fateOf = () => 'portal';
    await saveWorkout(workoutOf({ squat: '100x5' }));
    await syncNow();
    expect(unsent()).toEqual([expect.not.objectContaining({ refusal: expect.anything() })]);
  });

  test('a refused item is parked, later ones arrive, and a fix takes its place', async () => {
    const server = await newDevice();
    const [refused, later] = [workoutOf({ 'no-such-lift': '1x1' }), workoutOf({ squat: '100x5' })];
    await saveWorkout(refused);
    await saveWorkout(later);
    await syncNow();
    expect(unsent()).toMatchObject([{ refusal: { message: 'There is no such exercise.' } }]);
    expect([...server.workouts.keys()]).toEqual([later.id]);
    expect(historyIds()).toContain(refused.id);

    await saveWorkout({ ...(await loaded(refused.id)), exercises: later.exercises });
    await syncNow();
    expect([unsent(), server.workouts.get(refused.id).revision]).toEqual([[], 1]);
  });

  test.each([500, 503, 429, 408])('a %i is retried, not parked', async (status) => {
    const server = await newDevice();
    server.on(workoutApi.put, () => {
      throw refusal(status, 'busy');
    });
    await saveWorkout(workoutOf({ squat: '100x5' }));
    await syncNow();
    expect(unsent().map((item) => item.refusal)).toEqual([undefined]);
  });

  test('one call that is never answered is retried with backoff, though others succeed', async () => {
    const server = await newDevice();
    let attempts = 0;
    server.fateOf = (each) =>
      each.startsWith('PUT') && ++attempts < 100 ? 'unreachable' : 'delivered';
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    await saveWorkout(workoutOf({ squat: '100x5' }));
    await jest.advanceTimersByTimeAsync(60_000);
    jest.useRealTimers();
    expect(attempts).toBeGreaterThan(3);
    expect(attempts).toBeLessThan(25);
  });

  test('a save that the device cannot store fails aloud and shows nowhere', async () => {
    await newDevice();
    jest.spyOn(keyValue, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
    await expect(saveWorkout(workoutOf({ squat: '100x5' }))).rejects.toThrow('The disk is full');
    expect([unsent(), historyIds()]).toEqual([[], []]);
  });

  test('unsent work stays with its lifter through a sign-out', async () => {
    const server = await newDevice();
    const [first, tokens] = [server.me, { accessToken: 'a', refreshToken: 'r' }];
    server.fateOf = (each) => (each.startsWith('PUT') ? 'unreachable' : 'delivered');
    const workout = workoutOf({ squat: '100x5' });
    await saveWorkout(workout);
    await signOut();

    server.fateOf = () => 'delivered';
    server.me = { ...first, id: 'lifter-00002' };
    await signIn(tokens);
    await syncNow();
    expect([historyIds(), server.workouts.size]).toEqual([[], 0]);

    await signOut();
    server.me = first;
    await signIn(tokens);
    await syncNow();
    expect([...server.workouts.keys()]).toEqual([workout.id]);
  });
});

describe('two devices', () => {
  test('news on any page of a pull makes ranks and wraps stale', async () => {
    const server = await newDevice();
    const workout = editElsewhere(server, workoutOf({ squat: '100x5' }), 'Imported');
    server.on(changesApi.get, ({ query: { since } }) => ({
      workouts: since === 0 ? [workout] : [],
      deletedWorkoutIds: [],
      exercises: [],
      bodyweights: [],
      version: 1,
      hasMore: since === 0,
      wasRestored: false,
    }));
    const ranks = { queryKey: ['ranks'], queryFn: () => 1, meta: { followsHistory: true } };
    await queryClient.fetchQuery(ranks);
    await syncNow();
    await new Promise(setImmediate);
    expect(queryClient.getQueryState(['ranks']).isInvalidated).toBe(true);
  });

  test('after a lost reply, the other device’s edit or delete stands', async () => {
    const server = await newDevice();
    const [edited, deleted] = [workoutOf({ squat: '100x5' }), workoutOf({ squat: '90x5' })];
    for (const workout of [edited, deleted]) {
      server.fateOf = () => 'reply-lost';
      await saveWorkout(workout);
      await syncNow();
      if (workout === edited) editElsewhere(server, edited, 'Edited elsewhere');
      else server.deleteWorkout(deleted.id);
      server.fateOf = () => 'delivered';
      await syncNow();
    }
    expect(unsent()).toEqual([]);
    expect(useHistory.getState()).toMatchObject([{ id: edited.id, name: 'Edited elsewhere' }]);
  });

  test.each([
    [keepThisVersion, 'Mine'],
    [keepOtherVersion, 'Theirs'],
  ])('a stale edit waits for the lifter to choose (%p)', async (choose, name) => {
    const server = await newDevice();
    const workout = workoutOf({ squat: '100x5' });
    await saveWorkout(workout);
    await syncNow();
    const opened = await loaded(workout.id);
    editElsewhere(server, workout, 'Theirs');
    await saveWorkout({ ...opened, name: 'Mine' });
    await syncNow();
    expect(unsent()[0].refusal.code).toBe('stale_revision');

    await choose(workoutSubject(workout.id));
    await syncNow();
    expect([
      unsent(),
      (await loaded(workout.id)).name,
      server.workouts.get(workout.id).name,
    ]).toEqual([[], name, name]);
  });

  test('an edit of a workout that was deleted elsewhere can be kept, under a new id', async () => {
    const server = await newDevice();
    const workout = workoutOf({ squat: '100x5' });
    await saveWorkout(workout);
    await syncNow();
    server.deleteWorkout(workout.id);
    await saveWorkout({ ...(await loaded(workout.id)), name: 'Mine' });
    await syncNow();
    await keepThisVersion(workoutSubject(workout.id));
    await syncNow();

    expect(useHistory.getState()).toMatchObject([{ name: 'Mine' }]);
    expect([unsent(), server.workouts.get(workout.id).status, server.workouts.size]).toEqual([
      [],
      'deleted',
      2,
    ]);
  });
});

describe('tokens', () => {
  function expireToken(server) {
    server.on(meApi.get, ({ token }) => {
      if (token !== 'access-1') throw refusal(401, 'unauthenticated');
      return server.me;
    });
    server.on(authApi.refresh, () => ({ accessToken: 'access-1', refreshToken: 'refresh-1' }));
  }

  test('callers share one refresh', async () => {
    const server = await newDevice();
    expireToken(server);
    await Promise.all([call(meApi.get), call(meApi.get), call(meApi.get)]);
    expect(server.calls.filter((each) => each.endsWith('/refresh'))).toHaveLength(1);
  });

  test('a lost reply to a refresh leaves the lifter signed in, and a refusal does not', async () => {
    const server = await newDevice();
    expireToken(server);
    server.fateOf = (each) => (each.endsWith('/refresh') ? 'reply-lost' : 'delivered');
    await expect(call(meApi.get)).rejects.toMatchObject({ code: 'offline' });
    expect(useSession.getState().phase).toBe('signedIn');

    server.fateOf = () => 'delivered';
    server.on(authApi.refresh, () => {
      throw refusal(401, 'unauthenticated');
    });
    await expect(call(meApi.get)).rejects.toMatchObject({ status: 401 });
    expect(useSession.getState().phase).toBe('signedOut');
  });
});

test('under lost replies and restarts, every change is applied exactly once', async () => {
  const step = fc.record({
    action: fc.constantFrom('save', 'save', 'save', 'delete', 'restart', 'sync'),
    slot: fc.nat(2),
  });
  const fate = fc.constantFrom<Fate>('delivered', 'unreachable', 'reply-lost', 'portal');

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 5, maxLength: 20 }),
      fc.array(fate, { maxLength: 40 }),
      async (steps, fates) => {
        const server = await newDevice(new FakeServer());
        const pending = [...fates];
        server.fateOf = () => pending.shift() ?? 'delivered';
        const wanted = new Map();

        for (const [index, { action, slot }] of steps.entries()) {
          const known = wanted.get(slot);
          if (action === 'restart') await restartDevice();
          if (action === 'sync') await syncNow();
          if (action === 'delete' && known) {
            await deleteWorkout(await loaded(known.id));
            wanted.delete(slot);
          }
          if (action === 'save') {
            const workout = {
              ...(known ? await loaded(known.id) : workoutOf({ squat: '100x5' })),
              name: `Step ${index}`,
            };
            await saveWorkout(workout);
            wanted.set(slot, {
              id: workout.id,
              name: workout.name,
              revision: (known?.revision ?? 0) + 1,
            });
          }
        }
        server.fateOf = () => 'delivered';
        await syncNow();
        await syncNow();
        await restartDevice();

        const brief = (workouts) =>
          new Set(workouts.map(({ id, name, revision }) => ({ id, name, revision })));
        expect(unsent()).toEqual([]);
        expect(
          brief([...server.workouts.values()].filter(({ status }) => status === 'finished')),
        ).toEqual(new Set(wanted.values()));
        expect(brief(useHistory.getState())).toEqual(new Set(wanted.values()));
        expect(brief(await loadWorkouts(historyIds()))).toEqual(new Set(wanted.values()));
      },
    ),
    { numRuns: 60, seed: 20_270_106 },
  );
});
