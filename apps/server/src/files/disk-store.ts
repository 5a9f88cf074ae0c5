import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { type ByteRange, checkedKey, type FileStore, MissingFileError } from './file-store';

export class DiskStore implements FileStore {
  private readonly root: string;

  constructor(directory: string) {
    this.root = resolve(directory);
  }

  async putFile(key: string, localPath: string): Promise<void> {
    const path = this.pathOf(key);
    const firstNewFolder = await mkdir(dirname(path), { recursive: true });
    await moveDurably(localPath, path);
    // A name survives a power cut only once the folder that holds it is flushed.
    const lastChanged = dirname(firstNewFolder ?? path);
    for (let folder = dirname(path); ; folder = dirname(folder)) {
      await flushFolder(folder);
      if (folder === lastChanged) break;
    }
  }

  async size(key: string): Promise<number | null> {
    const stats = await stat(this.pathOf(key)).catch(nullIfMissing);
    return stats?.isFile() ? stats.size : null;
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const file = await open(this.pathOf(key)).catch(nullIfMissing);
    if (!file) throw new MissingFileError(key);
    return file.createReadStream(range);
  }

  async remove(keys: string[]): Promise<void> {
    await Promise.all(keys.map((key) => rm(this.pathOf(key), { force: true })));
  }

  list(prefix = ''): AsyncIterable<string> {
    return this.walk('', prefix);
  }

  private async *walk(folder: string, prefix: string): AsyncIterable<string> {
    const entries = await readdir(join(this.root, folder), { withFileTypes: true }).catch(
      nullIfMissing,
    );
    for (const entry of entries ?? []) {
      if (entry.name.startsWith('.')) continue;
      const key = folder + entry.name;
      if (!entry.isDirectory()) {
        if (key.startsWith(prefix)) yield key;
      } else if (key.startsWith(prefix) || prefix.startsWith(`${key}/`)) {
        yield* this.walk(`${key}/`, prefix);
      }
    }
  }

  private pathOf(key: string): string {
    return join(this.root, checkedKey(key));
  }
}

async function moveDurably(from: string, to: string): Promise<void> {
  try {
    await flush(from, 'r+');
    await rename(from, to);
  } catch (error) {
    if (codeOf(error) !== 'EXDEV') throw error;
    // From another volume: copy beside the target, under a name that is no key, and rename there.
    const partial = join(dirname(to), `.${randomUUID()}`);
    try {
      await copyFile(from, partial);
      await moveDurably(partial, to);
    } finally {
      await rm(partial, { force: true });
    }
    await rm(from);
  }
}

async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') await flush(path, 'r');
}

async function flush(path: string, mode: 'r' | 'r+'): Promise<void> {
  const file = await open(path, mode);
  try {
    await file.sync();
  } finally {
    await file.close();
  }
}

function nullIfMissing(error: unknown): null {
  if (codeOf(error) === 'ENOENT' || codeOf(error) === 'ENOTDIR') return null;
  throw error;
}

function codeOf(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException).code;
}
