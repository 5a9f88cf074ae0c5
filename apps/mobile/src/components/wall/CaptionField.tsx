import { captionSchema, MAX_CAPTION_LENGTH } from '@social-gym/domain/wall';
import type { ReactElement } from 'react';

import { TextField } from '@/components/ui';

export function captionProblem(caption: string): string | undefined {
  return captionSchema.safeParse(caption).error?.issues[0]?.message;
}

interface CaptionFieldProps {
  value: string;
  onChange(caption: string): void;
}

export function CaptionField({ value, onChange }: CaptionFieldProps): ReactElement {
  return (
    <TextField
      label="Caption"
      placeholder="How did it go?"
      multiline
      limit={MAX_CAPTION_LENGTH}
      value={value}
      error={captionProblem(value)}
      onChangeText={onChange}
    />
  );
}
