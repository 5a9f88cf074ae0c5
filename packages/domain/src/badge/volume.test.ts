import { expect, it } from 'vitest';

import { deriveVolumeBadges, formatVolumeBadge, nextVolumeBadgeKg } from '.';

const history = (...volumes) =>
  volumes.map((volumeKg, day) => ({
    id: `w${day}`,
    finishedAt: new Date(day * 864e5).toISOString(),
    volumeKg,
  }));
const earned = (...args) =>
  deriveVolumeBadges(...args).map(
    ({ workoutId, thresholdKg }) => `${workoutId} ${formatVolumeBadge(thresholdKg)}`,
  );

it('awards each badge to the workout that reaches it, and falls back after a delete', () => {
  const workouts = history(9999, 1, 95_000);
  expect(earned([...workouts].reverse())).toEqual(['w1 10 t', 'w2 50 t', 'w2 100 t']);
  expect(earned(workouts.slice(0, 1))).toEqual([]);
});

it('reaches a threshold that floating point falls short of', () => {
  expect(earned(history(...Array(1000).fill(9.7), 300))).toEqual(['w1000 10 t']);
});

it('carries on from an earlier total', () => {
  expect(earned(history(500_000), 500_000)).toEqual(['w0 1,000 t']);
  expect([0, 10_000, 1_000_000].map(nextVolumeBadgeKg)).toEqual([10_000, 50_000, null]);
});
