import {
  draftFromWorkout,
  likelySpan,
  newPastDraft,
  workoutFromDraft,
  type Draft,
} from '@social-gym/domain/draft';

import { createSavedStore } from '@/data/saved-store';
import { newId } from '@/services/ids';
import { loadWorkouts, saveWorkout, useHistory } from '@/sync/history';

/** A workout in history, or the day of one that is still to be written down. */
export type PastSource = { id: string } | { date: string };

interface PastWorkout {
  draft: Draft | null;
  /** The draft as it was opened. */
  opened: Draft | null;
}

const CLOSED: PastWorkout = { draft: null, opened: null };

/** Apart from the live workout, and saved as it is, so that a kill loses no correction. */
export const usePastWorkout = createSavedStore<PastWorkout>('past-workout', CLOSED);

const contentOf = (draft: Draft | null): string =>
  JSON.stringify(draft && { ...draft, currentSetId: null });

export function hasPastChanges({ draft, opened }: PastWorkout): boolean {
  return contentOf(draft) !== contentOf(opened);
}

/** A draft that is behind history was saved just before a kill, or overtaken by another device. */
function isLeftOpen(source: PastSource): boolean {
  const state = usePastWorkout.getState();
  const { opened } = state;
  if (!opened || !hasPastChanges(state)) return false;
  const revision = useHistory.getState().find(({ id }) => id === opened.id)?.revision ?? 0;
  if (revision !== opened.revision) return false;
  return 'id' in source
    ? opened.id === source.id
    : revision === 0 && opened.localDate === source.date;
}

async function draftOf(source: PastSource): Promise<Draft | null> {
  if ('date' in source) return newPastDraft(newId(), likelySpan(source.date, Date.now()));
  const [workout] = await loadWorkouts([source.id]);
  return workout ? draftFromWorkout(workout) : null;
}

/** Leaves no draft if there is no such workout. */
export async function openPastWorkout(source: PastSource): Promise<void> {
  if (isLeftOpen(source)) return;
  const draft = await draftOf(source);
  usePastWorkout.setState({ draft, opened: draft });
}

export function closePastWorkout(): void {
  usePastWorkout.setState(CLOSED);
}

let saving: Promise<void> | null = null;

/** It names the revision that the draft was opened with, so a change made elsewhere is noticed. */
export function savePastWorkout(draft: Draft): Promise<void> {
  saving ??= saveWorkout(workoutFromDraft(draft, Date.now())).finally(() => (saving = null));
  return saving;
}
