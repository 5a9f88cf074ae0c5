import { wallApi } from '@social-gym/domain/wall';
import { create } from 'zustand';

import { call } from '@/data/api';
import { isRefusal, messageOf } from '@/data/api-failure';
import { onReconnect } from '@/data/connection';
import { noteOwnPost } from '@/data/posts';

import { changeDraft, findDraft, removeDraft, removeStrayDraftFiles } from './drafts';
import { saveDraft, useDrafts, type Draft, type NewDraft } from './drafts';
import { sendDraft } from './send-draft';

/** A file that fails again and again on a live network must not eat the lifter's data plan. */
const AUTOMATIC_RETRIES = 5;

/** The one draft that is being sent. */
export const useUpload = create<{ draftId: string | null; progress: number }>(() => ({
  draftId: null,
  progress: 0,
}));

/** Lasts for as long as one lifter may post. */
interface Uploader {
  failures: Map<string, number>;
  transfer?: AbortController;
}

let uploader: Uploader | null = null;

function setbackOf(error: unknown, failures: number): Draft['setback'] {
  const message = messageOf(error);
  if (isRefusal(error) && error.code.startsWith('media_')) {
    return { message, awaits: 'another-file' };
  }
  return { message, awaits: failures > AUTOMATIC_RETRIES ? 'lifter' : 'connection' };
}

async function attemptDraft(own: Uploader, draft: Draft, signal: AbortSignal): Promise<void> {
  try {
    const onProgress = (progress: number): void => useUpload.setState({ progress });
    await sendDraft(draft, { signal, onProgress });
  } catch (error) {
    if (signal.aborted) return;
    const failures = (own.failures.get(draft.id) ?? 0) + 1;
    own.failures.set(draft.id, failures);
    return changeDraft(draft.id, { setback: setbackOf(error, failures) });
  }
  if (own !== uploader) return;
  noteOwnPost();
  await removeDraft(draft.id);
}

/** Sends the drafts one at a time, in order. */
function sendNext(): void {
  const own = uploader;
  const draft = useDrafts.getState().drafts.find(({ setback }) => !setback);
  if (!own || own.transfer || !draft) return;
  own.transfer = new AbortController();
  useUpload.setState({ draftId: draft.id, progress: 0 });
  void attemptDraft(own, draft, own.transfer.signal)
    // A device that cannot save has its own banner.
    .catch(() => {})
    .then(() => {
      own.transfer = undefined;
      if (own !== uploader) return;
      useUpload.setState({ draftId: null });
      sendNext();
    });
}

/** Resolves once the post is safe on the device. It is sent in the background. */
export async function queuePost(post: NewDraft): Promise<void> {
  await saveDraft(post);
  sendNext();
}

export async function retryDraft(id: string): Promise<void> {
  const saved = changeDraft(id, { setback: undefined });
  sendNext();
  await saved;
}

/** Stops the upload and keeps the draft. */
export async function cancelUpload(id: string): Promise<void> {
  if (useUpload.getState().draftId === id) uploader?.transfer?.abort();
  await changeDraft(id, { setback: { message: 'The upload was cancelled.', awaits: 'lifter' } });
}

export async function discardDraft(id: string): Promise<void> {
  const draft = findDraft(id);
  if (useUpload.getState().draftId === id) uploader?.transfer?.abort();
  // A try whose reply never came may have posted it.
  if (draft?.wasSent && draft.setback?.awaits !== 'another-file') {
    call(wallApi.delete, { params: { id } }).catch(() => {});
  }
  await removeDraft(id);
}

function resume(): void {
  for (const { id, setback } of useDrafts.getState().drafts) {
    if (setback?.awaits === 'connection') retryDraft(id).catch(() => {});
  }
  sendNext();
}

export function startUploads(): () => void {
  const own: Uploader = { failures: new Map() };
  uploader = own;
  removeStrayDraftFiles().catch(() => {});
  const stopListening = onReconnect(resume);
  resume();
  return () => {
    stopListening();
    own.transfer?.abort();
    uploader = null;
    useUpload.setState({ draftId: null });
  };
}
