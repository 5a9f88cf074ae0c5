import type { Page, PageQuery } from '@social-gym/domain/api';
import type { SharedWorkout } from '@social-gym/domain/social';

import type { Context } from '../../context';
import { readCursor, timeAndId, toPage } from '../../http/cursor';
import { notFound } from '../../http/errors';
import type { Viewer } from '../../middlewares/authenticate';
import { requireContentVisible } from '../follows/follows.service';
import { toLifterCard } from '../lifters/lifter-card';
import { toWorkout } from '../workouts/workout-view';
import { findFeed, findSharedBy, findSharedWorkout, type SharedWorkoutRow } from './feed.queries';

function toSharedWorkout(context: Context, viewer: Viewer, row: SharedWorkoutRow): SharedWorkout {
  return {
    ...row,
    ...toWorkout(row, viewer.id),
    author: toLifterCard(context, viewer, row.author),
  };
}

/** The workouts that one lifter shared, or with no `userId` those of all whom the viewer follows. */
export async function listShared(
  context: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
  userId?: string,
): Promise<Page<SharedWorkout>> {
  const slice = { before: readCursor(cursor, timeAndId), limit: limit + 1 };
  if (userId) await requireContentVisible(context.db, viewer.id, userId);
  const rows = await (userId
    ? findSharedBy(context.db, viewer.id, userId, slice)
    : findFeed(context.db, viewer.id, slice));
  return toPage(
    rows,
    limit,
    (row) => [row.firstSharedAt, row.id],
    (row) => toSharedWorkout(context, viewer, row),
  );
}

export async function getSharedWorkout(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<SharedWorkout> {
  const row = await findSharedWorkout(context.db, viewer.id, id);
  if (!row) throw notFound('workout');
  return toSharedWorkout(context, viewer, row);
}
