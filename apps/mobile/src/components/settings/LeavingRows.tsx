import { useState, type ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { plural } from '@/components/common/plural';
import { confirm, ListRow, RowGroup } from '@/components/ui';
import { useActiveWorkout } from '@/store/active-workout';
import { signOut } from '@/store/session';
import { useDrafts } from '@/sync/drafts';
import { useOutbox } from '@/sync/outbox';

import { DeleteAccountSheet } from './DeleteAccountSheet';

export function useUnsentCount(): number {
  return useOutbox(({ items }) => new Set(items.map(({ subject }) => subject)).size);
}

export function LeavingRows(): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  const unsent = useUnsentCount() + useDrafts(({ drafts }) => drafts.length);
  const isMidWorkout = useActiveWorkout(({ draft }) => draft !== null);

  async function leave(): Promise<void> {
    const isSure =
      (unsent === 0 && !isMidWorkout) ||
      (await confirm({
        title: unsent > 0 ? `${plural(unsent, 'change')} not sent yet` : 'A workout is in progress',
        message:
          'Your work stays on this device only, until you sign in here again with this account.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
      }));
    if (isSure) await attempt(signOut);
  }

  return (
    <>
      <RowGroup>
        <ListRow icon="log-out-outline" title="Sign out" onPress={leave} />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          destructive
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
