import { scaleLinear, scaleUtc } from 'd3-scale';
import { area, line } from 'd3-shape';
import { formatNumber } from '@social-gym/domain/weight';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';

import { formatDate } from '@/components/common/dates';
import { typography, useColors } from '@/theme';

import { spanDays, type TrendPoint } from './trend';

// The only module that imports d3. Load it lazily, or it joins the script that all screens share.

interface LinePlotProps {
  /** Oldest first, and at least one. */
  points: TrendPoint[];
  width: number;
  height: number;
  /** The text alternative. */
  description: string;
  touched: TrendPoint | undefined;
  onTouch: (point: TrendPoint) => void;
}

const MARGIN = { top: 10, right: 10, bottom: 26 };
const LETTER_WIDTH = 7.5;
const DATE_LABEL_WIDTH = 62;
/** With less room than this for each point, only records get a dot, and a small one. */
const ROOMY_POINT = 9;

const timeOf = ({ date }: TrendPoint): number => Date.parse(date);

function tickLabel(tick: Date, days: number): string {
  const date = tick.toISOString().slice(0, 10);
  if (!date.endsWith('-01') || days < 60) return formatDate(date, 'd MMM');
  return formatDate(date, days > 366 && date.endsWith('-01-01') ? 'y' : 'MMM');
}

export default function LinePlot({
  points,
  width,
  height,
  description,
  touched,
  onTouch,
}: LinePlotProps): ReactElement {
  const colors = useColors();
  const values = points.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const headroom = Math.max((high - low) * 0.08, 1);
  const floor = height - MARGIN.bottom;
  const y = scaleLinear([Math.max(0, low - headroom), high + headroom], [floor, MARGIN.top]).nice();
  const levels = y.ticks(3).filter(Number.isInteger);
  const left = (formatNumber(levels.at(-1) ?? 0).length + 1.5) * LETTER_WIDTH;
  const right = width - MARGIN.right;
  const x = scaleUtc([timeOf(points[0]!), timeOf(points.at(-1)!)], [left, right]);
  const xOf = (point: TrendPoint): number => x(timeOf(point));
  const yOf = (point: TrendPoint): number => y(point.value);

  const room = Math.max(2, Math.floor((right - left) / DATE_LABEL_WIDTH));
  const days = spanDays(points);
  const midnights = x.ticks(room).filter((tick) => tick.getUTCHours() === 0);
  const dates = midnights.filter(
    (_tick, index) => index % Math.ceil(midnights.length / room) === 0,
  );
  const isRoomy = (right - left) / points.length > ROOMY_POINT;
  const { fontFamily, fontSize } = typography.caption;
  const lettering = { fontFamily, fontSize, fill: colors.muted };

  function touch({ nativeEvent }: GestureResponderEvent): void {
    const distance = (point: TrendPoint): number => Math.abs(xOf(point) - nativeEvent.locationX);
    onTouch(points.reduce((best, point) => (distance(point) <= distance(best) ? point : best)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
    >
      <View style={styles.untouchable}>
        <Svg width={width} height={height}>
          {levels.map((level) => (
            <Fragment key={level}>
              <Line x1={left} x2={right} y1={y(level)} y2={y(level)} stroke={colors.border} />
              <Text x={0} y={y(level) + fontSize / 3} {...lettering}>
                {formatNumber(level)}
              </Text>
            </Fragment>
          ))}
          {dates.map((tick) => {
            const label = tickLabel(tick, days);
            const centre = Math.min(x(tick), width - (label.length * LETTER_WIDTH) / 2);
            return (
              <Text key={+tick} x={centre} y={height - 4} textAnchor="middle" {...lettering}>
                {label}
              </Text>
            );
          })}
          <Path d={area(xOf, floor, yOf)(points) ?? ''} fill={colors.artwork} fillOpacity={0.12} />
          <Path
            d={line(xOf, yOf)(points) ?? ''}
            fill="none"
            stroke={colors.artwork}
            strokeWidth={isRoomy ? 2.5 : 1.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {points.map(
            (point, index) =>
              (point.isRecord || points.length === 1) && (
                <Circle
                  key={index}
                  cx={xOf(point)}
                  cy={yOf(point)}
                  r={isRoomy ? 5 : 3}
                  fill={point.isRecord ? colors.record : colors.artwork}
                  stroke={colors.card}
                  strokeWidth={isRoomy ? 1.5 : 0.5}
                />
              ),
          )}
          {touched && (
            <>
              <Line x1={xOf(touched)} x2={xOf(touched)} y1={0} y2={floor} stroke={colors.outline} />
              <Circle
                cx={xOf(touched)}
                cy={yOf(touched)}
                r={6}
                fill={touched.isRecord ? colors.record : colors.card}
                stroke={colors.text}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
      </View>
    </View>
  );
}

// A touch's position is given within the view that it hit, which must be the whole plot.
const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
