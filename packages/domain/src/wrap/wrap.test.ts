import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDaysTo, daysBetween } from '../time';
import { CARD_LINES, cardsOf, COVER_LINES } from './cards';
import { lastClosedDay, spanAround, spansAround, WRAP_PERIODS } from './periods';

test.each([
  ['Berlin, after a week of 167 hours', 'Europe/Berlin', '2026-03-29', '2026-03-30T01:00Z'],
  ['Berlin, the week before', 'Europe/Berlin', '2026-03-22', '2026-03-23T02:00Z'],
  ['Berlin, after a week of 169 hours', 'Europe/Berlin', '2026-10-25', '2026-10-26T02:00Z'],
  ['Jerusalem, as 02:00 turns to 03:00', 'Asia/Jerusalem', '2026-03-26', '2026-03-27T00:00Z'],
  ['Helsinki, on a night with no 03:00', 'Europe/Helsinki', '2026-03-28', '2026-03-29T01:00Z'],
  ['Helsinki, at the first of two', 'Europe/Helsinki', '2026-10-24', '2026-10-25T00:00Z'],
  ['New York, on a 1st that gains an hour', 'America/New_York', '2026-10-31', '2026-11-01T08:00Z'],
  ['Kathmandu', 'Asia/Kathmandu', '2026-01-31', '2026-01-31T21:15Z'],
  ['Kiritimati', 'Pacific/Kiritimati', '2026-12-31', '2026-12-31T13:00Z'],
])('a day closes at 03:00 the next morning: %s', (_, zone, day, dueAt) => {
  expect(lastClosedDay(new Date(dueAt), zone)).toBe(day);
  expect(lastClosedDay(new Date(Date.parse(dueAt) - 1), zone)).toBe(addDaysTo(day, -1));
});

test('a week can straddle two months, and February knows its leap day', () => {
  expect(spansAround(['2024-02-29', '2024-03-03'])).toEqual([
    { id: 'week-2024-02-26', period: 'week', start: '2024-02-26', end: '2024-03-03' },
    { id: 'month-2024-02-01', period: 'month', start: '2024-02-01', end: '2024-02-29' },
    { id: 'month-2024-03-01', period: 'month', start: '2024-03-01', end: '2024-03-31' },
  ]);
});

test('periods cover every day with no gap and no overlap', () => {
  fc.assert(
    fc.property(fc.constantFrom(...WRAP_PERIODS), fc.nat(40_000), (period, days) => {
      const date = addDaysTo('1990-01-01', days);
      const span = spanAround(period, date);
      expect(span.start <= date && date <= span.end).toBe(true);
      expect(spanAround(period, span.end)).toEqual(span);
      expect(daysBetween(span.end, spanAround(period, addDaysTo(span.end, 1)).start)).toBe(1);
    }),
  );
});

const counted = (period: 'week' | 'month', records: number, workouts: number) => ({
  period,
  records: { length: records },
  workouts: { length: workouts },
});

test('a week and a short month take one card, and a long month goes on', () => {
  expect(cardsOf(counted('week', 30, 9))).toHaveLength(1);
  expect(cardsOf(counted('month', 3, 4))).toHaveLength(1);
  expect(cardsOf(counted('month', 3, 5))).toHaveLength(2);
  expect(cardsOf(counted('month', 20, 16))).toHaveLength(4);
});

test("a month's cards hold each record and session once, in order, and none overflows", () => {
  fc.assert(
    fc.property(fc.nat(80), fc.integer({ min: 1, max: 70 }), (records, workouts) => {
      const shown = { records: 0, workouts: 0 };
      for (const { isCover, lists } of cardsOf(counted('month', records, workouts))) {
        const lines = lists.reduce((sum, { from, to }) => sum + 1 + to - from, 0);
        expect(lines).toBeLessThanOrEqual(isCover ? COVER_LINES : CARD_LINES);
        for (const { of, from, to } of lists) {
          expect(from).toBe(shown[of]);
          expect(to).toBeGreaterThan(from);
          shown[of] = to;
        }
      }
      expect(shown).toEqual({ records, workouts });
    }),
  );
});
