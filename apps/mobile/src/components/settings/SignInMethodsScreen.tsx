import { accountApi } from '@social-gym/domain/account';
import type { ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { QueryView } from '@/components/common/QueryView';
import { Screen, SectionHeading } from '@/components/ui';
import { useApiQuery } from '@/data/queries';
import { useMe } from '@/store/me';

import { PasskeyList } from './PasskeyList';
import { PasswordForm } from './PasswordForm';

export function SignInMethodsScreen(): ReactElement {
  const { email } = useMe();
  const methods = useApiQuery(accountApi.signInMethods, {}, { keep: false });
  return (
    <Screen title="Password and passkeys" subtitle={email} onBack={goBack}>
      <QueryView query={methods}>
        {({ hasPassword, passkeys }) => (
          <>
            <SectionHeading title="Password" />
            <PasswordForm hasPassword={hasPassword} />
            <PasskeyList passkeys={passkeys} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
