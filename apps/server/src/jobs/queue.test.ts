import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { openDatabase } from '../db/database';
import { execute, sql } from '../db/sql';
import { openTestDatabase } from '../testing/database';
import { crash, startProcess } from '../testing/second-process';
import { createJobQueue } from '.';

const patiently = { timeout: 90_000 };
let shared: Awaited<ReturnType<typeof openTestDatabase>>;

beforeAll(async () => {
  shared = await openTestDatabase();
});
afterAll(() => shared.dispose());

function createQueue(database = shared.database) {
  const onError = vi.fn();
  const queue = createJobQueue(database, onError);
  onTestFinished(() => queue.stop());
  return { queue, onError };
}

/** A job whose runs last until the test ends them. */
function heldJob(name: string) {
  const active: (() => void)[] = [];
  const job = {
    name,
    runs: 0,
    mostAtOnce: 0,
    run: () =>
      new Promise<void>((resolve) => {
        job.runs++;
        job.mostAtOnce = Math.max(job.mostAtOnce, active.push(resolve));
      }),
    reaches: (runs: number) => expect.poll(() => job.runs, patiently).toBe(runs),
    finish: () => active.shift()?.(),
  };
  return job;
}

describe.runIf(process.env.TEST_DATABASE_URL)('servers that share PostgreSQL', () => {
  it('start together and take turns at a job', async () => {
    const other = await openDatabase(shared.options);
    onTestFinished(() => other.close());
    const servers = [createQueue(), createQueue(other)];
    const job = heldJob('turns');
    await Promise.all(servers.map(({ queue }) => queue.start([job])));
    await job.reaches(1);
    const waiting = sql`select from pg_stat_activity where datname = current_database()
      and state = 'idle' and query like '%pg_try_advisory_lock%' and pid <> pg_backend_pid()`;
    await expect.poll(() => execute(other.knex, waiting), patiently).toBe(2);
    job.finish();
    await job.reaches(2);
    job.finish();
    expect(job.mostAtOnce).toBe(1);
    for (const { onError } of servers) expect(onError).not.toHaveBeenCalled();
  });

  it('take over a job whose server was killed', async () => {
    const server = await startProcess(`
      import { openDatabase } from './src/db/database.ts';
      import { createJobQueue } from './src/jobs/index.ts';
      const queue = createJobQueue(await openDatabase(${JSON.stringify(shared.options)}), console.error);
      await queue.start([{ name: 'orphan', run: () => new Promise(() => console.log('running')) }])`);
    onTestFinished(() => crash(server));
    const job = heldJob('orphan');
    await createQueue().queue.start([job]);
    expect(job.runs).toBe(0);
    await crash(server);
    await job.reaches(1);
    job.finish();
  });
});

it('runs at start, and once more for all wakes during a run', async () => {
  const { queue, onError } = createQueue();
  const job = heldJob('coalesced');
  await queue.wake(job.name);
  await queue.start([job]);
  await job.reaches(1);
  await Promise.all([1, 2, 3].map(() => queue.wake(job.name)));
  job.finish();
  await job.reaches(2);
  job.finish();
  await queue.stop();
  await queue.wake(job.name);
  expect(job).toMatchObject({ runs: 2, mostAtOnce: 1 });
  expect(
    await execute(shared.database.knex, sql`select from pgboss.job where name = ${job.name}`),
  ).toBe(0);
  expect(onError).not.toHaveBeenCalled();
});

it('reports a failed run by name, and runs the job again', async () => {
  const { queue, onError } = createQueue();
  const failure = new Error('No plates left');
  const run = vi.fn().mockRejectedValueOnce(failure);
  await queue.start([{ name: 'failing', run }]);
  await expect.poll(() => onError.mock.calls, patiently).toEqual([[failure, 'failing']]);
  await queue.wake('failing');
  await expect.poll(() => run, patiently).toHaveBeenCalledTimes(2);
});

it('stops after the active run, and queues the one it had not begun', async () => {
  const { queue } = createQueue();
  const job = heldJob('handed-over');
  await queue.start([job]);
  await job.reaches(1);
  await queue.wake(job.name);
  const onStopped = vi.fn();
  const stopped = queue.stop().then(onStopped);
  await execute(shared.database.knex, sql`select pg_sleep(0.05)`);
  expect(onStopped).not.toHaveBeenCalled();
  job.finish();
  await stopped;
  expect(job.runs).toBe(1);

  const queued = sql`select from pgboss.job where name = ${job.name} and state = 'created'`;
  expect(await execute(shared.database.knex, queued)).toBe(1);
  await createQueue().queue.start([{ name: job.name, run: vi.fn() }]);
  await expect.poll(() => execute(shared.database.knex, queued), patiently).toBe(0);
});

it('keeps the schedule in step with the job', async () => {
  const scheduled = sql`select from pgboss.schedule where name = 'hourly' and cron = '0 * * * *'`;
  for (const cron of ['0 * * * *', undefined]) {
    const { queue } = createQueue();
    await queue.start([{ name: 'hourly', cron, run: vi.fn() }]);
    await queue.stop();
    expect(await execute(shared.database.knex, scheduled)).toBe(cron ? 1 : 0);
  }
});
