import { availableParallelism } from 'node:os';

import type { MediaType } from '@social-gym/domain/media';
import { Piscina } from 'piscina';

import { workerFile } from '../../../paths';
import type { HeicTask } from './heic-tiles';
import type { Outcome } from './media.worker';
import { damaged, MediaRefusal, TIMED_OUT } from './refusal';
import type { RemuxedVideo, RemuxTask } from './remux';

const IDLE_THREAD_MS = 60_000;
const THREAD_HEAP_MB = 256;
const HEIC_THREADS = 4;

/** The work that would block the event loop. Threads start on demand and end when idle. */
export class MediaThreads {
  private readonly pool: Piscina;

  constructor(
    maxThreads: number,
    private readonly timeLimitMs: number,
  ) {
    this.pool = new Piscina({
      filename: workerFile('media'),
      // The worker is a plain bundle; a loader inherited from tsx would load it twice.
      execArgv: [],
      minThreads: 0,
      maxThreads,
      idleTimeout: IDLE_THREAD_MS,
      resourceLimits: { maxOldGenerationSizeMb: THREAD_HEAP_MB },
      // A thread must keep its event loop turning between tasks, to close the files that it read.
      atomics: 'disabled',
    });
    // A thread that fails between tasks is replaced, and must not take the server with it.
    this.pool.on('error', (error: Error) => process.emitWarning(error));
  }

  remux(task: RemuxTask): Promise<RemuxedVideo> {
    return this.run('video', task, 'video');
  }

  /** One thread would take over a second for a phone's photo, which comes in tiles. */
  async decodeHeic(task: HeicTask): Promise<void> {
    const length = Math.min(HEIC_THREADS, availableParallelism());
    await Promise.all(Array.from({ length }, () => this.run('heic', task, 'photo')));
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }

  private async run<T>(name: string, task: unknown, mediaType: MediaType): Promise<T> {
    const signal = AbortSignal.timeout(this.timeLimitMs);
    const outcome: Outcome<T> = await this.pool
      .run(task, { name, signal })
      .catch((error: NodeJS.ErrnoException) => {
        if (signal.aborted) throw new MediaRefusal(TIMED_OUT);
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? damaged(mediaType) : error;
      });
    if ('refusal' in outcome) throw new MediaRefusal(outcome.refusal);
    if ('failure' in outcome) throw Object.assign(new Error(), outcome.failure);
    return outcome.value;
  }
}
