import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useColors } from '@/theme';

import type { Tone } from './tone';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Only for an icon that says something no text beside it says. */
  label?: string;
};

/** Draws the glyph in a fixed box, so that nothing moves when the font arrives. */
export function Icon({ name, size = 20, tone = 'text', label }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      allowFontScaling={false}
      style={[
        styles.glyph,
        { color: colors[tone], fontSize: size, lineHeight: size, width: size, height: size },
      ]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: Ionicons.getFontFamily(),
    flexShrink: 0,
    includeFontPadding: false,
    userSelect: 'none',
  },
});
