import type { Endpoint, Page, RequestOf, ResponseOf } from '@social-gym/domain/api';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { call } from './api';
import { offlineCache, queryClient } from './query-client';
import type { RawRequest } from './transport';

interface ReadOptions {
  enabled?: boolean;
  /** False for answers that are not worth keeping for offline use, such as searches. */
  keep?: boolean;
  staleTime?: number;
  /** `followsHistory` refetches it whenever a workout or a bodyweight has reached the server. */
  meta?: { followsHistory?: boolean };
  /** False keeps a list still until the lifter asks for more. */
  refetchOnWindowFocus?: boolean;
}

export type PagedQuery<Result> = UseInfiniteQueryResult<InfiniteData<Result>>;

const read = call as <Result>(endpoint: Endpoint, request: RawRequest) => Promise<Result>;

export function keyOf<E extends Endpoint>(endpoint: E, request?: RequestOf<E>): QueryKey {
  return request ? [endpoint.path, request] : [endpoint.path];
}

/** Marks all that these calls answered as stale, and refetches what is on screen. */
export async function refetch(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map((each) => queryClient.invalidateQueries({ queryKey: keyOf(each) })),
  );
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  { keep = true, ...options }: ReadOptions = {},
): UseQueryResult<ResponseOf<E>> {
  return useQuery({
    queryKey: keyOf(endpoint, request),
    queryFn: () => read<ResponseOf<E>>(endpoint, request),
    persister: keep ? offlineCache.persisterFn : undefined,
    ...options,
  });
}

/** A list that pages by cursor. */
export function useApiList<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  { keep = true, ...options }: ReadOptions = {},
): PagedQuery<ResponseOf<E>> {
  const { params, query } = request as { params?: RawRequest['params']; query?: object };
  return useInfiniteQuery({
    queryKey: [...keyOf(endpoint, request), 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      read<ResponseOf<E>>(endpoint, { params, query: { ...query, ...(cursor && { cursor }) } }),
    initialPageParam: '',
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    getPreviousPageParam: (page) => (page as { previousCursor?: string | null }).previousCursor,
    persister: keep ? (offlineCache.persisterFn as never) : undefined,
    ...options,
  });
}

export function itemsOf<Item>(list: { data?: { pages: { items: Item[] }[] } }): Item[] {
  return list.data?.pages.flatMap(({ items }) => items) ?? [];
}
