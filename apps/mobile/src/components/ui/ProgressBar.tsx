import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, radii } from '@/theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  value: number;
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ value, label, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.min(100, Math.max(0, value * 100 || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  bar: { height: '100%', backgroundColor: colors.action },
}));
