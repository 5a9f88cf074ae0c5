import { newId } from '@/services/ids';

import { useConfirmedWorkouts } from './confirmed-workouts';
import { saveWorkout, workoutWrite } from './history';
import { discardItems, enqueue, isItemOf, itemsAbout, type OutboxItem } from './outbox';
import { pullHistory } from './pull';

/** Whether an item is parked because another device changed or deleted its workout. */
export function isConflict({ refusal }: OutboxItem): boolean {
  return refusal?.code === 'stale_revision' || refusal?.code === 'workout_deleted';
}

/** Settles a conflict in favour of this device. A deleted id stays deleted, so it takes a new one. */
export async function keepThisVersion(subject: string): Promise<void> {
  await pullHistory();
  const mine = itemsAbout(subject)
    .filter((item) => isItemOf(workoutWrite, item))
    .at(-1)?.payload;
  if (!mine) return;
  const theirs = useConfirmedWorkouts.getState().byId.get(mine.workout.id);
  if (theirs) {
    const workout = { ...mine.workout, revision: theirs.revision };
    return enqueue(workoutWrite, subject, { ...mine, workout });
  }
  if (!mine.isDeletion) await saveWorkout({ ...mine.workout, id: newId(), revision: 0 });
  await discardItems(subject);
}

export async function keepOtherVersion(subject: string): Promise<void> {
  await pullHistory();
  await discardItems(subject);
}
