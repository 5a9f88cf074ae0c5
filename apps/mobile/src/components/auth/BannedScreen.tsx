import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LeavingRows } from '@/components/settings/LeavingRows';
import { useIsInTabs } from '@/components/subscription/useIsInTabs';
import { EmptyState, ListRow, RowGroup, Screen } from '@/components/ui';

export function BannedScreen(): ReactElement {
  return (
    <Screen inTabs={useIsInTabs()}>
      <EmptyState
        icon="ban-outline"
        title="This account is banned"
        message="A moderator found that it broke the community rules, so nobody can see it. Your data is still yours to export or delete."
      />
      <RowGroup>
        <ListRow
          icon="download-outline"
          title="Export your data"
          chevron
          onPress={() => router.push('/export')}
        />
        <ListRow
          icon="information-circle-outline"
          title="Rules and contact"
          chevron
          onPress={() => router.push('/about')}
        />
      </RowGroup>
      <LeavingRows />
    </Screen>
  );
}
