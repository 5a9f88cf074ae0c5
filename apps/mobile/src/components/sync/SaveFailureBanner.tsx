import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useSaveFailure } from '@/data/saved-store';

export function SaveFailureBanner(): ReactElement | null {
  if (!useSaveFailure()) return null;
  const message =
    'This device could not save your last change. Free some space, and keep the app open.';
  return <Banner tone="danger" message={message} />;
}
