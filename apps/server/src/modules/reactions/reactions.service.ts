import {
  cheerEvent,
  commentCountEvent,
  paramsOfTarget,
  topicOf,
  type ReactionTarget,
} from '@social-gym/domain/reactions';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { notFound } from '../../http/errors';
import { announce, type Broadcast } from '../../realtime/broadcast';
import { notifyOfActivity } from './activity.service';
import type { ReactionKind } from './reaction-sql';
import { findReactions, insertCheer, lockAndFindOwner, setWithdrawn } from './reactions.queries';

/** The totals are read on delivery, so the last event that a watcher gets is never behind. */
export const totalBroadcast: Broadcast<{ kind: ReactionKind; target: ReactionTarget }> = {
  name: 'reaction-total',
  async deliver({ db, sockets }, { kind, target }) {
    const watchers = sockets.watching(topicOf(target));
    if (watchers.length === 0) return;
    const rows = await findReactions(
      db,
      [...new Set(watchers.map(({ userId }) => userId))],
      [target],
    );
    const byViewer = new Map(rows.map((row) => [row.viewerId, row]));
    const params = paramsOfTarget(target);

    for (const watcher of watchers) {
      const seen = byViewer.get(watcher.userId);
      if (!seen) continue;
      const { cheerCount, commentCount, cheered } = seen;
      if (kind === 'cheers') {
        sockets.send([watcher], cheerEvent, { ...params, count: cheerCount, cheered });
      } else sockets.send([watcher], commentCountEvent, { ...params, count: commentCount });
    }
  },
};

/** The first step of a transaction that adds a reaction. It gives the id of the target's owner. */
export async function beginReaction(
  trx: Db,
  userId: string,
  target: ReactionTarget,
): Promise<string> {
  const ownerId = await lockAndFindOwner(trx, userId, target);
  if (!ownerId) throw notFound(target.type);
  return ownerId;
}

/** Gives the target's total afterwards. */
export function setCheer(
  context: Context,
  userId: string,
  target: ReactionTarget,
  cheered: boolean,
): Promise<number> {
  return context.db.transaction(async (trx) => {
    const ownerId = await beginReaction(trx, userId, target);
    const isFirst = cheered && (await insertCheer(trx, userId, target, context.now()));
    if (isFirst || (await setWithdrawn(trx, userId, target, !cheered))) {
      await announce(trx, totalBroadcast, { kind: 'cheers', target });
    }
    if (isFirst)
      await notifyOfActivity(trx, ownerId, { kind: 'cheer', actor: { id: userId }, target });
    const [totals] = await findReactions(trx, [userId], [target]);
    if (!totals) throw notFound(target.type);
    return totals.cheerCount;
  });
}
