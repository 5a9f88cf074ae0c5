import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { makeStyles, radii, spacing } from '@/theme';

type HeroProps = ViewProps & {
  /** Square corners and no edge, for the head of a card. */
  flush?: boolean;
};

/** The one dark panel of a screen. Its text takes the `onHero` tones. */
export function Hero({ flush, children, style, ...rest }: HeroProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.hero, !flush && styles.framed, style]} {...rest}>
      <View style={styles.artwork}>
        <View style={styles.glow} />
        <View style={styles.ring} />
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  hero: { backgroundColor: colors.hero, padding: spacing.lg, gap: spacing.md, overflow: 'hidden' },
  framed: { borderRadius: radii.hero, boxShadow: `0 0 0 1px ${colors.border}` },
  artwork: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
  glow: {
    position: 'absolute',
    top: -80,
    right: -80,
    width: 80,
    height: 80,
    borderRadius: radii.round,
    boxShadow: `0 0 120px 130px ${colors.artwork}38`,
  },
  ring: {
    position: 'absolute',
    top: -70,
    right: -72,
    width: 230,
    height: 230,
    borderRadius: radii.round,
    borderWidth: 38,
    borderColor: `${colors.artwork}24`,
  },
}));
