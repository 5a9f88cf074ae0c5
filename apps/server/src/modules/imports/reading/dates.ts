import { TZDate } from '@date-fns/tz';
import { instantSchema } from '@social-gym/domain/api';
import { DAY_MS } from '@social-gym/domain/time';
import type { DateOrder } from '@social-gym/domain/transfer';
import { isExists } from 'date-fns/isExists';

import { monthsNamedBy, wordsOf } from './month-names';
import { unreadable, type ReadingOptions } from './training-file';

const CLOCK = /(?:T|\b)(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b\.?)?/i;
const SPREADSHEET_SERIAL = /^\d{5}([.,]\d+)?$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const LONGEST_DATE = 60;
/** More kinds of wording than this are not month names, and would only cost time. */
const MOST_PHRASES = 100;

const instant = instantSchema('date');

interface Pieces {
  text: string;
  numbers: string[];
  phrase: string;
  clock: [hours: number, minutes: number, seconds: number];
}

function piecesOf(written: string): Pieces {
  let text = written.slice(0, LONGEST_DATE);
  if (SPREADSHEET_SERIAL.test(text)) {
    const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / 1000);
    text = new Date(SPREADSHEET_EPOCH + seconds * 1000)
      .toISOString()
      .slice(0, text.length > 5 ? 19 : 10);
  }
  // A date with no time is put at noon, where a change of zone cannot move it to another day.
  const [found = '', hours = '12', minutes = '0', seconds = '0', half] = CLOCK.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const day = text.replace(found, ' ');
  const numbers = day.match(/\d+/g) ?? [];
  const phrase = numbers.length === 2 ? wordsOf(day).join(' ') : '';
  return { text, numbers, phrase, clock: [hour, Number(minutes), Number(seconds)] };
}

const endsInYear = ({ numbers }: Pieces): boolean =>
  numbers.length === 3 && numbers[0]!.length <= 2;

/** One date with a day over 12 settles the whole file. Dates with dots always put the day first. */
function orderOf(all: Pieces[], given: DateOrder | undefined): DateOrder {
  const numeric = all.filter(endsInYear);
  const isOver12 = (place: number): boolean =>
    numeric.some(({ numbers }) => Number(numbers[place]) > 12);
  if (isOver12(0) !== isOver12(1)) return isOver12(0) ? 'day-first' : 'month-first';
  const doubtful = numeric.find(
    ({ text, numbers: [a, b] }) => Number(a) !== Number(b) && !/^\d+\./.test(text),
  );
  if (!doubtful || given) return given ?? 'day-first';
  throw unreadable(
    'date_order_required',
    `The date “${doubtful.text}” could be read two ways: day first or month first. Say which with dateOrder, or write dates as 2026-02-03.`,
  );
}

/** Reads all of a file's dates together, and gives each its instant, or undefined if it is none. */
export async function readDates(
  texts: string[],
  { timeZone, dateOrder }: ReadingOptions,
): Promise<Map<string, string | undefined>> {
  const all = new Map([...new Set(texts)].map((text) => [text, piecesOf(text)]));
  const order = orderOf([...all.values()], dateOrder);
  const phrases = [...new Set([...all.values()].map(({ phrase }) => phrase))].filter(Boolean);
  const months = await monthsNamedBy(phrases.slice(0, MOST_PHRASES));

  const dayOf = (pieces: Pieces): number[] => {
    const [a = NaN, b = NaN, c = NaN, extra] = pieces.numbers.map(Number);
    if (extra !== undefined) return [];
    if (pieces.phrase)
      return [
        Math.max(a, b) > 31 ? Math.max(a, b) : b,
        months.get(pieces.phrase) ?? NaN,
        a > 31 ? b : a,
      ];
    if (!endsInYear(pieces)) return [a, b, c];
    return order === 'day-first' ? [c, b, a] : [c, a, b];
  };

  const instantOf = (pieces: Pieces): string | undefined => {
    const exact = instant.safeParse(
      pieces.text.replace(' ', 'T').replace(/ ?([+-]\d\d):?(\d\d)$/, '$1:$2'),
    );
    if (exact.success) return exact.data;
    const [written = NaN, month = NaN, day = NaN] = dayOf(pieces);
    const year = written < 100 ? 2000 + written : written;
    const [hours, minutes, seconds] = pieces.clock;
    const isReal =
      year >= 1950 &&
      year < 3000 &&
      isExists(year, month - 1, day) &&
      hours < 24 &&
      minutes < 60 &&
      seconds < 60;
    return isReal
      ? new Date(+new TZDate(year, month - 1, day, hours, minutes, seconds, timeZone)).toISOString()
      : undefined;
  };
  return new Map([...all].map(([text, pieces]) => [text, instantOf(pieces)]));
}

/** Seconds from "3300", "55m", "1h 5min", "1 Std. 5 Min." or "1:05:00". */
export function readDuration(text: string): number {
  if (/^\d+([.,]\d+)?$/.test(text)) return parseInt(text, 10);
  const clock = /^(\d+):(\d\d)(?::(\d\d))?$/.exec(text);
  if (clock) return Number(clock[1]) * 3600 + Number(clock[2]) * 60 + Number(clock[3] ?? 0);
  let seconds = 0;
  for (const [, count, word = ''] of text
    .slice(0, LONGEST_DATE)
    .toLowerCase()
    .matchAll(/(\d+)\s*(\p{L}+)/gu)) {
    seconds +=
      Number(count) * (/^(m|м|分|dk)/.test(word) ? 60 : /^(s$|se|с|秒)/.test(word) ? 1 : 3600);
  }
  return seconds;
}
