import { stat } from 'node:fs/promises';

import { EMPTY_FILE } from '@social-gym/domain/media';
import { fileTypeFromFile } from 'file-type';

import { enforceLimits, MediaRefusal, NOT_MEDIA } from './refusal';

/** Files of one format take the same way through the pipeline. */
export type Format = 'image' | 'heic' | 'mp4' | 'webm';

const FORMATS: Record<string, Format> = {
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/apng': 'image',
  'image/webp': 'image',
  'image/heic': 'heic',
  'image/heif': 'heic',
  'video/mp4': 'mp4',
  'video/quicktime': 'mp4',
  'video/x-m4v': 'mp4',
  // Some Android cameras brand their MP4 files as 3GPP.
  'video/3gpp': 'mp4',
  // Only its tracks tell whether such a file has a picture.
  'audio/x-m4a': 'mp4',
  'video/webm': 'webm',
  // Browsers record H.264 as Matroska and call it WebM.
  'video/matroska': 'webm',
};

export function isVideo(format: Format): format is 'mp4' | 'webm' {
  return format === 'mp4' || format === 'webm';
}

/** Tells the format from the bytes, and refuses a file that is empty, not media or too large. */
export async function sniffFormat(path: string): Promise<Format> {
  const { size } = await stat(path);
  if (size === 0) throw new MediaRefusal(EMPTY_FILE);
  const type = await fileTypeFromFile(path).catch(() => undefined);
  const format = type && FORMATS[type.mime];
  if (!format) throw new MediaRefusal(NOT_MEDIA);
  enforceLimits({ mediaType: isVideo(format) ? 'video' : 'photo', bytes: size });
  return format;
}
