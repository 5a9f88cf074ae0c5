import { wallApi, type Post } from '@social-gym/domain/wall';

import { listedPost } from '@/data/posts';
import { useApiQuery } from '@/data/queries';

interface PostQuery {
  data: Post | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch(): unknown;
}

/** One post, which a list's copy stands in for until the server answers. */
export function usePost(id: string, enabled = true): PostQuery {
  const request = { params: { id } };
  const { data, error, dataUpdatedAt, refetch } = useApiQuery(wallApi.get, request, { enabled });
  return { data: data ?? listedPost(id), error, dataUpdatedAt, refetch };
}
