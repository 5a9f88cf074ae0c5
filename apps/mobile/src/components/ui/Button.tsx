import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { makeStyles, radii, sizes, spacing, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tone';
import { Touchable, type TouchableProps } from './Touchable';

const inks = {
  primary: 'onAction',
  secondary: 'text',
  accent: 'accent',
  danger: 'accent',
  ghost: 'accent',
  onHero: 'onHero',
} satisfies Record<string, Tone>;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof inks;
  /** 44, 48 and 56 px high. */
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  loading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  loading = false,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const tone = inks[variant];
  const large = size === 'large';
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[variant], styles[size], style]}
      {...rest}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !loading && <Icon name={icon} size={large ? 20 : 16} tone={tone} />}
      <Text variant={large ? 'labelLarge' : 'label'} tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => {
  const outlined = {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
    },
    primary: { backgroundColor: colors.action },
    secondary: outlined,
    accent: outlined,
    danger: { backgroundColor: colors.accentTint },
    ghost: {},
    onHero: { backgroundColor: colors.heroFill },
    small: { paddingHorizontal: spacing.md },
    medium: { minHeight: 48, paddingHorizontal: spacing.sm },
    large: { minHeight: sizes.gymTouch, gap: spacing.sm, paddingHorizontal: spacing.lg },
  };
});
