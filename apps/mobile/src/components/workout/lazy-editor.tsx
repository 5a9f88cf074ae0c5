import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

import type * as Screens from './editor-screens';

/** Code that two routes import is loaded with the first screen, so both come in through here. */
export function lazyEditor(name: keyof typeof Screens): ComponentType {
  const Screen = lazy(async () => ({ default: (await import('./editor-screens'))[name] }));
  return function LazyEditor(): ReactElement {
    // The compiler would hoist this component out of the closure that holds its screen.
    'use no memo';
    return (
      <Suspense>
        <Screen />
      </Suspense>
    );
  };
}
