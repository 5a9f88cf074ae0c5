import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { makeStyles, radii, spacing, useColors } from '@/theme';

import type { Action } from './action';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type EmptyStateProps = { icon: IconName; title: string; message?: string; action?: Action };

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="accent" style={styles.action} {...action} />}
    </View>
  );
}

type ErrorStateProps = { title?: string; message?: string; onRetry: () => void };

export function ErrorState({
  title = 'This did not load',
  message = 'Check your connection and try again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <View role="alert" aria-live="polite">
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: () => onRetry() }}
      />
    </View>
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colors.artwork} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  state: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
  disc: {
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
