import type { WeighIn } from '@social-gym/domain/history';
import { addDaysTo, localDateOf } from '@social-gym/domain/time';

import { react } from '../../changes';
import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { invalid } from '../../http/errors';
import type { Viewer } from '../../middlewares/authenticate';
import { copyLatestToProfile, findWeighIns, upsertWeighIns } from './bodyweight.queries';

/** Inside the caller's transaction, which then announces the `lifter` change. */
export async function writeBodyweights(
  trx: Db,
  userId: string,
  weighIns: WeighIn[],
): Promise<void> {
  if (weighIns.length === 0) return;
  await upsertWeighIns(trx, userId, weighIns);
  await copyLatestToProfile(trx, userId);
}

export async function logBodyweight(
  context: Context,
  viewer: Viewer,
  weighIn: WeighIn,
): Promise<void> {
  // A lifter who has travelled east can be a day ahead of the profile's zone.
  if (weighIn.date > addDaysTo(localDateOf(context.now(), viewer.timeZone), 1)) {
    throw invalid('date', 'A bodyweight cannot be logged for a day to come.');
  }
  await context.db.transaction(async (trx) => {
    await writeBodyweights(trx, viewer.id, [weighIn]);
    await react(context, trx, 'lifter', { userId: viewer.id });
  });
}

/** Oldest first, removed days included. */
export function weighInsOf(
  db: Db,
  userId: string,
  sinceVersion = 0,
  upToVersion = Number.MAX_SAFE_INTEGER,
): Promise<WeighIn[]> {
  return findWeighIns(db, userId, sinceVersion, upToVersion);
}
