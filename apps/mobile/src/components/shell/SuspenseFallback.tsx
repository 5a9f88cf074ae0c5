import type { ReactElement } from 'react';

import { LoadingState, Screen } from '@/components/ui';

/** Shows while a screen's script loads. metro.config.js puts it in place of the router's blank one. */
export function SuspenseFallback(): ReactElement {
  return (
    <Screen>
      <LoadingState label="Opening" />
    </Screen>
  );
}
