import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardRow } from '@/components/common/CardRow';
import { Stack } from '@/components/ui';
import { spacing } from '@/theme';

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
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<Stack style={styles.header}>{children}</Stack>}
      renderItem={({ item, index }) => (
        <CardRow index={index} count={items.length}>
          {renderRow(item)}
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.md },
});
