import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/theme';

import { spaceKeyProps } from './spaceKey';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The base of everything that can be tapped: a thumb-sized button that dims while pressed. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      {...spaceKeyProps(role)}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
