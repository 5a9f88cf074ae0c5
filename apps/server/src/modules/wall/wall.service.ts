import type { Page, ParsedRequestOf } from '@social-gym/domain/api';
import { SET_MISSING, type Post, type wallApi } from '@social-gym/domain/wall';

import type { Context } from '../../context';
import { readCursor, timeAndId, toPage } from '../../http/cursor';
import { ApiError, notFound } from '../../http/errors';
import type { Viewer } from '../../middlewares/authenticate';
import { claimMedia, releaseMedia, wakeMediaJobs } from '../media/media.service';
import { lockHistory } from '../workouts/history.service';
import { toPost } from './post-view';
import { findVisibleLifter } from '../visibility/visible-lifter';
import {
  findPost,
  findPosts,
  findStoredPost,
  isOwnDoneSet,
  markDeleted,
  upsertPost,
  type StoredPost,
} from './wall.queries';

type PostInput = ParsedRequestOf<typeof wallApi.put>['body'];

export async function listPosts(
  context: Context,
  viewer: Viewer,
  { cursor, limit, ...filter }: ParsedRequestOf<typeof wallApi.list>['query'],
): Promise<Page<Post>> {
  if (filter.userId && !(await findVisibleLifter(context.db, viewer.id, filter.userId))) {
    throw notFound('lifter');
  }
  const before = readCursor(cursor, timeAndId);
  const rows = await findPosts(context.db, viewer.id, { ...filter, before, limit: limit + 1 });
  return toPage(
    rows,
    limit,
    ({ createdAt, id }) => [createdAt, id],
    (row) => toPost(context, viewer, row),
  );
}

export async function getPost(context: Context, viewer: Viewer, id: string): Promise<Post> {
  const row = await findPost(context.db, viewer.id, id);
  if (!row) throw notFound('post');
  return toPost(context, viewer, row);
}

function requireEditable(stored: StoredPost, userId: string, input: PostInput): void {
  if (stored.userId !== userId) throw notFound('post');
  if (stored.deleted) throw new ApiError(409, 'post_deleted', 'This post has been deleted.');
  // What was cheered or reported must stay what it was.
  if (stored.mediaId !== input.mediaId) {
    const message = 'A post keeps its photo or video. Make a new post for another.';
    throw new ApiError(409, 'post_media_fixed', message, 'mediaId');
  }
}

export async function savePost(
  context: Context,
  viewer: Viewer,
  id: string,
  input: PostInput,
): Promise<Post> {
  const userId = viewer.id;
  await context.db.transaction(async (trx) => {
    // Keeps the tagged workout, and the lifter's other writes to posts, still until the commit.
    await lockHistory(trx, userId);
    const stored = await findStoredPost(trx, id);
    if (stored) requireEditable(stored, userId, input);
    const isVideo = (await claimMedia(trx, userId, input.mediaId)) === 'video';
    if (input.tag && !(await isOwnDoneSet(trx, userId, input.tag))) {
      throw new ApiError(404, SET_MISSING, 'The tagged set is not one of your done sets.', 'tag');
    }
    const isWritten = await upsertPost(trx, { ...input, id, userId, isVideo }, context.now());
    if (!isWritten) throw notFound('post');
  });
  await wakeMediaJobs(context);
  return getPost(context, viewer, id);
}

export async function deletePost(context: Context, userId: string, id: string): Promise<void> {
  await context.db.transaction(async (trx) => {
    await lockHistory(trx, userId);
    const stored = await findStoredPost(trx, id);
    if (stored?.userId !== userId) throw notFound('post');
    if (stored.deleted) return;
    await markDeleted(trx, id);
    await releaseMedia(context, trx, stored.mediaId);
  });
  await wakeMediaJobs(context);
}
