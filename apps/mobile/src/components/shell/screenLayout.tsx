import type { ReactElement } from 'react';

/** A phone has every screen's code from the start; see the browser's twin of this file. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
