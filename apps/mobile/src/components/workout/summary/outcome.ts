import { deriveVolumeBadges } from '@social-gym/domain/badge';
import type { DerivedRecord } from '@social-gym/domain/record';
import { doneSetsOf, type WorkoutSet } from '@social-gym/domain/workout';

import { lastTimeOf, recordsOf, useOwnWorkouts } from '@/store/training';
import { useHistory, type OwnWorkout } from '@/sync/history';

export interface ExerciseOutcome {
  exerciseId: string;
  sets: WorkoutSet[];
  /** Null if this is the first time. */
  lastSets: WorkoutSet[] | null;
  /** An e1RM record if there is one, else a heaviest weight. A baseline is neither. */
  record?: DerivedRecord;
}

export interface Outcome {
  workout: OwnWorkout;
  volumeKg: number;
  exercises: ExerciseOutcome[];
  /** The volume badges that this workout earned. */
  badgesKg: number[];
}

/** What a finished workout achieved. Null if it is gone, and undefined until its sets are read. */
export function useOutcome(workoutId: string): Outcome | null | undefined {
  const history = useHistory();
  const summary = history.find(({ id }) => id === workoutId);
  const lastTimes = (summary?.bests ?? []).map(({ exerciseId }) => ({
    exerciseId,
    last: lastTimeOf(history, exerciseId, summary),
  }));
  const loaded = useOwnWorkouts(
    summary ? [summary, ...new Set(lastTimes.flatMap(({ last }) => last ?? []))] : [],
  );
  const workout = loaded?.find(({ id }) => id === workoutId);
  if (!summary) return null;
  if (!workout) return undefined;

  const records = recordsOf(history).records.filter(
    (record) => record.workoutId === workoutId && !record.baseline,
  );
  return {
    workout,
    volumeKg: summary.volumeKg,
    badgesKg: deriveVolumeBadges(history)
      .filter((badge) => badge.workoutId === workoutId)
      .map(({ thresholdKg }) => thresholdKg),
    exercises: lastTimes.map(({ exerciseId, last }) => {
      const lastEntries = loaded?.find(({ id }) => id === last?.id)?.exercises;
      const own = records.filter((record) => record.exerciseId === exerciseId);
      return {
        exerciseId,
        sets: doneSetsOf(workout.exercises, exerciseId),
        lastSets: lastEntries ? doneSetsOf(lastEntries, exerciseId) : null,
        record: own.find(({ kind }) => kind === 'e1rm') ?? own[0],
      };
    }),
  };
}
