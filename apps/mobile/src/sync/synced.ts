import type { QueryFilters } from '@tanstack/react-query';

import { queryClient } from '@/data/query-client';

/** The server's copy of the lifter's history changed, so what it derives from that is stale. */
export function announceSynced(): void {
  const derived: QueryFilters = { predicate: ({ meta }) => meta?.followsHistory === true };
  // Invalidating alone lets a first fetch that is under way finish, with the old answer.
  void queryClient.cancelQueries(derived).then(() => queryClient.invalidateQueries(derived));
}
