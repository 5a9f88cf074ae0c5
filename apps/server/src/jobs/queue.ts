import PgBoss from 'pg-boss';

import type { Database } from '../db/database';
import { runVerbatim } from '../db/sql';
import { runExclusively } from './exclusive';
import { Runner, type Job } from './runner';

export interface JobQueue {
  /** Schedules the jobs, and runs each once in the background to catch up on downtime. */
  start(jobs: Job[]): Promise<void>;
  /** Asks for a run without waiting for it. Call it after the commit that made work due. */
  wake(name: string): Promise<void>;
  /** Lets active runs finish, and leaves those not yet begun to another server. */
  stop(): Promise<void>;
}

// Only scheduled runs wait on a poll. A wake goes straight to the runner.
const POLL_SECONDS = 15;

// pg-boss does not await the statements that settle a job, so their failure would end the process.
const settlesJob = /SELECT COUNT\(\*\) FROM results/;

/** pg-boss hands each tick of a schedule to one of the servers, whose runner does the work. */
export function createJobQueue(
  database: Database,
  onError: (error: unknown, jobName?: string) => void,
): JobQueue {
  const runners = new Map<string, Runner>();
  const statements = new Set<Promise<unknown>>();

  async function executeSql(text: string, values: unknown[]): Promise<{ rows: unknown[] }> {
    // Its scripts open their own transaction, which a failure would leave open in the pool.
    const statement = /^\s*BEGIN;/.test(text)
      ? database.knex.transaction((transaction) =>
          runVerbatim(transaction, { text: text.replace(/^\s*BEGIN;|COMMIT;\s*$/g, '') }),
        )
      : runVerbatim(database.knex, { text, values });
    statements.add(statement);
    try {
      return await statement;
    } catch (error) {
      if (!settlesJob.test(text)) throw error;
      onError(error);
      return { rows: [{ count: 0 }] };
    } finally {
      statements.delete(statement);
    }
  }

  const boss = new PgBoss({
    db: { executeSql },
    pollingIntervalSeconds: POLL_SECONDS,
    cronWorkerIntervalSeconds: POLL_SECONDS,
    archiveCompletedAfterSeconds: 3600,
    deleteAfterHours: 1,
  } as PgBoss.ConstructorOptions);
  boss.on('error', (error) => onError(error));

  async function register({ name, cron }: Job): Promise<void> {
    await boss.createQueue(name, { name, policy: 'short', retryLimit: 0 });
    await (cron === undefined ? boss.unschedule(name) : boss.schedule(name, cron));
  }

  async function retire(name: string, runner: Runner): Promise<void> {
    const isRunOwed = await runner.stop();
    if (isRunOwed) await boss.send(name, {}).catch((error: unknown) => onError(error, name));
  }

  return {
    start: async (jobs) => {
      // Servers that create pg-boss's tables at the same moment can deadlock.
      await runExclusively(database, 'pg-boss', new AbortController().signal, async () => {
        await boss.start();
        for (const job of jobs) await register(job);
      });
      for (const job of jobs) {
        const runner = new Runner(database, job, onError);
        runners.set(job.name, runner);
        await boss.work(job.name, () => Promise.resolve(runner.request()));
        runner.request();
      }
    },
    wake: (name) => Promise.resolve(runners.get(name)?.request()),
    stop: async () => {
      const stopping = [...runners];
      runners.clear();
      await Promise.all([boss.stop(), ...stopping.map(([name, runner]) => retire(name, runner))]);
      while (statements.size > 0) await Promise.allSettled(statements);
    },
  };
}
