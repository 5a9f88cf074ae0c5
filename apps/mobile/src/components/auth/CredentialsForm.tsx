import { zodResolver } from '@hookform/resolvers/zod';
import { authApi, passkeyApi } from '@social-gym/domain/account';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, Button, Row, Segmented, Stack } from '@/components/ui';
import { usePasskeysWork } from '@/data/about';
import { call } from '@/data/api';
import { createPasskey, presentPasskey } from '@/services/passkeys';
import { signIn } from '@/store/session';

import { currentPasswordInput, emailInput, FormText, newPasswordInput } from './FormText';
import { useSubmission } from './useSubmission';

const MODES = [
  { value: 'login', label: 'I have an account' },
  { value: 'register', label: 'I’m new here' },
] as const;

/** Signing in and signing up are one form, so that switching keeps what was typed. */
export function CredentialsForm({ onForgot }: { onForgot(email: string): void }): ReactElement {
  const [mode, setMode] = useState<'login' | 'register'>('login');
  const isNew = mode === 'register';
  const form = useForm({
    resolver: zodResolver(authApi[mode].body),
    defaultValues: { email: '', password: '' },
  });
  const { busy, problem, run, dismiss } = useSubmission<'password' | 'passkey'>(form);
  const passkeysWork = usePasskeysWork();

  const submit = form.handleSubmit((body) =>
    run('password', async () => signIn(await call(authApi[mode], { body }))),
  );

  async function signInWithPasskey(): Promise<void> {
    const body = await presentPasskey(await call(passkeyApi.beginSignIn));
    await signIn(await call(passkeyApi.signIn, { body }));
  }

  async function signUpWithPasskey(): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const options = await call(passkeyApi.beginSignUp, {
      body: { email: form.getValues('email') },
    });
    await signIn(await call(passkeyApi.signUp, { body: await createPasskey(options) }));
  }

  return (
    <Stack>
      <Segmented
        label="Account"
        options={MODES}
        value={mode}
        onChange={(next) => {
          setMode(next);
          form.clearErrors();
          dismiss();
        }}
      />
      <FormText
        control={form.control}
        name="email"
        {...emailInput}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        {...(isNew ? newPasswordInput : currentPasswordInput)}
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {problem && <Banner tone="danger" message={problem} />}
      <Button
        label={isNew ? 'Create account' : 'Sign in'}
        size="large"
        loading={busy === 'password'}
        onPress={() => submit()}
      />
      <Row justify="space-evenly" wrap>
        {passkeysWork && (
          <Button
            label={isNew ? 'Use a passkey instead' : 'Use a passkey'}
            icon="finger-print"
            variant="ghost"
            size="small"
            loading={busy === 'passkey'}
            onPress={() => run('passkey', isNew ? signUpWithPasskey : signInWithPasskey)}
          />
        )}
        {!isNew && (
          <Button
            label="Forgot password?"
            variant="ghost"
            size="small"
            onPress={() => onForgot(form.getValues('email'))}
          />
        )}
      </Row>
    </Stack>
  );
}
