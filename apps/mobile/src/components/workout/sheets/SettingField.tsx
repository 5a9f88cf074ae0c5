import type { Parsed } from '@social-gym/domain/weight';
import { useState, type ReactElement } from 'react';

import { Chip, ChipRow, Stack, TextField } from '@/components/ui';

interface SettingFieldProps {
  label: string;
  suffix: string;
  hint?: string;
  value: number;
  presets: readonly number[];
  presetLabel?(value: number): string;
  parse(text: string): Parsed;
  onChange(value: number): void;
}

/** A number with the usual choices under it. Text that is refused puts back the value before it. */
export function SettingField({
  label,
  value,
  presets,
  presetLabel = String,
  parse,
  onChange,
  ...field
}: SettingFieldProps): ReactElement {
  const [typed, setTyped] = useState<{ text: string; valueBefore: number } | null>(null);
  const parsed = typed && parse(typed.text);

  function type(text: string): void {
    const valueBefore = typed?.valueBefore ?? value;
    const next = parse(text);
    setTyped({ text, valueBefore });
    onChange(next.ok ? next.value : valueBefore);
  }

  return (
    <Stack gap="sm">
      <TextField
        {...field}
        selectTextOnFocus
        label={label}
        inputMode="decimal"
        value={typed?.text ?? String(value)}
        error={parsed?.ok === false ? parsed.message : undefined}
        onChangeText={type}
      />
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={presetLabel(preset)}
            selected={preset === value}
            onPress={() => {
              setTyped(null);
              onChange(preset);
            }}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
