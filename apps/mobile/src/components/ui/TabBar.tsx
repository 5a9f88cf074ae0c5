import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Tab<Key extends string = string> = {
  key: Key;
  label: string;
  icon: IconName;
  activeIcon: IconName;
};

type TabBarProps<Key extends string> = {
  tabs: readonly Tab<Key>[];
  activeKey: string | undefined;
  onSelect: (key: Key) => void;
};

export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ key, label, icon, activeIcon }) => {
        const active = key === activeKey;
        const tone = active ? 'accent' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={active}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <Icon name={active ? activeIcon : icon} size={24} tone={tone} />
            <Text variant="labelSmall" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  // Just under a fifth keeps the tabs evenly spaced, and leaves a long label room at 320 px.
  tab: {
    flexShrink: 1,
    minWidth: '18%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
}));
