import fc from 'fast-check';
import { expect, test } from 'vitest';

import { advanceQueue, startQueue } from './queue';

const items = ['a', 'b', 'c', 'd', 'e'];

function seeded(seed: number) {
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function played(
  start: { items: string[]; current: string; isShuffled: boolean },
  count: number,
  { canPlay = (_: string): boolean => true, seed = 1 } = {},
) {
  const random = seeded(seed);
  let queue = startQueue(start, random);
  return Array.from({ length: count }, () => {
    const { current } = queue;
    queue = advanceQueue(queue, canPlay, random);
    return current;
  }).join('');
}

test('plays down the list from the chosen track, and round again', () => {
  expect(played({ items, current: 'd', isShuffled: false }, 12)).toBe('deabcdeabcde');
});

test('shuffle plays each track once a round, and none twice in a row', () => {
  const cases = fc.tuple(
    fc.integer({ min: 2, max: 5 }),
    fc.nat(),
    fc.integer({ min: 1, max: 1e9 }),
  );
  fc.assert(
    fc.property(cases, ([size, at, seed]) => {
      const start = { items: items.slice(0, size), current: items[at % size]!, isShuffled: true };
      const order = played(start, size * 6, { seed });
      expect(order[0]).toBe(start.current);
      expect(order).not.toMatch(/(.)\1/);
      for (const round of order.match(new RegExp(`.{${size}}`, 'g'))!) {
        expect([...round].sort()).toEqual(start.items);
      }
    }),
    { seed: 1 },
  );
});

test('shuffle can reach every order', () => {
  const start = { items: items.slice(0, 4), current: 'a', isShuffled: true };
  const orders = Array.from({ length: 100 }, (_, run) =>
    played(start, 4, { seed: 7919 * run + 1 }),
  );
  expect(new Set(orders).size).toBe(6);
});

test.each([false, true])('skips what cannot play (shuffled: %s)', (isShuffled) => {
  const start = { items, current: 'b', isShuffled };
  expect(played(start, 8, { canPlay: (item) => 'be'.includes(item) })).toBe('bebebebe');
  expect(played(start, 3, { canPlay: (item) => item === 'b' })).toBe('bbb');
  expect(played({ ...start, items: ['b'] }, 3)).toBe('bbb');
});

test('moves by one when nothing can play', () => {
  expect(played({ items, current: 'd', isShuffled: false }, 3, { canPlay: () => false })).toBe(
    'dea',
  );
});
