import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const ZONE_RULE = 'timeZone must be an IANA time zone, such as Europe/Paris.';

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string(ZONE_RULE)
  .regex(/^[A-Za-z][\w+/-]{0,63}$/, { error: ZONE_RULE, abort: true })
  .refine(isTimeZone, ZONE_RULE);

/** Making a formatter costs far more than using one. */
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Not `TZDate`: it asks Intl for offsets in a way that Hermes supports only with polyfills. */
function utcNoonIn(timeZone: string, moment: Date): number {
  const format =
    dateFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormats.set(timeZone, format);
  const [month = NaN, day = NaN, year = NaN] = format.format(moment).split('/').map(Number);
  return Date.UTC(year, month - 1, day, 12);
}

/** The calendar date (`2026-02-03`) at an instant, in a zone or else on this device. */
export function localDateOf(instant: Date | string | number, timeZone?: string): string {
  const moment = new Date(instant);
  const utcNoon = timeZone
    ? utcNoonIn(timeZone, moment)
    : Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate(), 12);
  return new Date(utcNoon).toISOString().slice(0, 10);
}

/** Plain dates have no zone, so counting days in UTC is exact. */
export function addDaysTo(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(earlier: string, later: string): number {
  return Math.round((Date.parse(later) - Date.parse(earlier)) / DAY_MS);
}

/** The Monday on or before a date. */
export function weekStartOf(date: string): string {
  return addDaysTo(date, -((new Date(date).getUTCDay() + 6) % 7));
}

/** A device clock more than 5 minutes ahead is wrong, so its time becomes the time of receipt. */
export function notAheadOf(instant: string, now: Date): string {
  return Date.parse(instant) - now.getTime() > 5 * MINUTE_MS ? now.toISOString() : instant;
}

/** Zero only for a workout with no known length, as an import can bring. */
export function minutesOf(workout: { startedAt: string; finishedAt: string }): number {
  const minutes = (Date.parse(workout.finishedAt) - Date.parse(workout.startedAt)) / MINUTE_MS;
  return minutes > 0 ? Math.max(1, Math.round(minutes)) : 0;
}
