import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { fonts, spacing, typography, useColors } from '@/theme';

import { useFieldStyles } from './Field';
import type { MomentInputProps } from './momentInput.types';

export function MomentInput(props: MomentInputProps): ReactElement {
  const { mode, label, value, onChange, onBlur, min, max, invalid, noteId } = props;
  const field = useFieldStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, focused && field.focused, invalid && field.invalid]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        aria-describedby={noteId}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={{
          flex: 1,
          minWidth: 0,
          padding: spacing.md,
          border: 0,
          outline: 0,
          background: 'none',
          color: value ? colors.text : colors.muted,
          fontFamily: fonts.regular,
          fontSize: typography.bodyLarge.fontSize,
        }}
      />
    </View>
  );
}
