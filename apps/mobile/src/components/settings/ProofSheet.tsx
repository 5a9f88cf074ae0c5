import { zodResolver } from '@hookform/resolvers/zod';
import { accountApi, passkeyApi, passwordSchema, type Proof } from '@social-gym/domain/account';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { currentPasswordInput, FormText } from '@/components/auth/FormText';
import { useSubmission } from '@/components/auth/useSubmission';
import { QueryView } from '@/components/common/QueryView';
import { Banner, Button, Sheet } from '@/components/ui';
import { usePasskeysWork } from '@/data/about';
import { call } from '@/data/api';
import { useApiQuery } from '@/data/queries';
import { presentPasskey } from '@/services/passkeys';

const schema = z.object({ password: passwordSchema });

interface ProofSheetProps {
  title: string;
  confirmLabel: string;
  /** Says what is about to happen. */
  children: ReactNode;
  /** Makes the change. If it fails, the sheet stays open with the cause. */
  onProof(proof: Proof): Promise<void>;
  onClose(): void;
}

/** Asks for the password or a passkey before a change that must be the owner's own. */
export function ProofSheet({
  title,
  confirmLabel,
  children,
  onProof,
  onClose,
}: ProofSheetProps): ReactElement {
  const methods = useApiQuery(accountApi.signInMethods, {}, { keep: false });
  const passkeysWork = usePasskeysWork();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const { busy, problem, run } = useSubmission<'password' | 'passkey'>(form);

  const submit = form.handleSubmit((proof) => run('password', () => onProof(proof)));
  async function proveWithPasskey(): Promise<void> {
    await onProof({ passkey: await presentPasskey(await call(passkeyApi.beginProof)) });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {problem && <Banner tone="danger" message={problem} />}
      <QueryView query={methods}>
        {({ hasPassword, passkeys }) => (
          <>
            {hasPassword && (
              <>
                <FormText
                  control={form.control}
                  name="password"
                  {...currentPasswordInput}
                  label="Current password"
                  enterKeyHint="go"
                  onSubmitEditing={() => submit()}
                />
                <Button
                  label={confirmLabel}
                  loading={busy === 'password'}
                  onPress={() => submit()}
                />
              </>
            )}
            {passkeys.length > 0 && passkeysWork && (
              <Button
                label="Confirm with a passkey"
                icon="finger-print"
                variant={hasPassword ? 'secondary' : 'primary'}
                loading={busy === 'passkey'}
                onPress={() => run('passkey', proveWithPasskey)}
              />
            )}
            {!hasPassword && passkeysWork === false && (
              <Banner message="This needs your passkey. Use a device on which it works, or set a password with “Forgot password?” after signing out." />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
