import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useIsOffline } from '@/data/connection';

import { timeAgo } from './dates';

/** `updatedAt` is a query's `dataUpdatedAt`: it tells how old the data on screen is. */
export function OfflineBanner({ updatedAt }: { updatedAt?: number }): ReactElement | null {
  if (!useIsOffline()) return null;
  const age = updatedAt ? ` Last updated ${timeAgo(updatedAt)}.` : '';
  return <Banner tone="warning" icon="cloud-offline-outline" message={`You are offline.${age}`} />;
}
