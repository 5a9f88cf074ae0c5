import { closeSync, openSync, writeSync } from 'node:fs';

import { StreamTarget, type StreamTargetChunk } from 'mediabunny';

const CHUNK_BYTES = 1024 * 1024;

/**
 * A file for the muxer to write from a worker thread. The library's own file target overlooks a
 * short write, so on a nearly full disk it would finish a broken video.
 */
export class FileSink {
  readonly target: StreamTarget;
  private readonly descriptor: number;
  private isClosed = false;
  private failure: unknown;

  constructor(path: string) {
    this.descriptor = openSync(path, 'w');
    const stream = new WritableStream<StreamTargetChunk>({ write: (chunk) => this.write(chunk) });
    this.target = new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTES });
  }

  throwIfFailed(): void {
    if (this.failure) throw this.failure;
  }

  close(): void {
    this.isClosed = true;
    closeSync(this.descriptor);
  }

  /** Blocks, so that no chunks pile up in memory behind a slow disk. */
  private write({ data, position }: StreamTargetChunk): void {
    if (this.isClosed) return;
    try {
      for (let done = 0; done < data.length;) {
        done += writeSync(this.descriptor, data, done, data.length - done, position + done);
      }
    } catch (error) {
      this.failure ??= error;
    }
  }
}
