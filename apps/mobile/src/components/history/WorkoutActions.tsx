import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { goBack } from '@/components/common/navigation';
import { saveWorkoutAsTemplate } from '@/components/templates/save-workout';
import { confirm, ListRow, RowGroup, toast } from '@/components/ui';
import { AddLiftMedia } from '@/components/wall/AddLiftMedia';
import { useConfirmedWorkouts } from '@/sync/confirmed-workouts';
import { deleteWorkout, setWorkoutShared, type OwnWorkout } from '@/sync/history';

import { ShareSwitch } from './ShareSwitch';

async function askToDelete(workout: OwnWorkout): Promise<void> {
  const isSure = await confirm({
    title: 'Delete this workout?',
    message:
      'It goes from all your devices for good. Your records, badges and rank are worked out again without it.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (!isSure || !(await attempt(() => deleteWorkout(workout)))) return;
  goBack();
  toast('Workout deleted.');
}

/** What a subscriber can do with a finished workout, besides repeating and editing it. */
export function WorkoutActions({ workout }: { workout: OwnWorkout }): ReactElement {
  const { id, shared } = workout;
  const isPosted = useConfirmedWorkouts(({ byId }) => byId.get(id)?.shared) && shared;
  return (
    <>
      <RowGroup>
        <ShareSwitch
          value={shared}
          onChange={(value) => attempt(() => setWorkoutShared(id, value))}
        />
        {isPosted && (
          <ListRow
            chevron
            icon="chatbubble-outline"
            title="Cheers and comments"
            onPress={() => router.push(`/shared/${id}`)}
          />
        )}
        <ListRow
          chevron
          icon="clipboard-outline"
          title="Save as template"
          onPress={() => saveWorkoutAsTemplate(workout)}
        />
      </RowGroup>
      <AddLiftMedia workout={workout} />
      <RowGroup>
        <ListRow
          destructive
          icon="trash-outline"
          title="Delete workout"
          onPress={() => askToDelete(workout)}
        />
      </RowGroup>
    </>
  );
}
