import type { WrapSummary } from '@social-gym/domain/wrap';

import { formatDate } from '@/components/common/dates';

export const PERIOD_LABELS = { week: 'Weekly wrap', month: 'Monthly wrap' };

/** "March 2026", "23–29 Mar 2026" or "30 Mar – 5 Apr 2026". */
export function wrapTitle({ period, start, end }: WrapSummary): string {
  if (period === 'month') return formatDate(start, 'MMMM y');
  const isOneMonth = start.slice(0, 7) === end.slice(0, 7);
  return formatDate(start, isOneMonth ? 'd–' : 'd MMM – ') + formatDate(end, 'd MMM y');
}

/** A browser's capture draws no ellipsis of its own: it would cut through a letter. */
export function shortened(text: string, length: number): string {
  const letters = Array.from(text);
  if (letters.length <= length) return text;
  const kept = letters.slice(0, length - 1).join('');
  return `${kept.trimEnd()}…`;
}
