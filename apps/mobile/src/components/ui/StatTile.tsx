import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Row } from './Flex';
import { Text } from './Text';

type StatTileProps = {
  label: string;
  value: string | number;
  unit?: string;
  onPress?: () => void;
};

/** Tiles share the width of a `Row` equally. */
export function StatTile({ label, value, unit, onPress }: StatTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Row wrap align="baseline" gap="none" style={styles.reading}>
        <Text variant="figureLarge" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        {unit ? (
          <Text variant="caption" tone="muted">
            {unit}
          </Text>
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'flex-start',
    gap: 0,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  reading: { columnGap: spacing.xs },
});
