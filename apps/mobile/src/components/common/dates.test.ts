import { newDraft } from '@social-gym/domain/draft';
import { minutesOf } from '@social-gym/domain/time';

import { formatDate } from './dates';

test('Sunday 23:50 to Monday 00:20 lasts 30 minutes, and belongs to the Sunday', () => {
  const [start, end] = [new Date(2026, 2, 8, 23, 50), new Date(2026, 2, 9, 0, 20)];
  expect(minutesOf({ startedAt: start.toISOString(), finishedAt: end.toISOString() })).toBe(30);
  expect(formatDate(newDraft('workout-1', +start).localDate, 'EEEE d')).toBe('Sunday 8');
});

test.each([
  ['00:00', 0],
  ['00:20', 1],
  ['01:29', 1],
  ['01:30', 2],
])('a workout of %s counts as %i min', (length, minutes) => {
  const startedAt = '2026-03-08T10:00:00Z';
  expect(minutesOf({ startedAt, finishedAt: `2026-03-08T10:${length}Z` })).toBe(minutes);
});
