import { meApi } from '@social-gym/domain/account';
import { bodyweightApi, workoutApi } from '@social-gym/domain/history';
import { classOf, isPlausible, type BoardFilters } from '@social-gym/domain/leaderboard';
import { e1rmTenths } from '@social-gym/domain/record';
import { DAY_MS, daysBetween, HOUR_MS, localDateOf } from '@social-gym/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { react } from '../../changes';
import { execute, sql } from '../../db/sql';
import { boardFor, clearBoards, driftedCounts } from '../../testing/leaderboard';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';

const server = useTestServer();

const LIFTS = ['squat', 'bench-press'] as const;
// Each birthday that changes a band comes soon after the start.
const START = '2025-02-01T09:30:00Z';
const PROFILES = [
  { birthDate: '2000-02-29', gender: 'male', timeZone: 'America/New_York', bodyweightKg: 66 },
  { birthDate: '1990-03-20', gender: 'female', timeZone: 'Pacific/Auckland', bodyweightKg: 66 },
  { birthDate: '1995-05-05', gender: 'undisclosed', timeZone: 'UTC', bodyweightKg: 83 },
  { birthDate: '1997-01-01', gender: 'male', timeZone: 'Asia/Kolkata', bodyweightKg: 66 },
] as const;

const slot = fc.nat(2);
const set = fc.tuple(fc.constantFrom(70, 80, 100, 225, 433), fc.constantFrom(1, 5, 10, 12));
const change = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('save'),
      slot,
      lift: fc.constantFrom(...LIFTS),
      sets: fc.array(set, { minLength: 1, maxLength: 3 }),
      daysAgo: fc.constantFrom(0, 0, 40, 85, 95),
    }),
  },
  fc.record({ kind: fc.constant('delete'), slot }),
  fc.record({ kind: fc.constant('weigh'), weightKg: fc.constantFrom(59, 66, 66.01, 121) }),
  fc.record({ kind: fc.constant('weigh'), weightKg: fc.constant(66) }),
  fc.record({
    kind: fc.constant('privacy'),
    privacy: fc.constantFrom('public', 'public', 'followers'),
  }),
  fc.record({ kind: fc.constant('ban') }),
  fc.record({ kind: fc.constant('jump'), hours: fc.constantFrom(7, 24 * 6 + 1, 24 * 31 + 1) }),
);
type Change = typeof change extends fc.Arbitrary<infer Value> ? Value : never;
type Save = Extract<Change, { kind: 'save' }>;

async function join(profile: (typeof PROFILES)[number]) {
  return {
    ...profile,
    client: await server.signUp(profile),
    bodyweightKg: profile.bodyweightKg as number,
    weighedOn: localDateOf(server.clock.now(), profile.timeZone),
    privacy: 'public',
    banned: false,
    workouts: new Map<number, Save & { id: string; finishedAt: number }>(),
  };
}
type Model = Awaited<ReturnType<typeof join>>;

async function apply(model: Model, step: Change) {
  const { client, workouts } = model;
  const now = server.clock.now();
  if (step.kind === 'jump') {
    server.clock.advance(step.hours * HOUR_MS);
    await server.runJob('leaderboard');
  } else if (step.kind === 'ban' || model.banned) {
    model.banned = !model.banned;
    await server.context.db.transaction(async (trx) => {
      await execute(trx, sql`update users set banned = ${model.banned} where id = ${client.id}`);
      await react(server.context, trx, 'lifter', { userId: client.id });
    });
  } else if (step.kind === 'save') {
    const finishedAt = now.getTime() - step.daysAgo * DAY_MS;
    const { id } = await logWorkout(
      client,
      { [step.lift]: step.sets.map((each) => each.join('x')).join(' ') },
      { id: workouts.get(step.slot)?.id, finishedAt: new Date(finishedAt).toISOString() },
    );
    workouts.set(step.slot, { ...step, id, finishedAt });
  } else if (step.kind === 'delete') {
    const id = workouts.get(step.slot)?.id;
    if (id) await client.call(workoutApi.delete, { params: { id }, query: {} });
    workouts.delete(step.slot);
  } else if (step.kind === 'weigh') {
    Object.assign(model, {
      bodyweightKg: step.weightKg,
      weighedOn: localDateOf(now, model.timeZone),
    });
    await client.call(bodyweightApi.put, { params: { date: model.weighedOn }, body: step });
  } else {
    model.privacy = step.privacy;
    await client.call(meApi.patch, { body: { privacy: step.privacy } });
  }
}

