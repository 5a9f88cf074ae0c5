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

const deletionKey = (id: string): string => `deleted-workout/${id}`;

export const useConfirmedWorkouts = create<{ byId: Map<string, WorkoutSummary> }>(() => ({
  byId: new Map(),
}));

let lastUpdate: Promise<unknown> = Promise.resolve();

export async function openHistory(storage: UserStorage | null): Promise<void> {
  const keys = Array.from({ length: SHARDS }, (_, shard) => shardKey(shard));
  const shards = (await storage?.getMany<WorkoutSummary[]>(keys)) ?? [];
  const byId = new Map<string, WorkoutSummary>();
  for (const shard of shards) for (const summary of shard ?? []) byId.set(summary.id, summary);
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

/** Neither a reply that was overtaken nor a server's older backup may bring these back. */
export async function deletedAmong(storage: UserStorage, ids: string[]): Promise<Set<string>> {
  const { byId } = useConfirmedWorkouts.getState();
  const absent = ids.filter((id) => !byId.has(id));
  const marks = await storage.getMany<true>(absent.map(deletionKey));
  return new Set(absent.filter((_id, index) => marks[index]));
}

async function update(
  storage: UserStorage,
  workouts: Workout[],
  removedIds: string[],
): Promise<boolean> {
  if (removedIds.length > 0) await storage.setMany(removedIds.map((id) => [deletionKey(id), true]));
  const deletedIds = await deletedAmong(
    storage,
    workouts.map(({ id }) => id),
  );
  const byId = new Map(useConfirmedWorkouts.getState().byId);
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
