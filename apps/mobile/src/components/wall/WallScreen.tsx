import type { FlashListRef } from '@shopify/flash-list';
import type { Post, WallScope } from '@social-gym/domain/wall';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useTabPress } from '@/components/common/useTabPress';
import { Button, IconButton, Screen, Segmented } from '@/components/ui';
import { reloadPosts, usePosts } from '@/data/posts';
import { createSavedStore } from '@/data/saved-store';
import { useDrafts } from '@/sync/drafts';
import { radii, shadows, spacing } from '@/theme';

import { startPost } from './composition';
import { PostList, type WallView } from './PostList';
import { useNewPosts } from './useNewPosts';
import { WallEmpty } from './WallEmpty';
import { WallHeader } from './WallHeader';

const VIEWS = [
  { value: 'grid', label: 'Grid', icon: 'grid' },
  { value: 'feed', label: 'Feed view', icon: 'reorder-four' },
] as const;

const useWallView = createSavedStore<{ view: WallView }>('wall', { view: 'grid' });

export function WallScreen(): ReactElement {
  const { view } = useWallView();
  const [scope, setScope] = useState<WallScope>('everyone');
  const [startIndex, setStartIndex] = useState(0);
  const place = useRef(0);
  const list = useRef<FlashListRef<Post>>(null);
  const hasDrafts = useDrafts(({ drafts }) => drafts.length > 0);
  const filter = { scope };
  const query = usePosts(filter);
  const hasNewPosts = useNewPosts(query, filter, () => place.current === 0);

  const showNewest = (): void => {
    list.current?.scrollToOffset({ offset: 0 });
    void reloadPosts(filter);
  };

  useTabPress(showNewest);

  // A new draft's progress shows above the posts.
  useEffect(
    () =>
      useDrafts.subscribe((now, before) => {
        if (now.drafts.length > before.drafts.length) list.current?.scrollToOffset({ offset: 0 });
      }),
    [],
  );

  const changeView = (next: WallView): void => {
    setStartIndex(place.current);
    useWallView.setState({ view: next });
  };

  return (
    <Screen
      inTabs
      title="Wall"
      scroll={false}
      padded={false}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      actions={
        <>
          <Segmented label="View" options={VIEWS} value={view} onChange={changeView} />
          <IconButton icon="add" label="New post" variant="primary" onPress={() => startPost()} />
        </>
      }
    >
      <PostList
        key={view}
        {...{ query, filter, view, startIndex }}
        listRef={list}
        header={<WallHeader scope={scope} onScopeChange={setScope} />}
        empty={<WallEmpty scope={scope} />}
        onPlaceChange={(index) => (place.current = index)}
      />
      {hasNewPosts && (
        <Button
          size="small"
          icon="arrow-up"
          label="New posts"
          onPress={showNewest}
          style={[styles.pill, hasDrafts ? styles.belowDrafts : styles.belowChips]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    boxShadow: shadows.card,
  },
  belowChips: { top: 64 },
  belowDrafts: { bottom: spacing.lg },
});
