import { weightTenths } from '@social-gym/domain/record';
import type { EntryOf, Lift, LoggedWorkout } from '@social-gym/domain/workout';

export interface Comparable extends Pick<LoggedWorkout, 'startedAt' | 'localDate' | 'name'> {
  exercises: EntryOf<Lift>[];
}

/** To the minute, since a spreadsheet drops the seconds. */
const byStart = ({ startedAt, name }: Comparable): string =>
  `${startedAt.slice(0, 16)} ${name?.toLowerCase() ?? ''}`;

/** The same day's sets are the same workout, though another app or zone gave it another time. */
function byContent({ localDate, exercises }: Comparable): string {
  const sets = exercises.flatMap(({ exerciseId, sets: all }) =>
    all.map(({ weightKg, reps }) => `${exerciseId} ${weightTenths(weightKg)} ${reps}`),
  );
  return `${localDate} ${sets.sort().join()}`;
}

/** The incoming workouts that the log lacks. A logged workout stands for one of them at most. */
export function withoutDuplicates<Incoming extends Comparable>(
  incoming: Incoming[],
  logged: Comparable[],
): Incoming[] {
  const unclaimed = new Set(logged);
  let fresh = incoming;
  for (const keyOf of [byStart, byContent]) {
    if (unclaimed.size === 0) break;
    const waiting = new Map<string, Comparable[]>();
    for (const workout of unclaimed)
      waiting.set(keyOf(workout), [...(waiting.get(keyOf(workout)) ?? []), workout]);
    fresh = fresh.filter((workout) => {
      const twin = waiting.get(keyOf(workout))?.pop();
      return !(twin && unclaimed.delete(twin));
    });
  }
  return fresh;
}
