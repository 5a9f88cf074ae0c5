import type { SetField } from '@social-gym/domain/draft';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { makeStyles, radii, sizes, spacing } from '@/theme';

interface StepperProps {
  field: SetField;
  caption: string;
  isNarrow: boolean;
  onStep(field: SetField, sign: 1 | -1): void;
  /** The field that shows the number. */
  children: ReactNode;
}

const HOLD_MS = 350;
const REPEAT_MS = 110;

/** Steps once on a tap, and repeats while it is held. */
function StepButton({
  field,
  sign,
  isNarrow,
  onStep,
}: Pick<StepperProps, 'field' | 'isNarrow' | 'onStep'> & { sign: 1 | -1 }): ReactElement {
  const styles = useStyles();
  const repeater = useRef<ReturnType<typeof setInterval>>(undefined);
  const step = (): void => onStep(field, sign);
  const stop = (): void => clearInterval(repeater.current);
  useEffect(() => () => clearInterval(repeater.current), []);
  return (
    <IconButton
      icon={sign > 0 ? 'add' : 'remove'}
      label={`${sign > 0 ? 'Increase' : 'Decrease'} ${field}`}
      delayLongPress={HOLD_MS}
      style={[styles.button, isNarrow && styles.narrowButton]}
      onPress={step}
      onLongPress={() => {
        stop();
        step();
        repeater.current = setInterval(step, REPEAT_MS);
      }}
      onPressOut={stop}
    />
  );
}

export function Stepper({
  field,
  caption,
  isNarrow,
  onStep,
  children,
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.stepper, styles[field]]}>
      <StepButton field={field} isNarrow={isNarrow} onStep={onStep} sign={-1} />
      <View style={styles.reading}>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.1} style={styles.caption}>
          {caption}
        </Text>
        {children}
      </View>
      <StepButton field={field} isNarrow={isNarrow} onStep={onStep} sign={1} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  weight: { flex: 1.15 },
  reps: { flex: 1 },
  button: {
    width: sizes.gymTouch,
    height: sizes.gymTouch,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  narrowButton: { width: sizes.touch },
  reading: { flex: 1, height: sizes.gymTouch, alignItems: 'center' },
  caption: { position: 'absolute', bottom: spacing.xs, pointerEvents: 'none' },
}));
