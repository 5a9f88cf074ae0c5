import type { ReactNode } from 'react';

import { EmptyState, ErrorState, LoadingState } from '@/components/ui';
import { isRefusal, messageOf } from '@/data/api-failure';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

export function isGone(error: Error | null): boolean {
  return isRefusal(error) && error.status === 404;
}

/** A query's loading and error states. Cached data outlasts a failure, unless it is gone. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { data, error } = query;
  if (isGone(error)) return <EmptyState icon="eye-off-outline" title={messageOf(error)} />;
  if (data !== undefined) return children(data);
  if (error) return <ErrorState message={messageOf(error)} onRetry={query.refetch} />;
  return <LoadingState />;
}
