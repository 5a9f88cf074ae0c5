import type { VideoCodec } from 'mediabunny';
import sharp, { type Sharp } from 'sharp';

/** A blue picture whose top left quarter is red, so that any turn or flip shows. */
export function markedPicture(width: number, height: number): Sharp {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="#00F"/><rect width="50%" height="50%" fill="#F00"/>
    </svg>`),
  );
}

/** Encoded frames of the marked picture, which real decoders play. */
export interface SampleFrames {
  codec: VideoCodec;
  config: VideoDecoderConfig;
  /** `sinceKey` counts from the last key frame; `padding` adds bytes that decoders skip. */
  frame(sinceKey: number, padding: number): Buffer;
}

export const FRAMES_PER_KEY = 15;
export const FRAME_WIDTH = 96;
export const FRAME_HEIGHT = 64;
const SIZE = { codedWidth: FRAME_WIDTH, codedHeight: FRAME_HEIGHT };

/** A lossy WebP file is one VP8 key frame after 20 bytes of headers. */
export async function vp8Frames(): Promise<SampleFrames> {
  const webp = await markedPicture(FRAME_WIDTH, FRAME_HEIGHT).removeAlpha().webp().toBuffer();
  return {
    codec: 'vp8',
    config: { codec: 'vp8', ...SIZE },
    frame: (_, padding) => Buffer.concat([webp.subarray(20), Buffer.alloc(padding)]),
  };
}

const COLUMNS = FRAME_WIDTH / 16;
const ROWS = FRAME_HEIGHT / 16;
const BASELINE_LEVEL_3 = [66, 0xc0, 30];
const NAL = { sequence: 0x67, picture: 0x68, key: 0x65, delta: 0x41, filler: 0x0c };
const RED_YUV = [81, 90, 240];
const BLUE_YUV = [41, 240, 110];
const RAW_BLOCK = 25;

/** H.264 without an encoder: key frames hold raw blocks, and the others skip every block. */
export function h264Frames(): SampleFrames {
  const sequence = nal(NAL.sequence, [
    ...BASELINE_LEVEL_3.map((byte) => bits(byte, 8)),
    // Id, 4-bit frame numbers, shown in decoding order, one reference frame; no gaps.
    golomb(0, 0, 2, 1) + '0',
    // Size in blocks; progressive, direct inference, no cropping, no display hints.
    golomb(COLUMNS - 1, ROWS - 1) + '1100',
  ]);
  // Every picture parameter at its default.
  const picture = nal(NAL.picture, [
    golomb(0, 0),
    '00',
    golomb(0, 0, 0),
    '000',
    golomb(0, 0, 0),
    '000',
  ]);
  const description = Buffer.from([
    ...[1, ...BASELINE_LEVEL_3, 0xff],
    ...[0xe1, 0, sequence.length, ...sequence],
    ...[1, 0, picture.length, ...picture],
  ]);
  const key = keySlice();
  return {
    codec: 'avc',
    config: { codec: 'avc1.42c01e', description, ...SIZE },
    frame(sinceKey, padding) {
      const units = [sinceKey === 0 ? key : skippedSlice(sinceKey)];
      if (padding > 0) {
        units.push(
          Buffer.concat([Buffer.of(NAL.filler), Buffer.alloc(padding, 0xff), Buffer.of(0x80)]),
        );
      }
      return Buffer.concat(units.flatMap((unit) => [bytesOf(bits(unit.length, 32)), unit]));
    },
  };
}

function keySlice(): Buffer {
  let slice = golomb(0, 7, 0) + bits(0, 4) + golomb(0) + '00' + golomb(0);
  for (let block = 0; block < COLUMNS * ROWS; block++) {
    const isRed = block % COLUMNS < COLUMNS / 2 && block < (COLUMNS * ROWS) / 2;
    slice = byteAligned(slice + golomb(RAW_BLOCK));
    for (const [plane, value] of (isRed ? RED_YUV : BLUE_YUV).entries()) {
      slice += bits(value, 8).repeat(plane === 0 ? 256 : 64);
    }
  }
  return nal(NAL.key, [slice]);
}

function skippedSlice(frameNumber: number): Buffer {
  return nal(NAL.delta, [golomb(0, 5, 0), bits(frameNumber, 4), '000', golomb(0, COLUMNS * ROWS)]);
}

function nal(header: number, fields: string[]): Buffer {
  return bytesOf(byteAligned(`${bits(header, 8)}${fields.join('')}1`));
}

/** H.264's variable-length code for whole numbers. */
function golomb(...values: number[]): string {
  return values.map((value) => bits(value + 1, 2 * (value + 1).toString(2).length - 1)).join('');
}

function bits(value: number, length: number): string {
  return value.toString(2).padStart(length, '0');
}

function byteAligned(digits: string): string {
  return digits.padEnd(8 * Math.ceil(digits.length / 8), '0');
}

function bytesOf(digits: string): Buffer {
  return Buffer.from((digits.match(/.{8}/g) ?? []).map((byte) => parseInt(byte, 2)));
}
