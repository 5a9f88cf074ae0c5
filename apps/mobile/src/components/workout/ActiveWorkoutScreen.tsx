import { forgottenEndOf, obstacleOf } from '@social-gym/domain/draft';
import { localDateOf } from '@social-gym/domain/time';
import { format } from 'date-fns/format';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { dayLabel } from '@/components/common/dates';
import { goBack } from '@/components/common/navigation';
import { Button, choose, confirm, EmptyState, Screen } from '@/components/ui';
import { discardWorkout, finishWorkout, useActiveWorkout } from '@/store/active-workout';
import { useRecords } from '@/store/training';

import { draftIn, type DraftStore, type Editor } from './editor/editor';
import { checkForTypos } from './editor/ticking';
import { WorkoutEditor } from './editor/WorkoutEditor';
import { startWorkout } from './start';
import { useScreenAwake } from './useScreenAwake';

const liveStore: DraftStore = useActiveWorkout;

function chooseEnd(lastTick: number): Promise<number | undefined> {
  return choose({
    title: 'When did this workout end?',
    message: 'Your last set was more than 3 hours ago.',
    options: [
      {
        value: lastTick,
        label: `At the last set, ${format(lastTick, 'HH:mm')}`,
        hint: dayLabel(localDateOf(lastTick)),
        icon: 'checkmark-circle-outline',
      },
      { value: Date.now(), label: 'Just now', icon: 'time-outline' },
    ],
  });
}

async function finish(editor: Editor): Promise<void> {
  Keyboard.dismiss();
  if (obstacleOf(draftIn(editor.store), Date.now()) || !(await checkForTypos(editor))) return;
  const lastTick = forgottenEndOf(draftIn(editor.store), Date.now());
  const end = lastTick === null ? Date.now() : await chooseEnd(lastTick);
  if (end !== undefined) await attempt(() => finishWorkout(end));
}

async function discard(): Promise<void> {
  const isSure = await confirm({
    title: 'Discard this workout?',
    message: 'Nothing from it will be saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep going',
    destructive: true,
  });
  if (!isSure) return;
  goBack();
  discardWorkout();
}

function LiveEditor(): ReactElement {
  const editor = { store: liveStore, marks: useRecords().marks };
  useScreenAwake();
  return (
    <WorkoutEditor
      editor={editor}
      onSave={() => finish(editor)}
      below={<Button variant="ghost" label="Discard workout" onPress={discard} />}
    />
  );
}

export function ActiveWorkoutScreen(): ReactElement {
  const draftId = useActiveWorkout(({ draft }) => draft?.id);
  const isFinished = useActiveWorkout(({ summary }) => summary !== null);
  if (draftId) return <LiveEditor key={draftId} />;
  if (isFinished) return <Redirect href="/workout/summary" />;
  return (
    <Screen title="Workout" onBack={goBack}>
      <EmptyState
        icon="barbell-outline"
        title="No workout is running"
        action={{
          label: 'Start a workout',
          onPress: () => startWorkout({ fill: 'last-time', exercises: [] }),
        }}
      />
    </Screen>
  );
}
