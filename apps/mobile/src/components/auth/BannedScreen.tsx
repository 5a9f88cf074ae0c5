import type { ReactElement } from 'react';

import { LinkRow } from '@/components/common/LinkRow';
import { LeavingRows } from '@/components/settings/LeavingRows';
import { useIsInTabs } from '@/components/subscription/useIsInTabs';
import { ExportRow } from '@/components/transfer/ExportRow';
import { EmptyState, RowGroup, Screen } from '@/components/ui';

export function BannedScreen(): ReactElement {
  return (
    <Screen inTabs={useIsInTabs()}>
      <EmptyState
        icon="ban-outline"
        title="This account is banned"
        message="A moderator found that it broke the community rules, so nobody can see it. Your data is still yours to export or delete."
      />
      <RowGroup>
        <ExportRow />
        <LinkRow to="/about" icon="information-circle-outline" title="Rules and contact" />
      </RowGroup>
      <LeavingRows />
    </Screen>
  );
}
