import { RANKED_LIFTS, type RankedLift } from '../exercise/schema';
import type { Privacy } from '../lifter';
import { addDaysTo, DAY_MS } from '../time';

/** How long a set ranks, and how long a bodyweight stays fresh. */
export const RANKING_DAYS = 90;
export const RANKING_MS = RANKING_DAYS * DAY_MS;

export function isRankedLift(exerciseId: string): exerciseId is RankedLift {
  return (RANKED_LIFTS as readonly string[]).includes(exerciseId);
}

/** The first day on which a weigh-in is too old. */
export function bodyweightStaleOn(weighedOn: string): string {
  return addDaysTo(weighedOn, RANKING_DAYS + 1);
}

/** What keeps a lifter off every board, whatever they lift. */
export function exclusionOf(
  { privacy, bodyweightOn }: { privacy: Privacy; bodyweightOn: string | null },
  today: string,
): 'private' | 'stale_bodyweight' | null {
  if (privacy !== 'public') return 'private';
  return bodyweightOn && today < bodyweightStaleOn(bodyweightOn) ? null : 'stale_bodyweight';
}
