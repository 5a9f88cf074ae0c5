import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { spacing, useScheme } from '@/theme';

import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import type { MomentInputProps } from './momentInput.types';
import { Text } from './Text';
import { Touchable } from './Touchable';

const modes = {
  date: { stored: 'yyyy-MM-dd', shown: 'd MMMM yyyy', icon: 'calendar-outline' },
  time: { stored: 'HH:mm', shown: 'HH:mm', icon: 'time-outline' },
} as const;

/** Reads a value on the device's own clock, as the system picker does. */
function toDate(mode: MomentInputProps['mode'], value?: string): Date | undefined {
  if (!value) return undefined;
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00`);
}

/** The system's picker: a dialog on Android, and wheels under the field on iOS. */
export function MomentInput(props: MomentInputProps): ReactElement {
  const { mode, label, value, onChange, onBlur, min, max, openAt, invalid } = props;
  const field = useFieldStyles();
  const scheme = useScheme();
  const [openedOn, setOpenedOn] = useState<Date>();
  const { stored, shown, icon } = modes[mode];
  const chosen = toDate(mode, value);
  const text = chosen ? format(chosen, shown) : `Choose a ${mode}`;
  const inline = Platform.OS === 'ios';

  function open(): void {
    const start = chosen ?? toDate(mode, openAt ?? max) ?? new Date();
    Keyboard.dismiss();
    setOpenedOn(start);
    // Wheels report only when they are turned, so the value that they open on counts as chosen.
    if (inline && !chosen) onChange(format(start, stored));
  }

  function close(): void {
    setOpenedOn(undefined);
    onBlur?.();
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        aria-expanded={openedOn !== undefined}
        onPress={openedOn ? close : open}
        style={[field.box, styles.box, openedOn && field.focused, invalid && field.invalid]}
      >
        <Text variant="bodyLarge" tone={chosen ? 'text' : 'muted'}>
          {text}
        </Text>
        <Icon name={icon} tone="muted" />
      </Touchable>
      {openedOn && (
        <DateTimePicker
          mode={mode}
          display={inline ? 'spinner' : 'default'}
          themeVariant={scheme}
          value={inline && chosen ? chosen : openedOn}
          minimumDate={min ? new Date(`${min}T00:00:00`) : undefined}
          maximumDate={max ? new Date(`${max}T23:59:59`) : undefined}
          onDismiss={close}
          onValueChange={(_event, picked) => {
            onChange(format(picked, stored));
            if (!inline) close();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', paddingHorizontal: spacing.md },
});
