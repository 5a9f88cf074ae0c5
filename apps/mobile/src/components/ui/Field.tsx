import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { makeStyles, radii, spacing, typography } from '@/theme';

import { Row, Stack } from './Flex';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

type FrameProps = FieldProps & {
  children: ReactNode;
  /** The id of the error or hint, for the control's `aria-describedby`. */
  noteId?: string;
  counter?: ReactNode;
};

/** The label above a control and the error or hint under it. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
  noteId,
  counter,
}: FrameProps): ReactElement {
  const note = error || hint;
  return (
    <Stack gap="xs" style={style}>
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        {counter}
      </Row>
      {children}
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          tone={error ? 'accent' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const LETTERS_PER_LINE = 24;
const MOST_LINES = 4;

/** For a field that starts on one line. A phone's grows by itself, and a browser's must be told. */
export function growingWith(text: string): TextInputProps {
  const lines = Math.max(Math.ceil(text.length / LETTERS_PER_LINE), text.split('\n').length);
  return {
    multiline: true,
    numberOfLines: Platform.OS === 'web' ? Math.min(MOST_LINES, lines) : undefined,
  };
}

export const useFieldStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    // Safari zooms the page on a field whose text is under 16 px.
    fontSize: typography.bodyLarge.fontSize,
    fontFamily: typography.bodyLarge.fontFamily,
    color: colors.text,
    // The box shows the focus in place of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  growing: { maxHeight: 120 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md },
}));
