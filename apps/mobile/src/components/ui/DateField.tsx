import { useId, type ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { MomentInput } from './MomentInput';
import type { MomentInputProps } from './momentInput.types';

type Props = FieldProps & Omit<MomentInputProps, 'mode' | 'invalid' | 'noteId'>;

function MomentField({
  error,
  hint,
  style,
  ...input
}: Props & Pick<MomentInputProps, 'mode'>): ReactElement {
  const id = useId();
  const noteId = error || hint ? id : undefined;
  return (
    <Field label={input.label} error={error} hint={hint} style={style} noteId={noteId}>
      <MomentInput {...input} invalid={Boolean(error)} noteId={noteId} />
    </Field>
  );
}

/** A calendar day as `YYYY-MM-DD`, with no time zone. */
export function DateField(props: Props): ReactElement {
  return <MomentField mode="date" {...props} />;
}

/** A time of day as `HH:mm`. */
export function TimeField(props: Omit<Props, 'min' | 'max'>): ReactElement {
  return <MomentField mode="time" {...props} />;
}
