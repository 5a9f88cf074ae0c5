import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@social-gym/domain/account';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, Button, Screen, Text, toast } from '@/components/ui';
import { call } from '@/data/api';
import { currentRefusal } from '@/store/me';
import { signIn, signOut, useSession } from '@/store/session';

import { FormText, newPasswordInput } from './FormText';
import { useSubmission } from './useSubmission';

const schema = authApi.resetPassword.body.omit({ token: true });

export function ResetPasswordScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const isSignedIn = useSession(({ phase }) => phase === 'signedIn');
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const { busy, problem, run } = useSubmission(form);

  const submit = form.handleSubmit(({ password }) =>
    run('reset', async () => {
      const tokens = await call(authApi.resetPassword, { body: { token, password } });
      await signOut();
      await signIn(tokens);
      // An account that has no profile yet is turned away from the tabs.
      router.replace(currentRefusal('member') === 'profile_required' ? '/onboarding' : '/');
      toast('Your password is changed.', { tone: 'better' });
    }),
  );

  return (
    <Screen
      title="Choose a new password"
      onBack={() => router.replace(isSignedIn ? '/' : '/welcome')}
    >
      <Text tone="muted">
        This signs out all your devices and removes your passkeys, so that only you can get back in.
      </Text>
      <FormText
        control={form.control}
        name="password"
        {...newPasswordInput}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {problem && <Banner tone="danger" message={problem} />}
      <Button label="Save password" size="large" loading={busy !== null} onPress={() => submit()} />
    </Screen>
  );
}
