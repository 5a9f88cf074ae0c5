import { workoutApi } from '@social-gym/domain/history';
import { byFinish } from '@social-gym/domain/workout';

import { call } from '@/data/api';
import { unlessNotFound } from '@/data/api-failure';
import { userStorage } from '@/data/user-storage';

import { confirmWorkouts, useConfirmedWorkouts, workoutKey } from './confirmed-workouts';
import { defineWrite, enqueue, isItemOf, itemsAbout } from './outbox';
import { announceSynced } from './synced';
import { unsentOf, withUnsent } from './with-unsent';
import { summarise, type OwnWorkout, type WorkoutSummary } from './workout-summary';

export type { OwnWorkout, WorkoutSummary };

/** `workout.revision` is the one that the change started from. */
export interface WorkoutChange {
  workout: OwnWorkout;
  isDeletion: boolean;
}

export const workoutSubject = (id: string): string => `workout/${id}`;

export const workoutWrite = defineWrite<WorkoutChange>({
  kind: 'workout',
  describe: ({ workout, isDeletion }) =>
    `${isDeletion ? 'Deletion of ' : ''}${workout.name || 'Workout'}`,
  dateOf: ({ workout }) => workout.localDate,
  async send({ workout: { id, ...body }, isDeletion }, storage) {
    const params = { id };
    const saved = await (isDeletion
      ? call(workoutApi.delete, { params, query: { revision: body.revision } }).catch(
          unlessNotFound,
        )
      : call(workoutApi.put, { params, body }));
    if (saved?.status === 'finished') await confirmWorkouts(storage, [saved], []);
    else await confirmWorkouts(storage, [], [id]);
    announceSynced();
  },
});

/** Each applied write adds one to the revision, so a change can build on one that is unsent. */
const onceApplied = ({ workout }: WorkoutChange): OwnWorkout => ({
  ...workout,
  revision: workout.revision + 1,
});

/** Every finished workout, sent or not, newest first. */
export const useHistory = withUnsent(useConfirmedWorkouts, workoutWrite, (confirmed, unsent) => {
  const byId = new Map(confirmed.byId);
  for (const change of unsent) {
    if (change.isDeletion) byId.delete(change.workout.id);
    else byId.set(change.workout.id, summarise(onceApplied(change)));
  }
  return [...byId.values()].sort((a, b) => byFinish(b, a));
});

/** The workouts with their sets, in the order asked for. Deleted ones are left out. */
export async function loadWorkouts(ids: string[]): Promise<OwnWorkout[]> {
  const unsent = new Map(unsentOf(workoutWrite).map((change) => [change.workout.id, change]));
  const stored = await userStorage().getMany<OwnWorkout>(ids.map(workoutKey));
  return ids.flatMap((id, index) => {
    const change = unsent.get(id);
    if (!change) return stored[index] ?? [];
    return change.isDeletion ? [] : onceApplied(change);
  });
}

function queueChange({ workout, isDeletion }: WorkoutChange): Promise<void> {
  const subject = workoutSubject(workout.id);
  const earlier = itemsAbout(subject).filter((item) => isItemOf(workoutWrite, item));
  // A parked change was never applied, so the one that replaces it starts from where it did.
  const { revision } = earlier.find(({ refusal }) => refusal)?.payload.workout ?? workout;
  return enqueue(workoutWrite, subject, { workout: { ...workout, revision }, isDeletion });
}

/**
 * Saves and queues a workout in one write, and rejects if the device could not store it. Pass the
 * revision that the workout was loaded with, or 0 for a new one.
 */
export function saveWorkout(workout: OwnWorkout): Promise<void> {
  return queueChange({ workout, isDeletion: false });
}

export function deleteWorkout(workout: OwnWorkout): Promise<void> {
  return queueChange({ workout, isDeletion: true });
}

export async function setWorkoutShared(id: string, shared: boolean): Promise<void> {
  const [workout] = await loadWorkouts([id]);
  if (workout && workout.shared !== shared) await saveWorkout({ ...workout, shared });
}
