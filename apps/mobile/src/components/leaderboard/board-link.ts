import { classOf, type BoardChoice, type BoardFilters } from '@social-gym/domain/leaderboard';
import type { Me } from '@social-gym/domain/lifter';
import { localDateOf } from '@social-gym/domain/time';
import { router } from 'expo-router';

/** Null while the lifter has no bodyweight. */
export function ownClass({ birthDate, gender, bodyweightKg, timeZone }: Me): BoardFilters | null {
  if (!birthDate || !gender || bodyweightKg === null) return null;
  return classOf({ birthDate, gender, bodyweightKg }, localDateOf(Date.now(), timeZone));
}

/** Names every part, since a part that is left out would keep its value from the last address. */
export function paramsOf({
  lift,
  ageBand,
  gender,
  weightClass,
  scope,
}: BoardChoice): Record<keyof BoardChoice, string | undefined> {
  return { lift, ageBand, gender, weightClass, scope };
}

export function openBoard(choice: BoardChoice): void {
  const board = { pathname: '/leaderboard', params: paramsOf(choice) } as const;
  if (router.canDismiss()) router.dismissTo(board);
  else router.navigate(board);
}
