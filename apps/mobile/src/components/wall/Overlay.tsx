import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { makeStyles, radii, spacing } from '@/theme';

interface MarkProps {
  icon: IconName;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A few words that can be read on any picture. */
export function Mark({ icon, label, style }: MarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, style]}>
      <Icon name={icon} size={11} tone="onHero" />
      <Text variant="labelSmall" tone="onHero" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

/** Lies over a picture or video that failed, which leaves the rest of the list alone. */
export function Unavailable({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <Mark icon="alert-circle" label={message} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 2,
    paddingHorizontal: 7,
    borderRadius: radii.hero,
    backgroundColor: colors.scrim,
  },
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
