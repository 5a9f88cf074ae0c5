import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

import { DetailsFields } from '@/components/auth/DetailsFields';
import { detailsSchema } from '@/components/auth/profile-form';
import { useSubmission } from '@/components/auth/useSubmission';
import { goBack } from '@/components/common/navigation';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { Banner, Button, Screen, toast } from '@/components/ui';
import { AvatarPicker } from '@/components/wall/AvatarPicker';
import { useMe } from '@/store/me';

import { changeProfile } from './change-profile';

/** Bodyweight is left out: it is a dated log, and saving it here would renew it. */
export function EditProfileScreen(): ReactElement {
  const me = useMe();
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      displayName: me.displayName ?? '',
      handle: me.handle ?? '',
      birthDate: me.birthDate ?? '',
      gender: me.gender ?? '',
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty);
  const { busy, problem, run } = useSubmission(form);

  const submit = form.handleSubmit((details) =>
    run('save', async () => {
      await changeProfile(details);
      leave();
      toast('Profile saved.', { tone: 'better' });
    }),
  );

  return (
    <Screen
      title="Edit profile"
      onBack={goBack}
      footer={
        <>
          {problem && <Banner tone="danger" message={problem} />}
          <Button label="Save" size="large" loading={busy !== null} onPress={() => submit()} />
        </>
      }
    >
      <AvatarPicker />
      <FormProvider {...form}>
        <DetailsFields />
      </FormProvider>
    </Screen>
  );
}
