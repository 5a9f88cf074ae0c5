import { zodResolver } from '@hookform/resolvers/zod';
import { accountApi, type Proof } from '@social-gym/domain/account';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormText, newPasswordInput } from '@/components/auth/FormText';
import { Button, Card, Text, toast } from '@/components/ui';
import { call } from '@/data/api';
import { refetch } from '@/data/queries';

import { ProofSheet } from './ProofSheet';

const schema = accountApi.changePassword.body.pick({ newPassword: true });

export function PasswordForm({ hasPassword }: { hasPassword: boolean }): ReactElement {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { newPassword: '' } });
  const [isProving, setIsProving] = useState(false);
  const submit = form.handleSubmit(() => setIsProving(true));

  async function change(proof: Proof): Promise<void> {
    await call(accountApi.changePassword, { body: { ...proof, ...form.getValues() } });
    setIsProving(false);
    form.reset();
    toast('Password saved. Your other devices are signed out.', { tone: 'better' });
    await refetch(accountApi.signInMethods);
  }

  return (
    <Card>
      <FormText
        control={form.control}
        name="newPassword"
        {...newPasswordInput}
        onSubmitEditing={() => submit()}
      />
      <Button
        label={hasPassword ? 'Change password' : 'Set a password'}
        variant="secondary"
        onPress={() => submit()}
      />
      {isProving && (
        <ProofSheet
          title="Confirm that it is you"
          confirmLabel="Confirm"
          onProof={change}
          onClose={() => setIsProving(false)}
        >
          <Text>A new password signs out your other devices.</Text>
        </ProofSheet>
      )}
    </Card>
  );
}
