import { useState, type ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { DeleteAccountSheet } from '@/components/settings/DeleteAccountSheet';
import { choose, IconButton } from '@/components/ui';
import { useMe } from '@/store/me';
import { signOut } from '@/store/session';

/** The ways out for an account that has no profile, and so no Settings, yet. */
export function AccountMenu(): ReactElement {
  const { email } = useMe();
  const [isDeleting, setIsDeleting] = useState(false);

  async function open(): Promise<void> {
    const choice = await choose({
      title: email,
      options: [
        { value: 'sign-out', label: 'Sign out', icon: 'log-out-outline' },
        { value: 'delete', label: 'Delete account', icon: 'trash-outline', destructive: true },
      ],
    });
    if (choice === 'sign-out') await attempt(signOut);
    setIsDeleting(choice === 'delete');
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Account options"
        variant="outlined"
        onPress={open}
      />
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
