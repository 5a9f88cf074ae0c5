import { daysBetween } from '@social-gym/domain/time';

export interface TrendPoint {
  date: string;
  value: number;
  isRecord?: boolean;
  /** What lay behind the value. It is put into words only for the point that is shown. */
  detail?: () => string;
}

export interface Range {
  label: string;
  days: number;
}

const ALL: Range = { label: 'All time', days: Infinity };
const RANGES: Range[] = [
  { label: '3 months', days: 92 },
  { label: '1 year', days: 366 },
];

export function spanDays(points: TrendPoint[]): number {
  const [first, last] = [points[0], points.at(-1)];
  return first && last ? daysBetween(first.date, last.date) : 0;
}

/** The ranges that show different parts of these points, shortest first. */
export function rangesFor(points: TrendPoint[]): Range[] {
  return [...RANGES.filter(({ days }) => days < spanDays(points)), ALL];
}

/** A range ends at the latest point, so an exercise that was dropped long ago still has a chart. */
export function pointsIn(points: TrendPoint[], { days }: Range): TrendPoint[] {
  const last = points.at(-1);
  return points.filter(({ date }) => last && daysBetween(date, last.date) <= days);
}

/** A span in its most natural unit: 90 days are 3 months. */
export function roundedSpan(days: number): [count: number, noun: string] {
  if (days < 14) return [Math.max(1, days), 'day'];
  if (days < 60) return [Math.round(days / 7), 'week'];
  const months = Math.round(days / 30.44);
  return months < 24 && months !== 12 ? [months, 'month'] : [Math.round(months / 12), 'year'];
}
