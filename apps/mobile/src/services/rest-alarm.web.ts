import type { RestAlarm } from './rest-alarm.types';

const PATTERN_MS = [300, 150, 300];

let timer: ReturnType<typeof setTimeout> | undefined;

/** A page cannot schedule a notification, so it vibrates only while it is open. */
export function setRestAlarm(alarm: RestAlarm | null): void {
  clearTimeout(timer);
  if (!alarm) return;
  timer = setTimeout(() => navigator.vibrate?.(PATTERN_MS), alarm.endsAt - Date.now());
}
