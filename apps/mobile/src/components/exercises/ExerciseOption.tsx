import { exerciseTraitLabel, type Exercise } from '@social-gym/domain/exercise';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, ListRow } from '@/components/ui';
import { makeStyles } from '@/theme';

interface ExerciseOptionProps {
  exercise: Exercise;
  /** Left out where a tap picks the exercise at once. */
  isChosen?: boolean;
  onToggle(id: string): void;
  onEdit(exercise: Exercise): void;
}

export function ExerciseOption({
  exercise,
  isChosen,
  onToggle,
  onEdit,
}: ExerciseOptionProps): ReactElement {
  const styles = useStyles();
  const { id, name, equipment, muscleGroup, ownerId, archived } = exercise;
  const traits = `${exerciseTraitLabel(equipment)} · ${exerciseTraitLabel(muscleGroup)}`;
  const hasBox = isChosen !== undefined && !archived;
  return (
    <View style={[styles.option, isChosen && styles.chosen]}>
      <ListRow
        title={name}
        subtitle={archived ? `Archived · ${traits}` : traits}
        role={hasBox ? 'checkbox' : 'button'}
        aria-checked={hasBox ? isChosen : undefined}
        aria-label={archived ? `${name}, archived` : name}
        accessibilityHint={traits}
        leading={
          hasBox && (
            <Icon
              name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              tone={isChosen ? 'accent' : 'muted'}
            />
          )
        }
        icon={archived ? 'archive-outline' : undefined}
        action={
          ownerId !== null && (
            <IconButton
              icon="create-outline"
              label={`Edit ${name}`}
              tone="muted"
              onPress={() => onEdit(exercise)}
            />
          )
        }
        onPress={() => (archived ? onEdit(exercise) : onToggle(id))}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  option: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  chosen: { backgroundColor: colors.accentTint },
}));
