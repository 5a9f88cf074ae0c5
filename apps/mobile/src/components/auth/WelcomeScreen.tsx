import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/ui';

import { CredentialsForm } from './CredentialsForm';
import { ForgotPasswordSheet } from './ForgotPasswordSheet';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen(): ReactElement {
  const [forgottenEmail, setForgottenEmail] = useState<string | null>(null);
  return (
    <Screen>
      <WelcomeHero />
      <CredentialsForm onForgot={setForgottenEmail} />
      {forgottenEmail !== null && (
        <ForgotPasswordSheet email={forgottenEmail} onClose={() => setForgottenEmail(null)} />
      )}
    </Screen>
  );
}
