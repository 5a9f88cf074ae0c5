import { Image } from 'expo-image';

/** Removes the photos and thumbnails that were kept for use offline. */
export async function clearPictureCache(): Promise<void> {
  await Image.clearDiskCache();
}
