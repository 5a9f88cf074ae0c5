import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, radii, shadows, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { dismissToast, useToasts, type Toast } from './toast';
import { Touchable } from './Touchable';

/** Toasts hang under the header, clear of its buttons and of the dock and keyboard below. */
const HEADER_HEIGHT = 72;

/** The app and each open sheet hold one host, and the topmost draws the toast. */
export function ToastHost({ covered }: { covered: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const shown = useToasts(({ current }) => (covered ? undefined : current));

  return (
    <View role="status" style={[styles.host, { top: insets.top + HEADER_HEIGHT }]}>
      {shown && <ToastCard key={shown.id} {...shown} />}
    </View>
  );
}

function ToastCard({ message, action, tone, endsAt }: Toast): ReactElement {
  const styles = useStyles();

  useEffect(() => {
    const timer = setTimeout(dismissToast, endsAt - Date.now());
    return () => clearTimeout(timer);
  }, [endsAt]);

  return (
    <View style={styles.card}>
      <View style={styles.words}>
        {tone === 'better' && <Icon name="checkmark-circle" tone="onHeroBetter" />}
        {tone === 'danger' && <Icon name="alert-circle" tone="onHeroAccent" />}
        <Text tone="onHero">{message}</Text>
      </View>
      {action && (
        <Touchable
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" tone="onHeroAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// Only the action takes touches, so a toast never blocks what it covers.
const useStyles = makeStyles((colors) => ({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.hero,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  words: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  action: { paddingHorizontal: spacing.md },
}));
