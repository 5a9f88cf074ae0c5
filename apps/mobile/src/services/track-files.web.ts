import { clear, createStore, del, get, set } from 'idb-keyval';

import type { TrackFiles } from './track-files';

export function trackFilesOf(userId: string): TrackFiles {
  const store = createStore(`social-gym-music-${userId}`, 'files');
  return {
    async download(name, url, signal) {
      // Past the browser's cache, which could hold a second copy, or a bad one.
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (!response.ok) throw new Error(`The server answered ${response.status}.`);
      const sound = await response.blob();
      await set(name, sound, store);
      return sound.size;
    },
    async open(name) {
      const sound = await get<Blob>(name, store);
      const uri = sound && URL.createObjectURL(sound);
      return uri ? { uri, close: () => URL.revokeObjectURL(uri) } : null;
    },
    remove: (name) => del(name, store),
    erase: () => clear(store),
  };
}
