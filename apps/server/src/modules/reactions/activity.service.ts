import { activityEvent, type Activity } from '@social-gym/domain/realtime';

import type { Db } from '../../db/sql';
import { announce, type Broadcast } from '../../realtime/broadcast';
import { findVisibleLifter } from '../visibility/visible-lifter';

/** The actor's handle is read on delivery. */
type Deed = Omit<Activity, 'actor'> & { actor: { id: string; handle?: string | null } };

export const activityBroadcast: Broadcast<Deed & { recipientId: string }> = {
  name: 'activity',
  async deliver({ db, sockets }, { recipientId, actor: { id }, kind, target }) {
    if (sockets.of(recipientId).length === 0) return;
    const actor = await findVisibleLifter(db, recipientId, id);
    if (actor) sockets.send(sockets.of(recipientId), activityEvent, { kind, actor, target });
  },
};

/** Tells a lifter's devices what another did, unless they may not see each other. */
export async function notifyOfActivity(db: Db, recipientId: string, deed: Deed): Promise<void> {
  if (recipientId === deed.actor.id) return;
  await announce(db, activityBroadcast, { ...deed, actor: { id: deed.actor.id }, recipientId });
}
