import type { WallScope } from '@social-gym/domain/wall';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { isGone, QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/ui';
import { usePosts } from '@/data/posts';
import { itemsOf } from '@/data/queries';

import { usePost } from './usePost';
import { Viewer } from './Viewer';

/** The next page is asked for when this few posts are left to swipe to. */
const LOOK_AHEAD = 5;

type Params = { id: string; scope?: WallScope; userId?: string };

/** A post on the whole screen. Opened from a list, it swipes through that list. */
export function ViewerScreen(): ReactElement {
  const { id: firstId, scope, userId } = useLocalSearchParams<Params>();
  const [id, setId] = useState(firstId);
  const list = usePosts(
    { scope: scope ?? 'everyone', userId },
    { enabled: scope !== undefined, staleTime: Infinity },
  );
  const listed = scope ? itemsOf(list) : [];
  const index = listed.findIndex((post) => post.id === id);
  const single = usePost(id, !scope || (index < 0 && !list.isPending));

  const { fetchNextPage } = list;
  const isNearEnd = index >= 0 && index >= listed.length - LOOK_AHEAD;
  const needsMore = isNearEnd && list.hasNextPage && !list.isFetching && !list.isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage]);

  // The post has left its list: it was deleted or reported, or its author was blocked.
  const wasListed = useRef(false);
  const isListed = index >= 0;
  useEffect(() => {
    if (wasListed.current && !isListed) goBack();
    wasListed.current = isListed;
  }, [isListed]);

  const posts = index >= 0 ? listed : single.data && !isGone(single.error) ? [single.data] : null;
  if (posts) return <Viewer posts={posts} index={Math.max(0, index)} onSelect={setId} />;
  return (
    <Screen title="Post" onBack={goBack}>
      <QueryView query={single}>{() => null}</QueryView>
    </Screen>
  );
}
