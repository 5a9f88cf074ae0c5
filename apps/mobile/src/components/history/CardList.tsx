import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Stack } from '@/components/ui';
import { makeStyles, radii, spacing } from '@/theme';

interface CardListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the rows, above them. */
  children: ReactNode;
}

/** Looks like a `RowGroup`, but draws only the rows in view. For a `Screen` with no scroll or padding. */
export function CardList<Item>({
  items,
  keyOf,
  renderRow,
  children,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<Stack style={styles.header}>{children}</Stack>}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.md },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
