import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { itemsOf, type PagedQuery } from '@/data/queries';
import { spacing } from '@/theme';

import { CardRow } from './CardRow';
import { PagedList } from './PagedList';

interface PagedRowsProps<Item> {
  query: PagedQuery<{ items: Item[] }>;
  renderRow(item: Item): ReactElement;
  empty: ReactElement;
}

/** A `PagedList` whose rows form one card. */
export function PagedRows<Item extends { id: string }>({
  query,
  renderRow,
  empty,
}: PagedRowsProps<Item>): ReactElement {
  const count = itemsOf(query).length;
  return (
    <PagedList
      query={query}
      empty={empty}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <CardRow index={index} count={count}>
          {renderRow(item)}
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
