import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Context } from '../../context';
import {
  fileKey,
  removeAbandonedWorkFolders,
  removeFiles,
  storeFiles,
  withWorkFolder,
} from './media.files';
import { deleteMedia, judgeDueMedia, markCopied, takeVideoToCopy } from './media.queries';
import type { MediaRow } from './media.queries';
import { hasFfmpeg, transcodeVideo } from './processing';

export const SWEEP_JOB = 'media-sweep';
export const COPY_JOB = 'video-copies';

const SWEEP_BATCH = 200;
const MAX_COPY_ATTEMPTS = 3;

/** Removes uploads that nothing used within a day, and those of deleted posts and old avatars. */
export async function sweepMedia(context: Context): Promise<void> {
  for (let isMoreDue = true; isMoreDue;) {
    const due = await judgeDueMedia(context.db, context.now(), SWEEP_BATCH);
    const unusedIds = due.filter(({ state }) => state === 'leaving').map(({ id }) => id);
    await removeFiles(context, unusedIds);
    await deleteMedia(context.db, unusedIds);
    isMoreDue = due.length === SWEEP_BATCH;
  }
  await removeAbandonedWorkFolders(context);
}

const shutdowns = new WeakMap<Context, AbortController>();

/** Aborting it ends a server's ffmpeg, which could otherwise hold up a shutdown for minutes. */
export function shutdownOf(context: Context): AbortController {
  const shutdown = shutdowns.get(context) ?? new AbortController();
  shutdowns.set(context, shutdown);
  return shutdown;
}

function copyVideo(context: Context, video: MediaRow, signal: AbortSignal): Promise<void> {
  const { id, hasPlainPoster } = video;
  return withWorkFolder(context, async (outputDirectory) => {
    const filePath = join(outputDirectory, 'video');
    await pipeline(await context.files.read(fileKey(id, 'full')), createWriteStream(filePath));
    const copy = await transcodeVideo({ filePath, outputDirectory, signal });
    const frame = hasPlainPoster && { frame: copy.posterPath, 'frame-thumb': copy.thumbnailPath };
    await storeFiles(context, id, { '720p': copy.videoPath, ...frame });
    const isWanted = await markCopied(context.db, id, (frame ? copy : video).thumbhash);
    if (!isWanted) await removeFiles(context, [id]);
  });
}

/** Makes the 720p copies, one at a time. A video that ffmpeg cannot read stays as it is. */
export async function copyVideos(context: Context): Promise<void> {
  if (!(await hasFfmpeg())) return;
  const { signal } = shutdownOf(context);
  const failedIds: string[] = [];
  while (!signal.aborted) {
    const video = await takeVideoToCopy(context.db, MAX_COPY_ATTEMPTS, failedIds);
    if (!video) return;
    await copyVideo(context, video, signal).catch((err: unknown) => {
      failedIds.push(video.id);
      if (!signal.aborted) context.log.warn({ err, mediaId: video.id }, 'Video copy failed');
    });
  }
}
