import { PHOTO_EDGE, POSTER_EDGE } from '@social-gym/domain/media';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import type { PickedMedia } from './media-picker';

const POSTER_LIMIT_MS = 5000;

async function saveJpeg(image: ImageRef): Promise<string> {
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
}

async function shrinkPhoto(uri: string): Promise<string> {
  // The picker's own figures can be those before the photo is turned upright.
  const photo = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(photo.width, photo.height) <= PHOTO_EDGE) return saveJpeg(photo);
  const size = photo.width > photo.height ? { width: PHOTO_EDGE } : { height: PHOTO_EDGE };
  return saveJpeg(await ImageManipulator.manipulate(photo).resize(size).renderAsync());
}

/** What to upload. A photo is cut to the size that the server keeps, unless the phone cannot. */
export async function fileToSend({ uri, mediaType }: PickedMedia): Promise<string> {
  return mediaType === 'photo' ? shrinkPhoto(uri).catch(() => uri) : uri;
}

async function firstFrame(uri: string): Promise<string | null> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const size = { maxWidth: POSTER_EDGE, maxHeight: POSTER_EDGE };
    const [frame] = await player.generateThumbnailsAsync([0], size);
    return frame ? await saveJpeg(await ImageManipulator.manipulate(frame).renderAsync()) : null;
  } finally {
    player.release();
  }
}

/** A JPEG of the video's first frame, or null if the device cannot draw it. */
export function posterOf(videoUri: string): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSTER_LIMIT_MS);
    firstFrame(videoUri)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
