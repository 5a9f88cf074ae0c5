import { MEDIA_MISSING, mediaApi } from '@social-gym/domain/media';
import { SET_MISSING, wallApi } from '@social-gym/domain/wall';

import { call } from '@/data/api';
import { ApiFailure } from '@/data/api-failure';
import type { Transfer } from '@/data/transport';
import { appendFile } from '@/services/form-file';

import { changeDraft, openDraftFile, type Draft } from './drafts';
import { workoutSubject } from './history';
import { drainOutbox, itemsAbout } from './outbox';

/** The draft's own copy has gone, as when a browser's site data was cleared. */
const FILE_LOST = 'media_lost';

const hasCode = (error: unknown, code: string): boolean =>
  error instanceof ApiFailure && error.code === code;

async function upload({ id }: Draft, transfer: Transfer): Promise<void> {
  const [file, poster] = await Promise.all([
    openDraftFile(id, 'file'),
    openDraftFile(id, 'poster'),
  ]);
  try {
    if (!file) {
      throw new ApiFailure(410, {
        code: FILE_LOST,
        message: 'The file is no longer on this device.',
      });
    }
    const form = new FormData();
    await appendFile(form, 'file', file.uri);
    if (poster) await appendFile(form, 'poster', poster.uri);
    await changeDraft(id, { wasSent: true });
    await call(mediaApi.upload, { query: { id }, form, ...transfer });
  } finally {
    file?.close();
    poster?.close();
  }
}

async function post(draft: Draft, signal?: AbortSignal): Promise<void> {
  const { id, caption, tag } = draft;
  // The tagged workout may have been finished a moment ago.
  if (tag) await drainOutbox();
  try {
    await call(wallApi.put, { params: { id }, body: { mediaId: id, caption, tag }, signal });
  } catch (error) {
    if (!tag || !hasCode(error, SET_MISSING)) throw error;
    if (itemsAbout(workoutSubject(tag.workoutId)).length > 0) {
      throw new Error('The tagged workout has not reached the server yet.', { cause: error });
    }
    // The set has been deleted since, and a tag follows its set.
    await post({ ...draft, tag: null }, signal);
  }
}

/** Posts a draft. Its file is uploaded only if the server does not have it from an earlier try. */
export async function sendDraft(draft: Draft, transfer: Transfer): Promise<void> {
  try {
    if (draft.wasSent) return await post(draft, transfer.signal);
  } catch (error) {
    // An earlier try arrived, and the lifter has deleted its post since.
    if (hasCode(error, 'post_deleted')) return;
    if (!hasCode(error, MEDIA_MISSING)) throw error;
  }
  await upload(draft, transfer);
  await post(draft, transfer.signal);
}
