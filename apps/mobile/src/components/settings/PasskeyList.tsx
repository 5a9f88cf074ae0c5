import { accountApi, passkeyApi, type Proof } from '@social-gym/domain/account';
import type { ResponseOf } from '@social-gym/domain/api';
import { localDateOf } from '@social-gym/domain/time';
import { useState, type ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { shortDate, timeAgo } from '@/components/common/dates';
import {
  Button,
  confirm,
  IconButton,
  ListRow,
  RowGroup,
  SectionHeading,
  Text,
  toast,
} from '@/components/ui';
import { usePasskeysWork } from '@/data/about';
import { call } from '@/data/api';
import { refetch } from '@/data/queries';
import { createPasskey } from '@/services/passkeys';

import { ProofSheet } from './ProofSheet';

type Passkeys = ResponseOf<typeof accountApi.signInMethods>['passkeys'];

async function remove(id: string): Promise<void> {
  const isSure = await confirm({
    title: 'Remove this passkey?',
    message: 'It will no longer sign you in.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (isSure && (await attempt(() => call(passkeyApi.remove, { body: { id } })))) {
    await refetch(accountApi.signInMethods);
  }
}

export function PasskeyList({ passkeys }: { passkeys: Passkeys }): ReactElement | null {
  const passkeysWork = usePasskeysWork();
  const [isProving, setIsProving] = useState(false);

  async function add(proof: Proof): Promise<void> {
    const options = await call(passkeyApi.beginAdd, { body: proof });
    await call(passkeyApi.add, { body: await createPasskey(options) });
    setIsProving(false);
    toast('Passkey added.', { tone: 'better' });
    await refetch(accountApi.signInMethods);
  }

  if (!passkeysWork && passkeys.length === 0) return null;
  return (
    <>
      <SectionHeading title="Passkeys" />
      {passkeys.length === 0 ? (
        <Text tone="muted">A passkey signs you in with your face, fingerprint or screen lock.</Text>
      ) : (
        <RowGroup>
          {passkeys.map(({ id, createdAt, usedAt }, index) => (
            <ListRow
              key={id}
              icon="finger-print"
              title={`Added ${shortDate(localDateOf(createdAt))}`}
              subtitle={usedAt ? `Last used ${timeAgo(usedAt)}` : 'Not used yet'}
              action={
                <IconButton
                  icon="trash-outline"
                  label={`Remove passkey ${index + 1}`}
                  tone="accent"
                  onPress={() => remove(id)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {passkeysWork && (
        <Button label="Add a passkey" icon="add" onPress={() => setIsProving(true)} />
      )}
      {isProving && (
        <ProofSheet
          title="Confirm that it is you"
          confirmLabel="Confirm"
          onProof={add}
          onClose={() => setIsProving(false)}
        >
          <Text>Your device then makes the new passkey.</Text>
        </ProofSheet>
      )}
    </>
  );
}
