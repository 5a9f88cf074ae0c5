import {
  checkMediaLimits,
  type MediaFacts,
  type MediaProblem,
  type MediaType,
} from '@social-gym/domain/media';

export interface RefusalReason {
  code:
    | MediaProblem['code']
    | 'media_unsupported'
    | 'media_damaged'
    | 'media_no_picture'
    | 'media_timeout';
  message: string;
}

/** A file that cannot be posted. Only after `media_timeout` can another try succeed. */
export class MediaRefusal extends Error implements RefusalReason {
  readonly code: RefusalReason['code'];

  constructor({ code, message }: RefusalReason) {
    super(message);
    this.code = code;
  }
}

export const NOT_MEDIA: RefusalReason = {
  code: 'media_unsupported',
  message:
    'This file is not a photo or video that can be posted. Use a JPEG, PNG, WebP or HEIC photo, or an MP4, MOV or WebM video.',
};

export const UNPLAYABLE_VIDEO: RefusalReason = {
  code: 'media_unsupported',
  message: 'This video uses an encoding that phones cannot play. Export it as H.264 or HEVC.',
};

export const NO_PICTURE: RefusalReason = {
  code: 'media_no_picture',
  message: 'This file has no picture. Choose a photo or a video.',
};

export const TIMED_OUT: RefusalReason = {
  code: 'media_timeout',
  message: 'This file took too long to process. Try again, or choose another.',
};

export function damaged(mediaType: MediaType): MediaRefusal {
  return new MediaRefusal({
    code: 'media_damaged',
    message: `This ${mediaType} is cut short or damaged. Save it again, or choose another.`,
  });
}

export function enforceLimits(facts: MediaFacts): void {
  const problem = checkMediaLimits(facts);
  if (problem) throw new MediaRefusal(problem);
}

/** What a decoder throws is the file's fault. What the system throws, as for a full disk, is not. */
export function blameFile(error: unknown, mediaType: MediaType): Error {
  if (error instanceof MediaRefusal) return error;
  return error instanceof Error && 'syscall' in error ? error : damaged(mediaType);
}
