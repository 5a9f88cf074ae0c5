import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmdirSync, rmSync, statfsSync } from 'node:fs';
import { symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { mediaApi } from '@social-gym/domain/media';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { samplePhoto, sampleVideo } from '../apps/server/src/testing/media-samples';
import { formOf, postMedia, statusOf, upload } from '../apps/server/src/testing/posts';
import { register, runCli } from '../apps/server/src/testing/server-process';
import { logWorkout } from '../apps/server/src/testing/workouts';
import { newInstance, serve } from './support/instance';
import { Phone } from './support/phone';

// Mounting a small disk of the test's own needs root.
const disk = mkdtempSync(join(tmpdir(), 'social-gym-disk-'));
const isMounted =
  process.getuid?.() === 0 &&
  spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=128m', 'tmpfs', disk]).status === 0;
if (!isMounted) rmdirSync(disk);

const ballast = join(disk, '.ballast');

function fillDisk(leftBytes = 0) {
  rmSync(ballast, { force: true });
  const { bavail, bsize } = statfsSync(disk);
  writeFileSync(ballast, Buffer.alloc(bavail * bsize - leftBytes));
}

const filesOnDisk = () =>
  readdirSync(disk, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name !== '.ballast')
    .map(({ name }) => name)
    .sort();

describe.runIf(isMounted)('a full disk', () => {
  beforeEach(() =>
    readdirSync(disk).forEach((name) => rmSync(join(disk, name), { recursive: true })),
  );
  afterAll(() => {
    execFileSync('umount', [disk]);
    rmdirSync(disk);
  });

  test.each(['media', 'media and incoming uploads'])(
    'of %s refuses uploads clearly, keeps logging, and recovers when there is room',
    async (what) => {
      const settings = await newInstance('PostgreSQL');
      if (what === 'media') symlinkSync(disk, join(settings.DATA_DIR, 'media'));
      const server = await serve(what === 'media' ? settings : { ...settings, DATA_DIR: disk });
      const lifter = await register(server.url);
      const earlier = await postMedia(lifter);
      const before = filesOnDisk();
      const photo = await samplePhoto({ width: 1200, height: 900, grainy: true });

      // With no room, it fails on arrival. With a little, it fails at a later step.
      for (const [file, leftBytes] of [
        [photo, 0],
        [await sampleVideo(), 0],
        [photo, 20_000],
        ...(what === 'media' ? [] : [[photo, photo.length + 12_000] as const]),
      ] as const) {
        fillDisk(leftBytes);
        const request = { query: { id: 'retried-upload' }, form: formOf({ file }) };
        expect(await lifter.refusal(mediaApi.upload, request)).toMatchObject({
          status: 507,
          message: 'The server has run out of space. Try again later.',
        });
        expect(filesOnDisk()).toEqual(before);
      }
      await logWorkout(lifter, { squat: '100x5' });
      expect(await statusOf(earlier.thumbUrl)).toBe(200);

      rmSync(ballast);
      expect(await statusOf((await upload(lifter, photo, 'retried-upload')).url)).toBe(200);
    },
  );

  test('under the embedded database refuses writes, loses none, and recovers', async () => {
    cpSync((await newInstance('embedded')).DATA_DIR, disk, { recursive: true });
    const server = await serve({ DATA_DIR: disk });
    const phone = new Phone(await register(server.url));
    expect(await phone.write(server.url)).toBeNull();

    fillDisk();
    expect(await phone.writeUntilFailure(server.url)).toMatch(
      /^(503 unavailable|507 storage_full)$/,
    );
    rmSync(ballast);
    await expect.poll(() => phone.write(server.url)).toBeNull();
    await phone.expectAllKeptOnce(server.url);
  });

  test('fails a backup, and leaves no part of it to be taken for a whole one', async () => {
    const settings = await newInstance('PostgreSQL');
    fillDisk(4096);
    expect(await runCli(['backup', join(disk, 'gym.tar')], settings)).toEqual({
      code: 1,
      output: expect.stringContaining('no space left on device'),
    });
    expect(filesOnDisk()).toEqual([]);
  });
});
