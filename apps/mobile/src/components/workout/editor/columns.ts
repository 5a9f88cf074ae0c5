import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

/** The table of sets: its headings and its rows line up on these. */
export const columns = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm },
  number: { width: sizes.touch, alignItems: 'center', marginRight: -spacing.xs },
  last: { flex: 1 },
  weight: { width: 62 },
  reps: { width: sizes.touch },
  done: { width: sizes.touch, marginLeft: 2 },
});
