import type { MediaType } from '@social-gym/domain/media';
import type { SetTag } from '@social-gym/domain/wall';

import { createSavedStore } from '@/data/saved-store';
import { userStorage } from '@/data/user-storage';
import { draftFilesOf, type OpenFile } from '@/services/draft-files';
import { newId } from '@/services/ids';

/** A post that the server does not have yet. */
export interface Draft {
  /** Also the id of its upload and of its post, so that a repeat of either changes nothing. */
  id: string;
  mediaType: MediaType;
  caption: string;
  tag: SetTag | null;
  /** Whether the server may have its file, or even the post, from an earlier try. */
  wasSent: boolean;
  /** What must happen before the next try. After a refusal there is none. */
  setback?: { message: string; awaits: 'connection' | 'lifter' | 'another-file' };
}

export interface NewDraft extends Pick<Draft, 'mediaType' | 'caption' | 'tag'> {
  fileUri: string;
  posterUri: string | null;
}

export type DraftPart = 'file' | 'poster';

export const useDrafts = createSavedStore<{ drafts: Draft[] }>('drafts', { drafts: [] });

const fileName = (draftId: string, part: DraftPart): string => `${draftId}.${part}`;
const draftIdOf = (name: string): string | undefined => name.split('.')[0];

export function findDraft(id: string): Draft | undefined {
  return useDrafts.getState().drafts.find((draft) => draft.id === id);
}

export function changeDraft(id: string, change: Partial<Draft>): Promise<void> {
  useDrafts.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === id ? { ...draft, ...change } : draft)),
  }));
  return useDrafts.saved();
}

export async function removeDraft(id: string): Promise<void> {
  const files = draftFilesOf(userStorage().userId);
  useDrafts.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.id !== id) }));
  await useDrafts.saved().finally(() => files.remove((name) => draftIdOf(name) === id));
}

/** Copies the files and saves the draft. It rejects, leaving nothing, if the device cannot. */
export async function saveDraft({ fileUri, posterUri, ...post }: NewDraft): Promise<void> {
  const files = draftFilesOf(userStorage().userId);
  const id = newId();
  try {
    await files.keep(fileName(id, 'file'), fileUri);
    if (posterUri) await files.keep(fileName(id, 'poster'), posterUri);
    useDrafts.setState(({ drafts }) => ({ drafts: [...drafts, { ...post, id, wasSent: false }] }));
    await useDrafts.saved();
  } catch (cause) {
    await removeDraft(id).catch(() => {});
    const message = 'This device could not keep a copy of the file. Free some space and try again.';
    throw new Error(message, { cause });
  }
}

export function openDraftFile(draftId: string, part: DraftPart): Promise<OpenFile | null> {
  return draftFilesOf(userStorage().userId).open(fileName(draftId, part));
}

/** A kill between copying a file and saving its draft leaves one. */
export function removeStrayDraftFiles(): Promise<void> {
  return draftFilesOf(userStorage().userId).remove((name) => !findDraft(draftIdOf(name) ?? ''));
}
