import { DAY_MS } from '@social-gym/domain/time';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryCache, QueryClient, type InfiniteData } from '@tanstack/react-query';

import { isRefusal } from './api-failure';
import { userStorage } from './user-storage';

const FOLDER = 'cache/';
const KEPT_PAGES = 2;

type Kept = Parameters<
  NonNullable<NonNullable<Parameters<typeof experimental_createQueryPersister>[0]>['serialize']>
>[0];

function withFirstPagesOnly(kept: Kept): Kept {
  const list = kept.state.data as Partial<InfiniteData<unknown>> | null;
  if (!list?.pageParams) return kept;
  const data = {
    pages: list.pages?.slice(0, KEPT_PAGES),
    pageParams: list.pageParams.slice(0, KEPT_PAGES),
  };
  return { ...kept, state: { ...kept.state, data } };
}

/** Keeps one key per query, so a failed refetch never drops what was cached. */
export const offlineCache = experimental_createQueryPersister<Kept>({
  maxAge: 30 * DAY_MS,
  serialize: withFirstPagesOnly,
  deserialize: (kept) => kept,
  refetchOnRestore: 'always',
  storage: {
    getItem: async (key) => userStorage().get<Kept>(FOLDER + key),
    // A cache that cannot be written is no loss.
    setItem: (key, kept) =>
      Promise.resolve()
        .then(() => userStorage().set(FOLDER + key, kept))
        .catch(() => {}),
    removeItem: async (key) => userStorage().remove([FOLDER + key]),
    async entries() {
      const keys = await userStorage().keys(FOLDER);
      const values = await userStorage().getMany<Kept>(keys);
      return keys.map((key, index) => [key.slice(FOLDER.length), values[index]!]);
    },
  },
});

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What may no longer be seen must not come back from the cache.
    onError(error, { queryKey }) {
      if (!isRefusal(error) || error.status !== 404) return;
      offlineCache.removeQueries({ queryKey, exact: true }).catch(() => {});
    },
  }),
  defaultOptions: {
    // Our own connection state drives the retries: see `sync/lifecycle.ts`.
    queries: { networkMode: 'always', retry: false, staleTime: 15_000 },
    mutations: { networkMode: 'always' },
  },
});

/** After a change in whom the lifter may see: drops what is cached and refetches what is shown. */
export async function forgetAnswers(): Promise<void> {
  await offlineCache.removeQueries().catch(() => {});
  queryClient.removeQueries({ type: 'inactive' });
  await queryClient.invalidateQueries();
}
