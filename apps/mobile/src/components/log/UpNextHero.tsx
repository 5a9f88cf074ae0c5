import type { PlannedExercise } from '@social-gym/domain/draft';
import { heaviestSets, targetFor } from '@social-gym/domain/progression';
import { daysBetween } from '@social-gym/domain/time';
import { formatSet, formatSets } from '@social-gym/domain/weight';
import { isWorkingSet } from '@social-gym/domain/workout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { plural } from '@/components/common/plural';
import { planOf, repeatWorkout } from '@/components/history/repeat';
import { sessionTitle } from '@/components/history/session-facts';
import { Button, Icon, Row, Stack, Text } from '@/components/ui';
import { useExerciseSettings } from '@/store/exercise-settings';
import { useLastTime } from '@/store/last-time';
import { useUnit } from '@/store/me';
import { useOwnWorkouts } from '@/store/training';
import { useExerciseLookUp } from '@/sync/exercises';
import type { WorkoutSummary } from '@/sync/history';
import { useTemplates } from '@/sync/templates';
import { typography } from '@/theme';

import { LogHero } from './heroes';

/** More would push the button off a small screen. */
const MOST_LINES = 6;

function TargetLine({ exerciseId, reps }: PlannedExercise): ReactElement {
  const { name, equipment } = useExerciseLookUp()(exerciseId);
  const { unit, step } = useExerciseSettings()(exerciseId);
  const ownUnit = unit === useUnit() ? '' : ` (${unit})`;
  const lastSets = useLastTime(exerciseId)?.sets ?? [];
  const target = targetFor(lastSets, { equipment, unit, step, repGoal: reps });
  // The sets that the target is taken from. A whole ramp would not fit.
  const topSets = heaviestSets(lastSets.filter(isWorkingSet), { equipment, unit });
  const lastTime = formatSets(topSets, unit, equipment);
  const next = target && formatSet(target.headline, unit, equipment);
  return (
    <Row
      accessible
      role="group"
      aria-label={next ? `${name}${ownUnit}: last time ${lastTime}, target ${next}` : name}
      style={styles.line}
    >
      <Text tone="onHero" numberOfLines={2} style={styles.name}>
        {name + ownUnit}
      </Text>
      {next && (
        <>
          <Text variant="caption" tone="onHeroMuted" numberOfLines={1} style={styles.lastTime}>
            {lastTime}
          </Text>
          <Icon name="arrow-forward" size={12} tone="onHeroMuted" />
          <Text variant="figureSmall" tone="onHeroAccent" align="right" style={styles.target}>
            {next}
          </Text>
        </>
      )}
    </Row>
  );
}

function lastDone(days: number): string {
  return ['today', 'yesterday'][Math.max(0, days)] ?? `${plural(days, 'day')} ago`;
}

interface UpNextHeroProps {
  /** The latest session of the routine that is due. */
  session: WorkoutSummary;
  today: string;
}

export function UpNextHero({ session, today }: UpNextHeroProps): ReactElement {
  const lookUp = useExerciseLookUp();
  const workout = useOwnWorkouts([session])?.find(({ id }) => id === session.id);
  const templates = useTemplates();
  const planned = workout ? planOf(workout, 'target', templates).exercises : [];
  // The summary names the exercises, so the hero has its full height before any set is read.
  const ids = session.bests.map(({ exerciseId }) => exerciseId);
  const shown = ids.length > MOST_LINES ? ids.slice(0, MOST_LINES - 1) : ids;
  return (
    <LogHero
      status={`Up next · last done ${lastDone(daysBetween(session.localDate, today))}`}
      title={sessionTitle(session, lookUp)}
    >
      <Stack gap="none">
        {shown.map((id) => (
          <TargetLine
            key={id}
            exerciseId={id}
            reps={planned.find(({ exerciseId }) => exerciseId === id)?.reps}
          />
        ))}
        {shown.length < ids.length && (
          <Text variant="caption" tone="onHeroMuted">
            {`and ${plural(ids.length - shown.length, 'more exercise')}`}
          </Text>
        )}
      </Stack>
      <Button
        size="large"
        icon="play"
        label="Beat last time"
        onPress={() => repeatWorkout(session.id, 'target')}
      />
    </LogHero>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: typography.figureSmall.lineHeight + 2 },
  name: { flex: 1 },
  lastTime: { maxWidth: '32%' },
  target: { minWidth: 60, flexShrink: 0 },
});
