import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files by key. A key is a relative path such as `media/abc/full.jpg`. */
export interface FileStore {
  /** Takes the local file over. On return it is durable, and no reader has seen a part of it. */
  putFile(key: string, localPath: string): Promise<void>;
  /** Null when there is no such file. */
  size(key: string): Promise<number | null>;
  /** Rejects with a MissingFileError when there is no such file. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Keys that name no file are ignored. */
  remove(keys: string[]): Promise<void>;
  /** Every key that starts with the prefix, in no set order. */
  list(prefix?: string): AsyncIterable<string>;
}

export class MissingFileError extends Error {
  constructor(key: string) {
    super(`There is no stored file "${key}".`);
  }
}

const KEY = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

/** Keys go into paths and URLs as they are, so none may need escaping or climb out of the store. */
export function checkedKey(key: string): string {
  if (!KEY.test(key)) throw new Error(`${JSON.stringify(key)} is not a valid file key.`);
  return key;
}
