import {
  addEntry,
  earlierRows,
  planEntry,
  unmatchedSets,
  type Background,
  type Draft,
  type Fill,
  type PlannedExercise,
} from '@social-gym/domain/draft';
import { doneSetsOf, type Finished, type WorkoutSet } from '@social-gym/domain/workout';

import { newId } from '@/services/ids';
import { exerciseOf } from '@/sync/exercises';
import { loadWorkouts, useHistory } from '@/sync/history';

import { settingsOf } from './exercise-settings';
import { lastTimeOf, useOwnWorkouts } from './training';

export interface LastTime {
  /** Null if the exercise has not been done before. */
  localDate: string | null;
  sets: readonly WorkoutSet[];
}

const NEVER: LastTime = { localDate: null, sets: [] };

/** Follows the history, so a correction shows at once. Undefined until the sets are read. */
export function useLastTime(exerciseId: string, before?: Finished): LastTime | undefined {
  const summary = useHistory((history) => lastTimeOf(history, exerciseId, before));
  const workout = useOwnWorkouts(summary ? [summary] : [])?.[0];
  if (!summary) return NEVER;
  if (workout?.id !== summary.id) return undefined;
  return { localDate: workout.localDate, sets: doneSetsOf(workout.exercises, exerciseId) };
}

export async function loadBackground(exerciseId: string, before?: Finished): Promise<Background> {
  const summary = lastTimeOf(useHistory.getState(), exerciseId, before);
  const entries = (summary && (await loadWorkouts([summary.id]))[0]?.exercises) ?? [];
  const { unit, step } = settingsOf(exerciseId);
  return {
    unit,
    step,
    equipment: exerciseOf(exerciseId).equipment,
    lastSets: doneSetsOf(entries, exerciseId),
    lastNote: entries.find((entry) => entry.exerciseId === exerciseId)?.note ?? null,
  };
}

/** Reads last time for each exercise, and resolves to the change that adds them to a draft. */
export async function prepareExercises(
  plans: readonly PlannedExercise[],
  fill: Fill,
  before?: Finished,
): Promise<(draft: Draft) => Draft> {
  const prepared = await Promise.all(
    plans.map(async (plan) => ({
      plan,
      background: await loadBackground(plan.exerciseId, before),
    })),
  );
  return (start) =>
    prepared.reduce((draft, { plan, background }) => {
      const left = unmatchedSets(background.lastSets, earlierRows(draft, plan.exerciseId));
      const lastSets = left.length > 0 ? left : background.lastSets;
      return addEntry(draft, planEntry(plan, fill, { ...background, lastSets }, newId));
    }, start);
}
