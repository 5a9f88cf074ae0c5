import { prSetIds } from '@social-gym/domain/record';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { plural } from '@/components/common/plural';
import { ListRow, Pill } from '@/components/ui';
import { useUnit } from '@/store/me';
import { useRecords } from '@/store/training';
import { useExerciseLookUp } from '@/sync/exercises';
import type { WorkoutSummary } from '@/sync/history';

import { recordsBrokenIn, sessionLine, sessionTitle } from './session-facts';

interface SessionRowProps {
  summary: WorkoutSummary;
  /** A control of its own, in place of the chevron. */
  action?: ReactNode;
}

/** One of the lifter's own workouts, which it opens. */
export function SessionRow({ summary, action }: SessionRowProps): ReactElement {
  const lookUp = useExerciseLookUp();
  const unit = useUnit();
  const prCount = prSetIds(recordsBrokenIn(useRecords(), summary.id)).size;
  return (
    <ListRow
      title={sessionTitle(summary, lookUp)}
      subtitle={sessionLine(summary, unit)}
      trailing={prCount > 0 && <Pill tone="record" label={plural(prCount, 'PR')} />}
      action={action}
      chevron={!action}
      onPress={() => router.push(`/workouts/${summary.id}`)}
    />
  );
}
