import { buildApp } from '../app';
import { readSettings } from '../config/settings';
import { openContext, type Context } from '../context';
import { features } from '../modules';
import { startServer, type RunningServer } from '../server';
import { TestClient } from './client';
import { createTestDatabase, type TestDatabase } from './database';
import { signUp, type LifterOptions, type TestLifter } from './lifters';

/** Runs with real time, from wherever it was last moved to. */
export class TestClock {
  private offsetMs = 0;

  readonly now = (): Date => new Date(Date.now() + this.offsetMs);

  set(instant: string | Date): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }
}

export interface TestServer extends RunningServer {
  context: Context;
  clock: TestClock;
  /** Calls with no token. */
  anonymous: TestClient;
  signUp(options?: LifterOptions): Promise<TestLifter>;
  runJob(name: string): Promise<void>;
  /** The SQL that ran during the work, BEGIN and COMMIT included. */
  statementsOf(work: () => Promise<unknown>): Promise<string[]>;
}

export interface TestServerOptions {
  env?: Record<string, string>;
  /** Whether scheduled jobs run by themselves. Otherwise a test runs them with `runJob`. */
  jobs?: boolean;
  /** In place of a fresh one. It too is dropped when the server stops. */
  database?: TestDatabase;
}

async function startWithoutJobs(context: Context): Promise<RunningServer> {
  const app = await buildApp(context);
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url: address.replace('127.0.0.1', 'localhost'),
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await context.database.close();
    },
  };
}

/** The real server on a fresh database: embedded, or in the PostgreSQL of `TEST_DATABASE_URL`. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env, jobs, database = await createTestDatabase() } = options;
  const clock = new TestClock();
  const settings = readSettings({
    PORT: '0',
    PROCESSES: '1',
    RATE_LIMITS: 'off',
    ...database.settings,
    ...env,
  });
  const context = await openContext(settings, features, clock.now);
  const { url, stop } = await (jobs ? startServer(context) : startWithoutJobs(context));

  return {
    url,
    context,
    clock,
    anonymous: new TestClient(url),
    signUp: (options) => signUp(context, url, options),
    async runJob(name) {
      const job = features
        .flatMap((feature) => feature.jobs ?? [])
        .find((each) => each.name === name);
      if (!job) throw new Error(`There is no job called ${name}`);
      await job.run(context);
    },
    async statementsOf(work) {
      const statements: string[] = [];
      const record = ({ sql }: { sql: string }): number => statements.push(sql);
      context.db.on('query', record);
      await work().finally(() => context.db.off('query', record));
      return statements;
    },
    async stop() {
      await stop();
      await database.drop();
    },
  };
}
