import { createHash, randomUUID } from 'node:crypto';
import { on } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { Header, Parser, type ReadEntry } from 'tar';

export interface Entry {
  path: string;
  size: number;
  /** To be read to its end before the next entry is asked for. */
  body: AsyncIterable<Buffer> | Iterable<Buffer>;
}

const BLOCK_BYTES = 512;
/** The last entry. It covers the names and contents of all the others. */
const CHECKSUM = 'checksum.sha256';

export function entryOf(path: string, content: Buffer): Entry {
  return { path, size: content.length, body: [content] };
}

export function contentOf({ body }: Entry): Promise<Buffer> {
  return buffer(body as AsyncIterable<Buffer>);
}

export function damaged(file: string, cause?: unknown): Error {
  return new Error(`${file} is not a Social Gym backup, or is damaged or cut short.`, { cause });
}

function headerOf({ path, size }: Entry): Buffer {
  const block = Buffer.alloc(BLOCK_BYTES);
  const header = new Header({ path, size, type: 'File', mode: 0o600, mtime: new Date() });
  if (header.encode(block)) throw new Error(`${path} is too large or too long a name for a tar.`);
  return block;
}

const paddingOf = ({ size }: Entry): Buffer => Buffer.alloc(-size & (BLOCK_BYTES - 1));

async function* blocksOf(entries: AsyncIterable<Entry>): AsyncIterable<Buffer> {
  const hash = createHash('sha256');
  for await (const entry of entries) {
    hash.update(entry.path);
    yield headerOf(entry);
    let written = 0;
    for await (const chunk of entry.body) {
      hash.update(chunk);
      written += chunk.length;
      yield chunk;
    }
    if (written !== entry.size) throw new Error(`${entry.path} changed while it was being read.`);
    yield paddingOf(entry);
  }
  const digest = Buffer.from(hash.digest('hex'));
  const last = entryOf(CHECKSUM, digest);
  yield Buffer.concat([headerOf(last), digest, paddingOf(last), Buffer.alloc(2 * BLOCK_BYTES)]);
}

/** Writes a tar that only its owner can read. It gets its name once it is whole and on the disk. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    await pipeline(blocksOf(entries), createWriteStream(draft, { flags: 'wx', mode: 0o600 }));
    const written = await open(draft, 'r+');
    await written.sync().finally(() => written.close());
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Ends without an error only after every entry has matched the checksum. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const source = createReadStream(file);
  const parser = new Parser({ strict: true });
  const hash = createHash('sha256');
  // It goes on reporting faults after the first has ended the loop below.
  parser.on('error', () => {});
  const entries = on(parser, 'entry', { close: ['end'] }) as AsyncIterable<[ReadEntry]>;
  source.on('error', (error) => parser.emit('error', error)).pipe(parser);

  async function* hashed(entry: ReadEntry): AsyncIterable<Buffer> {
    for await (const chunk of entry) {
      hash.update(chunk);
      yield chunk;
    }
    if (entry.remain > 0) throw damaged(file);
  }

  try {
    for await (const [entry] of entries) {
      if (entry.path === CHECKSUM) {
        if (String(await buffer(entry)) === hash.digest('hex')) return;
        break;
      }
      hash.update(entry.path);
      yield { path: entry.path, size: entry.size, body: hashed(entry) };
    }
  } catch (error) {
    throw (error as NodeJS.ErrnoException).syscall ? error : damaged(file, error);
  } finally {
    source.destroy();
  }
  throw damaged(file);
}
