import type { Access } from '@social-gym/domain/access';
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

import { useRefusal } from '@/store/me';

import { NotFoundScreen } from './NotFoundScreen';
import { SuspenseFallback } from './SuspenseFallback';

const PaywallScreen = lazy(async () => ({
  default: (await import('@/components/subscription/PaywallScreen')).PaywallScreen,
}));
const BannedScreen = lazy(async () => ({
  default: (await import('@/components/auth/BannedScreen')).BannedScreen,
}));

/** A screen for those who have this access. Others get the Paywall, or the reason, in its place. */
export function gated(access: Access, Screen: ComponentType): ComponentType {
  return function Gated(): ReactElement {
    const refusal = useRefusal(access);
    if (refusal === null) return <Screen />;
    if (refusal === 'moderators_only') return <NotFoundScreen />;
    return (
      <Suspense fallback={<SuspenseFallback />}>
        {refusal === 'banned' ? <BannedScreen /> : <PaywallScreen />}
      </Suspense>
    );
  };
}
