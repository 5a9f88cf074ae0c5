import type { Fill } from '@social-gym/domain/draft';
import { isWorkingSet } from '@social-gym/domain/workout';

import { attempt } from '@/components/common/attempt';
import { startWorkout, type WorkoutPlan } from '@/components/workout/start';
import { loadWorkouts, type OwnWorkout } from '@/sync/history';

/** A past workout as the plan for a new one. */
export function planOf({ name, templateId, exercises }: OwnWorkout, fill: Fill): WorkoutPlan {
  const entries = exercises.filter(({ sets }) => sets.some(({ done }) => done));
  return {
    name,
    templateId,
    fill,
    exercises: entries.map(({ exerciseId, superset, sets }) => {
      const isSplit = entries.filter((entry) => entry.exerciseId === exerciseId).length > 1;
      const count = sets.filter((set) => set.done && isWorkingSet(set)).length;
      // A target spans all of last time's sets, so cutting them short could drop the one to beat.
      return { exerciseId, superset, sets: fill === 'target' && !isSplit ? null : count || null };
    }),
  };
}

export async function repeatWorkout(id: string, fill: Fill): Promise<void> {
  await attempt(async () => {
    const [workout] = await loadWorkouts([id]);
    if (workout) await startWorkout(planOf(workout, fill));
  });
}
