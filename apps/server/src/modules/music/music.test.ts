import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { GENRES, musicApi, type Track } from '@social-gym/domain/music';
import { DAY_MS } from '@social-gym/domain/time';
import sharp from 'sharp';
import { afterEach, describe, expect, test } from 'vitest';

import { execute, sql } from '../../db/sql';
import { serverRoot } from '../../paths';
import { runCommand } from '../../testing/commands';
import type { TestLifter } from '../../testing/lifters';
import { samplePhoto, sampleVideo } from '../../testing/media-samples';
import { scratchDirectory, scratchFile } from '../../testing/scratch';
import { useTestServer } from '../../testing/use-test-server';

const server = useTestServer();
const undertow = join(serverRoot, 'assets/music/undertow.m4a');

const track = (...args: string[]) => runCommand(server.context, 'track', ...args);
const add = (file: string, ...args: string[]) =>
  track('add', file, '--genre', 'liquid-dnb', ...args);
const bytesOf = async (response: Response) => Buffer.from(await response.arrayBuffer());

async function tracksOf(lifter: TestLifter, query = {}) {
  const tracks: Track[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: { items: Track[]; nextCursor: string | null } = await lifter.call(musicApi.list, {
      query: { limit: 3, cursor, ...query },
    });
    tracks.push(...page.items);
    cursor = page.nextCursor;
  }
  return tracks;
}

async function storedKeys() {
  const keys = [];
  for await (const key of server.context.files.list('music/')) keys.push(key);
  return keys;
}

/** Silent frames of 1,152 samples at 44.1 kHz and 128 kbit/s. */
function silentMp3(frames: number) {
  const frame = Buffer.concat([Buffer.from([0xff, 0xfb, 0x90, 0x00])], 417);
  return Buffer.concat(Array.from({ length: frames }, () => frame));
}

describe('listening', () => {
  test('each genre has two tracks, whose links work with no header', async () => {
    const lifter = await server.signUp();
    const tracks = await tracksOf(lifter);
    expect(tracks.map(({ genre }) => genre)).toEqual(GENRES.flatMap((genre) => [genre, genre]));
    for (const { audioUrl, artUrl, sizeBytes } of tracks) {
      const { headers } = await fetch(audioUrl, { method: 'HEAD' });
      expect(headers.get('content-type')).toBe('audio/mp4');
      expect(headers.get('content-length')).toBe(String(sizeBytes));
      expect((await sharp(await bytesOf(await fetch(artUrl))).metadata()).format).toBe('webp');
    }
  });

  test('a player can ask for a range', async () => {
    const [first] = await tracksOf(await server.signUp(), { genre: 'liquid-dnb' });
    const response = await fetch(first!.audioUrl, { headers: { range: 'bytes=1000-1999' } });
    expect(response.status).toBe(206);
    expect(await bytesOf(response)).toEqual((await readFile(undertow)).subarray(1000, 2000));
  });

  test('a link serves one file to one lifter for a limited time', async () => {
    const [lifter, other] = [await server.signUp(), await server.signUp()];
    const { artUrl, id } = (await tracksOf(lifter))[0]!;
    const statusOf = async (url: string) => (await fetch(url, { method: 'HEAD' })).status;
    expect(await statusOf(artUrl.split('?')[0]!)).toBe(404);
    expect(await statusOf(artUrl.replace(id, 'undertow'))).toBe(404);
    expect(await statusOf(artUrl.replace('art.webp', 'audio.m4a'))).toBe(404);
    expect(await statusOf(artUrl.replace(lifter.id, other.id))).toBe(404);
    server.clock.advance(DAY_MS - 60_000);
    expect(await statusOf(artUrl)).toBe(200);
    server.clock.advance(2 * DAY_MS);
    expect(await statusOf(artUrl)).toBe(404);
  });

  test.each([
    ['a lapse', sql`subscription_expires_at = '2020-01-01'`, 403],
    ['a ban', sql`banned = true`, 403],
    ['deletion', sql`deleted_at = '2026-01-01'`, 404],
  ])('%s ends the list and the links at once', async (_, change, status) => {
    const lifter = await server.signUp();
    const [first] = await tracksOf(lifter);
    await execute(server.context.db, sql`update users set ${change} where id = ${lifter.id}`);
    expect((await fetch(first!.audioUrl)).status).toBe(status);
    expect((await lifter.fetch(musicApi.list)).ok).toBe(false);
  });

  test('an unknown genre is refused with the choices', async () => {
    const lifter = await server.signUp();
    const { message } = await lifter.refusal(musicApi.list, { query: { genre: 'polka' } });
    expect(message).toContain('liquid-dnb');
  });
});

