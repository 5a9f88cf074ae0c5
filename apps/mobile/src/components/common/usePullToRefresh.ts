import { useState } from 'react';

/** The props of a list or screen whose spinner shows for as long as `reload` takes. */
export function usePullToRefresh(reload: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void reload().finally(() => setRefreshing(false));
    },
  };
}
