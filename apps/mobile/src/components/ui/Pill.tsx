import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tints, type Tint, type Tone } from './tone';

type PillProps = {
  label: string;
  tone?: Tint;
  icon?: IconName;
  iconTone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export function Pill({ label, tone = 'neutral', icon, iconTone, style }: PillProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = tints[tone];
  return (
    // The outer row keeps the pill as wide as its text in a column too.
    <View style={[styles.fit, style]}>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={12} tone={iconTone ?? ink} />}
        <Text variant="labelSmall" tone={ink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fit: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 3,
    paddingHorizontal: 9,
    borderRadius: radii.hero,
  },
});
