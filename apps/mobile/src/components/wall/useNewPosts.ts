import type { Page } from '@social-gym/domain/api';
import type { Post } from '@social-gym/domain/wall';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { reloadPosts, useNewestPost, type PostFilter } from '@/data/posts';
import type { PagedQuery } from '@/data/queries';
import { useMe } from '@/store/me';

function isNewer(newest: Post | undefined, top: Post | undefined): boolean {
  return !!newest && newest.id !== top?.id && newest.createdAt >= (top?.createdAt ?? '');
}

/**
 * Whether the server has newer posts than the list. At the top the lifter has no place to lose, so
 * there the list catches up by itself with an own post, a first post, or a return to the screen.
 */
export function useNewPosts(
  query: PagedQuery<Page<Post>>,
  filter: PostFilter,
  isAtTop: () => boolean,
): boolean {
  const isFocused = useIsFocused();
  const myId = useMe().id;
  const top = query.data?.pages.find(({ items }) => items.length > 0)?.items[0];
  const newest = useNewestPost(filter, isFocused);
  const isBehind = query.data !== undefined && !query.isRefetching && isNewer(newest, top);

  const catchUp = useEffectEvent((when: 'now' | 'if-stale') => {
    const isDue = when === 'now' || query.isStale;
    if (isDue && isAtTop() && !query.isRefetching && !query.isPending) void reloadPosts(filter);
  });

  const awaitedId = isBehind && (!top || newest?.userId === myId) ? newest?.id : undefined;
  // Once for each post, or a reload that fails would be repeated without end.
  const lastAwaitedId = useRef<string>(undefined);
  useEffect(() => {
    if (!awaitedId || awaitedId === lastAwaitedId.current) return;
    lastAwaitedId.current = awaitedId;
    catchUp('now');
  }, [awaitedId]);

  useEffect(() => {
    if (isFocused) catchUp('if-stale');
  }, [isFocused]);

  return isBehind;
}
