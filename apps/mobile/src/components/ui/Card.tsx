import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { makeStyles, radii, shadows, spacing } from '@/theme';

import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  /** Without padding, the content reaches the edges and is clipped to the corners. */
  padded?: boolean;
  /** Makes the whole card a button, so it must hold no other control. */
  onPress?: () => void;
};

export function Card({ padded = true, onPress, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, padded ? styles.padded : styles.clipped, style];
  if (onPress) return <Touchable onPress={onPress} style={look} {...rest} />;
  return <View style={look} {...rest} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
}));
