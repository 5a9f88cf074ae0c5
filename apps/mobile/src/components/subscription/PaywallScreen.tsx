import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/common/LinkRow';
import { goBack } from '@/components/common/navigation';
import { IconButton, RowGroup, Screen } from '@/components/ui';
import { useMe, useRefusal } from '@/store/me';

import { PaywallHero } from './PaywallHero';
import { PlanChooser, type PlanChooserProps } from './PlanChooser';
import { useIsInTabs } from './useIsInTabs';

/** In place of a gated screen it needs no `onGranted`: the gate opens by itself. */
export function PaywallScreen({ onGranted }: PlanChooserProps): ReactElement {
  const { subscription } = useMe();
  const inTabs = useIsInTabs();
  const isLockedOut = useRefusal('subscriber') !== null;
  const isLapsed = isLockedOut && subscription !== null;

  return (
    <Screen
      inTabs={inTabs}
      title="Subscription"
      onBack={inTabs ? undefined : goBack}
      actions={
        isLockedOut && (
          <IconButton
            icon="settings-outline"
            label="Settings"
            variant="outlined"
            onPress={() => router.navigate('/settings')}
          />
        )
      }
    >
      <PaywallHero subscription={subscription} isLapsed={isLapsed} />
      {isLapsed && (
        <RowGroup>
          <LinkRow
            to="/history"
            icon="time-outline"
            title="View your history"
            subtitle="It stays yours to see and export"
          />
        </RowGroup>
      )}
      <PlanChooser onGranted={onGranted} />
    </Screen>
  );
}
