import type { Workout } from '@social-gym/domain/history';
import { create } from 'zustand';

import type { UserStorage } from '@/data/user-storage';

import { summarise, type OwnWorkout, type WorkoutSummary } from './workout-summary';

/*
 * The workouts that the server has confirmed: one key each, read on demand, and an index of their
 * summaries that is read at start. The index is split by id, so that a save rewrites a small part
 * of it and no key nears Android's 2 MB.
 */
const SHARDS = 32;
const shardOf = (id: string): number => (id.charCodeAt(0) + id.charCodeAt(id.length - 1)) % SHARDS;
const shardKey = (shard: number): string => `history-index/${shard}`;
export const workoutKey = (id: string): string => `workout/${id}`;

export const useConfirmedWorkouts = create<{ byId: Map<string, WorkoutSummary> }>(() => ({
  byId: new Map(),
}));

/** A reply that was overtaken by news of a deletion must not bring the workout back. */
const deletedIds = new Set<string>();
let lastUpdate: Promise<unknown> = Promise.resolve();

export async function openHistory(storage: UserStorage | null): Promise<void> {
  const keys = Array.from({ length: SHARDS }, (_, shard) => shardKey(shard));
  const shards = (await storage?.getMany<WorkoutSummary[]>(keys)) ?? [];
  const byId = new Map<string, WorkoutSummary>();
  for (const shard of shards) for (const summary of shard ?? []) byId.set(summary.id, summary);
  deletedIds.clear();
  useConfirmedWorkouts.setState({ byId });
}

/** Leaves out what the server derived, since the device derives its own. */
function asOwn({
  userId: _userId,
  status: _status,
  volumeKg: _volumeKg,
  ...workout
}: Workout): OwnWorkout {
  const exercises = workout.exercises.map(({ name: _name, equipment: _equipment, ...entry }) => ({
    ...entry,
    sets: entry.sets.map(({ isPR: _isPR, ...set }) => set),
  }));
  return { ...workout, exercises };
}

async function update(
  storage: UserStorage,
  workouts: Workout[],
  removedIds: string[],
): Promise<boolean> {
  const byId = new Map(useConfirmedWorkouts.getState().byId);
  removedIds.forEach((id) => deletedIds.add(id));
  const removed = removedIds.filter((id) => byId.delete(id));
  const newer = workouts
    .filter(({ id, revision }) => !deletedIds.has(id) && revision > (byId.get(id)?.revision ?? 0))
    .map(asOwn);
  newer.forEach((workout) => byId.set(workout.id, summarise(workout)));

  const changedIds = [...newer.map(({ id }) => id), ...removed];
  if (changedIds.length === 0) return false;
  const shards = new Map(changedIds.map((id) => [shardOf(id), [] as WorkoutSummary[]]));
  for (const summary of byId.values()) shards.get(shardOf(summary.id))?.push(summary);

  // In this order the index never names a workout that is not there, wherever a kill falls.
  await storage.setMany(newer.map((workout) => [workoutKey(workout.id), workout]));
  await storage.setMany([...shards].map(([shard, summaries]) => [shardKey(shard), summaries]));
  if (storage.isOpen) useConfirmedWorkouts.setState({ byId });
  await storage.remove(removed.map(workoutKey));
  return true;
}

/** Stores what the server said, and resolves to whether any of it was news. */
export function confirmWorkouts(
  storage: UserStorage,
  workouts: Workout[],
  removedIds: string[],
): Promise<boolean> {
  const done = lastUpdate.then(() => update(storage, workouts, removedIds));
  lastUpdate = done.catch(() => {});
  return done;
}