const classNow = (model: Model) => classOf(model, localDateOf(server.clock.now(), model.timeZone));

function naiveBoard(models: Model[], lift: Save['lift'], filters: BoardFilters) {
  const now = server.clock.now();
  const rows = models
    .filter((model) => !model.banned && model.privacy === 'public')
    .filter((model) => daysBetween(model.weighedOn, localDateOf(now, model.timeZone)) <= 90)
    .filter((model) =>
      Object.entries(filters).every(
        ([name, value]) => !value || classNow(model)[name as keyof BoardFilters] === value,
      ),
    )
    .map((model) => {
      const scores = [...model.workouts.values()]
        .filter(
          (workout) => workout.lift === lift && now.getTime() - workout.finishedAt < 90 * DAY_MS,
        )
        .flatMap(({ sets }) => sets.map(([weightKg, reps]) => e1rmTenths(weightKg, reps)))
        .filter((score) => isPlausible(lift, score, model.bodyweightKg));
      return { userId: model.client.id, e1rm: Math.max(0, ...scores) / 10 };
    })
    .filter(({ e1rm }) => e1rm > 0)
    .sort((a, b) => b.e1rm - a.e1rm || (a.userId < b.userId ? 1 : -1));
  return rows.map((row) => ({
    ...row,
    rank: 1 + rows.filter(({ e1rm }) => e1rm > row.e1rm).length,
  }));
}

/** Every board that someone is on. That all the others are empty follows from the lack of drift. */
function occupiedBoards(models: Model[]): BoardFilters[] {
  const boards = models.map(classNow).flatMap(({ ageBand, gender, weightClass }) =>
    [0, 1, 2, 3, 4, 5, 6, 7].map((bits) =>
      JSON.stringify({
        ageBand: bits & 1 ? ageBand : undefined,
        gender: bits & 2 ? gender : undefined,
        weightClass: bits & 4 ? weightClass : undefined,
      }),
    ),
  );
  return [...new Set(boards)].map((text) => JSON.parse(text));
}

test(
  'after any run of changes, every board equals a naive ranking',
  { timeout: 240_000 },
  async () => {
    const steps = fc.array(fc.tuple(fc.nat(PROFILES.length - 1), change), {
      minLength: 40,
      maxLength: 50,
    });
    await fc.assert(
      fc.asyncProperty(steps, async (run) => {
        await clearBoards(server.context.db);
        server.clock.set(START);
        const viewer = await server.signUp();
        const models = await Promise.all(PROFILES.map(join));
        for (const [index, [who, step]] of run.entries()) {
          await apply(models[who]!, step);
          for (const filters of index % 20 === 19 ? occupiedBoards(models) : [{}]) {
            for (const lift of LIFTS) {
              const items = naiveBoard(models, lift, filters);
              expect(await boardFor(viewer, { lift, ...filters })).toMatchObject({
                items,
                total: items.length,
              });
            }
          }
        }
        expect(await driftedCounts(server.context.db)).toEqual([]);
      }),
      { numRuns: 6, endOnFailure: true },
    );
  },
);

test(
  'sixteen writers who keep swapping scores cause no deadlock and no drift',
  { timeout: 120_000 },
  async () => {
    await clearBoards(server.context.db);
    const lifters = await Promise.all(Array.from({ length: 16 }, () => server.signUp()));
    const date = localDateOf(server.clock.now(), 'UTC');
    await Promise.all(
      lifters.map(async (lifter, index) => {
        for (let round = 0; round < 8; round += 1) {
          const [first, second] = (index + round) % 2 ? ['80x5', '100x5'] : ['100x5', '80x5'];
          await Promise.all([
            logWorkout(lifter, { squat: first, 'bench-press': second }, { id: lifter.id }),
            lifter.call(bodyweightApi.put, {
              params: { date },
              body: { weightKg: round % 3 ? 80 : 90 },
            }),
          ]);
        }
      }),
    );

    expect(await driftedCounts(server.context.db)).toEqual([]);
    const { items } = await boardFor(lifters[0]!, { weightClass: '83' });
    expect(items.map(({ rank }) => rank)).toEqual([...Array(8).fill(1), ...Array(8).fill(9)]);
  },
);
