import { accountApi, type Proof } from '@social-gym/domain/account';
import type { ReactElement } from 'react';

import { Text, toast } from '@/components/ui';
import { call } from '@/data/api';
import { signOut } from '@/store/session';

import { ProofSheet } from './ProofSheet';

async function deleteAccount(proof: Proof): Promise<void> {
  await call(accountApi.delete, { body: proof });
  await signOut({ erase: true });
  toast('Your account is deleted.');
}

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <ProofSheet
      title="Delete your account?"
      confirmLabel="Delete for good"
      onProof={deleteAccount}
      onClose={onClose}
    >
      <Text>
        Your workouts, records, posts, photos and messages disappear at once and are erased within a
        day. This cannot be undone, so export your data first if you want to keep it.
      </Text>
    </ProofSheet>
  );
}
