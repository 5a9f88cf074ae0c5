import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, radii, spacing } from '@/theme';

import { useIsNarrow } from './AppFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  /** An option with an icon shows only the icon, and its label names it. */
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  const crowded = useIsNarrow() && options.length > 3;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, option.icon && styles.iconFace, selected && styles.raised]}>
              {option.icon ? (
                <Icon name={option.icon} tone={tone} />
              ) : (
                <Text variant={crowded ? 'labelSmall' : 'label'} tone={tone} align="center">
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: colors.border,
  },
  segment: { flexGrow: 1, padding: 3 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.button - 3,
  },
  iconFace: { paddingHorizontal: spacing.md },
  raised: { backgroundColor: colors.card },
}));
