import { rowNumbers } from '@social-gym/domain/draft';
import type { SetTag } from '@social-gym/domain/wall';
import { formatSet } from '@social-gym/domain/weight';
import { isWorkingSet } from '@social-gym/domain/workout';
import { useState, type ReactElement } from 'react';

import { dayLabel } from '@/components/common/dates';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  LoadingState,
  RowGroup,
  SectionHeading,
  Sheet,
  Stack,
} from '@/components/ui';
import { useUnit } from '@/store/me';
import { useOwnWorkouts } from '@/store/training';
import { useExerciseLookUp } from '@/sync/exercises';
import { useHistory, type OwnWorkout } from '@/sync/history';

const WORKOUTS_AT_A_TIME = 5;

interface TagProps {
  tag: SetTag | null;
  onChange(tag: SetTag | null): void;
}

type DoneSet = { setId: string; exercise: string; name: string; lift: string };

/** Gives a workout's done sets in words. */
function useDoneSets(): (workout: OwnWorkout) => DoneSet[] {
  const unit = useUnit();
  const exerciseOf = useExerciseLookUp();
  return ({ exercises }) =>
    exercises.flatMap(({ exerciseId, sets }) => {
      const { name, equipment } = exerciseOf(exerciseId);
      const done = sets.filter((set) => set.done);
      const numbers = rowNumbers(done);
      return done.map((set, index) => ({
        setId: set.id,
        exercise: name,
        name: `${isWorkingSet(set) ? 'Set' : 'Warm-up'} ${numbers[index]}`,
        lift: formatSet(set, unit, equipment),
      }));
    });
}

function SetChoices({ onChange }: Pick<TagProps, 'onChange'>): ReactElement {
  const history = useHistory();
  const [count, setCount] = useState(WORKOUTS_AT_A_TIME);
  const workouts = useOwnWorkouts(history.slice(0, count));
  const doneSetsOf = useDoneSets();
  if (!workouts) return <LoadingState />;
  if (workouts.length === 0) {
    const message = 'Finish a workout, and its sets will be listed here.';
    return <EmptyState icon="barbell-outline" title="No sets to tag yet" message={message} />;
  }
  return (
    <>
      {workouts.map((workout) => (
        <Stack key={workout.id} gap="xs">
          <SectionHeading title={`${dayLabel(workout.localDate)} · ${workout.name || 'Workout'}`} />
          <RowGroup>
            {doneSetsOf(workout).map(({ setId, exercise, name, lift }) => (
              <ListRow
                key={setId}
                title={exercise}
                subtitle={name}
                trailing={lift}
                onPress={() => onChange({ workoutId: workout.id, setId })}
              />
            ))}
          </RowGroup>
        </Stack>
      ))}
      {history.length > count && (
        <Button
          variant="ghost"
          label="Earlier workouts"
          onPress={() => setCount(count + WORKOUTS_AT_A_TIME)}
        />
      )}
    </>
  );
}

/** The composer's row for tagging the post with one of the lifter's sets. */
export function TagRow({ tag, onChange }: TagProps): ReactElement {
  const [isChoosing, setChoosing] = useState(false);
  const doneSetsOf = useDoneSets();
  const workouts = useOwnWorkouts(useHistory().filter(({ id }) => id === tag?.workoutId));
  const tagged = workouts?.flatMap(doneSetsOf).find(({ setId }) => setId === tag?.setId);
  return (
    <>
      <ListRow
        icon="barbell-outline"
        title={tagged ? `${tagged.exercise} ${tagged.lift}` : 'Tag a set'}
        subtitle={
          tagged ? 'Shows this set, and nothing else of the workout' : 'Show the lift with the post'
        }
        chevron={!tagged}
        action={
          tagged && (
            <IconButton
              icon="close"
              label="Remove tag"
              tone="muted"
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={isChoosing} title="Tag a set" onClose={() => setChoosing(false)}>
        <SetChoices
          onChange={(chosen) => {
            setChoosing(false);
            onChange(chosen);
          }}
        />
      </Sheet>
    </>
  );
}
