import { router, usePathname } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/components/common/dates';
import { Icon, Text, Touchable } from '@/components/ui';
import { useActiveWorkout } from '@/store/active-workout';
import { makeStyles, radii, sizes, spacing } from '@/theme';

import { Elapsed } from './Elapsed';
import { progressOf } from './progress';
import { resumeWorkout } from './start';
import { useSecondsSince } from './useSecondsSince';

const SUMMARY = '/workout/summary';

/** A summary that was open when the app was killed comes back, once, with the first tab. */
function useSummaryReopening(pathname: string): void {
  const isOwed = useRef(useActiveWorkout(({ summary }) => summary !== null));
  useEffect(() => {
    if (!isOwed.current || (pathname !== '/' && pathname !== SUMMARY)) return;
    isOwed.current = false;
    if (pathname === '/') router.navigate(SUMMARY);
  }, [pathname]);
}

function RestLeft({ endsAt }: { endsAt: number }): string {
  const seconds = -useSecondsSince(endsAt);
  return seconds > 0 ? ` · rest ${formatClock(seconds)}` : '';
}

function Bar(): ReactElement | null {
  const styles = useStyles();
  const draft = useActiveWorkout((state) => state.draft);
  if (!draft) return null;
  const name = draft.name.trim() || 'Workout';
  return (
    <View style={styles.backdrop}>
      <Touchable aria-label={`Resume ${name}`} style={styles.bar} onPress={resumeWorkout}>
        <Icon name="barbell" tone="onAction" />
        <View style={styles.words}>
          <Text variant="label" tone="onAction" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
          <Text variant="caption" tone="onAction" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            <Elapsed since={draft.startedAt} suffix=" · " />
            {progressOf(draft)}
            {draft.rest && <RestLeft endsAt={draft.rest.endsAt} />}
          </Text>
        </View>
        <Text variant="label" tone="onAction" maxFontSizeMultiplier={1.4}>
          Resume
        </Text>
        <Icon name="chevron-up" size={16} tone="onAction" />
      </Touchable>
    </View>
  );
}

/** Sits above the tabs while a workout is running. */
export function ResumeBar(): ReactElement | null {
  const pathname = usePathname();
  useSummaryReopening(pathname);
  // The tabs stay mounted under the workout, where the bar would render unseen on every tick.
  return pathname === '/workout' ? null : <Bar />;
}

const useStyles = makeStyles((colors) => ({
  backdrop: { padding: spacing.sm, paddingTop: spacing.xs, backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch + spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.action,
  },
  words: { flex: 1 },
}));
