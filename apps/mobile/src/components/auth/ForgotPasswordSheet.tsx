import { zodResolver } from '@hookform/resolvers/zod';
import { authApi, RESET_LINK_MINUTES } from '@social-gym/domain/account';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { QueryView } from '@/components/common/QueryView';
import { Banner, Button, Sheet, Text } from '@/components/ui';
import { useAbout } from '@/data/about';
import { call } from '@/data/api';

import { emailInput, FormText } from './FormText';
import { useSubmission } from './useSubmission';

function MailForm({ email }: { email: string }): ReactElement {
  const form = useForm({
    resolver: zodResolver(authApi.forgotPassword.body),
    defaultValues: { email },
  });
  const { busy, problem, run } = useSubmission(form);
  const [sentTo, setSentTo] = useState<string | null>(null);
  const submit = form.handleSubmit((body) =>
    run('send', async () => {
      setSentTo(null);
      await call(authApi.forgotPassword, { body });
      setSentTo(body.email);
    }),
  );
  return (
    <>
      <Text tone="muted">We will mail you a link to choose a new password.</Text>
      <FormText
        control={form.control}
        name="email"
        {...emailInput}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      {problem && <Banner tone="danger" message={problem} />}
      {sentTo && (
        <Banner
          tone="better"
          message={`If ${sentTo} has an account, a link is on its way. It works once, for ${RESET_LINK_MINUTES} minutes.`}
        />
      )}
      <Button
        label={sentTo ? 'Send again' : 'Send link'}
        loading={busy !== null}
        onPress={() => submit()}
      />
    </>
  );
}

export function ForgotPasswordSheet({
  email,
  onClose,
}: {
  email: string;
  onClose(): void;
}): ReactElement {
  const about = useAbout();
  return (
    <Sheet title="Reset your password" onClose={onClose}>
      <QueryView query={about}>
        {({ sendsMail, contact }) =>
          sendsMail ? (
            <MailForm email={email} />
          ) : (
            <>
              <Text>
                This server sends no mail. Ask its operator for a reset link, and tell them the
                e-mail of your account.
              </Text>
              {contact && (
                <Text variant="label" selectable>
                  {contact}
                </Text>
              )}
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
