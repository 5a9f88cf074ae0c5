import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Row, Text, TextField } from '@/components/ui';
import { useExerciseLookUp } from '@/sync/exercises';

import { TARGETS, type ItemForm } from './template-form';

interface ItemEditorProps {
  item: ItemForm;
  isFirst: boolean;
  isLast: boolean;
  onChange(item: ItemForm): void;
  onMove(by: -1 | 1): void;
  onRemove(): void;
}

export function ItemEditor(props: ItemEditorProps): ReactElement {
  const { item, isFirst, isLast, onChange, onMove, onRemove } = props;
  const exercise = useExerciseLookUp()(item.exerciseId);
  return (
    <Card role="group" aria-label={exercise.name}>
      <Row gap="none">
        <Text variant="heading" style={styles.fill}>
          {exercise.name}
        </Text>
        <IconButton icon="arrow-up" label="Move up" disabled={isFirst} onPress={() => onMove(-1)} />
        <IconButton
          icon="arrow-down"
          label="Move down"
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton icon="close" label="Remove" tone="muted" onPress={onRemove} />
      </Row>
      <Row align="flex-start">
        {TARGETS.map(({ name, label, parse }) => {
          const parsed = parse(item[name]);
          return (
            <TextField
              key={name}
              label={label}
              inputMode="numeric"
              selectTextOnFocus
              value={item[name]}
              error={parsed.ok ? undefined : parsed.message}
              style={styles.fill}
              onChangeText={(text) => onChange({ ...item, [name]: text })}
            />
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
