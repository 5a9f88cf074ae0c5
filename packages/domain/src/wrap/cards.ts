import { addDaysTo, daysBetween } from '../time';
import type { Wrap } from './api';

/** A run of a wrap's records or workouts: those from `from` up to, but not including, `to`. */
export interface CardList {
  of: 'records' | 'workouts';
  from: number;
  to: number;
}

/** The cover shows the totals, over its lists if it has any and else over days and top lifts. */
export interface WrapCard {
  isCover: boolean;
  lists: CardList[];
}

/** The lines that fit on a card. A list's heading takes one. */
export const COVER_LINES = 9;
export const CARD_LINES = 17;

type Counts = Record<CardList['of'], { length: number }>;

function flow(wrap: Counts, linesPerCard: number): CardList[][] {
  const cards: CardList[][] = [];
  let room = 0;
  for (const of of ['records', 'workouts'] as const) {
    const { length } = wrap[of];
    for (let from = 0; from < length;) {
      // A list that would be split starts on a card of its own.
      if (length - from >= room) {
        cards.push([]);
        room = linesPerCard;
      }
      const to = Math.min(length, from + room - 1);
      cards[cards.length - 1]!.push({ of, from, to });
      room -= to - from + 1;
      from = to;
    }
  }
  return cards;
}

/** A week is one card. A month lists every record and session, on further cards if it is long. */
export function cardsOf(wrap: Counts & Pick<Wrap, 'period'>): WrapCard[] {
  const cover: WrapCard = { isCover: true, lists: [] };
  if (wrap.period === 'week') return [cover];
  const [lists = [], ...overflow] = flow(wrap, COVER_LINES);
  if (overflow.length === 0) return [{ isCover: true, lists }];
  return [cover, ...flow(wrap, CARD_LINES).map((each) => ({ isCover: false, lists: each }))];
}

export interface WrapDay {
  date: string;
  isTrained: boolean;
  volumeKg: number;
}

/** Every day of the period, trained or not. */
export function daysOf({ start, end, workouts }: Wrap): WrapDay[] {
  return Array.from({ length: daysBetween(start, end) + 1 }, (_, index) => {
    const date = addDaysTo(start, index);
    const ofDay = workouts.filter(({ localDate }) => localDate === date);
    const volumeKg = ofDay.reduce((sum, workout) => sum + workout.volumeKg, 0);
    return { date, isTrained: ofDay.length > 0, volumeKg };
  });
}
