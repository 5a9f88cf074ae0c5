import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles, radii, spacing } from '@/theme';

import { Text } from './Text';

/** The accessible name of a control that wears a badge. */
export function withCount(label: string, count?: number): string {
  return count ? `${label}, ${count} new` : label;
}

/** The red count on the corner of an icon. */
export function CountBadge({ count }: { count?: number }): ReactElement | null {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={styles.anchor}>
      <View style={styles.badge}>
        <Text variant="labelSmall" tone="onAction" allowFontScaling={false}>
          {count > 99 ? '99+' : count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  anchor: { position: 'absolute', top: -7, right: -20, width: 40, alignItems: 'center' },
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
}));
