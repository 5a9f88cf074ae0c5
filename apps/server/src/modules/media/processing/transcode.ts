import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';

import { POSTER_EDGE } from '@social-gym/domain/media';
import type { Input } from 'mediabunny';

import { runFfmpeg } from './ffmpeg';
import { withVideo } from './open-video';
import { withOutputFiles } from './output-files';
import { openImage, type Size, writePicture } from './pictures';

export interface TranscodeTask {
  /** A video that the media processor wrote. */
  filePath: string;
  outputDirectory: string;
  signal?: AbortSignal;
}

export interface TranscodedVideo extends Size {
  /** An MP4 with H.264 and AAC. */
  videoPath: string;
  posterPath: string;
  thumbnailPath: string;
  thumbhash: string;
}

const TIME_LIMIT_MS = 5 * 60_000;
const PROBE_LIMIT_MS = 30_000;
const SHORT_EDGE = 720;
const LONG_EDGE = 1280;

const THREADS = '-threads 2';
const READ_OPTIONS = `-filter_threads 1 ${THREADS} -protocol_whitelist file -format_whitelist mov,matroska`;
const COPY_OPTIONS = [
  `-map 0:v:0 -map 0:a:0? -map_metadata -1 -map_chapters -1 ${THREADS}`,
  '-c:v libx264 -preset veryfast -crf 24 -maxrate 3M -bufsize 6M -fpsmax 60',
  '-c:a aac -b:a 128k -ac 2 -ar 48000 -movflags +faststart -f mp4',
].join(' ');
// Picks a typical one of the first frames. A seek would find nothing in a very short clip.
const POSTER_OPTIONS = `-vf thumbnail=15 -frames:v 1 ${THREADS} -c:v png -update 1 -f image2`;
const HDR_TO_SDR =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv';

/** Whether an ffmpeg that can write H.264 is on the PATH. */
export function hasFfmpeg(): Promise<boolean> {
  return ffmpegLists('-encoders', 'libx264');
}

/** Makes a copy of at most 720p that every phone and browser plays, and a poster from it. */
export function transcodeVideo(task: TranscodeTask): Promise<TranscodedVideo> {
  const deadline = AbortSignal.timeout(TIME_LIMIT_MS);
  const signal = task.signal ? AbortSignal.any([task.signal, deadline]) : deadline;

  return withOutputFiles(task.outputDirectory, async (newPath) => {
    const { size, isHdr } = await withVideo(task.filePath, planCopy);
    const filters = [`scale=${size.width}:${size.height}`, 'setsar=1'];
    // Without zscale the copy of an HDR clip still plays, in flatter colours.
    if (isHdr && (await ffmpegLists('-filters', 'zscale'))) filters.push(HDR_TO_SDR);
    filters.push('format=yuv420p');

    const videoPath = newPath('720p.mp4');
    const framePath = newPath('frame.png');
    await convert(task.filePath, `-vf ${filters.join(',')} ${COPY_OPTIONS}`, videoPath, signal);
    await convert(videoPath, POSTER_OPTIONS, framePath, signal);
    const { path, ...poster } = await writePicture(
      await openImage(framePath),
      POSTER_EDGE,
      newPath,
    );
    await rm(framePath);
    // Reading the deadline here also keeps it alive: AbortSignal.any holds its sources weakly.
    deadline.throwIfAborted();
    return { ...poster, ...size, videoPath, posterPath: path };
  });
}

async function planCopy(input: Input): Promise<{ size: Size; isHdr: boolean }> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('There is no video track to transcode.');
  const width = await track.getDisplayWidth();
  const height = await track.getDisplayHeight();
  const scale = Math.min(
    1,
    SHORT_EDGE / Math.min(width, height),
    LONG_EDGE / Math.max(width, height),
  );
  const { transfer } = await track.getColorSpace();
  return {
    size: { width: even(width * scale), height: even(height * scale) },
    isHdr: ['pq', 'hlg'].includes(transfer ?? ''),
  };
}

/** yuv420p has one colour sample for each two pixels. */
function even(length: number): number {
  return Math.max(2, 2 * Math.round(length / 2));
}

async function convert(
  from: string,
  options: string,
  to: string,
  signal: AbortSignal,
): Promise<void> {
  const input = [...READ_OPTIONS.split(' '), '-i', `file:${resolve(from)}`];
  await runFfmpeg([...input, ...options.split(' '), `file:${resolve(to)}`], signal);
}

async function ffmpegLists(list: '-encoders' | '-filters', name: string): Promise<boolean> {
  const output = await runFfmpeg([list], AbortSignal.timeout(PROBE_LIMIT_MS)).catch(() => '');
  return output.includes(` ${name} `);
}
