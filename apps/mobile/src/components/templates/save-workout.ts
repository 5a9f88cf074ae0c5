import { router } from 'expo-router';

import type { OwnWorkout } from '@/sync/history';

/** Opens the template editor, filled from a finished workout. */
export function saveWorkoutAsTemplate({ id }: OwnWorkout): void {
  router.push(`/templates/edit?workoutId=${id}`);
}
