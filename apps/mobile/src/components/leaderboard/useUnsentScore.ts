import type { RankedLift } from '@social-gym/domain/exercise';
import { RANKING_DAYS } from '@social-gym/domain/leaderboard';
import { daysBetween } from '@social-gym/domain/time';

import { today } from '@/components/common/dates';
import { workoutWrite } from '@/sync/history';
import { isItemOf, useOutbox } from '@/sync/outbox';
import { summarise } from '@/sync/workout-summary';

/** The best e1RM in kg that waits on this device to be uploaded, or 0. */
export function useUnsentScore(lift: RankedLift): number {
  const scores = useOutbox(({ items }) => items)
    .filter((item) => isItemOf(workoutWrite, item))
    .map(({ payload }) => payload)
    .filter(({ isDeletion }) => !isDeletion)
    .filter(({ workout }) => daysBetween(workout.localDate, today()) <= RANKING_DAYS)
    .flatMap(({ workout }) => summarise(workout).bests)
    .map(({ exerciseId, e1rm }) => (exerciseId === lift ? (e1rm?.tenths ?? 0) : 0));
  return Math.max(0, ...scores) / 10;
}
