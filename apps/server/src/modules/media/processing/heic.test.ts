import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { FRAME_HEIGHT, FRAME_WIDTH, markedPicture } from '../../../testing/sample-frames';
import { sampleHeic } from '../../../testing/sample-heic';
import { scratchFile } from '../../../testing/scratch';
import { openHeic } from './heic';
import { MediaThreads } from './threads';

const threads = new MediaThreads(3, 60_000);
afterAll(() => threads.close());

const open = async (options) => openHeic(await scratchFile(sampleHeic(options)), threads);
const pixelsOf = (image) => image.removeAlpha().raw().toBuffer({ resolveWithObject: true });

async function expectedOf({ width, height, inset = 0, quarterTurns = 0, mirror }) {
  const tile = await markedPicture(FRAME_WIDTH, FRAME_HEIGHT).png().toBuffer();
  let picture = sharp({ create: { width, height, channels: 3, background: '#000' } });
  for (const step of [
    (image) => image.composite([{ input: tile, tile: true, gravity: 'northwest' }]),
    (image) =>
      image.extract({
        left: inset,
        top: inset,
        width: width - 2 * inset,
        height: height - 2 * inset,
      }),
    (image) => image.rotate(-90 * quarterTurns),
    (image) => image.flip(mirror === 'top to bottom').flop(mirror === 'left to right'),
  ]) {
    picture = sharp(await step(picture).png().toBuffer());
  }
  return pixelsOf(picture);
}

const shapes = [0, 1, 2, 3].flatMap((quarterTurns) =>
  [undefined, 'top to bottom', 'left to right'].flatMap((mirror) => [
    { width: 270, height: 110, quarterTurns, mirror },
    { width: 192, height: 140, quarterTurns, mirror },
    { width: 270, height: 110, quarterTurns, mirror, inset: 10 },
  ]),
);

test.each([...shapes, { width: 1530, height: 760, quarterTurns: 3 }])(
  'tiles land in their places: %j',
  async (shape) => {
    const [actual, expected] = [await pixelsOf(await open(shape)), await expectedOf(shape)];
    expect(actual.info).toMatchObject({ width: expected.info.width, height: expected.info.height });
    const wrong = actual.data.filter((value, at) => Math.abs(value - expected.data[at]) > 128);
    expect(wrong.length).toBe(0);
  },
);

test('colours follow the profile', async () => {
  const tagged = await markedPicture(8, 8).withIccProfile('p3').png().toBuffer();
  // With red and blue swapped in the profile, the picture's red corner means blue.
  const profile = (await sharp(tagged).metadata()).icc!;
  const [red, blue] = [profile.indexOf('rXYZ'), profile.indexOf('bXYZ')];
  profile.write('b', red);
  profile.write('r', blue);

  const { data } = await pixelsOf(await open({ profile }));
  expect([...data.subarray(0, 3)].map((value) => value > 128)).toEqual([false, false, true]);
});
