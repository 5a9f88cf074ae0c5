import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, useColors, type TextVariant } from '@/theme';

import type { Tone } from './tone';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Makes the text a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
};

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  level,
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level}
      maxFontSizeMultiplier={2}
      style={[styles.text, styles[variant], { color: colors[tone], textAlign: align }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typography, text: { flexShrink: 1 } });
