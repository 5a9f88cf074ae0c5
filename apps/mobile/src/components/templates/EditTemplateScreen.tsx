import { itemsFromWorkout } from '@social-gym/domain/template';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { sessionTitle } from '@/components/history/session-facts';
import { EmptyState, LoadingState, Screen } from '@/components/ui';
import { useOwnWorkouts } from '@/store/training';
import { exerciseOf } from '@/sync/exercises';
import { useHistory, type WorkoutSummary } from '@/sync/history';
import { useTemplates } from '@/sync/templates';

import { TemplateEditor } from './TemplateEditor';

function FromWorkout({ summary }: { summary: WorkoutSummary }): ReactElement {
  const [workout] = useOwnWorkouts([summary]) ?? [];
  if (!workout) return <LoadingState />;
  const name = sessionTitle(summary, exerciseOf);
  return <TemplateEditor start={{ name, items: itemsFromWorkout(workout.exercises) }} />;
}

/** Edits the template `id`, or makes a new one: blank, or filled from the workout `workoutId`. */
export function EditTemplateScreen(): ReactElement {
  const { id, workoutId } = useLocalSearchParams<{ id?: string; workoutId?: string }>();
  const template = useTemplates((templates) => (id ? templates[id] : undefined));
  const summary = useHistory().find((each) => each.id === workoutId);
  if (summary) return <FromWorkout summary={summary} />;
  if (!id || template) return <TemplateEditor start={template ?? {}} />;
  return (
    <Screen title="Edit template" onBack={goBack}>
      <EmptyState icon="eye-off-outline" title="This template is not available." />
    </Screen>
  );
}
