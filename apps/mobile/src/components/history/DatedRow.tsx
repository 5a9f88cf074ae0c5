import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { dayLabel, shortDate } from '@/components/common/dates';
import { Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

interface DatedRowProps {
  date: string;
  figure: string;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A day and what was lifted or weighed on it. */
export function DatedRow({ date, figure, trailing, onPress }: DatedRowProps): ReactElement {
  const hasYear = /\d{4}$/.test(shortDate(date));
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Text variant="caption" tone="muted" style={styles.date}>
        {hasYear ? shortDate(date) : dayLabel(date)}
      </Text>
      <Text variant="figureSmall" style={styles.figure}>
        {figure}
      </Text>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  date: { minWidth: 84, flexShrink: 0 },
  figure: { flex: 1 },
});
