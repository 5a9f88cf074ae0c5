import type { Page } from '@social-gym/domain/api';
import { wallApi, type Post, type WallScope } from '@social-gym/domain/wall';
import { useQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import { call } from './api';
import { keyOf, useApiList, type PagedQuery } from './queries';
import { offlineCache, queryClient } from './query-client';

/** Which posts a list holds. It travels to the viewer in the address. */
export type PostFilter = { scope: WallScope; userId?: string };

type PostPages = InfiniteData<Page<Post>>;

/** Ten rows of the grid. */
const PAGE_SIZE = 30;
const NEWEST_POLL_MS = 10_000;
const NEWEST = 'newest-post';

const requestFor = (filter: PostFilter): { query: PostFilter & { limit: number } } => ({
  query: { ...filter, limit: PAGE_SIZE },
});

/** A list stays still until the lifter asks for more, so that nothing moves under a thumb. */
export function usePosts(
  filter: PostFilter,
  options: { enabled?: boolean; staleTime?: number } = {},
): PagedQuery<Page<Post>> {
  return useApiList(wallApi.list, requestFor(filter), { refetchOnWindowFocus: false, ...options });
}

/** The head of a list as the server has it now, to tell whether the list has fallen behind. */
export function useNewestPost(filter: PostFilter, enabled: boolean): Post | undefined {
  return useQuery({
    queryKey: [...keyOf(wallApi.list), NEWEST, filter],
    queryFn: () => call(wallApi.list, { query: { ...filter, limit: 1 } }),
    refetchInterval: NEWEST_POLL_MS,
    staleTime: 0,
    enabled,
  }).data?.items[0];
}

/** Starts a list again from its top. Refetching as it is would ask for every page it has loaded. */
export async function reloadPosts(filter: PostFilter): Promise<void> {
  const queryKey = keyOf(wallApi.list, requestFor(filter));
  for (const [key, list] of queryClient.getQueriesData<PostPages>({ queryKey })) {
    if (!list || list.pages.length === 1) continue;
    const firstPage = { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) };
    queryClient.setQueryData(key, firstPage);
  }
  await Promise.all([queryClient.invalidateQueries({ queryKey }), checkForNewPosts()]);
}

function checkForNewPosts(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [...keyOf(wallApi.list), NEWEST] });
}

/** Profiles take the lifter's new post at once. The Wall hears of it, and moves when it may. */
export function noteOwnPost(): void {
  void checkForNewPosts();
  void queryClient.invalidateQueries({
    queryKey: keyOf(wallApi.list),
    predicate: ({ queryKey }) => Boolean((queryKey[1] as { query?: PostFilter }).query?.userId),
  });
}

function loadedLists(): [QueryKey, PostPages][] {
  return queryClient
    .getQueriesData<PostPages>({ queryKey: keyOf(wallApi.list) })
    .flatMap(([key, list]) => (list?.pages ? [[key, list] as [QueryKey, PostPages]] : []));
}

/** A post that a list has already, to show before its own call is answered. */
export function listedPost(id: string): Post | undefined {
  const pages = loadedLists().flatMap(([, list]) => list.pages);
  return pages.flatMap(({ items }) => items).find((post) => post.id === id);
}

/** Changes or drops posts where they stand, in every list and in the copy kept for offline use. */
export function revisePosts(revise: (post: Post) => Post | null): void {
  for (const [key, list] of loadedLists()) {
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((post) => revise(post) ?? []),
    }));
    queryClient.setQueryData(key, { ...list, pages });
    offlineCache.persistQueryByKey(key, queryClient).catch(() => {});
  }
  void queryClient.resetQueries({ queryKey: [...keyOf(wallApi.list), NEWEST] });
  void queryClient.invalidateQueries({ queryKey: keyOf(wallApi.get) });
}
