import fc from 'fast-check';
import { expect, it } from 'vitest';

import { nextSession } from '.';

const history = (items, describe) =>
  [...items].map((item, day) => ({
    id: `w${day}`,
    finishedAt: new Date(day * 864e5).toISOString(),
    name: null,
    templateId: null,
    exerciseIds: ['squat'],
    ...describe(item, day),
  }));

// P, U and L are push, pull and legs; X is a one-off.
it.each([
  ['P', 'P'],
  ['PPP', 'P'],
  ['AB', 'A'],
  ['ABABA', 'B'],
  ['PUL', 'P'],
  ['PULP', 'U'],
  ['PULPU', 'L'],
  ['PULPULPX', 'U'],
  ['PULPXULP', 'U'],
  ['XPULPUL', 'P'],
  ['PULPULUP', 'L'],
  ['PULPULPUPUPU', 'P'],
  ['PULPULABA', 'B'],
  ['ABACABAC', 'A'],
  ['ABACABACA', 'B'],
])('after %s proposes the latest %s, by name, template or exercises', (order, due) => {
  for (const describe of [
    (letter, day) => ({ name: day % 2 ? letter : `Week ${day} ${letter.toLowerCase()}` }),
    (letter) => ({ templateId: letter }),
    (letter, day) => ({
      name: 'Evening Workout',
      exerciseIds: [1, 2, 3, 4, `extra${day}`].map((n) => letter + n),
    }),
  ]) {
    expect(nextSession(history(order, describe).reverse()).id).toBe(`w${order.lastIndexOf(due)}`);
  }
});

it('tells apart unnamed days that differ by one of three lifts', () => {
  const sessions = history(['bench', 'press', 'bench'], (lift) => ({
    exerciseIds: ['squat', lift, 'deadlift'],
  }));
  expect(nextSession(sessions).id).toBe('w1');
});

it('proposes nothing to a new lifter', () => {
  expect(nextSession([])).toBeNull();
});

it('follows any steady cycle', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 7 }), fc.nat(40), (length, extra) => {
      const sessions = history(Array(length + extra), (_, day) => ({
        name: `Day ${day % length}`,
      }));
      expect(nextSession(sessions).id).toBe(`w${extra}`);
    }),
  );
});
