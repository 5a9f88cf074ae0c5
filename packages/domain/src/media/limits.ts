export type MediaType = 'photo' | 'video';

const MB = 1_048_576;
const MEGAPIXEL = 1_000_000;

/** All limits are inclusive. */
export const MAX_MEDIA_BYTES: Record<MediaType, number> = { photo: 10 * MB, video: 100 * MB };
const MAX_MEDIA_PIXELS = 50 * MEGAPIXEL;
export const MAX_VIDEO_SECONDS = 60;

/** The longer side, in pixels, at which pictures are kept. */
export const PHOTO_EDGE = 2048;
export const POSTER_EDGE = 1280;

/** What is known of a file. A picker leaves some of it out, and what is unknown passes. */
export interface MediaFacts {
  mediaType: MediaType;
  bytes?: number | null;
  width?: number | null;
  height?: number | null;
  durationSec?: number | null;
}

export interface MediaProblem {
  code: 'media_empty' | 'media_too_long' | 'media_too_large' | 'media_too_many_pixels';
  message: string;
}

export const EMPTY_FILE: MediaProblem = {
  code: 'media_empty',
  message: 'This file is empty. Choose another photo or video.',
};

/** The first limit that a file breaks, or null. Length comes first, as trimming cures size too. */
export function checkMediaLimits(facts: MediaFacts): MediaProblem | null {
  const { mediaType } = facts;
  if (facts.bytes === 0) return EMPTY_FILE;

  const seconds = Math.round(facts.durationSec ?? 0);
  if (mediaType === 'video' && seconds > MAX_VIDEO_SECONDS) {
    return {
      code: 'media_too_long',
      message: `This video is ${seconds} seconds long. The limit is ${MAX_VIDEO_SECONDS} seconds.`,
    };
  }

  const bytes = facts.bytes ?? 0;
  if (bytes > MAX_MEDIA_BYTES[mediaType]) {
    return {
      code: 'media_too_large',
      message: `This ${mediaType} is ${tenthsUp(bytes, MB)} MB. The limit is ${MAX_MEDIA_BYTES[mediaType] / MB} MB.`,
    };
  }

  const pixels = (facts.width ?? 0) * (facts.height ?? 0);
  if (pixels > MAX_MEDIA_PIXELS) {
    return {
      code: 'media_too_many_pixels',
      message: `This ${mediaType} has ${tenthsUp(pixels, MEGAPIXEL)} megapixels. The limit is ${MAX_MEDIA_PIXELS / MEGAPIXEL} megapixels.`,
    };
  }
  return null;
}

/** For an upload that was stopped at the largest limit, so that its full size is not known. */
export const OVERSIZE_UPLOAD: MediaProblem = {
  code: 'media_too_large',
  message: `This file is too large. The limit is ${MAX_MEDIA_BYTES.photo / MB} MB for a photo and ${MAX_MEDIA_BYTES.video / MB} MB for a video.`,
};

/** Rounds up, so that a value just over a limit never reads as the limit itself. */
function tenthsUp(value: number, unit: number): number {
  return Math.ceil((value * 10) / unit) / 10;
}
