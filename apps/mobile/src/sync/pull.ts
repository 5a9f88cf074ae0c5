import { changesApi } from '@social-gym/domain/history';
import { create } from 'zustand';

import { call } from '@/data/api';
import { createSavedStore } from '@/data/saved-store';
import { userStorage, type UserStorage } from '@/data/user-storage';

import { confirmWeighIns } from './bodyweights';
import { confirmWorkouts } from './confirmed-workouts';
import { confirmExercises } from './exercises';
import { announceSynced } from './synced';

/** Until `isComplete`, an empty history may only mean that it has not arrived yet. */
export const usePullProgress = createSavedStore('pull', { version: 0, isComplete: false });

export const useIsPulling = create<boolean>(() => false);

let lastPull: Promise<unknown> = Promise.resolve();

async function pull(storage: UserStorage): Promise<void> {
  let hasNews = false;
  while (storage.isOpen) {
    const progress = usePullProgress.getState();
    const changes = await call(changesApi.get, { query: { since: progress.version } });
    if (!storage.isOpen) return;
    // Exercises first, since a workout's volume and bests depend on their equipment.
    await Promise.all([confirmExercises(changes.exercises), confirmWeighIns(changes.bodyweights)]);
    if (await confirmWorkouts(storage, changes.workouts, changes.deletedWorkoutIds)) hasNews = true;
    if (!storage.isOpen) return;
    // Last, so that a kill before this line only repeats the page.
    const isComplete = progress.isComplete || !changes.hasMore;
    usePullProgress.setState({ version: changes.version, isComplete });
    if (changes.hasMore) continue;
    if (hasNews) announceSynced();
    return;
  }
}

/** Brings what changed on the server since the last pull. Pulls run one after another. */
export async function pullHistory(): Promise<void> {
  const storage = userStorage();
  const done = lastPull.then(() => {
    useIsPulling.setState(true);
    return pull(storage).finally(() => useIsPulling.setState(false));
  });
  lastPull = done.catch(() => {});
  await done;
}
