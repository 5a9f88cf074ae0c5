import { DAY_MS } from '../time';

// Day 0 was a Thursday, so three more days make weeks turn on Monday.
const weekNumberOf = (date: string): number => Math.floor((Date.parse(date) / DAY_MS + 3) / 7);

/** Monday-to-Sunday weeks in a row with a workout. The present week breaks nothing until it ends. */
export function weekStreak(localDates: Iterable<string>, today: string): number {
  const trained = new Set<number>();
  for (const date of localDates) trained.add(weekNumberOf(date));
  const thisWeek = weekNumberOf(today);
  const latest = trained.has(thisWeek) ? thisWeek : thisWeek - 1;
  let streak = 0;
  while (trained.has(latest - streak)) streak++;
  return streak;
}
