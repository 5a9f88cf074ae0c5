import { DiskStore } from './disk-store';
import type { FileStore } from './file-store';
import { type S3Settings, S3Store } from './s3-store';

export { type ByteRange, type FileStore, MissingFileError } from './file-store';
export type { S3Settings } from './s3-store';

export interface FileStoreSettings {
  directory: string;
  /** When given, files go to this bucket and the directory is not used. */
  s3?: S3Settings;
}

export function openFileStore({ directory, s3 }: FileStoreSettings): FileStore {
  return s3 ? new S3Store(s3) : new DiskStore(directory);
}
