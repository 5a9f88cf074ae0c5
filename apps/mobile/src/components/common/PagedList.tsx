import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';

import { Button, LoadingState } from '@/components/ui';
import { itemsOf, type PagedQuery } from '@/data/queries';

import { isGone, QueryView } from './QueryView';

type PagedListProps<Item> = Omit<FlashListProps<Item>, 'data'> & {
  query: PagedQuery<{ items: Item[] }>;
  /** Takes the place of the query's own items, to add unsent ones or leave some out. */
  items?: Item[];
  empty: ReactElement;
  listRef?: Ref<FlashListRef<Item>>;
};

/** An endless list with pull to refresh and its loading, empty and error states. */
export function PagedList<Item>({
  query,
  items = itemsOf(query),
  empty,
  listRef,
  ...list
}: PagedListProps<Item>): ReactElement {
  const [isRefreshing, setRefreshing] = useState(false);
  const loadMore = (): void => void query.fetchNextPage();

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  };

  const footer = query.isFetchingNextPage ? (
    <LoadingState label="Loading more" />
  ) : query.isFetchNextPageError ? (
    <Button variant="ghost" label="Load more" onPress={loadMore} />
  ) : null;

  return (
    <FlashList
      ref={listRef}
      data={isGone(query.error) ? [] : items}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
          loadMore();
      }}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={footer}
      {...list}
    />
  );
}
