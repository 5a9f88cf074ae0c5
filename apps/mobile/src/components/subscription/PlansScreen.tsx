import type { ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';

import { PaywallScreen } from './PaywallScreen';

/** The Paywall as a screen of its own, after Onboarding or from Settings. */
export function PlansScreen(): ReactElement {
  return <PaywallScreen onGranted={goBack} />;
}
