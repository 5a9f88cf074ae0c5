import { POSTER_EDGE } from '@social-gym/domain/media';

import type { PickedMedia } from './media-picker';

const POSTER_LIMIT_MS = 5000;
/** Safari draws nothing until it has sought somewhere. */
const POSTER_SECOND = 0.05;

/** A browser sends the file as it is: most cannot decode every format that the server takes. */
export async function fileToSend({ uri }: PickedMedia): Promise<string> {
  return uri;
}

function drawFrame(video: HTMLVideoElement): Promise<Blob | null> {
  const { videoWidth: width, videoHeight: height } = video;
  const scale = Math.min(1, POSTER_EDGE / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = width * scale;
  canvas.height = height * scale;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.9));
}

export async function posterOf(videoUri: string): Promise<string | null> {
  const video = document.createElement('video');
  const frame = await new Promise<Blob | null>((resolve) => {
    setTimeout(() => resolve(null), POSTER_LIMIT_MS);
    video.onerror = () => resolve(null);
    video.onloadedmetadata = () => (video.currentTime = POSTER_SECOND);
    video.onseeked = () => resolve(drawFrame(video));
    Object.assign(video, { muted: true, playsInline: true, preload: 'auto', src: videoUri });
  });
  video.removeAttribute('src');
  video.load();
  return frame && URL.createObjectURL(frame);
}
