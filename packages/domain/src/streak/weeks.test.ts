import { expect, it } from 'vitest';

import { weekStreak } from '.';

it.each([
  ['no workouts', [], 0],
  ['a Sunday and the Monday after it', ['2027-01-03', '2027-01-04'], 2],
  ['a Monday and the Sunday after it', ['2026-12-28', '2027-01-03'], 1],
  ['weeks that ended before this one', ['2026-12-31', '2026-12-21'], 2],
  ['a missed week', ['2027-01-05', '2026-12-27'], 1],
  ['a streak that is over', ['2026-12-27', '2026-12-20'], 0],
])('counts %s', (_name, dates, weeks) => {
  expect(weekStreak(dates, '2027-01-06')).toBe(weeks);
});
