import { zodResolver } from '@hookform/resolvers/zod';
import { meApi } from '@social-gym/domain/account';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner, Button, Field, Row, Screen } from '@/components/ui';
import { AvatarPicker } from '@/components/wall/AvatarPicker';
import { call } from '@/data/api';
import { setMe, useMe } from '@/store/me';
import { syncNow } from '@/sync/lifecycle';
import { deviceTimeZone } from '@/sync/time-zone';

import { AccountMenu } from './AccountMenu';
import { DetailsFields } from './DetailsFields';
import { FormText } from './FormText';
import { onboardingSchema, suggestHandle } from './profile-form';
import { UnitChoice } from './UnitChoice';
import { useSubmission } from './useSubmission';

export function OnboardingScreen(): ReactElement {
  const me = useMe();
  const form = useForm({
    resolver: zodResolver(onboardingSchema),
    defaultValues: {
      displayName: '',
      handle: '',
      birthDate: '',
      gender: '',
      bodyweight: { text: '', unit: me.unit },
    },
  });
  const { busy, problem, run } = useSubmission(form);

  const displayName = useWatch({ control: form.control, name: 'displayName' });
  const lastSuggestion = useRef('');
  useEffect(() => {
    // The handle follows the name until the lifter types one of their own.
    if (form.getValues('handle') !== lastSuggestion.current) return;
    lastSuggestion.current = suggestHandle(displayName);
    form.setValue('handle', lastSuggestion.current, {
      shouldValidate: form.getFieldState('handle').invalid,
    });
  }, [displayName, form]);

  const submit = form.handleSubmit(({ bodyweight, ...details }) =>
    run('save', async () => {
      const body = { ...details, ...bodyweight, timeZone: deviceTimeZone() ?? me.timeZone };
      setMe(await call(meApi.putProfile, { body }));
      router.replace('/paywall', { withAnchor: true });
      void syncNow();
    }),
  );

  return (
    <Screen
      title="About you"
      subtitle="So that you rank against lifters like you"
      actions={<AccountMenu />}
      footer={
        <>
          {problem && <Banner tone="danger" message={problem} />}
          <Button label="Continue" size="large" loading={busy !== null} onPress={() => submit()} />
        </>
      }
    >
      <AvatarPicker />
      <FormProvider {...form}>
        <DetailsFields />
      </FormProvider>
      <Row gap="md" align="flex-start">
        <FormText
          control={form.control}
          name="bodyweight.text"
          label="Bodyweight"
          inputMode="decimal"
          style={styles.bodyweight}
          onSubmitEditing={() => submit()}
        />
        <Controller
          control={form.control}
          name="bodyweight.unit"
          rules={{ deps: 'bodyweight.text' }}
          render={({ field }) => (
            <Field label="Unit">
              <UnitChoice value={field.value} onChange={field.onChange} />
            </Field>
          )}
        />
      </Row>
      <Banner
        icon="eye-outline"
        message="A public account shows its age band, gender and weight class through the leaderboard’s filters. You can go followers-only in Settings."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ bodyweight: { flex: 1 } });
