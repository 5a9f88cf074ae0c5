import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type SharedFile = { name: string; mimeType: string } & ({ uri: string } | { text: string });

const folder = (): Directory => new Directory(Paths.cache, 'shared');

/** Opens the system's share sheet. Closing it without choosing is no failure. */
export async function shareFile(shared: SharedFile): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), shared.name);
  if (file.exists) file.delete();
  if ('text' in shared) await file.write(shared.text);
  else await new File(shared.uri).copy(file);
  await shareAsync(file.uri, { mimeType: shared.mimeType, dialogTitle: shared.name });
}

/** A file outlasts its share sheet, since the receiving app may read it later. */
export async function clearSharedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
