import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<(string | undefined)[]>;
  /** Each key is written whole or not at all. Several keys together are not atomic on iOS. */
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export const keyValue: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => found.get(key) ?? undefined);
  },
  // The library refuses an empty list.
  setMany: async (entries) => (entries.length > 0 ? AsyncStorage.multiSet(entries) : undefined),
  removeMany: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
};
