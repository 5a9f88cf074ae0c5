import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from './key-value';

// AsyncStorage would use localStorage here, whose 5 MB cannot hold years of training.
const store = createStore('social-gym', 'values');

// Asks the browser not to clear unsent workouts when it runs short of space.
void navigator.storage?.persist?.();

export const keyValue: KeyValueStore = {
  keys: () => keys<string>(store),
  getMany: (names) => getMany<string | undefined>(names, store),
  setMany: (entries) => setMany(entries, store),
  removeMany: (names) => delMany(names, store),
};
