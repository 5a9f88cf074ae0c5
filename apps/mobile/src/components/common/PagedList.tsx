import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { Button, LoadingState, PullToRefresh } from '@/components/ui';
import { itemsOf, type PagedQuery } from '@/data/queries';

import { isGone, QueryView } from './QueryView';
import { usePullToRefresh } from './usePullToRefresh';

type PagedListProps<Item> = Omit<FlashListProps<Item>, 'data'> & {
  query: PagedQuery<{ items: Item[] }>;
  /** Takes the place of the query's own items, to add unsent ones or leave some out. */
  items?: Item[];
  empty: ReactElement;
  /** What a pull does, if not to refetch every page. */
  reload?: () => Promise<unknown>;
  listRef?: Ref<FlashListRef<Item>>;
};

/** An endless list with pull to refresh and its loading, empty and error states. */
export function PagedList<Item>({
  query,
  items = itemsOf(query),
  empty,
  listRef,
  reload = query.refetch,
  ...list
}: PagedListProps<Item>): ReactElement {
  const pull = usePullToRefresh(reload);
  const loadMore = async (): Promise<void> => {
    // By default the next page cancels a refresh that is under way, and the old top would stay.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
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
      refreshControl={<PullToRefresh {...pull} />}
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
          void loadMore();
      }}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={footer}
      {...list}
    />
  );
}
