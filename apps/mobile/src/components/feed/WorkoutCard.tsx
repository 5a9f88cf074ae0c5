import type { SharedWorkout } from '@social-gym/domain/social';
import { formatSets } from '@social-gym/domain/weight';
import { isWorkingSet } from '@social-gym/domain/workout';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayLabel } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import { LifterRow } from '@/components/lifters/LifterRow';
import { ReactionBar } from '@/components/reactions/ReactionBar';
import { Card, Pill, Row, Text, Touchable } from '@/components/ui';
import { useUnit } from '@/store/me';
import { spacing } from '@/theme';

import { factsOf, prCountOf } from './workout-facts';

const SHOWN_EXERCISES = 4;

export function WorkoutCard({ workout }: { workout: SharedWorkout }): ReactElement {
  const unit = useUnit();
  const { id, author, exercises } = workout;
  const prCount = prCountOf(workout);
  const unshown = exercises.length - SHOWN_EXERCISES;

  return (
    <Card padded={false} style={styles.card}>
      <LifterRow lifter={author} subtitle={`@${author.handle} · ${dayLabel(workout.localDate)}`} />
      <Touchable onPress={() => router.push(`/shared/${id}`)} style={styles.body}>
        <Row justify="space-between">
          <Text variant="title" style={styles.grow}>
            {workout.name || 'Workout'}
          </Text>
          {prCount > 0 && <Pill tone="record" icon="trophy" label={plural(prCount, 'PR')} />}
        </Row>
        <Text variant="caption" tone="muted">
          {factsOf(workout, unit)}
        </Text>
        {exercises.slice(0, SHOWN_EXERCISES).map((entry) => {
          const done = entry.sets.filter((set) => set.done);
          const shown = done.some(isWorkingSet) ? done.filter(isWorkingSet) : done;
          return (
            <Row key={entry.id} justify="space-between">
              <Text numberOfLines={1} style={styles.grow}>
                {entry.name}
              </Text>
              <Text variant="figureSmall" numberOfLines={1} style={styles.sets}>
                {formatSets(shown, unit, entry.equipment)}
              </Text>
            </Row>
          );
        })}
        {unshown > 0 && (
          <Text variant="caption" tone="muted">
            and {plural(unshown, 'more exercise')}
          </Text>
        )}
      </Touchable>
      <View style={styles.reactions}>
        <ReactionBar target={{ type: 'workout', id }} reactions={workout} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  grow: { flex: 1 },
  sets: { maxWidth: '60%' },
  reactions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
