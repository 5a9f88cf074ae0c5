import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { makeStyles, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children'> & {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** Shows that the chip opens a list of choices. */
  menu?: boolean;
};

export function Chip({ label, selected, icon, menu, style, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'inverse' : 'text';
  return (
    <Touchable
      aria-pressed={menu ? undefined : selected}
      aria-haspopup={menu ? 'dialog' : undefined}
      accessibilityState={{ selected }}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {menu && <Icon name="chevron-down" size={14} tone={tone} />}
    </Touchable>
  );
}

type ChipRowProps = { children: ReactNode; wrap?: boolean };

/** One line of chips that scrolls under the page's margins, or several lines with `wrap`. */
export function ChipRow({ children, wrap }: ChipRowProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  // A mouse cannot swipe, so on a large window no chip may lie beyond the edge.
  if (wrap || Math.min(width, height) > sizes.column)
    return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  line: { gap: 6, paddingHorizontal: spacing.lg },
}));
