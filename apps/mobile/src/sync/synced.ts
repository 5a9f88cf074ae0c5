import { queryClient } from '@/data/query-client';

/** The server's copy of the lifter's history changed, so what it derives from that is stale. */
export function announceSynced(): void {
  void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.followsHistory === true });
}
