import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useColors } from '@/theme';

import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tints } from './tone';
import { Touchable } from './Touchable';

const icons = {
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
  better: 'checkmark-circle',
} satisfies Record<string, IconName>;

type BannerProps = { message: string; tone?: keyof typeof icons; icon?: IconName; action?: Action };

export function Banner({ message, tone = 'info', icon, action }: BannerProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = tints[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon ?? icons[tone]} size={18} tone={ink} />
      <Text tone={ink} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone={ink} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%' },
});
