import { plainDateSchema } from '../api';
import { MINUTE_MS, minutesOf } from '../time';
import type { Draft, Schedule } from './draft';

export interface Span {
  startedAt: string;
  finishedAt: string;
  localDate: string;
}

export type ScheduleReading =
  { ok: true; span: Span } | { ok: false; field: keyof Schedule; message: string };

const MAX_MINUTES = 1440;
const USUAL_START = '18:00';
const USUAL_MINUTES = 60;
const dateSchema = plainDateSchema('Date');

const pad = (part: number): string => String(part).padStart(2, '0');
const iso = (instant: number): string => new Date(instant).toISOString();

/** On this device's clock. */
const instantOf = (date: string, time: string): number => new Date(`${date}T${time}:00`).getTime();

export function scheduleOf({ startedAt, finishedAt, localDate }: Span): Schedule {
  const start = new Date(startedAt);
  return {
    date: localDate,
    time: `${pad(start.getHours())}:${pad(start.getMinutes())}`,
    minutes: String(minutesOf({ startedAt, finishedAt })),
  };
}

/** A first guess for a workout logged afterwards: an hour that evening, or the hour just gone. */
export function likelySpan(date: string, now: number): Span {
  const length = USUAL_MINUTES * MINUTE_MS;
  const end = Math.min(now, instantOf(date, USUAL_START) + length);
  const start = Math.min(end, Math.max(end - length, instantOf(date, '00:00')));
  return { startedAt: iso(start), finishedAt: iso(end), localDate: date };
}

/** Fields that were left alone keep their exact times, whatever zone the device is in now. */
export function readSchedule(
  { startedAt, localDate }: Draft,
  { finishedAt, schedule }: NonNullable<Draft['past']>,
  now: number,
): ScheduleReading {
  const loaded = { startedAt, finishedAt, localDate };
  const original = scheduleOf(loaded);
  const isSameStart = schedule.date === original.date && schedule.time === original.time;
  const isSameLength = schedule.minutes === original.minutes;
  if (isSameStart && isSameLength) return { ok: true, span: loaded };

  const refuse = (field: keyof Schedule, message: string): ScheduleReading => ({
    ok: false,
    field,
    message,
  });
  if (!dateSchema.safeParse(schedule.date).success) return refuse('date', 'Choose a date.');
  const start = isSameStart ? Date.parse(startedAt) : instantOf(schedule.date, schedule.time);
  if (Number.isNaN(start)) return refuse('time', 'Choose a start time.');
  if (instantOf(schedule.date, '00:00') > now) return refuse('date', 'That day is still to come.');
  if (start > now) return refuse('time', 'That time is still to come.');

  const minutes = /^\d+$/.test(schedule.minutes.trim()) ? Number(schedule.minutes) : 0;
  if (!isSameLength && (minutes < 1 || minutes > MAX_MINUTES)) {
    return refuse('minutes', 'Duration must be 1–1,440 min.');
  }
  const end = start + minutes * MINUTE_MS;
  if (end > now) return refuse('minutes', 'The workout cannot end in the future.');
  const span = { startedAt: iso(start), finishedAt: iso(end), localDate: schedule.date };
  return { ok: true, span };
}
