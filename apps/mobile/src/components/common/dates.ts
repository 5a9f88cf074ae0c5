import { DAY_MS, daysBetween, HOUR_MS, localDateOf, MINUTE_MS } from '@social-gym/domain/time';
import { format } from 'date-fns/format';

/** Formats a plain date as it is, whatever the device's zone. */
export function formatDate(date: string, pattern: string): string {
  return format(new Date(`${date}T12:00:00`), pattern);
}

export function today(): string {
  return localDateOf(Date.now());
}

const yearIfNotThis = (date: string): string =>
  date.slice(0, 4) === today().slice(0, 4) ? '' : ' y';

/** "2 Jan", or "29 Dec 2025" in another year. */
export function shortDate(date: string): string {
  return formatDate(date, `d MMM${yearIfNotThis(date)}`);
}

/** "Today", "Yesterday" or "Sat 2 Jan". */
export function dayLabel(date: string): string {
  const recent = ['Today', 'Yesterday'][daysBetween(date, today())];
  return recent ?? formatDate(date, `EEE d MMM${yearIfNotThis(date)}`);
}

/** "just now", "12 min ago", "1 h ago", "3 days ago", then the date. */
export function timeAgo(instant: string | number): string {
  const elapsed = Date.now() - new Date(instant).getTime();
  if (elapsed < MINUTE_MS) return 'just now';
  if (elapsed < HOUR_MS) return `${Math.floor(elapsed / MINUTE_MS)} min ago`;
  if (elapsed < 2 * DAY_MS) return `${Math.floor(elapsed / HOUR_MS)} h ago`;
  if (elapsed < 7 * DAY_MS) return `${Math.floor(elapsed / DAY_MS)} days ago`;
  return shortDate(localDateOf(instant));
}

/** "1:30", or "1:02:05" from an hour on. */
export function formatClock(totalSeconds: number): string {
  const seconds = Math.max(0, Math.round(totalSeconds));
  const pad = (part: number): string => String(part).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`;
  return `${lead}:${pad(seconds % 60)}`;
}
