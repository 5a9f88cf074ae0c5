import { catalogueExercise } from '@social-gym/domain/catalogue';
import { changesApi, workoutApi } from '@social-gym/domain/history';
import { deriveRecords, prSetIds, workoutBests } from '@social-gym/domain/record';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';

const server = useTestServer();

// Few values, so that ties in time, weight and e1RM are common.
const set = fc.tuple(
  fc.constantFrom(0, 70, 80, 82.5, 102.058_283_25),
  fc.constantFrom(1, 5, 10, 12),
);
const sets = fc
  .array(set, { minLength: 1, maxLength: 3 })
  .map((all) => all.map((each) => each.join('x')).join(' '));
const lifts = fc.dictionary(fc.constantFrom('squat', 'dip', 'assisted-pull-up'), sets, {
  minKeys: 1,
});
const step = fc.record({
  slot: fc.nat(4),
  day: fc.integer({ min: 1, max: 4 }),
  lifts,
  deletes: fc.nat(4).map((n) => n === 0),
  pulls: fc.boolean(),
});

/** Follows the changes and derives records from scratch, as the app does. */
function deviceOf(lifter) {
  const workouts = new Map();
  let since = 0;
  return {
    async pull() {
      const changes = await lifter.call(changesApi.get, { query: { since } });
      changes.workouts.forEach((workout) => workouts.set(workout.id, workout));
      changes.deletedWorkoutIds.forEach((id) => workouts.delete(id));
      since = changes.version;
    },
    records: () =>
      deriveRecords(
        [...workouts.values()].map((workout) => ({
          ...workout,
          bests: workoutBests(workout.exercises, (id) => catalogueExercise(id).equipment),
        })),
      ).records,
  };
}

test('device and server reach the same records after any saves, edits and deletes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
      const lifter = await server.signUp();
      const device = deviceOf(lifter);
      const ids = new Map();
      for (const { slot, day, lifts, deletes, pulls } of steps) {
        if (deletes && ids.has(slot)) {
          await lifter.call(workoutApi.delete, { params: { id: ids.get(slot) }, query: {} });
          ids.delete(slot);
        } else {
          const finishedAt = `2026-02-0${day}T19:00:00.123Z`;
          ids.set(slot, (await logWorkout(lifter, lifts, { id: ids.get(slot), finishedAt })).id);
        }
        if (pulls) await device.pull();
      }
      await device.pull();

      const history = await lifter.call(workoutApi.list, { query: {} });
      const marked = history.items
        .flatMap(({ exercises }) => exercises.flatMap((entry) => entry.sets))
        .filter(({ isPR }) => isPR);
      expect(new Set(marked.map(({ id }) => id))).toEqual(prSetIds(device.records()));

      const current = await lifter.call(workoutApi.records, { query: {} });
      expect(
        new Map(current.items.map((r) => [`${r.exerciseId} ${r.kind}`, [r.value, r.setId]])),
      ).toEqual(
        new Map(
          device.records().map((r) => [`${r.exerciseId} ${r.kind}`, [r.tenths / 10, r.setId]]),
        ),
      );
    }),
    { numRuns: 25 },
  );
});
