import type { Page, PageQuery } from '@social-gym/domain/api';
import {
  targetOfParams,
  type Comment,
  type ReactionTarget,
  type TargetParams,
} from '@social-gym/domain/reactions';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { readCursor, timeAndId, toPage } from '../../http/cursor';
import { ApiError, notFound } from '../../http/errors';
import type { Viewer } from '../../middlewares/authenticate';
import { announce } from '../../realtime/broadcast';
import type { Reportable } from '../../reportable';
import { toLifterCard } from '../lifters/lifter-card';
import { notifyOfActivity } from '../reactions/activity.service';
import { beginReaction, totalBroadcast } from '../reactions/reactions.service';
import {
  findComment,
  findComments,
  findPlace,
  findTargetOwner,
  findTexts,
  insertComment,
  removeComment,
  setHidden,
  type CommentRow,
} from './comments.queries';

function toComment(context: Context, viewer: Viewer, ownerId: string, row: CommentRow): Comment {
  return {
    ...row,
    author: toLifterCard(context, viewer, row.author),
    canDelete: viewer.id === row.userId || viewer.id === ownerId,
  };
}

function announceTotal(trx: Db, place: TargetParams): Promise<void> {
  return announce(trx, totalBroadcast, { kind: 'comments', target: targetOfParams(place) });
}

export async function listComments(
  context: Context,
  viewer: Viewer,
  target: ReactionTarget,
  { cursor, limit }: PageQuery,
): Promise<Page<Comment>> {
  const before = readCursor(cursor, timeAndId);
  const ownerId = await findTargetOwner(context.db, viewer.id, target);
  if (!ownerId) throw notFound(target.type);
  return toPage(
    await findComments(context.db, viewer.id, target, before, limit + 1),
    limit,
    (row) => [row.createdAt, row.id],
    (row) => toComment(context, viewer, ownerId, row),
  );
}

export function putComment(
  context: Context,
  viewer: Viewer,
  input: TargetParams & { id: string; text: string },
): Promise<Comment> {
  const target = targetOfParams(input);
  return context.db.transaction(async (trx) => {
    const ownerId = await beginReaction(trx, viewer.id, target);
    if (await insertComment(trx, viewer.id, input, context.now())) {
      await announceTotal(trx, input);
      await notifyOfActivity(trx, ownerId, { kind: 'comment', actor: { id: viewer.id }, target });
    }
    const row = await findComment(trx, viewer.id, input.id);
    const isSame =
      row?.userId === viewer.id &&
      row.text === input.text &&
      row.targetType === target.type &&
      row.targetId === target.id;
    if (!isSame) throw new ApiError(409, 'id_taken', 'This id belongs to another comment.', 'id');
    return toComment(context, viewer, ownerId, row);
  });
}

/** Authors can delete their words even from a post that they may no longer see. */
export function deleteComment(context: Context, viewerId: string, id: string): Promise<void> {
  return context.db.transaction(async (trx) => {
    const place = await findPlace(trx, id);
    if (!place) return;
    const mayDelete =
      place.userId === viewerId ||
      (await findTargetOwner(trx, viewerId, targetOfParams(place))) === viewerId;
    if (!mayDelete) throw notFound('comment');
    await removeComment(trx, id);
    await announceTotal(trx, place);
  });
}

export const reportableComment: Reportable = {
  type: 'comment',
  async findVisible(db, viewerId, id) {
    const comment = await findComment(db, viewerId, id);
    return comment && { ownerId: comment.userId };
  },
  preview: ({ db }, _moderator, ids) => findTexts(db, ids),
  async setVerdict(_context, trx, { id }, verdict) {
    const place = await findPlace(trx, id);
    if (!place) return;
    await setHidden(trx, id, verdict === 'hidden');
    await announceTotal(trx, place);
  },
};
