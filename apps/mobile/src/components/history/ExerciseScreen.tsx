import { exerciseTraitLabel } from '@social-gym/domain/exercise';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { EmptyState, LoadingState, Pill, Screen, SectionHeading } from '@/components/ui';
import { startWorkout } from '@/components/workout/start';
import { useExerciseSettings } from '@/store/exercise-settings';
import { hasExercise, useOwnWorkouts, useRecords } from '@/store/training';
import { useExerciseLookUp } from '@/sync/exercises';
import { useHistory } from '@/sync/history';

import { CardList } from './CardList';
import { DatedRow } from './DatedRow';
import { sessionsOf, setsLine, type ExerciseSession } from './exercise-trends';
import { ExerciseFigures } from './ExerciseFigures';
import { useIsArriving } from './useIsArriving';

/** Oldest first. Undefined until the sets are read. */
function useExerciseSessions(exerciseId: string): ExerciseSession[] | undefined {
  const history = useHistory();
  const records = useRecords();
  const workouts = useOwnWorkouts(history.filter((summary) => hasExercise(summary, exerciseId)));
  return workouts && sessionsOf(exerciseId, workouts, records);
}

export function ExerciseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { name, equipment, muscleGroup, archived } = useExerciseLookUp()(id);
  const { unit } = useExerciseSettings()(id);
  const gauge = { unit, equipment };
  const sessions = useExerciseSessions(id);
  const isArriving = useIsArriving();
  const start = {
    label: 'Start a workout with it',
    onPress: () => startWorkout({ fill: 'last-time', exercises: [{ exerciseId: id }] }),
  };

  return (
    <Screen
      title={name}
      subtitle={`${exerciseTraitLabel(equipment)} · ${exerciseTraitLabel(muscleGroup)}`}
      onBack={goBack}
      scroll={!sessions?.length}
      padded={false}
    >
      {!sessions ? (
        <LoadingState />
      ) : sessions.length === 0 ? (
        <EmptyState
          icon="trending-up"
          title={isArriving ? 'Your history is still arriving' : 'Nothing logged yet'}
          message="Your charts, bests and every session with this exercise appear here."
          action={archived ? undefined : start}
        />
      ) : (
        <CardList
          items={[...sessions].reverse()}
          keyOf={({ workoutId }) => workoutId}
          renderRow={({ workoutId, date, sets, records }) => (
            <DatedRow
              date={date}
              figure={setsLine(sets, gauge)}
              trailing={records.length > 0 && <Pill tone="record" label="PR" />}
              onPress={() => router.push(`/workouts/${workoutId}`)}
            />
          )}
        >
          <ExerciseFigures exerciseId={id} sessions={sessions} gauge={gauge} />
          <SectionHeading title="History" />
        </CardList>
      )}
    </Screen>
  );
}
