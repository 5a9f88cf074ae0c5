import { Directory, File, Paths } from 'expo-file-system';

import type { OpenFile } from './draft-files';

/** One lifter's downloaded tracks. */
export interface TrackFiles {
  /** Resolves to the size of what arrived. */
  download(name: string, url: string, signal: AbortSignal): Promise<number>;
  /** Null if there is no such file. */
  open(name: string): Promise<OpenFile | null>;
  remove(name: string): Promise<void>;
  erase(): Promise<void>;
}

export function trackFilesOf(userId: string): TrackFiles {
  const folder = (): Directory => new Directory(Paths.document, 'music', userId);
  const fileOf = (name: string): File => new File(folder(), name);
  const discard = async (entry: File | Directory): Promise<void> => {
    if (entry.exists) entry.delete();
  };
  return {
    async download(name, url, signal) {
      folder().create({ intermediates: true, idempotent: true });
      return (await File.downloadFileAsync(url, fileOf(name), { idempotent: true, signal })).size;
    },
    open: async (name) => (fileOf(name).exists ? { uri: fileOf(name).uri, close() {} } : null),
    remove: async (name) => discard(fileOf(name)),
    erase: async () => discard(folder()),
  };
}
