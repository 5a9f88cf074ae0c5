import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { MEDIA_VARIANTS, type MediaVariant } from '@social-gym/domain/media';
import { DAY_MS } from '@social-gym/domain/time';

import type { Context } from '../../context';

/** Hashed, since a client chooses the id and some disks take `abc` and `ABC` for one file. */
export function fileKey(mediaId: string, variant: MediaVariant): string {
  const name = createHash('sha256').update(mediaId).digest('hex').slice(0, 32);
  return `uploads/${name.slice(0, 2)}/${name}.${variant}`;
}

export async function storeFiles(
  { files }: Context,
  mediaId: string,
  paths: Partial<Record<MediaVariant, string>>,
): Promise<void> {
  for (const variant of MEDIA_VARIANTS) {
    const path = paths[variant];
    if (path) await files.putFile(fileKey(mediaId, variant), path);
  }
}

export async function removeFiles({ files }: Context, mediaIds: string[]): Promise<void> {
  for (const id of mediaIds) await files.remove(MEDIA_VARIANTS.map((each) => fileKey(id, each)));
}

/** Under the data directory, so that storing a file is a rename and a small /tmp is no limit. */
async function workRoot({ settings }: Context): Promise<string> {
  const root = join(settings.DATA_DIR, 'incoming');
  await mkdir(root, { recursive: true });
  return root;
}

/** Gives the work an empty folder, which is gone when it ends, however it ends. */
export async function withWorkFolder<Result>(
  context: Context,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(await workRoot(context), 'media-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Only a server that was killed leaves any. */
export async function removeAbandonedWorkFolders(context: Context): Promise<void> {
  const root = await workRoot(context);
  for (const folder of (await readdir(root)).map((name) => join(root, name))) {
    const stats = await stat(folder).catch(() => null);
    if (stats && stats.mtimeMs < context.now().getTime() - DAY_MS) {
      await rm(folder, { recursive: true, force: true });
    }
  }
}
