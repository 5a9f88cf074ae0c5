import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';

import fc from 'fast-check';
import sharp from 'sharp';
import { thumbHashToApproximateAspectRatio } from 'thumbhash';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import {
  lyingVideo,
  SAMPLE_DEVICE,
  SAMPLE_LOCATION,
  samplePhoto,
  sampleVideo,
} from '../../../testing/media-samples';
import { sampleHeic } from '../../../testing/sample-heic';
import { redCorner } from '../../../testing/red-corner';
import { scratchDirectory, scratchFile } from '../../../testing/scratch';
import { withVideo } from './open-video';
import { createMediaProcessor, type ProcessedVideo } from './processor';
import { MediaRefusal } from './refusal';
import { MediaThreads } from './threads';

const MB = 1_048_576;
const processor = createMediaProcessor();
afterAll(() => processor.close());

async function process(file: Buffer, poster?: Buffer) {
  return processor.process({
    filePath: await scratchFile(file),
    posterPath: poster && (await scratchFile(poster)),
    outputDirectory: scratchDirectory(),
  });
}

async function refusalOf(file: Buffer, using = processor) {
  const outputDirectory = scratchDirectory();
  const filePath = await scratchFile(file);
  const error = await using.process({ filePath, outputDirectory }).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(MediaRefusal);
  expect(await readdir(outputDirectory)).toEqual([]);
  return `${error.code}: ${error.message}`;
}

function blank(width: number, height: number, background = '#000') {
  return sharp({ create: { width, height, channels: 4, background } });
}

describe('photos', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])('orientation %i comes out upright', async (orientation) => {
    const photo = await process(await samplePhoto({ orientation }));
    expect(photo).toMatchObject({ mediaType: 'photo', width: 300, height: 200 });
    expect(await redCorner(photo.fullPath)).toBe('top left');
    expect(await redCorner(photo.thumbnailPath)).toBe('top left');
    expect(
      thumbHashToApproximateAspectRatio(Buffer.from(photo.thumbhash, 'base64')),
    ).toBeGreaterThan(1);
  });

  test.each(['jpeg', 'png', 'webp'] as const)('%s loses its metadata', async (format) => {
    const original = await samplePhoto({ format, orientation: 6 });
    expect((await sharp(original).metadata()).exif?.includes(SAMPLE_DEVICE)).toBe(true);
    const photo = await process(original);
    expect(photo).toMatchObject({ contentType: 'image/jpeg', width: 300, height: 200 });
    for (const path of [photo.fullPath, photo.thumbnailPath]) {
      const { exif, xmp, icc } = await sharp(path).metadata();
      expect(exif ?? xmp ?? icc).toBeUndefined();
    }
  });

  test('HEIC becomes JPEG, and loses its EXIF', async () => {
    expect((await sharp(sampleHeic()).metadata()).exif?.includes(SAMPLE_DEVICE)).toBe(true);
    const photo = await process(sampleHeic());
    expect(await sharp(photo.fullPath).metadata()).toMatchObject({ format: 'jpeg', width: 96 });
    for (const path of [photo.fullPath, photo.thumbnailPath]) {
      expect((await sharp(path).metadata()).exif).toBeUndefined();
    }
    expect(await redCorner(photo.fullPath)).toBe('top left');
  });

  test('a large photo is scaled down and gets a light thumbnail', async () => {
    const photo = await process(await samplePhoto({ width: 3000, height: 1500, grainy: true }));
    expect(photo).toMatchObject({ width: 2048, height: 1024 });
    expect(await sharp(photo.thumbnailPath).metadata()).toMatchObject({ width: 390, height: 390 });
    expect((await stat(photo.thumbnailPath)).size).toBeLessThan(30_000);
  });

  test.each([
    ['transparent', blank(8, 8, '#0000').png()],
    ['grey', blank(8, 8, '#FFF').toColourspace('b-w').png()],
    ['16-bit', blank(8, 8, '#FFF').toColourspace('rgb16').png()],
    ['CMYK', blank(8, 8, '#FFF').toColourspace('cmyk').jpeg()],
    ['one pixel high', blank(9000, 1, '#FFF').png()],
  ])('a %s picture keeps its white', async (_, image) => {
    const photo = await process(await image.toBuffer());
    const { channels } = await sharp(photo.fullPath).stats();
    expect(channels.map(({ min }) => min > 245)).toEqual([true, true, true]);
  });
});

