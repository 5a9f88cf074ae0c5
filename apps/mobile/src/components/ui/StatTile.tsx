import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing, typography } from '@/theme';

import { useIsNarrow } from './AppFrame';
import { Card } from './Card';
import { Row } from './Flex';
import { Text } from './Text';

type StatTileProps = {
  label: string;
  value: string | number;
  unit?: string;
  onPress?: () => void;
};

/** The width of a digit of the condensed face, as a share of its size. */
const DIGIT_WIDTH = 0.46;
const UNIT_LETTER_WIDTH = 7;
/** A figure that would have to be smaller than this sends its unit to the next line. */
const SMALLEST_BESIDE_UNIT = 18;

/** Tiles share the width of a `Row` equally. */
export function StatTile({ label, value, unit, onPress }: StatTileProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  // A long figure shrinks to fit. Browsers have no `adjustsFontSizeToFit`.
  const sizeFor = (room: number): number => room / (String(value).length * DIGIT_WIDTH * fontScale);
  const besideUnit = sizeFor(
    width - (unit ? spacing.xs + unit.length * UNIT_LETTER_WIDTH * fontScale : 0),
  );
  const fitting = besideUnit >= SMALLEST_BESIDE_UNIT ? besideUnit : sizeFor(width);
  const fontSize = Math.min(typography.figureLarge.fontSize, Math.max(12, fitting));
  return (
    <Card onPress={onPress} style={[styles.tile, isNarrow && styles.narrow]}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Row
        wrap
        align="baseline"
        gap="xs"
        style={styles.reading}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
      >
        <Text variant="figureLarge" style={{ fontSize }}>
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
  narrow: { paddingHorizontal: spacing.sm },
  reading: { marginTop: 'auto' },
});
