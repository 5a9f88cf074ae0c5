import { RANKED_LIFTS } from '@social-gym/domain/exercise';
import {
  AGE_BANDS,
  ageBandLabel,
  LIFT_NAMES,
  WEIGHT_CLASSES,
  weightClassLabel,
  weightClassRange,
  type BoardChoice,
} from '@social-gym/domain/leaderboard';
import type { ReactElement } from 'react';

import { Chip, ChipRow, choose, Segmented } from '@/components/ui';
import { useUnit } from '@/store/me';

interface FilterChipProps<Value> {
  title: string;
  /** What the chip says while it filters nothing. */
  idle: string;
  anyLabel: string;
  options: { value: Value; label: string; hint?: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<const Value extends string>(props: FilterChipProps<Value>): ReactElement {
  const { title, idle, anyLabel, options, value, onChange } = props;
  const chosen = options.find((option) => option.value === value);

  async function open(): Promise<void> {
    const answer = await choose<Value | null>({
      title,
      options: [{ value: null, label: anyLabel }, ...options],
      selected: chosen?.value ?? null,
    });
    if (answer !== undefined) onChange(answer ?? undefined);
  }

  return (
    <Chip
      menu
      label={chosen?.label ?? idle}
      aria-label={`${title}: ${chosen?.label ?? anyLabel}`}
      selected={chosen !== undefined}
      onPress={open}
    />
  );
}

interface BoardFiltersProps {
  choice: BoardChoice;
  onChange: (choice: BoardChoice) => void;
}

export function BoardFilters({ choice, onChange }: BoardFiltersProps): ReactElement {
  const unit = useUnit();
  return (
    <>
      <Segmented
        label="Lift"
        options={RANKED_LIFTS.map((value) => ({ value, label: LIFT_NAMES[value] }))}
        value={choice.lift}
        onChange={(lift) => onChange({ ...choice, lift })}
      />
      <ChipRow>
        <FilterChip
          title="Age band"
          idle="Age"
          anyLabel="Any age"
          options={AGE_BANDS.map((value) => ({ value, label: ageBandLabel(value) }))}
          value={choice.ageBand}
          onChange={(ageBand) => onChange({ ...choice, ageBand })}
        />
        <FilterChip
          title="Gender"
          idle="Gender"
          anyLabel="Any gender"
          options={[
            { value: 'male', label: 'Male' },
            { value: 'female', label: 'Female' },
          ]}
          value={choice.gender}
          onChange={(gender) => onChange({ ...choice, gender })}
        />
        <FilterChip
          title="Weight class"
          idle="Weight"
          anyLabel="Any weight"
          options={WEIGHT_CLASSES.map((value) => ({
            value,
            label: weightClassLabel(value, unit),
            hint: weightClassRange(value, unit),
          }))}
          value={choice.weightClass}
          onChange={(weightClass) => onChange({ ...choice, weightClass })}
        />
        <FilterChip
          title="Lifters"
          idle="Everyone"
          anyLabel="Everyone"
          options={[{ value: 'following', label: 'Following' }]}
          value={choice.scope}
          onChange={(scope) => onChange({ ...choice, scope })}
        />
      </ChipRow>
    </>
  );
}
