import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ListRowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Part of the row's own target: a pill, a figure, or a string shown muted. */
  trailing?: ReactNode;
  /** A control of its own, beside the row's target. */
  action?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  chevron,
  destructive,
  style,
  ...touch
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} tone={destructive ? 'accent' : 'muted'} />}
      {leading}
      <View style={styles.words}>
        <Text variant="label" tone={destructive ? 'accent' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {typeof trailing === 'string' ? <Text tone="muted">{trailing}</Text> : trailing}
      {chevron && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  );
  const look = [styles.body, Boolean(action) && styles.beforeAction, style];
  return (
    <View style={styles.row}>
      {touch.onPress ? (
        <Touchable style={look} {...touch}>
          {content}
        </Touchable>
      ) : (
        <View style={look}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.gymTouch,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  beforeAction: { paddingRight: spacing.sm },
  words: { flex: 1, minWidth: '35%' },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
