import type { Page } from '@social-gym/domain/api';
import { wallApi, type Post, type WallScope } from '@social-gym/domain/wall';

import { useApiList, type PagedQuery } from '@/data/queries';

/** Which posts a list holds. It travels to the viewer in the address. */
export type PostFilter = { scope: WallScope; userId?: string };

/** Ten rows of the grid. */
const PAGE_SIZE = 30;

/** A list stays still until the lifter asks for more, so that nothing moves under a thumb. */
export function usePosts(
  filter: PostFilter,
  options: { enabled?: boolean; staleTime?: number } = {},
): PagedQuery<Page<Post>> {
  return useApiList(
    wallApi.list,
    { query: { ...filter, limit: PAGE_SIZE } },
    { refetchOnWindowFocus: false, ...options },
  );
}