describe('videos', () => {
  test.each([
    ['mp4', 'video/mp4'],
    ['mov', 'video/mp4'],
    ['webm', 'video/webm'],
  ] as const)(
    '%s keeps its turn and two tracks, and loses its tags',
    async (format, contentType) => {
      const original = await sampleVideo({ format, rotation: 90, audioTracks: 2 });
      const video = await process(original);
      expect(video).toMatchObject({ mediaType: 'video', contentType, width: 64, height: 96 });
      expect(video.durationSec).toBeCloseTo(2, 1);
      for (const secret of [SAMPLE_LOCATION, SAMPLE_DEVICE]) {
        expect(original.includes(secret)).toBe(true);
        expect((await readFile(video.fullPath)).includes(secret)).toBe(false);
      }
      await withVideo(video.fullPath, async (input) => {
        expect((await input.getTracks()).map(({ type }) => type)).toEqual(['video', 'audio']);
        const track = await input.getPrimaryVideoTrack();
        expect(await track?.getRotation()).toBe(90);
        expect((await track?.computePacketStats())?.packetCount).toBe(50);
      });
    },
  );

  test('the index moves ahead of the data', async () => {
    const file = await readFile((await process(await sampleVideo())).fullPath);
    expect(file.subarray(0, file.indexOf('mdat')).includes('moov')).toBe(true);
  });

  test.each([0.04, 60.08])('a silent clip of %d s is accepted', async (durationSec) => {
    const video = await process(await sampleVideo({ durationSec, audioTracks: 0 }));
    expect(video.durationSec).toBeCloseTo(durationSec);
  });

  test.each([
    { startSec: -80, durationSec: 90 },
    { startSec: 500, durationSec: 10 },
  ])('a clip that starts at $startSec s keeps only what plays', async (times) => {
    const video = await process(await sampleVideo(times));
    expect(video.durationSec).toBeCloseTo(10, 1);
    await withVideo(video.fullPath, async (input) => {
      expect(await input.getFirstTimestamp()).toBeGreaterThan(-1);
      expect(await input.computeDuration()).toBeCloseTo(10, 1);
    });
  });

  test('the poster that the app sends is cleaned and used', async () => {
    const poster = await samplePhoto({ orientation: 3 });
    const video = (await process(await sampleVideo(), poster)) as ProcessedVideo;
    expect(video).toMatchObject({ hasPlainPoster: false, width: 96, height: 64 });
    expect(await redCorner(video.posterPath)).toBe('top left');
    expect((await sharp(video.posterPath).metadata()).exif).toBeUndefined();
  });

  test.each([undefined, Buffer.from('not a picture')])(
    'poster %s gives way to a plain one',
    async (poster) => {
      const video = (await process(await sampleVideo({ rotation: 270 }), poster)) as ProcessedVideo;
      expect(video.hasPlainPoster).toBe(true);
      expect(await sharp(video.posterPath).metadata()).toMatchObject({ width: 854, height: 1280 });
    },
  );
});

describe('refusals', () => {
  test.each<[string, () => Promise<Buffer> | Buffer, RegExp]>([
    ['an empty file', () => Buffer.alloc(0), /^media_empty/],
    ['text', () => Buffer.from('Squat 5 x 5'), /^media_unsupported: .*JPEG.*WebM/],
    ['a GIF', () => blank(8, 8).gif().toBuffer(), /^media_unsupported/],
    ['sound alone', () => sampleVideo({ hasPicture: false }), /^media_no_picture/],
    ['a long clip', () => sampleVideo({ format: 'webm', durationSec: 61 }), /61 seconds.*60/],
    ['a long clip that claims 10 s', () => lyingVideo(90, 10), /^media_too_long: .*90 seconds/],
    [
      'a heavy photo',
      async () => Buffer.concat([await samplePhoto()], 10 * MB + 1),
      /^media_too_large: .*10.1 MB.*10 MB/,
    ],
    ['a vast photo', () => blank(8000, 7000).jpeg().toBuffer(), /^media_too_many_pixels: .*56 /],
  ])('%s', async (_, make, expected) => {
    expect(await refusalOf(await make())).toMatch(expected);
  });

  const samples: [string, () => Promise<Buffer> | Buffer][] = [
    ['JPEG', () => samplePhoto({ grainy: true })],
    ['PNG', () => samplePhoto({ format: 'png', grainy: true })],
    ['WebP', () => samplePhoto({ format: 'webp', grainy: true })],
    ['HEIC', sampleHeic],
    ['MOV', () => sampleVideo({ format: 'mov' })],
    ['MP4 with its index first', () => sampleVideo({ indexFirst: true })],
    ['WebM', () => sampleVideo({ format: 'webm' })],
  ];

  test.each(samples)('a %s that is cut short', async (_, make) => {
    const file = await make();
    for (const share of [0.5, 0.95]) {
      expect(await refusalOf(file.subarray(0, file.length * share))).toMatch(/^media_damaged/);
    }
  });

  test.each(samples)('a corrupted %s is processed or refused, never an error', async (_, make) => {
    const file = await make();
    // The headers at both ends are where a wrong byte matters.
    const faults = fc.array(fc.tuple(fc.integer({ min: -1500, max: 1500 }), fc.nat(255)), {
      minLength: 1,
    });
    await fc.assert(
      fc.asyncProperty(faults, async (changes) => {
        const corrupted = Buffer.from(file);
        for (const [at, byte] of changes) corrupted[(at + 4 * file.length) % file.length] = byte;
        await process(corrupted).catch((error) => expect(error).toBeInstanceOf(MediaRefusal));
      }),
      { numRuns: 8 },
    );
  });

  test('work past the time limit is stopped', async () => {
    const hurried = createMediaProcessor({ timeLimitMs: 1 });
    onTestFinished(() => hurried.close());
    expect(await refusalOf(await sampleVideo(), hurried)).toMatch(/^media_timeout/);
  });

  test.skipIf(!existsSync('/dev/full'))('a full disk is not blamed on the file', async () => {
    const threads = new MediaThreads(1, 60_000);
    onTestFinished(() => threads.close());
    const filePath = await scratchFile(await sampleVideo());
    await expect(
      threads.remux({ filePath, format: 'mp4', outputPath: '/dev/full' }),
    ).rejects.toMatchObject({ code: 'ENOSPC' });
  });
});
