import { selectSet, typeReps, typeWeight, type SetField } from '@social-gym/domain/draft';
import type { Unit } from '@social-gym/domain/weight';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextStyle } from 'react-native';

import { fonts, useColors } from '@/theme';

import { useChange } from './editor';

interface NumberFieldProps {
  setId: string;
  field: SetField;
  unit: Unit;
  label: string;
  text: string;
  error: string | null;
  /** The size of the figures, which shrink when there are more than `fits` of them. */
  size: number;
  fits: number;
  style: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

const SMALLEST_SIZE = 14;

/** A set's weight or reps. Each keystroke goes into the draft as it was typed. */
export function NumberField(props: NumberFieldProps): ReactElement {
  const { setId, field, unit, label, text, error, size, fits, style, ref } = props;
  const colors = useColors();
  const change = useChange();
  const digits = text.replace(/[.,]/, '').length;
  const fontSize = digits > fits ? Math.max(SMALLEST_SIZE, (size * fits) / digits) : size;
  return (
    <TextInput
      ref={ref}
      aria-label={label}
      aria-invalid={error !== null}
      accessibilityHint={error ?? undefined}
      inputMode={field === 'weight' ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      autoComplete="off"
      selectTextOnFocus
      maxFontSizeMultiplier={1.2}
      placeholder="–"
      placeholderTextColor={colors.muted}
      value={text}
      onFocus={() => change((draft) => selectSet(draft, setId))}
      onChangeText={(typed) =>
        change((draft) =>
          field === 'weight'
            ? typeWeight(draft, setId, typed, unit)
            : typeReps(draft, setId, typed),
        )
      }
      style={[styles.field, { fontSize, color: error ? colors.accent : colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: { fontFamily: fonts.figure, padding: 0, textAlign: 'center' },
});
