import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Gives the smaller header of a pushed screen, with a Back button. */
  onBack?: () => void;
};

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row wrap={!onBack} style={styles.header}>
      {onBack && (
        <IconButton icon="chevron-back" label="Back" variant="outlined" onPress={() => onBack()} />
      )}
      <View style={onBack ? styles.squeezed : styles.whole}>
        <Text
          variant={onBack ? 'title' : 'display'}
          level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touch + 2 * spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  squeezed: { flex: 1 },
  whole: { flexGrow: 1, flexShrink: 1 },
});
