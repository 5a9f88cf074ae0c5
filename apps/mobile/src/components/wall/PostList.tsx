import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import type { Page } from '@social-gym/domain/api';
import type { Post } from '@social-gym/domain/wall';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/PagedList';
import { reloadPosts, type PostFilter } from '@/data/posts';
import { itemsOf, type PagedQuery } from '@/data/queries';
import { spacing } from '@/theme';

import { PostCard } from './PostCard';
import { GRID_COLUMNS, PostTile } from './PostTile';
import { usePlayback } from './usePlayback';

export type WallView = 'grid' | 'feed';

export interface PostListProps {
  query: PagedQuery<Page<Post>>;
  filter: PostFilter;
  view: WallView;
  /** The post to start at. The list is mounted anew for each view. */
  startIndex?: number;
  header?: ReactElement;
  empty: ReactElement;
  listRef?: Ref<FlashListRef<Post>>;
  /** Hears which post is at the top. */
  onPlaceChange?(index: number): void;
}

const IN_VIEW = { itemVisiblePercentThreshold: 55, minimumViewTime: 80 };

export function PostList(props: PostListProps): ReactElement {
  const { query, filter, view, startIndex, header, empty, listRef, onPlaceChange } = props;
  // Indexes, since the list says nothing when other posts come to stand in the same places.
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  const posts = itemsOf(query);
  const playback = usePlayback(
    posts
      .filter((post, index) => post.mediaType === 'video' && visibleIndexes.includes(index))
      .map(({ id }) => id),
  );
  const isGrid = view === 'grid';
  const hasMoved = useRef(false);

  const noteVisible = ({ viewableItems }: { viewableItems: ViewToken<Post>[] }): void => {
    const topIndex = viewableItems[0]?.index;
    // The first report is of where the list started, which a grid rounds to a whole row.
    if (topIndex != null && hasMoved.current) onPlaceChange?.(topIndex);
    hasMoved.current = true;
    if (!isGrid) setVisibleIndexes(viewableItems.map(({ index }) => index));
  };

  return (
    <PagedList<Post>
      query={query}
      items={posts}
      listRef={listRef}
      empty={empty}
      ListHeaderComponent={header}
      numColumns={isGrid ? GRID_COLUMNS : 1}
      initialScrollIndex={startIndex || undefined}
      keyExtractor={({ id }) => id}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={noteVisible}
      reload={() => reloadPosts(filter)}
      renderItem={({ item }) =>
        isGrid ? (
          <PostTile post={item} filter={filter} />
        ) : (
          <View style={styles.card}>
            <PostCard post={item} playback={playback} filter={filter} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
