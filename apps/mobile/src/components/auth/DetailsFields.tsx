import { ADULT_AGE, ageOn } from '@social-gym/domain/lifter';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';

import { today } from '@/components/common/dates';
import { DateField, Field, Segmented } from '@/components/ui';

import { FormText } from './FormText';
import type { DetailsValues } from './profile-form';

const GENDERS = [
  { value: 'male', label: 'Male' },
  { value: 'female', label: 'Female' },
  { value: 'undisclosed', label: 'Undisclosed' },
];

function birthDateHint(date: string): string {
  return date && ageOn(date, today()) < ADULT_AGE
    ? `Under ${ADULT_AGE}, an account starts as followers-only.`
    : 'Never shown. It sets your age band.';
}

/** The fields of `detailsSchema`, inside a `FormProvider`. */
export function DetailsFields(): ReactElement {
  const { control } = useFormContext<DetailsValues>();
  return (
    <>
      <FormText
        control={control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        limit={24}
      />
      <FormText
        control={control}
        name="handle"
        label="Handle"
        hint="How others find you: 3–20 of a–z, 0–9 and _."
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DateField
            label="Birth date"
            value={field.value}
            onChange={field.onChange}
            onBlur={field.onBlur}
            max={today()}
            openAt="2000-01-01"
            error={fieldState.error?.message}
            hint={birthDateHint(field.value)}
          />
        )}
      />
      <Controller
        control={control}
        name="gender"
        render={({ field, fieldState }) => (
          <Field label="Gender" error={fieldState.error?.message}>
            <Segmented
              label="Gender"
              options={GENDERS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </>
  );
}
