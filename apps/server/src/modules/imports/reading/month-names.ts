import type { Locale, Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

import { unreadable } from './training-file';

const MONTHS = Array.from({ length: 12 }, (_, month) => month as Month);

const plain = (word: string): string =>
  word
    .normalize('NFD')
    .replace(/[\p{M}.]/gu, '')
    .toLowerCase();

export function wordsOf(text: string): string[] {
  return plain(text).match(/\p{L}{2,}/gu) ?? [];
}

/** The month, from 1, that these words name in a locale. A weekday comes first, so the last wins. */
function monthIn({ localize }: Locale, words: string[]): number | undefined {
  const namesOf = (month: Month): string[] =>
    (['formatting', 'standalone'] as const).flatMap((context) =>
      (['wide', 'abbreviated'] as const).map((width) =>
        plain(localize.month(month, { width, context })),
      ),
    );
  for (const word of [...words].reverse()) {
    const named = MONTHS.filter((month) =>
      namesOf(month).some((name) => name === word || (word.length > 2 && name.startsWith(word))),
    );
    if (named.length === 1) return named[0]! + 1;
  }
  return undefined;
}

/**
 * The month of each date's words, joined by spaces. One word can name different months in
 * different languages, so only the languages that explain the most of the file are asked.
 */
export async function monthsNamedBy(phrases: string[]): Promise<Map<string, number | undefined>> {
  const readingIn = (locale: Locale): (number | undefined)[] =>
    phrases.map((phrase) => monthIn(locale, phrase.split(' ')));
  const known = (reading: (number | undefined)[]): number => reading.filter(Boolean).length;

  let readings = [readingIn(enUS)];
  // Loading every locale takes a second, which an English file can spare.
  if (known(readings[0]!) < phrases.length)
    readings = Object.values(await import('date-fns/locale')).map(readingIn);
  const most = Math.max(...readings.map(known));
  const best = readings.filter((reading) => known(reading) === most);

  return new Map(
    phrases.map((phrase, index) => {
      const months = new Set(best.flatMap((reading) => reading[index] ?? []));
      if (months.size <= 1) return [phrase, [...months][0]];
      throw unreadable(
        'ambiguous_date',
        `“${phrase}” could be read as two different months, in different languages. Export the file again in English.`,
      );
    }),
  );
}
