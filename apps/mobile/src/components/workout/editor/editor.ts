import { newDraft, type Draft } from '@social-gym/domain/draft';
import type { Marks } from '@social-gym/domain/record';
import type { Finished } from '@social-gym/domain/workout';
import { createContext, use, useDeferredValue } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export type DraftStore = StoreApi<{ draft: Draft | null }>;

/** What the parts of the editor share. It changes only when the history does. */
export interface Editor {
  store: DraftStore;
  /** A past workout's place in history: last time and the records are those before it. */
  before?: Finished;
  marks: ReadonlyMap<string, Marks>;
}

export const EditorContext = createContext<Editor | null>(null);

/** Stands in between the end of a draft and the unmounting of its screen. */
const ENDED = newDraft('', 0);

export function useEditor(): Editor {
  return use(EditorContext)!;
}

export function draftIn(store: DraftStore): Draft {
  return store.getState().draft ?? ENDED;
}

export function changeDraft(store: DraftStore, change: (draft: Draft) => Draft): void {
  const { draft } = store.getState();
  const next = draft && change(draft);
  if (next !== draft) store.setState({ draft: next });
}

/** Renders again only when the selection, or one of its members, changes. */
export function useDraft<Selection>(select: (draft: Draft) => Selection): Selection {
  return useStore(
    useEditor().store,
    useShallow(({ draft }) => select(draft ?? ENDED)),
  );
}

/** For what can follow a frame later, so that a tick first paints its own row and the dock. */
export function useDeferredDraft<Selection>(select: (draft: Draft) => Selection): Selection {
  return useDeferredValue(useDraft(select));
}

export function useChange(): (change: (draft: Draft) => Draft) => void {
  const { store } = useEditor();
  return (change) => changeDraft(store, change);
}
