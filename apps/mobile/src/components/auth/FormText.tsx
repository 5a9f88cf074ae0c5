import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui';

type FormTextProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A text field of a form, with its error under it. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export const emailInput = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const currentPasswordInput = {
  label: 'Password',
  password: true,
  autoComplete: 'current-password',
} satisfies TextFieldProps;

export const newPasswordInput = {
  label: 'New password',
  hint: 'At least 10 characters.',
  password: true,
  autoComplete: 'new-password',
} satisfies TextFieldProps;
