import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { spacing, useColors } from '@/theme';

import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> & {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...input }: SearchFieldProps): ReactElement {
  const field = useFieldStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, styles.search, focused && field.focused]}>
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={field.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          tone="muted"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ search: { paddingLeft: spacing.md } });
