import type { ReactElement } from 'react';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { Icon, Touchable } from '@/components/ui';
import { makeStyles, radii, sizes, useReducedMotion } from '@/theme';

import { columns } from './columns';

interface DoneBoxProps {
  label: string;
  done: boolean;
  onToggle(): void;
}

export function DoneBox({ label, done, onToggle }: DoneBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={label}
      aria-checked={done}
      // The box takes its look from the styles below. `isChecked` would render it a second time.
      useBuiltInState={false}
      disableText
      size={sizes.touch}
      bounceEffectIn={useReducedMotion() ? 1 : undefined}
      TouchableComponent={Touchable}
      iconComponent={done && <Icon name="checkmark" size={26} tone="onAction" />}
      innerIconStyle={[styles.box, done && styles.ticked]}
      style={columns.done}
      onPress={onToggle}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  box: { borderRadius: radii.button, borderWidth: 2, borderColor: colors.outline },
  ticked: { borderColor: colors.done, backgroundColor: colors.done },
}));
