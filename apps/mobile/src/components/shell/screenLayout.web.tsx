import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui';

// The router draws nothing while a route's script downloads, and takes no fallback for that. So the
// spinner shows for as long as it stands alone, and not before the wait can be felt.
const CSS = `
.awaited { margin: auto; animation: awaited 0s 300ms backwards }
.awaited:not(:only-child) { display: none }
@keyframes awaited { from { visibility: hidden } }`;

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <div style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}>
      <style href="awaited" precedence="default">
        {CSS}
      </style>
      <div className="awaited">
        <LoadingState label="Opening" />
      </div>
      {children}
    </div>
  );
}
