import { deriveRecords, type RecordHistory } from '@social-gym/domain/record';
import { byFinish, type Finished } from '@social-gym/domain/workout';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { loadWorkouts, useHistory, type OwnWorkout, type WorkoutSummary } from '@/sync/history';

const derived = new WeakMap<WorkoutSummary[], RecordHistory>();

/** Every record and the marks to beat, worked out once per state of the history. */
export function recordsOf(history: WorkoutSummary[]): RecordHistory {
  const records = derived.get(history) ?? deriveRecords(history);
  derived.set(history, records);
  return records;
}

export function useRecords(): RecordHistory {
  return useHistory(recordsOf);
}

export function hasExercise({ bests }: WorkoutSummary, exerciseId: string): boolean {
  return bests.some((each) => each.exerciseId === exerciseId);
}

/** The latest workout with a done set of the exercise, or the latest one before another workout. */
export function lastTimeOf(
  history: WorkoutSummary[],
  exerciseId: string,
  before?: Finished,
): WorkoutSummary | undefined {
  return history.find(
    (workout) =>
      hasExercise(workout, exerciseId) &&
      (!before || (workout.id !== before.id && byFinish(workout, before) < 0)),
  );
}

/** These workouts with their sets, read from the device. Undefined until the first read ends. */
export function useOwnWorkouts(summaries: WorkoutSummary[]): OwnWorkout[] | undefined {
  return useQuery({
    // A parked change and its fix share a revision, so the key holds the summaries themselves.
    queryKey: ['own-workouts', summaries.map(identityOf)],
    queryFn: () => loadWorkouts(summaries.map(({ id }) => id)),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 10_000,
  }).data;
}

const identities = new WeakMap<WorkoutSummary, number>();
let lastIdentity = 0;

function identityOf(summary: WorkoutSummary): number {
  const identity = identities.get(summary) ?? (lastIdentity += 1);
  identities.set(summary, identity);
  return identity;
}
