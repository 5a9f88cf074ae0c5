import type { SharedWorkout } from '@social-gym/domain/social';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayLabel } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import { LifterRow } from '@/components/lifters/LifterRow';
import { ReactionBar } from '@/components/reactions/ReactionBar';
import { Card, Pill, Row, Text, Touchable } from '@/components/ui';
import { useUnit } from '@/store/me';
import { spacing } from '@/theme';

import { EntryLine } from './EntryLine';
import { openWorkout } from './open-workout';
import { factsOf, prCountOf, titleOf } from './workout-facts';

const SHOWN_EXERCISES = 4;

export function WorkoutCard({ workout }: { workout: SharedWorkout }): ReactElement {
  const unit = useUnit();
  const { id, author, exercises } = workout;
  const prCount = prCountOf(workout);
  const unshown = exercises.length - SHOWN_EXERCISES;

  return (
    <Card padded={false} style={styles.card}>
      <LifterRow lifter={author} subtitle={`@${author.handle} · ${dayLabel(workout.localDate)}`} />
      <Touchable onPress={() => openWorkout(workout)} style={styles.body}>
        <Row justify="space-between">
          <Text variant="title" numberOfLines={2} style={styles.grow}>
            {titleOf(workout)}
          </Text>
          {prCount > 0 && <Pill tone="record" icon="trophy" label={plural(prCount, 'PR')} />}
        </Row>
        <Text variant="caption" tone="muted" style={styles.facts}>
          {factsOf(workout, unit)}
        </Text>
        {exercises.slice(0, SHOWN_EXERCISES).map((entry) => (
          <EntryLine key={entry.id} {...entry} />
        ))}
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
  facts: { marginBottom: spacing.xs },
  reactions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
