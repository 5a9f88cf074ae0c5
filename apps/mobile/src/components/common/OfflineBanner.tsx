import type { ReactElement } from 'react';

import { Banner, type Action } from '@/components/ui';
import { useConnection, useIsOffline } from '@/data/connection';

import { timeAgo } from './dates';

interface OfflineBannerProps {
  /** A query's `dataUpdatedAt`: it tells how old the data on screen is. */
  updatedAt?: number;
  /** A sentence on what waits for the connection. */
  detail?: string;
  action?: Action;
}

/** Shows while the server is out of reach, or is slow to answer, and says which. */
export function OfflineBanner({
  updatedAt,
  detail,
  action,
}: OfflineBannerProps): ReactElement | null {
  const isCutOff = useConnection(({ hasNetwork, isUnanswered }) => !hasNetwork || isUnanswered);
  if (!useIsOffline()) return null;
  const sentences = [
    isCutOff ? 'You are offline.' : 'The connection is slow.',
    updatedAt && `Last updated ${timeAgo(updatedAt)}.`,
    detail,
  ];
  return (
    <Banner
      tone="warning"
      icon={isCutOff ? 'cloud-offline-outline' : 'hourglass-outline'}
      message={sentences.filter(Boolean).join(' ')}
      action={action}
    />
  );
}
