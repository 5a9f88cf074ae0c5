import { authApi } from '@social-gym/domain/account';
import { useState, type ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { Button, Screen, TextField } from '@/components/ui';
import { call } from '@/data/api';
import { signIn } from '@/store/session';

export function WelcomeScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const submit = async (): Promise<void> =>
    signIn(await call(authApi.login, { body: { email, password } }));
  return (
    <Screen title="Social Gym">
      <TextField label="E-mail" value={email} onChangeText={setEmail} />
      <TextField label="Password" value={password} onChangeText={setPassword} password />
      <Button label="Sign in" onPress={() => attempt(submit)} />
    </Screen>
  );
}
