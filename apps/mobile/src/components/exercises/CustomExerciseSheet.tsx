import { catalogueExercises } from '@social-gym/domain/catalogue';
import {
  customExerciseInputSchema,
  EQUIPMENT,
  exerciseTraitLabel,
  MUSCLE_GROUPS,
  type Equipment,
  type Exercise,
  type MuscleGroup,
} from '@social-gym/domain/exercise';
import { useState, type ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { Button, Chip, ChipRow, Field, Sheet, TextField } from '@/components/ui';
import { newId } from '@/services/ids';
import { saveCustomExercise, useCustomExercises } from '@/sync/exercises';

interface CustomExerciseSheetProps {
  /** Left out for a new one. */
  exercise?: Exercise;
  suggestedName: string;
  onSaved(exercise: Exercise): void;
  onClose(): void;
}

const EQUIPMENT_HINTS: Partial<Record<Equipment, string>> = {
  bodyweight: 'You log the weight that you add, or 0.',
  assisted: 'You log the assistance, so less is better.',
};

function nameErrorOf(id: string, name: string): string | undefined {
  const parsed = customExerciseInputSchema.shape.name.safeParse(name);
  if (!parsed.success) return parsed.error.issues[0]?.message;
  const twin = [...catalogueExercises(), ...Object.values(useCustomExercises.getState())].find(
    (other) =>
      other.id !== id && !other.archived && other.name.toLowerCase() === parsed.data.toLowerCase(),
  );
  return twin && `There is already an exercise called ${twin.name}.`;
}

function TraitChips<Trait extends MuscleGroup | Equipment>(props: {
  traits: readonly Trait[];
  value: NoInfer<Trait>;
  onChange(trait: NoInfer<Trait>): void;
}): ReactElement {
  return (
    <ChipRow wrap>
      {props.traits.map((trait) => (
        <Chip
          key={trait}
          label={exerciseTraitLabel(trait)}
          selected={trait === props.value}
          onPress={() => props.onChange(trait)}
        />
      ))}
    </ChipRow>
  );
}

export function CustomExerciseSheet({
  exercise,
  suggestedName,
  onSaved,
  onClose,
}: CustomExerciseSheetProps): ReactElement {
  const [id] = useState(() => exercise?.id ?? newId());
  const [name, setName] = useState(exercise?.name ?? suggestedName);
  const [muscleGroup, setMuscleGroup] = useState(exercise?.muscleGroup ?? 'other');
  const [equipment, setEquipment] = useState(exercise?.equipment ?? 'other');
  const [error, setError] = useState<string>();
  // Assistance and load are opposites, so a switch would turn the exercise's history on its head.
  const equipmentChoices = EQUIPMENT.filter(
    (each) => !exercise || (each === 'assisted') === (exercise.equipment === 'assisted'),
  );

  async function save(archived: boolean): Promise<void> {
    const fields = { id, name: name.trim(), muscleGroup, equipment, archived };
    const saved = archived && exercise ? { ...exercise, archived } : fields;
    const nameError = archived ? undefined : nameErrorOf(id, name);
    setError(nameError);
    if (!nameError) await attempt(async () => onSaved(await saveCustomExercise(saved)));
  }

  return (
    <Sheet
      title={exercise ? 'Edit exercise' : 'New exercise'}
      onClose={onClose}
      footer={
        <Button
          label={exercise?.archived ? 'Restore exercise' : 'Save exercise'}
          onPress={() => save(false)}
        />
      }
    >
      <TextField
        label="Exercise name"
        value={name}
        error={error}
        autoCapitalize="words"
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
      />
      <Field label="Muscle group">
        <TraitChips traits={MUSCLE_GROUPS} value={muscleGroup} onChange={setMuscleGroup} />
      </Field>
      <Field label="Equipment" hint={EQUIPMENT_HINTS[equipment]}>
        <TraitChips traits={equipmentChoices} value={equipment} onChange={setEquipment} />
      </Field>
      {exercise && !exercise.archived && (
        <Field label="No longer doing it?" hint="It leaves the list, and its history stays.">
          <Button
            variant="secondary"
            icon="archive-outline"
            label="Archive exercise"
            onPress={() => save(true)}
          />
        </Field>
      )}
    </Sheet>
  );
}
