import { afterEach, expect, test, vi } from 'vitest';

import { localDateOf } from './calendar';

afterEach(() => vi.restoreAllMocks());

test.each([
  ['2024-12-31T23:00:00Z', 'Europe/Paris', '2025-01-01'],
  ['2024-12-31T22:59:59Z', 'Europe/Paris', '2024-12-31'],
  ['1999-03-01T00:00:00Z', 'America/New_York', '1999-02-28'],
  ['2026-06-30T18:15:00Z', 'Asia/Kathmandu', '2026-07-01'],
  ['2026-06-30T10:00:00Z', 'Pacific/Kiritimati', '2026-07-01'],
])('%s in %s is on %s', (instant, zone, date) => {
  expect(localDateOf(instant, zone)).toBe(date);
});

test('a date in a zone needs no offset names, which Hermes lacks', () => {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options?.timeZoneName) throw new RangeError('Invalid timeZoneName');
    return new DateTimeFormat(locale, options);
  });
  expect(localDateOf('2026-02-03T20:00:00Z', 'Asia/Tokyo')).toBe('2026-02-04');
});
