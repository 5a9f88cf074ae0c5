import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { buffer, text } from 'node:stream/consumers';

import { beforeEach, describe, expect, test } from 'vitest';

import { scratchDirectory, scratchFile } from '../testing/scratch';
import { type FileStore, MissingFileError, openFileStore } from './store';

const s3 = {
  url: process.env.TEST_S3_URL ?? '',
  region: 'us-east-1',
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? '',
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? '',
};

describe.for(['disk', 'S3'])('the %s store', (kind) => {
  let store: FileStore;
  let folder: string;

  beforeEach(({ skip }) => {
    if (kind === 'S3' && !s3.url) skip('Run under tools/with-s3.sh.');
    store = openFileStore({ directory: scratchDirectory(), s3: kind === 'S3' ? s3 : undefined });
    folder = randomUUID();
  });

  async function put(name: string, content: Buffer | string = name) {
    await store.putFile(`${folder}/${name}`, await scratchFile(content));
    return `${folder}/${name}`;
  }

  async function namesUnder(prefix: string) {
    const names = [];
    for await (const key of store.list(`${folder}/${prefix}`))
      names.push(key.replace(`${folder}/`, ''));
    return names.sort();
  }

  test.each([0, 9_000_000])('takes over a file of %i bytes', async (size) => {
    const content = randomBytes(size);
    const path = await scratchFile(content);
    const key = `${folder}/a/full.mp4`;
    await store.putFile(key, path);
    expect(existsSync(path)).toBe(false);
    expect(await store.size(key)).toBe(size);
    expect((await buffer(await store.read(key))).equals(content)).toBe(true);
  });

  test('reads a range with both ends included', async () => {
    const key = await put('digits', '0123456789');
    expect(await text(await store.read(key, { start: 2, end: 4 }))).toBe('234');
  });

  test('replaces a file', async () => {
    await put('a', 'the old one');
    expect(await text(await store.read(await put('a', 'new')))).toBe('new');
  });

  test('removes files, and ignores those that are gone', async () => {
    const key = await put('a');
    await put('b');
    await store.remove([key, `${folder}/never`]);
    expect(await store.size(key)).toBeNull();
    await expect(store.read(key)).rejects.toBeInstanceOf(MissingFileError);
    expect(await namesUnder('')).toEqual(['b']);
  });

  test('lists by any prefix', async () => {
    for (const name of ['ab/1', 'ab/c/2', 'abc', 'b']) await put(name);
    expect(await namesUnder('a')).toEqual(['ab/1', 'ab/c/2', 'abc']);
    expect(await namesUnder('ab/')).toEqual(['ab/1', 'ab/c/2']);
    expect(await namesUnder('z')).toEqual([]);
  });

  test.runIf(kind === 'S3')('lists past the first page', async () => {
    const names = Array.from({ length: 1010 }, (_, index) => `n${index}`);
    for (let at = 0; at < names.length; at += 20)
      await Promise.all(names.slice(at, at + 20).map((name) => put(name)));
    expect(await namesUnder('')).toEqual(names.sort());
  });

  test.runIf(kind === 'S3')('names the refusal of a wrong secret, and keeps the file', async () => {
    const refused = openFileStore({ directory: '', s3: { ...s3, secretAccessKey: 'wrong' } });
    const path = await scratchFile('kept');
    await expect(refused.putFile(folder, path)).rejects.toThrow('403 SignatureDoesNotMatch');
    expect(existsSync(path)).toBe(true);
  });

  test.each(['', '../a', 'a/../b', '/a', 'a?b', 'a\\b'])('refuses the key %j', async (key) => {
    await expect(store.size(key)).rejects.toThrow('not a valid file key');
  });
});
