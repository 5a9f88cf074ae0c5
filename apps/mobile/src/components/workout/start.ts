import { newDraft, setsOf, type Fill, type PlannedExercise } from '@social-gym/domain/draft';
import { router, type Href } from 'expo-router';

import { attempt } from '@/components/common/attempt';
import { plural } from '@/components/common/plural';
import { choose } from '@/components/ui';
import { newId } from '@/services/ids';
import { useActiveWorkout } from '@/store/active-workout';
import { prepareExercises } from '@/store/last-time';
import { currentRefusal } from '@/store/me';

export interface WorkoutPlan {
  name?: string | null;
  templateId?: string | null;
  fill: Fill;
  exercises: readonly PlannedExercise[];
}

/** `navigate` reuses the screen if it is on top, so a double tap does not stack two. */
function openIfSubscribed(href: Href): void {
  router.navigate(currentRefusal('subscriber') ? '/paywall' : href);
}

export function resumeWorkout(): void {
  router.navigate('/workout');
}

/** Resolves to whether a new workout may take the place of the running one, if there is one. */
async function clearTheFloor(): Promise<boolean> {
  const { draft } = useActiveWorkout.getState();
  if (!draft || draft.entries.length === 0) return true;
  const done = setsOf(draft.entries).filter((set) => set.done).length;
  const choice = await choose({
    title: `${draft.name.trim() || 'A workout'} is still running`,
    options: [
      { value: 'resume', label: 'Resume it', icon: 'play' },
      {
        value: 'discard',
        label: 'Discard it and start this one',
        hint: done > 0 ? `${plural(done, 'ticked set')} will be lost` : undefined,
        icon: 'trash-outline',
        destructive: true,
      },
    ],
  });
  if (choice === 'resume') resumeWorkout();
  return choice === 'discard';
}

async function begin({ name, templateId, fill, exercises }: WorkoutPlan): Promise<void> {
  if (currentRefusal('subscriber')) return router.navigate('/paywall');
  if (!(await clearTheFloor())) return;
  const addExercises = await prepareExercises(exercises, fill);
  const draft = {
    ...newDraft(newId(), Date.now()),
    name: name ?? '',
    templateId: templateId ?? null,
  };
  useActiveWorkout.setState({ draft: addExercises(draft) });
  resumeWorkout();
}

/** Starts a workout and opens it. It never rejects: a failure is shown. */
export async function startWorkout(plan: WorkoutPlan): Promise<void> {
  await attempt(() => begin(plan));
}

export function editWorkout(id: string): void {
  openIfSubscribed(`/workout/edit?id=${id}`);
}

/** Opens the editor on a new workout of a past day, given as `2026-02-03`. */
export function logPastWorkout(date: string): void {
  openIfSubscribed(`/workout/edit?date=${date}`);
}
