import { expect, test } from 'vitest';

import { instantSchema, textSchema } from './fields';

const instant = instantSchema('startedAt');

test.each([
  '2026-02-03T18:00:00Z',
  '2026-02-03T18:00Z',
  '2026-02-03T19:00+01:00',
  '2026-02-03T13:00-0500',
  '2026-02-03T23:30:00.000123+0530',
])('%s is read as the same instant', (text) => {
  expect(instant.parse(text)).toBe('2026-02-03T18:00:00.000Z');
});

test.each(['2026-02-03T18:00:00', '2026-02-03', '2026-02-30T18:00Z', 1_770_141_600_000, null])(
  '%j is refused with an example',
  (value) => {
    expect(instant.safeParse(value).error?.issues[0]?.message).toContain('such as 2026-02-03T');
  },
);

test('text may hold an emoji, but neither half of one nor a NUL', () => {
  const fits = (text: string) => textSchema('Note', 10).safeParse(text).success;
  expect(['💪', '\uD83D', '\uDCAA', 'a\0'].map(fits)).toEqual([true, false, false, false]);
});
