import type { Workout } from '@social-gym/domain/history';
import { formatSet, type Unit } from '@social-gym/domain/weight';
import { isWorkingSet, type SetKind } from '@social-gym/domain/workout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatClock } from '@/components/common/dates';
import { Card, ListRow, Pill, Row, Stack, Text } from '@/components/ui';
import { useExerciseSettings } from '@/store/exercise-settings';
import { spacing } from '@/theme';

type Entry = Workout['exercises'][number];

interface WorkoutEntriesProps {
  entries: Entry[];
  /** Makes each exercise's name a button. */
  onOpenExercise?: (exerciseId: string) => void;
}

const KIND_LABELS: Record<SetKind, string | null> = {
  normal: null,
  warmup: 'Warm-up',
  drop: 'Drop',
  failure: 'Failure',
};

/** "Superset A" for the first group of two or more exercises, and so on. */
function supersetLabel(entries: Entry[], { superset }: Entry): string | undefined {
  const numbers = entries.flatMap((entry) => entry.superset ?? []);
  const groups = [...new Set(numbers)].filter((n) => numbers.indexOf(n) < numbers.lastIndexOf(n));
  const index = superset === null ? -1 : groups.indexOf(superset);
  return index < 0 ? undefined : `Superset ${String.fromCharCode(65 + index)}`;
}

function SetLines({ entry, unit }: { entry: Entry; unit: Unit }): ReactElement[] {
  const working = entry.sets.filter((set) => set.done && isWorkingSet(set));
  return entry.sets.map((set) => {
    const details = [
      set.done ? KIND_LABELS[set.kind] : 'Not done',
      set.rpe !== null && `RPE ${set.rpe}`,
      set.restSec && `rest ${formatClock(set.restSec)}`,
    ];
    const counts = working.includes(set);
    return (
      <Row key={set.id}>
        <Text variant="label" tone={counts ? 'muted' : 'warning'} style={styles.number}>
          {counts ? working.indexOf(set) + 1 : set.done ? 'W' : '–'}
        </Text>
        <Text variant="figureSmall" tone={counts ? 'text' : 'muted'} style={styles.whole}>
          {formatSet(set, unit, entry.equipment)}
        </Text>
        {set.isPR && <Pill tone="record" icon="trophy" label="PR" style={styles.whole} />}
        <Text variant="caption" tone="muted" align="right" style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Row>
    );
  });
}

/** A finished workout's exercises with their sets, in the viewer's unit. */
export function WorkoutEntries({ entries, onOpenExercise }: WorkoutEntriesProps): ReactElement {
  const settingsOf = useExerciseSettings();
  return (
    <Stack>
      {entries.map((entry) => {
        const superset = supersetLabel(entries, entry);
        const { unit } = settingsOf(entry.exerciseId);
        return (
          <Card key={entry.id} padded={false}>
            <ListRow
              title={entry.name}
              subtitle={entry.note ?? undefined}
              trailing={
                <>
                  {superset && <Pill tone="info" icon="link" label={superset} />}
                  {entry.sets.some(({ weightKg }) => weightKg > 0) && (
                    <Text variant="caption" tone="muted" style={styles.whole}>
                      {unit}
                    </Text>
                  )}
                </>
              }
              chevron={Boolean(onOpenExercise)}
              onPress={onOpenExercise && (() => onOpenExercise(entry.exerciseId))}
              style={styles.head}
            />
            <Stack gap="sm" style={styles.sets}>
              <SetLines entry={entry} unit={unit} />
            </Stack>
          </Card>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: 48, paddingBottom: spacing.sm },
  sets: { padding: spacing.lg, paddingTop: 0 },
  number: { minWidth: spacing.xl, flexShrink: 0 },
  whole: { flexShrink: 0 },
  details: { flex: 1 },
});