describe("the operator's command", () => {
  afterEach(async () => {
    await execute(server.context.db, sql`delete from tracks`);
    await server.context.files.remove(await storedKeys());
  });

  test('adds, lists and removes a track, and leaves the original alone', async () => {
    const lifter = await server.signUp();
    const file = await scratchFile(await readFile(undertow));
    await add(file, '--title', ' <b>Pull</b> ', '--art', await scratchFile(await samplePhoto()));

    const added = (await tracksOf(lifter)).at(10)!;
    expect(added).toMatchObject({ title: '<b>Pull</b>', genre: 'liquid-dnb', durationSec: 125 });
    expect((await bytesOf(await fetch(added.audioUrl))).equals(await readFile(file))).toBe(true);
    const cover = await sharp(await bytesOf(await fetch(added.artUrl))).metadata();
    expect(cover).toMatchObject({ format: 'webp', width: 512, height: 512 });
    expect(await tracksOf(lifter, { genre: 'hard-punk-rock' })).toHaveLength(2);
    expect(await track('list')).toContain(`${added.id}  <b>Pull</b> (Liquid DnB, 125 s)`);

    await track('remove', added.id);
    expect(await tracksOf(lifter)).toHaveLength(10);
    expect((await fetch(added.audioUrl)).status).toBe(404);
    expect(await storedKeys()).toEqual([]);
    await expect(track('remove', added.id)).rejects.toThrow('There is no track');
    await expect(track('remove', 'undertow')).rejects.toThrow('built in');
  });

  test('takes MP3s, whatever their names, and pages through them in order', async () => {
    const file = await scratchFile(silentMp3(200));
    for (const title of ['1', '2', '3', '4']) {
      await add(file, '--title', title);
      server.clock.advance(1000);
    }
    const added = (await tracksOf(await server.signUp())).slice(10);
    expect(added.map(({ title }) => title)).toEqual(['1', '2', '3', '4']);
    expect(added[0]!.durationSec).toBe(5);
    expect((await fetch(added[0]!.audioUrl)).headers.get('content-type')).toBe('audio/mpeg');
    expect((await fetch(added[0]!.artUrl)).status).toBe(200);
  });

  test.each([
    ['is empty', async () => ''],
    ['is not a sound file', async () => 'These are the lyrics.'],
    ['is a video', () => sampleVideo()],
    ['holds opus in WebM', () => sampleVideo({ format: 'webm', hasPicture: false })],
    ['is cut short', async () => (await readFile(undertow)).subarray(0, 500_000)],
    ['is shorter than a second', async () => silentMp3(10)],
  ])('refuses a file that %s', async (cause, content) => {
    await expect(add(await scratchFile(await content()))).rejects.toThrow(cause);
    expect(await storedKeys()).toEqual([]);
  });

  test('names a wrong path, title, cover or genre', async () => {
    await expect(add(scratchDirectory())).rejects.toThrow('There is no file');
    await expect(add(undertow, '--title', ' ')).rejects.toThrow('1–80 characters');
    await expect(add(undertow, '--art', undertow)).rejects.toThrow('is not a JPEG, PNG or WebP');
    await expect(track('add', undertow, '--genre', 'polka')).rejects.toThrow('liquid-dnb');
    expect(await storedKeys()).toEqual([]);
  });
});
