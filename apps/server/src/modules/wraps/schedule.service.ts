import { lastClosedDay, spansAround } from '@social-gym/domain/wrap';

import type { Changes } from '../../changes';
import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { findWaitingZones, issueWraps, reconcileWraps } from './schedule.queries';

/** Short statements let requests through on the embedded database's one connection. */
const ISSUE_BATCH = 1000;
const LAST_ZONE_ON_EARTH = 'Etc/GMT+12';

/** A period that is due in every zone needs no sweep, so an import's wraps appear at once. */
export function followHistory(
  context: Context,
  trx: Db,
  { userId, localDates }: Changes['history'],
): Promise<void> {
  const closedEverywhere = lastClosedDay(context.now(), LAST_ZONE_ON_EARTH);
  return reconcileWraps(trx, userId, spansAround(localDates), closedEverywhere);
}

export async function issueDueWraps({ db, now }: Context): Promise<void> {
  for (const zone of await findWaitingZones(db)) {
    const closedDay = lastClosedDay(now(), zone.name);
    if (zone.earliestEnd > closedDay) continue;
    while ((await issueWraps(db, zone.name, closedDay, ISSUE_BATCH)) === ISSUE_BATCH);
  }
}
