import type { Database } from '../db/database';
import { runExclusively } from './exclusive';

/** A sweep: it takes no payload, and finds what is due in the tables by the injected clock. */
export interface Job {
  name: string;
  /** Five fields, in UTC. */
  cron?: string;
  run(): Promise<void>;
}

const RETRY_MS = 30_000;

/** Runs one job, a run at a time. All requests made during a run are met by one further run. */
export class Runner {
  private readonly stopping = new AbortController();
  private requested = false;
  private active: Promise<void> | undefined;
  private retry: NodeJS.Timeout | undefined;

  constructor(
    private readonly database: Database,
    private readonly job: Job,
    private readonly onError: (error: unknown, jobName: string) => void,
  ) {}

  request(): void {
    this.requested = true;
    if (!this.stopping.signal.aborted) this.active ??= Promise.resolve().then(() => this.drain());
  }

  /** Lets the current run finish, and tells whether a requested run is left undone. */
  async stop(): Promise<boolean> {
    this.stopping.abort();
    await this.active;
    clearTimeout(this.retry);
    return this.requested;
  }

  private async drain(): Promise<void> {
    const { signal } = this.stopping;
    while (this.requested && !signal.aborted) {
      clearTimeout(this.retry);
      let began = false;
      try {
        await runExclusively(this.database, this.job.name, signal, () => {
          began = true;
          this.requested = false;
          return this.job.run();
        });
      } catch (error) {
        if (!began) this.requested = false;
        this.retry = setTimeout(() => this.request(), RETRY_MS);
        this.onError(error, this.job.name);
      }
    }
    this.active = undefined;
  }
}
