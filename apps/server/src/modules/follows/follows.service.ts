import type { Page, PageQuery } from '@social-gym/domain/api';
import type { LifterCard } from '@social-gym/domain/lifter';
import { MAX_FOLLOWING, type FollowStatus } from '@social-gym/domain/social';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { readCursor, timeAndId, toPage } from '../../http/cursor';
import { ApiError, invalid, notFound } from '../../http/errors';
import type { Viewer } from '../../middlewares/authenticate';
import { toLifterCard } from '../lifters/lifter-card';
import { notifyOfActivity } from '../reactions/activity.service';
import {
  findProspect,
  findRelated,
  insertBlock,
  insertFollow,
  isContentVisible,
  lockPair,
  markAccepted,
  type Relation,
} from './follows.queries';

const statusOf = (accepted: boolean): FollowStatus => (accepted ? 'following' : 'requested');

export async function follow(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<FollowStatus> {
  if (userId === viewerId) throw invalid('userId', 'You cannot follow yourself.');
  return context.db.transaction(async (trx) => {
    await lockPair(trx, viewerId, userId);
    const prospect = await findProspect(trx, viewerId, userId);
    if (!prospect) throw notFound('lifter');
    if (prospect.accepted !== null) return statusOf(prospect.accepted);
    if (prospect.followingCount >= MAX_FOLLOWING) {
      throw new ApiError(409, 'too_many', `You can follow ${MAX_FOLLOWING} lifters.`);
    }
    await insertFollow(trx, viewerId, userId, prospect.isPublic, context.now());
    const kind = prospect.isPublic ? 'follow' : 'follow-request';
    await notifyOfActivity(trx, userId, { kind, actor: { id: viewerId }, target: null });
    return statusOf(prospect.isPublic);
  });
}

export async function acceptFollower(db: Db, viewerId: string, userId: string): Promise<void> {
  const request = await markAccepted(db, userId, viewerId);
  if (!request) throw notFound('follow request');
  if (request.wasAccepted) return;
  await notifyOfActivity(db, userId, {
    kind: 'follow-accepted',
    actor: { id: viewerId },
    target: null,
  });
}

/** Needs no sight of the lifter, so one who was just reported can be blocked too. */
export async function block(context: Context, viewerId: string, userId: string): Promise<void> {
  if (userId === viewerId) throw invalid('userId', 'You cannot block yourself.');
  await context.db.transaction(async (trx) => {
    await lockPair(trx, viewerId, userId);
    if (!(await insertBlock(trx, viewerId, userId, context.now()))) throw notFound('lifter');
  });
}

export async function requireContentVisible(
  db: Db,
  viewerId: string,
  userId: string,
): Promise<void> {
  if (!(await isContentVisible(db, viewerId, userId))) throw notFound('profile');
}

export async function listRelated(
  context: Context,
  viewer: Viewer,
  relation: Relation,
  { cursor, limit }: PageQuery,
  userId = viewer.id,
): Promise<Page<LifterCard>> {
  const before = readCursor(cursor, timeAndId);
  if (userId !== viewer.id) await requireContentVisible(context.db, viewer.id, userId);
  const rows = await findRelated(context.db, viewer.id, { relation, userId }, before, limit + 1);
  return toPage(
    rows,
    limit,
    ({ createdAt, lifter }) => [createdAt, lifter.id],
    ({ lifter }) => toLifterCard(context, viewer, lifter),
  );
}
