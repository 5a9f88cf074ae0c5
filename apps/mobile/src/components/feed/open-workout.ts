import { socialApi, type SharedWorkout } from '@social-gym/domain/social';
import { router } from 'expo-router';

import { keyOf } from '@/data/queries';
import { queryClient } from '@/data/query-client';

/** A card holds the whole workout, so it opens at once and offline, and is then asked for afresh. */
export function openWorkout(workout: SharedWorkout): void {
  const { id } = workout;
  const key = keyOf(socialApi.sharedWorkout, { params: { id } });
  queryClient.setQueryData(key, workout, { updatedAt: 0 });
  router.push(`/shared/${id}`);
}
