import { useState } from 'react';

import { useIsOffline } from '@/data/connection';

/** The first of the links that has not failed. What failed offline is tried again once online. */
export function useLoadableLink(links: string[]): { link: string | undefined; onError(): void } {
  const isOffline = useIsOffline();
  const [failures, setFailures] = useState<string[]>([]);
  const attemptAt = (link: string): string => `${isOffline} ${link}`;
  const link = links.find((each) => !failures.includes(attemptAt(each)));
  return { link, onError: () => link && setFailures([...failures, attemptAt(link)]) };
}
