import {
  loggedSetsOf,
  obstacleOf,
  setsOf,
  type Draft,
  type Obstacle,
} from '@social-gym/domain/draft';
import { setsVolumeKg } from '@social-gym/domain/record';
import { formatVolume } from '@social-gym/domain/weight';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { goBack } from '@/components/common/navigation';
import { Button, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useUnit } from '@/store/me';
import { exerciseOf } from '@/sync/exercises';
import { spacing } from '@/theme';

import { Elapsed } from '../Elapsed';
import { progressOf } from '../progress';
import { DetailsSheet } from '../sheets/DetailsSheet';
import { useDeferredDraft, useDraft } from './editor';

function reasonFor(obstacle: Obstacle, isLive: boolean): string {
  switch (obstacle.cause) {
    case 'set':
      return `Fix a number in ${exerciseOf(obstacle.exerciseId).name}`;
    case 'exercise-note':
      return `Fix the note on ${exerciseOf(obstacle.exerciseId).name}`;
    case 'details':
      return 'Fix the name or note';
    case 'schedule':
      return 'Fix the date or time';
    case 'nothing-done':
      return `Tick a set to ${isLive ? 'finish' : 'save'}`;
  }
}

function volumeKgOf({ entries }: Draft): number {
  return entries.reduce(
    (kg, entry) => kg + setsVolumeKg(loggedSetsOf(entry), exerciseOf(entry.exerciseId).equipment),
    0,
  );
}

function Status({ reason, isFault }: { reason: string | null; isFault: boolean }): ReactElement {
  const unit = useUnit();
  const { startedAt, totals } = useDeferredDraft((draft) => ({
    startedAt: draft.past ? null : draft.startedAt,
    totals: `${formatVolume(volumeKgOf(draft), unit)} ${unit} · ${progressOf(draft)}`,
  }));
  return (
    <Text variant="caption" tone={isFault ? 'accent' : 'muted'} align="center">
      {startedAt && <Elapsed since={startedAt} suffix=" · " />}
      {reason ?? totals}
    </Text>
  );
}

export function EditorHeader({ onSave }: { onSave(): void }): ReactElement {
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { name, isLive, reason, isFault, isAllDone } = useDraft((draft) => {
    const obstacle = obstacleOf(draft, Date.now());
    return {
      name: draft.name.trim() || 'Workout',
      isLive: !draft.past,
      reason: obstacle && reasonFor(obstacle, !draft.past),
      isFault: obstacle !== null && obstacle.cause !== 'nothing-done',
      isAllDone: !obstacle && setsOf(draft.entries).every(({ done }) => done),
    };
  });
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={isLive ? 'chevron-down' : 'close'}
        label={isLive ? 'Minimise workout' : 'Close editor'}
        variant="outlined"
        onPress={goBack}
      />
      <Touchable
        aria-label={`${name}: name and note`}
        style={styles.title}
        onPress={() => setSheetOpen(true)}
      >
        <Text variant="heading" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        <Status reason={reason} isFault={isFault} />
      </Touchable>
      <Button
        label={isLive ? 'Finish' : 'Save'}
        variant={isAllDone ? 'primary' : 'accent'}
        size="small"
        disabled={reason !== null}
        accessibilityHint={reason ?? undefined}
        style={styles.save}
        onPress={onSave}
      />
      {isSheetOpen && <DetailsSheet onClose={() => setSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flex: 1 },
  save: { paddingHorizontal: spacing.lg },
});
