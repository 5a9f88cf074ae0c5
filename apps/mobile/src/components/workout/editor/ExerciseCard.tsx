import { addSet } from '@social-gym/domain/draft';
import type { Equipment } from '@social-gym/domain/exercise';
import { MINUS } from '@social-gym/domain/weight';
import { WORKOUT_LIMITS } from '@social-gym/domain/workout';
import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { Button, Card, Divider, Text } from '@/components/ui';
import { newId } from '@/services/ids';
import { spacing } from '@/theme';

import { columns } from './columns';
import { useChange } from './editor';
import { ExerciseHead } from './ExerciseHead';
import { SetRow } from './SetRow';
import { useGuide } from './useGuide';

const WEIGHT_SIGNS: Partial<Record<Equipment, string>> = { bodyweight: '+', assisted: MINUS };

function Heading({ label, style }: { label: string; style: TextStyle }): ReactElement {
  return (
    <Text
      variant="labelSmall"
      tone="muted"
      align={style === columns.last ? 'left' : 'center'}
      maxFontSizeMultiplier={1.3}
      style={style}
    >
      {label}
    </Text>
  );
}

export function ExerciseCard({ entryId }: { entryId: string }): ReactElement {
  const change = useChange();
  const guide = useGuide(entryId);
  const { exercise, unit, rows, lastSets } = guide;
  const isFull = rows.length >= WORKOUT_LIMITS.sets;
  return (
    <Card padded={false}>
      <ExerciseHead entryId={entryId} guide={guide} />
      <View aria-hidden style={[columns.row, styles.headings]}>
        <Heading label="Set" style={columns.number} />
        <Heading label="Last time" style={columns.last} />
        <Heading
          label={`${WEIGHT_SIGNS[exercise.equipment] ?? ''}${unit}`}
          style={columns.weight}
        />
        <Heading label="Reps" style={columns.reps} />
        <View style={columns.done} />
      </View>
      {rows.map((row) => (
        <SetRow key={row.id} {...row} exercise={exercise} unit={unit} />
      ))}
      <Divider />
      <Button
        variant="ghost"
        size="small"
        icon={isFull ? undefined : 'add'}
        label={isFull ? `At most ${WORKOUT_LIMITS.sets} sets` : 'Add set'}
        aria-label={isFull ? undefined : `Add set to ${exercise.name}`}
        disabled={isFull}
        onPress={() => change((draft) => addSet(draft, entryId, newId(), lastSets))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  headings: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
