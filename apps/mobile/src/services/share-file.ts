import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type SharedFile = { name: string; mimeType: string } & ({ uri: string } | { text: string });

/** Opens the system's share sheet. Closing it without choosing is no failure. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const file = new File(Paths.cache, shared.name);
  if (file.exists) file.delete();
  if ('text' in shared) await file.write(shared.text);
  else await new File(shared.uri).copy(file);
  await shareAsync(file.uri, { mimeType: shared.mimeType, dialogTitle: shared.name });
}
