import type { ImageSource } from 'expo-image';

/** A link's signature changes daily and its path never, so the path names it in the cache. */
export function cachedSource(uri: string): ImageSource {
  return { uri, cacheKey: uri.split('?')[0] };
}
