import { readFile, writeFile } from 'node:fs/promises';

import { POSTER_EDGE } from '@social-gym/domain/media';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import type { NewPath } from './output-files';
import { blameFile, enforceLimits, MediaRefusal, TIMED_OUT } from './refusal';

export const PICTURE_CONTENT_TYPE = 'image/jpeg';
export const THUMBNAIL_CONTENT_TYPE = 'image/webp';

/** A third of a 390 pt screen at 3x. */
const THUMBNAIL_EDGE = 390;
const THUMBNAIL_BUDGET_BYTES = 30_000;
const THUMBNAIL_QUALITIES = [76, 58, 40];
const JPEG_QUALITY = 82;
const HASH_EDGE = 48;
const DECODE_LIMIT_SEC = 30;

// Each picture is read once, so a cache would only hold memory.
sharp.cache(false);

export interface Size {
  width: number;
  height: number;
}

export interface Picture extends Size {
  path: string;
  thumbnailPath: string;
  thumbhash: string;
}

export async function openImage(path: string): Promise<Sharp> {
  // Cameras write files that draw warnings and still decode whole.
  const image = sharp(await readFile(path), { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuse);
  enforceLimits({ mediaType: 'photo', width, height });
  return image.autoOrient();
}

/** The app's navy with a barbell, in the shape of the video. */
export function drawPlainPoster({ width, height }: Size): Sharp {
  const scale = POSTER_EDGE / Math.max(width, height);
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100"
      width="${Math.ceil(width * scale)}" height="${Math.ceil(height * scale)}">
      <path fill="#33425A" d="M-28-1.5h56v3h-56zM-19-12h5v24h-5zM14-12h5v24h-5zM-24-8h4v16h-4zM20-8h4v16h-4z"/>
    </svg>`),
  ).flatten({ background: '#1A2332' });
}

/** Writes a JPEG and a square thumbnail. Both are made from bare pixels, so no metadata follows. */
export async function writePicture(image: Sharp, edge: number, newPath: NewPath): Promise<Picture> {
  const { data, info } = await image
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .timeout({ seconds: DECODE_LIMIT_SEC })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);
  const { width, height, channels } = info;
  const pixels = (): Sharp =>
    sharp(data, { raw: { width, height, channels } }).flatten({ background: '#FFFFFF' });

  const path = newPath('picture.jpg');
  const thumbnailPath = newPath('thumbnail.webp');
  await writeFile(path, await pixels().jpeg({ quality: JPEG_QUALITY }).toBuffer());
  await writeFile(thumbnailPath, await thumbnailOf(pixels(), info));
  return { width, height, path, thumbnailPath, thumbhash: await thumbhashOf(pixels()) };
}

async function thumbnailOf(image: Sharp, { width, height }: Size): Promise<Buffer> {
  const edge = Math.min(THUMBNAIL_EDGE, width, height);
  image.resize(edge, edge);
  let thumbnail: Buffer = Buffer.alloc(0);
  for (const quality of THUMBNAIL_QUALITIES) {
    thumbnail = await image.webp({ quality, effort: 3 }).toBuffer();
    if (thumbnail.length <= THUMBNAIL_BUDGET_BYTES) break;
  }
  return thumbnail;
}

async function thumbhashOf(image: Sharp): Promise<string> {
  const { data, info } = await image
    .resize(HASH_EDGE, HASH_EDGE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

function refuse(error: Error): never {
  throw error.message.includes('timeout') ? new MediaRefusal(TIMED_OUT) : blameFile(error, 'photo');
}
