import type { Exercise } from '@social-gym/domain/exercise';
import { changesApi, workoutApi } from '@social-gym/domain/history';
import { byFinish } from '@social-gym/domain/workout';

import { call } from '@/data/api';
import { isRefusal } from '@/data/api-failure';
import { userStorage, type UserStorage } from '@/data/user-storage';

import { bodyweightWrite, useConfirmedWeighIns } from './bodyweights';
import { deletedAmong, useConfirmedWorkouts, workoutKey } from './confirmed-workouts';
import { exerciseWrite, useConfirmedExercises } from './exercises';
import { workoutWrite, type OwnWorkout } from './history';
import { retryParked } from './outbox';
import { pullHistory, usePullProgress } from './pull';
import { announceSynced } from './synced';
import { pullTemplates } from './templates';

/*
 * After a backup was restored, the server lacks what was saved since. A pull still brings all that
 * this device has not seen, so wherever the two differ after one, the device has the later copy.
 */
interface ServerCopy {
  revisions: Map<string, number>;
  exercises: Map<string, Exercise>;
  weights: Map<string, number | null>;
}

async function readServerCopy(): Promise<ServerCopy> {
  const copy: ServerCopy = { revisions: new Map(), exercises: new Map(), weights: new Map() };
  for (let since = 0, hasMore = true; hasMore;) {
    const page = await call(changesApi.get, { query: { since } });
    for (const { id, revision } of page.workouts) copy.revisions.set(id, revision);
    for (const exercise of page.exercises) copy.exercises.set(exercise.id, exercise);
    for (const { date, weightKg } of page.bodyweights) copy.weights.set(date, weightKg);
    ({ version: since, hasMore } = page);
  }
  return copy;
}

type Repair = () => Promise<unknown>;

function exerciseRepairs(storage: UserStorage, { exercises }: ServerCopy): Repair[] {
  const fields = ['name', 'muscleGroup', 'equipment', 'archived'] as const;
  return Object.values(useConfirmedExercises.getState())
    .filter((mine) => fields.some((field) => mine[field] !== exercises.get(mine.id)?.[field]))
    .map(
      ({ id }) =>
        () =>
          exerciseWrite.send(useConfirmedExercises.getState()[id]!, storage),
    );
}

function weighInRepairs(storage: UserStorage, { weights }: ServerCopy): Repair[] {
  const weightOn = (date: string): number | null => useConfirmedWeighIns.getState()[date] ?? null;
  return Object.keys(useConfirmedWeighIns.getState())
    .filter((date) => weightOn(date) !== (weights.get(date) ?? null))
    .map((date) => () => bodyweightWrite.send({ date, weightKg: weightOn(date) }, storage));
}

async function workoutRepairs(storage: UserStorage, { revisions }: ServerCopy): Promise<Repair[]> {
  const revived = await deletedAmong(storage, [...revisions.keys()]);
  const lost = [...useConfirmedWorkouts.getState().byId.values()].filter(
    ({ id, revision }) => revision > (revisions.get(id) ?? 0),
  );
  // Oldest first, so that the server never has to work later records out again.
  lost.sort(byFinish);
  const resend = async (id: string): Promise<void> => {
    const mine = await storage.get<OwnWorkout>(workoutKey(id));
    if (!mine || !storage.isOpen) return;
    // As the write that made it, so that it gets its own revision back.
    const workout = { ...mine, revision: mine.revision - 1 };
    await workoutWrite.send({ workout, isDeletion: false }, storage);
  };
  return [
    ...[...revived].map((id) => () => call(workoutApi.delete, { params: { id }, query: {} })),
    ...lost.map(
      ({ id }) =>
        () =>
          resend(id),
    ),
  ];
}

/** Another device got there first, or the lifter has changed or deleted the thing since. */
function unlessSettled(error: unknown): void {
  if (!isRefusal(error) || error.status === 401 || error.status === 403) throw error;
}

async function putBack(storage: UserStorage, lossSeenAt: number): Promise<void> {
  // In this order, what another device changes meanwhile is never taken for a loss and undone.
  const copy = await readServerCopy();
  await pullHistory();
  const repairs = [
    ...exerciseRepairs(storage, copy),
    ...weighInRepairs(storage, copy),
    ...(await workoutRepairs(storage, copy)),
  ];
  for (const repair of repairs) if (storage.isOpen) await repair().catch(unlessSettled);
  if (!storage.isOpen) return;

  // These may have been refused for want of a custom exercise.
  await Promise.all([
    pullTemplates(),
    retryParked(({ refusal }) => refusal?.code === 'invalid_input'),
  ]);
  announceSynced();
  if (storage.isOpen && usePullProgress.getState().lossSeenAt === lossSeenAt) {
    usePullProgress.setState({ lossSeenAt: null });
  }
}

let running: Promise<void> | undefined;

/** Gives the server what it has lost, if a pull has seen a loss. One that is cut short starts again. */
export async function putBackLosses(): Promise<void> {
  const { lossSeenAt } = usePullProgress.getState();
  if (lossSeenAt === null) return;
  running ??= putBack(userStorage(), lossSeenAt).finally(() => (running = undefined));
  await running;
}
