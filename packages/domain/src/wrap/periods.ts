import { TZDate } from '@date-fns/tz/date';

import { addDaysTo, localDateOf, weekStartOf } from '../time';

export const WRAP_PERIODS = ['week', 'month'] as const;
export type WrapPeriod = (typeof WRAP_PERIODS)[number];

/** The days that one wrap covers, both ends included. */
export interface WrapSpan {
  /** Such as `week-2026-03-23`. It is unique among one lifter's wraps. */
  id: string;
  period: WrapPeriod;
  start: string;
  end: string;
}

const DUE_HOUR = 3;

const monthStartOf = (date: string): string => `${date.slice(0, 8)}01`;

export function spanAround(period: WrapPeriod, date: string): WrapSpan {
  const start = period === 'week' ? weekStartOf(date) : monthStartOf(date);
  const next = period === 'week' ? addDaysTo(start, 7) : monthStartOf(addDaysTo(start, 31));
  return { id: `${period}-${start}`, period, start, end: addDaysTo(next, -1) };
}

/** Each week and month that holds one of the dates, once. */
export function spansAround(dates: readonly string[]): WrapSpan[] {
  const spans = dates.flatMap((date) => WRAP_PERIODS.map((period) => spanAround(period, date)));
  return [...new Map(spans.map((span) => [span.id, span])).values()];
}

/**
 * Wraps that end on or before this date are due: a day closes at 03:00 the next morning. Reading
 * the wall clock also covers the nights that skip 03:00 or have it twice.
 */
export function lastClosedDay(now: Date, timeZone: string): string {
  const isPastDueHour = new TZDate(now, timeZone).getHours() >= DUE_HOUR;
  return addDaysTo(localDateOf(now, timeZone), isPastDueHour ? -1 : -2);
}
