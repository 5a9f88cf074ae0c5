import { PHOTO_EDGE, POSTER_EDGE } from '@social-gym/domain/media';

import { openHeic } from './heic';
import { Lane } from './lane';
import { type NewPath, withOutputFiles } from './output-files';
import {
  drawPlainPoster,
  openImage,
  type Picture,
  PICTURE_CONTENT_TYPE,
  writePicture,
} from './pictures';
import { MediaRefusal } from './refusal';
import { isVideo, sniffFormat } from './sniff';
import { MediaThreads } from './threads';

export interface MediaUpload {
  filePath: string;
  /** A frame of the video, sent by the app. One that cannot be used gives way to the plain poster. */
  posterPath?: string;
  outputDirectory: string;
}

interface ProcessedFile {
  contentType: string;
  /** Upright, as shown. */
  width: number;
  height: number;
  /** Base64, as expo-image takes it. */
  thumbhash: string;
  fullPath: string;
  thumbnailPath: string;
}

export interface ProcessedPhoto extends ProcessedFile {
  mediaType: 'photo';
  durationSec: null;
}

export interface ProcessedVideo extends ProcessedFile {
  mediaType: 'video';
  durationSec: number;
  posterPath: string;
  hasPlainPoster: boolean;
}

export type ProcessedMedia = ProcessedPhoto | ProcessedVideo;

export interface MediaProcessor {
  /**
   * Leaves the uploaded files as they are. Rejects with a MediaRefusal or with the system's error,
   * such as ENOSPC, and then leaves nothing in the output directory.
   */
  process(upload: MediaUpload): Promise<ProcessedMedia>;
  close(): Promise<void>;
}

/** sharp shares Node's four I/O threads with every file read, so it gets only half of them. */
const PICTURES_AT_ONCE = 2;
const VIDEOS_AT_ONCE = 2;
const TIME_LIMIT_MS = 30_000;

export function createMediaProcessor({ timeLimitMs = TIME_LIMIT_MS } = {}): MediaProcessor {
  const threads = new MediaThreads(PICTURES_AT_ONCE + VIDEOS_AT_ONCE, timeLimitMs);
  // Separate lanes keep a photo from waiting behind videos, and waiting out of the time limit.
  const pictures = new Lane(PICTURES_AT_ONCE);
  const videos = new Lane(VIDEOS_AT_ONCE);

  async function process(upload: MediaUpload, newPath: NewPath): Promise<ProcessedMedia> {
    const { filePath, posterPath } = upload;
    const format = await sniffFormat(filePath);
    if (!isVideo(format)) {
      const { path, ...photo } = await pictures.run(async () => {
        const image = await (format === 'heic' ? openHeic(filePath, threads) : openImage(filePath));
        return writePicture(image, PHOTO_EDGE, newPath);
      });
      const contentType = PICTURE_CONTENT_TYPE;
      return { ...photo, mediaType: 'photo', contentType, durationSec: null, fullPath: path };
    }

    const fullPath = newPath('video');
    const video = await videos.run(() => threads.remux({ filePath, format, outputPath: fullPath }));
    const sent = posterPath && (await pictures.run(() => sentPoster(posterPath, newPath)));
    const { path, thumbnailPath, thumbhash } =
      sent ||
      (await pictures.run(() => writePicture(drawPlainPoster(video), POSTER_EDGE, newPath)));
    const poster = { posterPath: path, hasPlainPoster: !sent, thumbnailPath, thumbhash };
    return { ...video, ...poster, mediaType: 'video', fullPath };
  }

  return {
    process: (upload) =>
      withOutputFiles(upload.outputDirectory, (newPath) => process(upload, newPath)),
    close: () => threads.close(),
  };
}

async function sentPoster(path: string, newPath: NewPath): Promise<Picture | null> {
  try {
    if ((await sniffFormat(path)) !== 'image') return null;
    return await writePicture(await openImage(path), POSTER_EDGE, newPath);
  } catch (error) {
    if (error instanceof MediaRefusal) return null;
    throw error;
  }
}
