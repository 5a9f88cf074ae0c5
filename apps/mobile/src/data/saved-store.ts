import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { UserStorage } from './user-storage';

const FOLDER = 'state/';

export type SavedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the present state is on the device, and rejects if it could not be put there. */
  saved(): Promise<void>;
};

/** True while the device refuses writes, as when it is full. */
export const useSaveFailure = create<boolean>(() => false);

let storage: UserStorage | null = null;
let loaded = new Map<string, unknown>();
const reloads: (() => void)[] = [];

/** Points every saved store at one lifter's data, or empties them all. */
export async function openSavedStores(next: UserStorage | null): Promise<void> {
  storage = null;
  const keys = (await next?.keys(FOLDER)) ?? [];
  const values = (await next?.getMany(keys)) ?? [];
  loaded = new Map(keys.map((key, index) => [key, values[index]]));
  reloads.forEach((reload) => reload());
  storage = next;
}

/**
 * A zustand store of plain data that is kept per lifter and saved on every change. It is loaded
 * before any screen shows, so it should stay small.
 */
export function createSavedStore<State extends object>(
  name: string,
  initial: State,
): SavedStore<State> {
  const key = FOLDER + name;
  const read = (): State => ({ ...initial, ...(loaded.get(key) as Partial<State>) });
  const store = create<State>(read);
  let lastSave = Promise.resolve();

  reloads.push(() => {
    lastSave = Promise.resolve();
    store.setState(read(), true);
  });
  store.subscribe((state) => {
    if (!storage) return;
    lastSave = storage.set(key, state);
    lastSave.then(
      () => useSaveFailure.setState(false),
      () => useSaveFailure.setState(true),
    );
  });
  return Object.assign(store, { saved: () => lastSave });
}
