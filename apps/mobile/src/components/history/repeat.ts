import type { Fill } from '@social-gym/domain/draft';
import { isWorkingSet } from '@social-gym/domain/workout';

import { attempt } from '@/components/common/attempt';
import { startWorkout, type WorkoutPlan } from '@/components/workout/start';
import { loadWorkouts, type OwnWorkout } from '@/sync/history';
import { useTemplates, type TemplatesById } from '@/sync/templates';

/** A past workout as the plan for a new one. Its template, if it has one, gives sets, reps and rest. */
export function planOf(
  { name, templateId, exercises }: OwnWorkout,
  fill: Fill,
  templates: TemplatesById,
): WorkoutPlan {
  const items = (templateId && templates[templateId]?.items) || [];
  const entries = exercises.filter(({ sets }) => sets.some(({ done }) => done));
  return {
    name,
    templateId,
    fill,
    exercises: entries.map((entry) => {
      const { exerciseId, superset, sets } = entry;
      const blocks = entries.filter((each) => each.exerciseId === exerciseId);
      const item = items.filter((each) => each.exerciseId === exerciseId)[blocks.indexOf(entry)];
      if (item) return { ...item, superset };
      const isSplit = blocks.length > 1;
      const count = sets.filter((set) => set.done && isWorkingSet(set)).length;
      // A target spans all of last time's sets, so cutting them short could drop the one to beat.
      return { exerciseId, superset, sets: fill === 'target' && !isSplit ? null : count || null };
    }),
  };
}

export async function repeatWorkout(id: string, fill: Fill): Promise<void> {
  await attempt(async () => {
    const [workout] = await loadWorkouts([id]);
    if (workout) await startWorkout(planOf(workout, fill, useTemplates.getState()));
  });
}
