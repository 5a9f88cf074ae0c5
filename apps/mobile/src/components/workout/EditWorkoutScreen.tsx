import { plainDateSchema } from '@social-gym/domain/api';
import { obstacleOf, readSchedule, setsOf, type Draft } from '@social-gym/domain/draft';
import { deriveRecords } from '@social-gym/domain/record';
import { byFinish } from '@social-gym/domain/workout';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { today } from '@/components/common/dates';
import { goBack } from '@/components/common/navigation';
import { plural } from '@/components/common/plural';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { confirm, EmptyState, LoadingState, Screen, toast } from '@/components/ui';
import { useRefusal } from '@/store/me';
import {
  closePastWorkout,
  hasPastChanges,
  openPastWorkout,
  savePastWorkout,
  usePastWorkout,
  type PastSource,
} from '@/store/past-workout';
import { useHistory } from '@/sync/history';

import { draftIn, type DraftStore, type Editor } from './editor/editor';
import { checkForTypos } from './editor/ticking';
import { WorkoutEditor } from './editor/WorkoutEditor';
import { ScheduleCard } from './ScheduleCard';

const pastStore: DraftStore = usePastWorkout;

function finishedAtOf(draft: Draft | null): string {
  const reading = draft?.past && readSchedule(draft, draft.past, Date.now());
  return reading?.ok ? reading.span.finishedAt : (draft?.past?.finishedAt ?? '');
}

function mayDropUnticked({ entries }: Draft): Promise<boolean> | boolean {
  const count = setsOf(entries).filter(({ done }) => !done).length;
  if (count === 0) return true;
  return confirm({
    title: `Leave out ${plural(count, 'unticked set')}?`,
    message: 'Only ticked sets are saved.',
    confirmLabel: 'Leave out and save',
  });
}

async function save(editor: Editor): Promise<boolean> {
  Keyboard.dismiss();
  const draft = draftIn(editor.store);
  if (obstacleOf(draft, Date.now())) return false;
  if (!hasPastChanges(usePastWorkout.getState())) return true;
  if (!(await mayDropUnticked(draft)) || !(await checkForTypos(editor))) return false;
  const isSaved = await attempt(() => savePastWorkout(draft));
  if (isSaved) toast('Workout saved.', { tone: 'better' });
  return isSaved;
}

function PastEditor({ id }: { id: string }): ReactElement {
  const hasChanges = usePastWorkout(hasPastChanges);
  const before = { id, finishedAt: usePastWorkout(({ draft }) => finishedAtOf(draft)) };
  const earlier = useHistory().filter((each) => each.id !== id && byFinish(each, before) < 0);
  const editor = { store: pastStore, before, marks: deriveRecords(earlier).marks };

  const leave = useLeaveGuard(hasChanges, closePastWorkout);

  return (
    <WorkoutEditor
      editor={editor}
      above={<ScheduleCard />}
      onSave={async () => (await save(editor)) && leave()}
    />
  );
}

function sourceOf(id?: string, date?: string): PastSource {
  if (id) return { id };
  const day = plainDateSchema('date').safeParse(date).data;
  return { date: day && day < today() ? day : today() };
}

function Opener({ id, date }: { id?: string; date?: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const draftId = usePastWorkout(({ draft }) => draft?.id);
  // A subscription that ends in the middle of an edit does not take the editor away.
  const [isLapsed] = useState(useRefusal('subscriber') !== null);

  useEffect(() => {
    void attempt(() => openPastWorkout(sourceOf(id, date))).then((isRead) =>
      isRead ? setOpen(true) : goBack(),
    );
  }, [id, date]);

  if (isOpen && draftId && !isLapsed) return <PastEditor id={draftId} />;
  return (
    <Screen title="Edit workout" onBack={goBack}>
      {isLapsed ? (
        <EmptyState
          icon="lock-closed-outline"
          title="Editing needs a subscription"
          action={{ label: 'See plans', onPress: () => router.replace('/paywall') }}
        />
      ) : isOpen ? (
        <EmptyState
          icon="eye-off-outline"
          title="This workout is not in your history"
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function EditWorkoutScreen(): ReactElement {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  return <Opener key={id ?? date} id={id} date={date} />;
}
