import { exerciseTraitLabel, type Exercise } from '@social-gym/domain/exercise';
import type { DerivedRecord, RecordHistory } from '@social-gym/domain/record';
import { minutesOf } from '@social-gym/domain/time';
import { formatVolume, type Unit } from '@social-gym/domain/weight';

import { dayLabel } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import type { WorkoutSummary } from '@/sync/history';

/** Its name, or else the first two muscle groups that it trained: "Chest and triceps". */
export function sessionTitle(
  summary: { name: string | null; bests: { exerciseId: string }[] },
  lookUp: (id: string) => Exercise,
): string {
  if (summary.name) return summary.name;
  const groups = new Set(summary.bests.map(({ exerciseId }) => lookUp(exerciseId).muscleGroup));
  groups.delete('other');
  const [first, second] = [...groups].map(exerciseTraitLabel);
  return second ? `${first} and ${second.toLowerCase()}` : (first ?? 'Workout');
}

/** "Mon 4 Jan · 58 min · 7,920 kg". A session with no weight counts its exercises instead. */
export function sessionLine(summary: WorkoutSummary, unit: Unit): string {
  const minutes = minutesOf(summary);
  const work =
    summary.volumeKg > 0
      ? `${formatVolume(summary.volumeKg, unit)}\u00a0${unit}`
      : plural(summary.bests.length, 'exercise');
  return [dayLabel(summary.localDate), minutes > 0 && `${minutes}\u00a0min`, work]
    .filter(Boolean)
    .join(' · ');
}

const grouped = new WeakMap<RecordHistory, Map<string, DerivedRecord[]>>();

/** The records that one workout broke. A baseline breaks none. */
export function recordsBrokenIn(history: RecordHistory, workoutId: string): DerivedRecord[] {
  let byWorkout = grouped.get(history);
  if (!byWorkout) {
    grouped.set(history, (byWorkout = new Map()));
    for (const record of history.records) {
      if (record.baseline) continue;
      byWorkout.set(record.workoutId, [...(byWorkout.get(record.workoutId) ?? []), record]);
    }
  }
  return byWorkout.get(workoutId) ?? [];
}
