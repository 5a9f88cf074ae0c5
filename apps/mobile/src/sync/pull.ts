import { changesApi } from '@social-gym/domain/history';

import { call } from '@/data/api';
import { createSavedStore } from '@/data/saved-store';
import { userStorage, type UserStorage } from '@/data/user-storage';

import { confirmWeighIns } from './bodyweights';
import { confirmWorkouts, deletedAmong } from './confirmed-workouts';
import { confirmExercises } from './exercises';
import { announceSynced } from './synced';

interface PullProgress {
  version: number;
  /** Until then, an empty history may only mean that it has not arrived yet. */
  isComplete: boolean;
  /** The version at which the server was last seen to be behind this device, until that is mended. */
  lossSeenAt: number | null;
}

export const usePullProgress = createSavedStore<PullProgress>('pull', {
  version: 0,
  isComplete: false,
  lossSeenAt: null,
});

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
    const revived = await deletedAmong(
      storage,
      changes.workouts.map(({ id }) => id),
    );
    if (!storage.isOpen) return;
    if ((changes.wasRestored && progress.isComplete) || revived.size > 0) {
      usePullProgress.setState({ lossSeenAt: changes.version });
    }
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
  const done = lastPull.then(() => pull(storage));
  lastPull = done.catch(() => {});
  await done;
}
