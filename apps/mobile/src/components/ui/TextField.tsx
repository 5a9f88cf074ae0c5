import { useId, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '@/theme';

import { Field, growingWith, useFieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'secureTextEntry'> & {
    /** Shows a count of code points. It never cuts the text: the form's schema refuses it. */
    limit?: number;
    /** Starts on one line and grows with the text. */
    grows?: boolean;
    /** Hides the text and offers to reveal it. */
    password?: boolean;
    /** A unit after the text. */
    suffix?: string;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  error,
  hint,
  style,
  limit,
  grows = false,
  password = false,
  suffix,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const length = Array.from(input.value ?? '').length;
  const counter = limit !== undefined && (
    <Text variant="caption" tone={length > limit ? 'accent' : 'muted'}>
      {`${length}/${limit}`}
    </Text>
  );

  return (
    <Field label={label} error={error} hint={hint} style={style} noteId={noteId} counter={counter}>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error || hint}
          autoCapitalize={password ? 'none' : undefined}
          autoCorrect={password ? false : undefined}
          secureTextEntry={password && !revealed}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, grows && styles.growing]}
          {...(grows && growingWith(input.value ?? ''))}
          {...input}
        />
        {suffix ? (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {password && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}
