import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles, radii } from '@/theme';

import { CountBadge, withCount } from './CountBadge';
import { Icon, type IconName } from './Icon';
import type { Tone } from './tone';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'outlined' | 'primary' | 'onHero';
  tone?: Tone;
  badge?: number;
};

const inks = { plain: 'text', outlined: 'text', primary: 'onAction', onHero: 'onHero' } as const;

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = inks[variant],
  badge,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={withCount(label, badge)}
      style={[styles.button, styles[variant], style]}
      {...rest}
    >
      <View>
        <Icon name={icon} size={22} tone={tone} />
        <CountBadge count={badge} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: radii.round },
  plain: {},
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.action },
  onHero: { backgroundColor: colors.heroFill },
}));
