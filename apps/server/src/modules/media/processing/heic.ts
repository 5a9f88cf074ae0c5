import { PHOTO_EDGE } from '@social-gym/domain/media';
import sharp, { type Sharp } from 'sharp';

import { damaged, enforceLimits } from './refusal';
import type { MediaThreads } from './threads';
import { isCutShort } from './truncation';

const MAX_JPEG_SEGMENT_BYTES = 0xffff;

/** sharp reads a colour profile only from a file, so the pixels go through a JPEG that holds it. */
async function withProfile(image: Sharp, profile: Buffer): Promise<Sharp> {
  const segment = Buffer.concat([Buffer.from('..ICC_PROFILE\0\x01\x01', 'latin1'), profile]);
  if (segment.length > MAX_JPEG_SEGMENT_BYTES) return image;
  segment.writeUInt16BE(segment.length);
  const jpeg = await image
    .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#FFFFFF' })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  const [start, rest] = [jpeg.subarray(0, 2), jpeg.subarray(2)];
  return sharp(Buffer.concat([start, Buffer.from([0xff, 0xe2]), segment, rest]));
}

/** sharp's own build reads a HEIC's header, but has no decoder for its pixels. */
export async function openHeic(path: string, threads: MediaThreads): Promise<Sharp> {
  if (await isCutShort(path, 'heic')) throw damaged('photo');
  const { width, height, hasAlpha, icc } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(damaged('photo')));
  enforceLimits({ mediaType: 'photo', width, height });

  const raw = { width, height, channels: hasAlpha ? 4 : 3 } as const;
  const pixels = new Uint8Array(new SharedArrayBuffer(width * height * raw.channels));
  const nextTile = new Int32Array(new SharedArrayBuffer(4));
  await threads.decodeHeic({ ...raw, path, pixels, nextTile });
  const image = sharp(pixels, { raw });
  return icc ? withProfile(image, icc) : image;
}
