import type { MediaType } from '@social-gym/domain/media';
import { Logging, LogLevel } from 'mediabunny';

import { decodeHeic, type RgbaPixels } from './heic';
import { blameFile, MediaRefusal, type RefusalReason } from './refusal';
import { type RemuxedVideo, type RemuxTask, remuxVideo } from './remux';

/** An error loses its class and its code between threads, so failures travel as data. */
export type Outcome<T> =
  | { value: T }
  | { refusal: RefusalReason }
  | { failure: Pick<NodeJS.ErrnoException, 'code' | 'message' | 'syscall'> };

// The demuxer and the HEIC decoder print their complaints, which would break up the JSON log.
Logging.level = LogLevel.Silent;
console.log = () => undefined;

export function video(task: RemuxTask): Promise<Outcome<RemuxedVideo>> {
  return outcomeOf(remuxVideo(task), 'video');
}

export function heic(path: string): Promise<Outcome<RgbaPixels>> {
  return outcomeOf(decodeHeic(path), 'photo');
}

async function outcomeOf<T>(work: Promise<T>, mediaType: MediaType): Promise<Outcome<T>> {
  try {
    return { value: await work };
  } catch (thrown) {
    const error: NodeJS.ErrnoException = blameFile(thrown, mediaType);
    if (error instanceof MediaRefusal) {
      return { refusal: { code: error.code, message: error.message } };
    }
    return { failure: { code: error.code, message: error.message, syscall: error.syscall } };
  }
}
