import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { RequestOf } from '@social-gym/domain/api';
import { mediaApi, type Upload } from '@social-gym/domain/media';
import { wallApi, type Post } from '@social-gym/domain/wall';
import { nanoid } from 'nanoid';

import type { Context } from '../context';
import type { TestClient } from './client';
import { samplePhoto } from './media-samples';

/** Every part is called a JPEG, since the server must go by the bytes. */
export function formOf(parts: Record<string, Buffer | string>): FormData {
  const form = new FormData();
  for (const [name, content] of Object.entries(parts)) {
    form.append(name, new Blob([content as BlobPart], { type: 'image/jpeg' }), 'picture.jpg');
  }
  return form;
}

export async function upload(lifter: TestClient, file?: Buffer, id?: string): Promise<Upload> {
  const form = formOf({ file: file ?? (await samplePhoto()) });
  return lifter.call(mediaApi.upload, { query: { id }, form });
}

type PostDetails = Partial<RequestOf<typeof wallApi.put>['body']> & { id?: string; file?: Buffer };

/** Posts a small photo, unless `details` names a file or an upload. */
export async function postMedia(lifter: TestClient, details: PostDetails = {}): Promise<Post> {
  const { id = nanoid(), file, mediaId = (await upload(lifter, file)).id, ...body } = details;
  return lifter.call(wallApi.put, { params: { id }, body: { mediaId, ...body } });
}

export async function statusOf(link: string): Promise<number> {
  const response = await fetch(link);
  await response.arrayBuffer();
  return response.status;
}

/** The names of all the stored files, and of the work folders of uploads under way. */
export async function mediaOnDisk({ files, settings }: Context): Promise<string[]> {
  const names = await readdir(join(settings.DATA_DIR, 'incoming')).catch(() => [] as string[]);
  for await (const key of files.list('uploads/')) names.push(key);
  return names.sort();
}
