import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { newDraft, setsOf, typeWeight } from '@social-gym/domain/draft';

import { vault } from '@/services/vault';
import { useActiveWorkout } from '@/store/active-workout';
import { rememberRest, settingsOf } from '@/store/exercise-settings';
import { prepareExercises } from '@/store/last-time';
import { startApp, stopApp, useSession } from '@/store/session';
import { saveBodyweight, useBodyweights } from '@/sync/bodyweights';
import { exerciseOf, saveCustomExercise } from '@/sync/exercises';
import { loadWorkouts, saveWorkout } from '@/sync/history';
import { syncNow } from '@/sync/lifecycle';
import { useOutbox } from '@/sync/outbox';
import { newDevice, workoutOf } from '@/testing/device';
import { FakeServer } from '@/testing/fake-server';

const releases = join(__dirname, '../../../../fixtures/releases');

// Set by tools/freeze-release.ts.
const freezeTo = process.env.FREEZE_DEVICE_TO;
if (freezeTo) {
  test('freezes a device with sent, unsent and unfinished work', async () => {
    const server = await newDevice();
    await saveWorkout(workoutOf({ 'bench-press': '80x5 80x4' }, { id: 'sent-workout' }));
    await syncNow();

    server.fateOf = () => 'unreachable';
    await saveCustomExercise({
      id: 'custom-exercise',
      name: 'Log press',
      muscleGroup: 'shoulders',
      equipment: 'other',
      archived: false,
    });
    await saveWorkout(workoutOf({ 'custom-exercise': '60x5' }, { id: 'unsent-workout' }));
    await saveBodyweight('2026-02-03', 81.5);
    rememberRest('bench-press', 150);
    const addBench = await prepareExercises([{ exerciseId: 'bench-press' }], 'last-time');
    const draft = addBench(newDraft('active-workout', Date.now()));
    useActiveWorkout.setState({
      draft: typeWeight(draft, draft.entries[0].sets[0].id, '82,5', 'kg'),
    });
    await stopApp();

    const storage = Object.fromEntries(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
    writeFileSync(freezeTo, `${JSON.stringify({ vault: await vault.read(), storage }, null, 2)}\n`);
    // The sign-out after each test stops the timers of a running app only.
    await startApp();
  });
}

test.each(readdirSync(releases))('a device last used by release %s opens', async (release) => {
  const dump = JSON.parse(readFileSync(join(releases, release, 'device.json'), 'utf8'));
  const server = new FakeServer();
  server.fateOf = () => 'unreachable';
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(dump.storage));
  await vault.write(dump.vault);
  await startApp();

  expect(useSession.getState().phase).toBe('signedIn');
  expect(await loadWorkouts(['sent-workout', 'unsent-workout'])).toMatchObject([
    { exercises: [{ exerciseId: 'bench-press', sets: [{ reps: 5 }, { reps: 4 }] }] },
    { exercises: [{ exerciseId: 'custom-exercise', sets: [{ weightKg: 60 }] }] },
  ]);
  expect(setsOf(useActiveWorkout.getState().draft.entries)[0]).toMatchObject({
    weightKg: 82.5,
    reps: 5,
  });
  expect(exerciseOf('custom-exercise').name).toBe('Log press');
  expect(settingsOf('bench-press').restSec).toBe(150);
  expect(JSON.stringify(useBodyweights.getState())).toContain('81.5');

  await syncNow();
  server.fateOf = () => 'delivered';
  await syncNow();
  expect(useOutbox.getState().items).toEqual([]);
  expect([[...server.workouts.keys()], server.bodyweights.size]).toEqual([['unsent-workout'], 1]);
});
