import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useRefusal } from '@/store/me';
import type { OwnWorkout } from '@/sync/history';

import { startPost } from './composition';

interface AddLiftMediaProps {
  workout: OwnWorkout;
  /** By default, the heaviest set of the workout. */
  setId?: string;
}

function heaviestSetId({ exercises }: OwnWorkout): string | undefined {
  const done = exercises.flatMap(({ sets }) => sets.filter((set) => set.done));
  return done.sort((a, b) => b.weightKg - a.weightKg || b.reps - a.reps)[0]?.id;
}

/** Starts a Wall post that is tagged with a set of this workout. */
export function AddLiftMedia({ workout, setId }: AddLiftMediaProps): ReactElement | null {
  const taggedId = setId ?? heaviestSetId(workout);
  if (useRefusal('subscriber') || !taggedId) return null;
  return (
    <Button
      variant="secondary"
      icon="videocam-outline"
      label="Add a video of this lift"
      onPress={() => startPost({ tag: { workoutId: workout.id, setId: taggedId } })}
    />
  );
}
