import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, radii } from '@/theme';

interface CardRowProps {
  index: number;
  /** How many rows the list has. */
  count: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One row of a long list. Together the rows look like a `RowGroup`. */
export function CardRow({ index, count, style, children }: CardRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, index === 0 && styles.first, index === count - 1 && styles.last, style]}
    >
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
