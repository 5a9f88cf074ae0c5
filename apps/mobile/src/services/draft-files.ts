import { Directory, File, Paths } from 'expo-file-system';

export interface OpenFile {
  uri: string;
  close(): void;
}

/** One lifter's copies of the files that wait to be posted. */
export interface DraftFiles {
  keep(name: string, sourceUri: string): Promise<void>;
  /** Null if there is no such file. */
  open(name: string): Promise<OpenFile | null>;
  /** Removes the files whose names pass the test. */
  remove(isUnwanted: (name: string) => boolean): Promise<void>;
}

/** They lie among the app's documents, since the system may empty the picker's cache. */
export function draftFilesOf(userId: string): DraftFiles {
  const folder = (): Directory => new Directory(Paths.document, 'drafts', userId);
  return {
    async keep(name, sourceUri) {
      folder().create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(new File(folder(), name));
    },
    async open(name) {
      const file = new File(folder(), name);
      return file.exists ? { uri: file.uri, close() {} } : null;
    },
    async remove(isUnwanted) {
      const files = folder().exists ? folder().list() : [];
      for (const file of files) if (isUnwanted(file.name)) file.delete();
    },
  };
}
