import { formatClock } from '@/components/common/dates';

import { useSecondsSince } from './useSecondsSince';

/** The running clock, for use inside a text. Each second it renders nothing but itself. */
export function Elapsed({ since, suffix }: { since: string; suffix: string }): string {
  return formatClock(useSecondsSince(Date.parse(since))) + suffix;
}
