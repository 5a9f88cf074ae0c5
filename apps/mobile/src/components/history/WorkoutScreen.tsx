import { prSetIds } from '@social-gym/domain/record';
import { formatVolume } from '@social-gym/domain/weight';
import { format } from 'date-fns/format';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { formatDate } from '@/components/common/dates';
import { goBack } from '@/components/common/navigation';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  LoadingState,
  Row,
  Screen,
  StatTile,
  Text,
} from '@/components/ui';
import { editWorkout } from '@/components/workout/start';
import { useRefusal, useUnit } from '@/store/me';
import { useOwnWorkouts, useRecords } from '@/store/training';
import { useExerciseLookUp } from '@/sync/exercises';
import { useHistory, workoutSubject, type OwnWorkout, type WorkoutSummary } from '@/sync/history';
import { useOutbox } from '@/sync/outbox';

import { repeatWorkout } from './repeat';
import { recordsBrokenIn, sessionTitle } from './session-facts';
import { TimeTile } from './TimeTile';
import { useIsArriving } from './useIsArriving';
import { WorkoutActions } from './WorkoutActions';
import { WorkoutEntries } from './WorkoutEntries';

function UnsentBanner({ id }: { id: string }): ReactElement | null {
  const item = useOutbox(({ items }) =>
    items.find(({ subject }) => subject === workoutSubject(id)),
  );
  if (!item) return null;
  return item.refusal ? (
    <Banner
      tone="danger"
      message={`Not sent. ${item.refusal.message}`}
      action={{ label: 'Review', onPress: () => router.push('/unsent') }}
    />
  ) : (
    <Banner icon="cloud-upload-outline" message="Saved on this device, not sent yet." />
  );
}

function Report({ workout, volumeKg }: { workout: OwnWorkout; volumeKg: number }): ReactElement {
  const unit = useUnit();
  const lookUp = useExerciseLookUp();
  const prIds = prSetIds(recordsBrokenIn(useRecords(), workout.id));
  const entries = workout.exercises.map((entry) => {
    const { name, equipment } = lookUp(entry.exerciseId);
    const sets = entry.sets.map((set) => ({ ...set, isPR: prIds.has(set.id) }));
    return { ...entry, name, equipment, sets };
  });
  const doneSets = entries.flatMap(({ sets }) => sets.filter(({ done }) => done));
  return (
    <>
      <Row>
        <TimeTile workout={workout} />
        <StatTile label="Volume" value={formatVolume(volumeKg, unit)} unit={unit} />
        <StatTile label="Sets" value={doneSets.length} />
      </Row>
      {workout.note ? (
        <Card>
          <Text>{workout.note}</Text>
        </Card>
      ) : null}
      <WorkoutEntries entries={entries} onOpenExercise={(id) => router.push(`/exercises/${id}`)} />
    </>
  );
}

function FoundWorkout({ summary }: { summary: WorkoutSummary }): ReactElement {
  const { id, localDate, startedAt, volumeKg } = summary;
  const lookUp = useExerciseLookUp();
  const workout = useOwnWorkouts([summary])?.find((each) => each.id === id);
  const canChange = useRefusal('subscriber') === null;
  return (
    <Screen
      title={sessionTitle(summary, lookUp)}
      subtitle={`${formatDate(localDate, 'EEE d MMM y')} · ${format(startedAt, 'HH:mm')}`}
      onBack={goBack}
      banner={<UnsentBanner id={id} />}
      actions={
        canChange && (
          <IconButton
            icon="create-outline"
            label="Edit workout"
            variant="outlined"
            onPress={() => editWorkout(id)}
          />
        )
      }
      footer={
        canChange && (
          <Button
            icon="repeat"
            label="Repeat workout"
            onPress={() => repeatWorkout(id, 'last-time')}
          />
        )
      }
    >
      {workout ? <Report workout={workout} volumeKg={volumeKg} /> : <LoadingState />}
      {workout && canChange && <WorkoutActions workout={workout} />}
    </Screen>
  );
}

export function WorkoutScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const summary = useHistory((history) => history.find((each) => each.id === id));
  const isArriving = useIsArriving();
  if (summary) return <FoundWorkout summary={summary} />;
  return (
    <Screen title="Workout" onBack={goBack}>
      <EmptyState
        icon="barbell-outline"
        title={isArriving ? 'Your history is still arriving' : 'This workout is not in your log'}
        message={isArriving ? undefined : 'It may have been deleted, here or on another device.'}
        action={{ label: 'See your history', onPress: () => router.replace('/history') }}
      />
    </Screen>
  );
}
