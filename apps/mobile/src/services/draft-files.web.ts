import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { DraftFiles } from './draft-files';

const store = createStore('social-gym-drafts', 'files');

export function draftFilesOf(userId: string): DraftFiles {
  const prefix = `${userId}/`;
  return {
    async keep(name, sourceUri) {
      const source = await fetch(sourceUri);
      // Stored as it is, a picked file could be a mere pointer to the original on the disk.
      await set(prefix + name, new Blob([await source.arrayBuffer()]), store);
    },
    async open(name) {
      const blob = await get<Blob>(prefix + name, store);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, close: () => URL.revokeObjectURL(uri) };
    },
    async remove(isUnwanted) {
      const own = (await keys<string>(store)).filter((key) => key.startsWith(prefix));
      await delMany(
        own.filter((key) => isUnwanted(key.slice(prefix.length))),
        store,
      );
    },
  };
}
