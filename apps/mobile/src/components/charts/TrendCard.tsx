import { formatNumber } from '@social-gym/domain/weight';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayLabel, shortDate } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import { Card, Chip, Pill, Row, Text, useColumnWidth } from '@/components/ui';
import { spacing } from '@/theme';

import { pointsIn, rangesFor, roundedSpan, spanDays, type TrendPoint } from './trend';

const LinePlot = lazy(() => import('./LinePlot'));

const PLOT_HEIGHT = 176;
/** The page's margins, and the card's padding and edge. */
const PLOT_INSET = 4 * spacing.lg + 2;

interface TrendCardProps {
  name: string;
  /** Oldest first, and at least one. */
  points: TrendPoint[];
  unit: string;
  /** Which way is progress, if either is. */
  better?: 'higher' | 'lower';
}

/** The latest value, how it changed, and its chart. Touching the chart shows any other value. */
export function TrendCard({ name, points: all, unit, better }: TrendCardProps): ReactElement {
  const width = useColumnWidth() - PLOT_INSET;
  const ranges = rangesFor(all);
  const [rangeLabel, setRangeLabel] = useState('1 year');
  const [lastTouched, setTouched] = useState<TrendPoint>();
  const range = ranges.find(({ label }) => label === rangeLabel) ?? ranges.at(-1)!;
  const points = pointsIn(all, range);
  const touched = points.find((point) => point === lastTouched);
  const [first, last] = [points[0]!, points.at(-1)!];
  const shown = touched ?? last;

  const amount = (value: number): string =>
    `${formatNumber(value)} ${unit === 'reps' && Math.abs(value) === 1 ? 'rep' : unit}`;
  const reading = ({ value, date }: TrendPoint): string => `${amount(value)} on ${shortDate(date)}`;
  const change = last.value - first.value;
  const changeText = change === 0 ? 'No change' : (change > 0 ? '+' : '') + amount(change);
  const isProgress = change !== 0 && better === (change > 0 ? 'higher' : 'lower');
  const recordCount = points.filter(({ isRecord }) => isRecord).length;
  const description =
    points.length === 1
      ? `${name}: ${reading(last)}`
      : `${name}: from ${reading(first)} to ${reading(last)}` +
        (recordCount > 0 ? `, with ${plural(recordCount, 'record')}` : '');

  return (
    <Card style={styles.card}>
      <View aria-live="polite">
        <Row justify="space-between">
          <Row align="baseline" style={styles.reading}>
            <Text variant="figureDisplay">{formatNumber(shown.value)}</Text>
            <Text variant="caption" tone="muted">
              {unit}
            </Text>
          </Row>
          {touched?.isRecord && <Pill tone="record" icon="trophy" label="PR" />}
          {!touched && points.length > 1 && (
            <Pill
              tone={isProgress ? 'better' : 'neutral'}
              label={`${changeText} in ${plural(...roundedSpan(spanDays(points)))}`}
            />
          )}
        </Row>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {[dayLabel(shown.date), shown.detail?.()].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={styles.plot}>
        <Suspense>
          <LinePlot
            points={points}
            width={width}
            height={PLOT_HEIGHT}
            description={description}
            touched={touched}
            onTouch={setTouched}
          />
        </Suspense>
      </View>
      {ranges.length > 1 && (
        <Row wrap justify="center" gap="xs">
          {ranges.map(({ label }) => (
            <Chip
              key={label}
              label={label}
              selected={label === range.label}
              onPress={() => {
                setRangeLabel(label);
                setTouched(undefined);
              }}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  reading: { flexShrink: 0 },
  plot: { height: PLOT_HEIGHT },
});
