import type { MediaType } from '@social-gym/domain/media';

import type { HeicTask } from './heic-tiles';
import { blameFile, MediaRefusal, type RefusalReason } from './refusal';
import type { RemuxedVideo, RemuxTask } from './remux';

/** An error loses its class and its code between threads, so failures travel as data. */
export type Outcome<T> =
  | { value: T }
  | { refusal: RefusalReason }
  | { failure: Pick<NodeJS.ErrnoException, 'code' | 'message' | 'syscall'> };

// A thread starts while an upload waits, so it loads only the library that the upload needs.
export async function video(task: RemuxTask): Promise<Outcome<RemuxedVideo>> {
  const { remuxVideo } = await import('./remux');
  return outcomeOf(remuxVideo(task), 'video');
}

export async function heic(task: HeicTask): Promise<Outcome<void>> {
  const { decodeTiles } = await import('./heic-tiles');
  return outcomeOf(decodeTiles(task), 'photo');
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
