import { toKg } from '@social-gym/domain/weight';

import { trendsOf } from './exercise-trends';

function chartsOf(equipment, unit, ...days) {
  const sessions = days.map((sets, index) => ({
    workoutId: `workout-${index}`,
    date: `2026-03-0${index + 1}`,
    records: [],
    sets: sets.split(' ').map((set) => {
      const [weight, reps] = set.split('x').map(Number);
      return { weightKg: toKg(weight, unit), reps, done: true, kind: 'normal' };
    }),
  }));
  return trendsOf(sessions, { equipment, unit }).map(
    ({ name, points }) => `${name} ${points.map(({ value }) => value).join(' ')}`,
  );
}

test.each([
  [
    'barbell',
    'kg',
    ['80x5 80x5', '60x12'],
    ['Est. 1RM 93.3', 'Top weight 80 60', 'Volume 800 720'],
  ],
  ['barbell', 'lb', ['225x15'], ['Top weight 225', 'Volume 3375', 'Most reps 15']],
  ['bodyweight', 'kg', ['0x8 0x6'], ['Most reps 8', 'Total reps 14']],
  ['bodyweight', 'kg', ['0x8', '10x5'], ['Most reps 8 5', 'Total reps 8 5', 'Added weight 10']],
  ['assisted', 'kg', ['30x8 20x6', '0x3'], ['Assistance 20 0', 'Most reps 8 3', 'Total reps 14 3']],
  ['band', 'kg', ['0x20'], ['Most reps 20', 'Total reps 20']],
])('%s in %s with %j', (equipment, unit, days, charts) => {
  expect(chartsOf(equipment, unit, ...days)).toEqual(charts);
});
