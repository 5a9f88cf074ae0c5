import { createHash } from 'node:crypto';

import { refusalFor } from '@social-gym/domain/access';
import type { Page, PageQuery } from '@social-gym/domain/api';
import type { HistoryChanges, Workout } from '@social-gym/domain/history';
import { HOUR_MS, localDateOf, notAheadOf } from '@social-gym/domain/time';
import type { LoggedWorkout, WorkoutInput } from '@social-gym/domain/workout';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { readCursor, timeAndId, toPage } from '../../http/cursor';
import { ApiError, notFound } from '../../http/errors';
import { refused, requireAccess, type Viewer } from '../../middlewares/authenticate';
import { wasEntitledAt } from '../subscription/subscription.service';
import { deletionOf, writeHistory } from './history.service';
import { toWorkout } from './workout-view';
import {
  findChangedWorkouts,
  findHistory,
  findHistoryVersion,
  findStoredWorkouts,
  findVisibleWorkout,
  lockHistory,
  type StoredWorkout,
} from './workouts.queries';

const CHANGES_PER_PAGE = 100;

async function lockAndFind(
  trx: Db,
  viewer: Viewer,
  id: string,
): Promise<StoredWorkout | undefined> {
  await lockHistory(trx, viewer.id);
  const [stored] = await findStoredWorkouts(trx, [id]);
  if (stored && stored.userId !== viewer.id) throw notFound('workout');
  return stored;
}

/** A device is ahead only after a backup was restored, and then it has the later copy. */
function requireRevision(stored: StoredWorkout | undefined, revision: number | undefined): void {
  if (!stored || revision === undefined || revision >= stored.revision) return;
  throw new ApiError(409, 'stale_revision', 'This workout was changed on another device.');
}

function fingerprintOf(input: WorkoutInput): string {
  return createHash('sha256').update(JSON.stringify(input)).digest('base64url').slice(0, 16);
}

/** A write with no revision replaces unconditionally, so only its repeat in a row is a replay. */
function isReplay(
  { appliedWrites, deleted }: StoredWorkout,
  input: WorkoutInput,
  fingerprint: string,
): boolean {
  const isUnconditional = input.revision === undefined && !deleted;
  return isUnconditional
    ? appliedWrites.at(-1) === fingerprint
    : appliedWrites.includes(fingerprint);
}

function asReceived(id: string, input: WorkoutInput, timeZone: string, now: Date): LoggedWorkout {
  const { revision: _revision, localDate, ...content } = input;
  const finishedAt = notAheadOf(input.finishedAt, now);
  const startedAt = input.startedAt < finishedAt ? input.startedAt : finishedAt;
  // Zones run from 12 hours behind UTC to 14 ahead, so any other date comes from a wrong clock.
  const dateAt = (offsetHours: number): string =>
    new Date(Date.parse(startedAt) + offsetHours * HOUR_MS).toISOString().slice(0, 10);
  const isPlausible =
    localDate !== undefined && localDate >= dateAt(-12) && localDate <= dateAt(14);
  const date = isPlausible ? localDate : localDateOf(startedAt, timeZone);
  return { ...content, id, startedAt, finishedAt, localDate: date };
}

export async function saveWorkout(
  context: Context,
  viewer: Viewer,
  id: string,
  input: WorkoutInput,
): Promise<Workout> {
  const workout = asReceived(id, input, viewer.timeZone, context.now());
  const fingerprint = fingerprintOf(input);
  const isLapsed = refusalFor('subscriber', viewer, context.now()) !== null;

  const row = await context.db.transaction(async (trx) => {
    const previous = await lockAndFind(trx, viewer, id);
    if (previous && isReplay(previous, input, fingerprint)) return previous;
    if (isLapsed && !(await wasEntitledAt(trx, viewer.id, workout.startedAt))) {
      throw refused('subscription_expired');
    }
    if (previous?.deleted) {
      throw new ApiError(409, 'workout_deleted', 'This workout was deleted on another device.');
    }
    requireRevision(previous, input.revision);
    const [written] = await writeHistory(context, trx, viewer.id, [
      { workout, previous, fingerprint, startedFrom: input.revision },
    ]);
    return written!;
  });
  return toWorkout(row, viewer.id);
}

export async function deleteWorkout(
  context: Context,
  viewer: Viewer,
  id: string,
  revision?: number,
): Promise<void> {
  await context.db.transaction(async (trx) => {
    const stored = await lockAndFind(trx, viewer, id);
    if (!stored) throw notFound('workout');
    if (stored.deleted) return;
    requireRevision(stored, revision);
    await writeHistory(context, trx, viewer.id, [deletionOf(stored)]);
  });
}

export async function getWorkout(context: Context, viewer: Viewer, id: string): Promise<Workout> {
  const row = await findVisibleWorkout(context.db, viewer.id, id);
  if (!row) throw notFound('workout');
  if (row.userId !== viewer.id) requireAccess(context, viewer, 'subscriber');
  return toWorkout(row, viewer.id);
}

/** A lifter's own history, newest first. */
export async function listWorkouts(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Workout>> {
  const rows = await findHistory(db, userId, readCursor(cursor, timeAndId), limit + 1);
  return toPage(
    rows,
    limit,
    (row) => [row.finishedAt, row.id],
    (row) => toWorkout(row, userId),
  );
}

/** The next page of changed workouts, and the span of versions that it covers. */
export async function workoutChanges(
  db: Db,
  userId: string,
  askedSince: number,
): Promise<Omit<HistoryChanges, 'exercises' | 'bodyweights' | 'wasRestored'> & { since: number }> {
  // Read first: whatever commits after this gets a higher version and comes with the next pull.
  const upTo = await findHistoryVersion(db, userId);
  // A device is ahead of the server only after a backup was restored.
  const since = askedSince > upTo ? 0 : askedSince;
  const rows = await findChangedWorkouts(db, userId, { since, upTo, limit: CHANGES_PER_PAGE });
  const hasMore = rows.length === CHANGES_PER_PAGE;
  return {
    workouts: rows.filter(({ deleted }) => !deleted).map((row) => toWorkout(row, userId)),
    deletedWorkoutIds: rows.filter(({ deleted }) => deleted).map(({ id }) => id),
    since,
    version: hasMore ? rows.at(-1)!.version : upTo,
    hasMore,
  };
}
