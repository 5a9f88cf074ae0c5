import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterEach, describe, expect, test, vi } from 'vitest';

import { SAMPLE_LOCATION, sampleVideo } from '../../../testing/media-samples';
import { redCorner } from '../../../testing/red-corner';
import { scratchDirectory, scratchFile } from '../../../testing/scratch';
import { runFfmpeg } from './ffmpeg';
import { withVideo } from './open-video';
import { hasFfmpeg, transcodeVideo } from './transcode';

afterEach(() => vi.unstubAllEnvs());

test('a PATH without ffmpeg is noticed', async () => {
  vi.stubEnv('PATH', scratchDirectory());
  expect(await hasFfmpeg()).toBe(false);
});

describe.skipIf(!(await hasFfmpeg()))('with ffmpeg', () => {
  test.each([
    ['mov', 2],
    ['mp4', 0.04],
    ['webm', 0.4],
  ] as const)(
    'a turned %s of %d s gives an upright copy and poster',
    async (format, durationSec) => {
      const filePath = await scratchFile(
        await sampleVideo({ format, durationSec, rotation: format === 'webm' ? 0 : 90 }),
      );
      const outputDirectory = scratchDirectory();
      const copy = await transcodeVideo({ filePath, outputDirectory });

      expect(await redCorner(copy.posterPath)).toBe(format === 'webm' ? 'top left' : 'top right');
      expect((await readFile(copy.videoPath)).includes(SAMPLE_LOCATION.slice(0, 6))).toBe(false);
      expect(await readdir(outputDirectory)).toHaveLength(3);
      await withVideo(copy.videoPath, async (input) => {
        const codecs = await Promise.all(
          (await input.getTracks()).map((track) => track.getCodec()),
        );
        expect(codecs).toEqual(['avc', 'aac']);
      });
    },
  );

  test('10-bit HDR HEVC at 1080p comes out as 8-bit 720p', async ({ skip }) => {
    const filePath = join(scratchDirectory(), 'hdr.mov');
    const options =
      '-f lavfi -i color=s=1080x1920:d=0.1 -c:v libx265 -preset ultrafast -pix_fmt yuv420p10le ' +
      '-color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc';
    await runFfmpeg([...options.split(' '), filePath], AbortSignal.timeout(60_000)).catch(() =>
      skip('This ffmpeg cannot write HEVC.'),
    );

    const copy = await transcodeVideo({ filePath, outputDirectory: scratchDirectory() });
    const config = await withVideo(copy.videoPath, async (input) =>
      (await input.getPrimaryVideoTrack())?.getDecoderConfig(),
    );
    expect(config).toMatchObject({ codedWidth: 720, codedHeight: 1280 });
    // Profile 0x64 is High, which is always 8-bit 4:2:0.
    expect(config?.codec).toMatch(/^avc1\.64/);
  });

  test('an aborted copy leaves nothing behind', async () => {
    const filePath = await scratchFile(await sampleVideo({ durationSec: 60 }));
    const outputDirectory = scratchDirectory();
    const controller = new AbortController();
    const copying = transcodeVideo({ filePath, outputDirectory, signal: controller.signal });
    await vi.waitUntil(async () => (await readdir(outputDirectory)).length > 0, {
      interval: 1,
      timeout: 60_000,
    });
    controller.abort();
    await expect(copying).rejects.toMatchObject({ name: 'AbortError' });
    expect(await readdir(outputDirectory)).toEqual([]);
  });
});
