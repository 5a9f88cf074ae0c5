import { placeOf, workoutFromDraft, type Draft } from '@social-gym/domain/draft';

import { createSavedStore } from '@/data/saved-store';
import { setRestAlarm } from '@/services/rest-alarm';
import { exerciseOf } from '@/sync/exercises';
import { saveWorkout, setWorkoutShared, useHistory } from '@/sync/history';

import { useSession } from './session';

/** A finished workout whose summary the lifter has not left yet. */
export interface OpenSummary {
  workoutId: string;
  willPost: boolean;
  isCelebrated: boolean;
}

interface ActiveWorkout {
  draft: Draft | null;
  summary: OpenSummary | null;
}

/** One key holds both, so a kill cannot fall between the end of a draft and its summary. */
export const useActiveWorkout = createSavedStore<ActiveWorkout>('active-workout', {
  draft: null,
  summary: null,
});

function openSummary(workoutId: string): void {
  if (useActiveWorkout.getState().draft?.id !== workoutId) return;
  const summary = { workoutId, willPost: true, isCelebrated: false };
  useActiveWorkout.setState({ draft: null, summary });
}

let finishing: Promise<void> | null = null;

/** Rejects, and keeps the draft, if the device could not store the workout. */
export function finishWorkout(end: number): Promise<void> {
  const { draft } = useActiveWorkout.getState();
  if (!draft) return Promise.resolve();
  finishing ??= saveWorkout(workoutFromDraft(draft, end))
    .then(() => openSummary(draft.id))
    .finally(() => (finishing = null));
  return finishing;
}

export function discardWorkout(): void {
  useActiveWorkout.setState({ draft: null });
}

export function changeSummary(change: Partial<OpenSummary>): void {
  useActiveWorkout.setState(({ summary }) => ({ summary: summary && { ...summary, ...change } }));
}

let closing: Promise<void> | null = null;

async function postAndClose({ workoutId, willPost }: OpenSummary): Promise<void> {
  await setWorkoutShared(workoutId, willPost);
  if (useActiveWorkout.getState().summary?.workoutId !== workoutId) return;
  useActiveWorkout.setState({ summary: null });
}

/** This is when "Post to followers" takes effect. */
export function closeSummary(): Promise<void> {
  const { summary } = useActiveWorkout.getState();
  if (!summary) return Promise.resolve();
  closing ??= postAndClose(summary).finally(() => (closing = null));
  return closing;
}

/** A kill can fall after a workout was saved and before its draft was cleared. */
function dropSavedDraft(): void {
  const id = useActiveWorkout.getState().draft?.id;
  const isOpen = useSession.getState().phase === 'signedIn';
  if (id && isOpen && useHistory.getState().some((workout) => workout.id === id)) openSummary(id);
}

let alarmAt: number | undefined;

/** The alarm follows the stored deadline, so nothing that ends a rest can forget to cancel it. */
function followRest({ draft }: ActiveWorkout): void {
  const endsAt = draft?.rest?.endsAt;
  if (endsAt === alarmAt) return;
  alarmAt = endsAt;
  if (!draft || !endsAt || endsAt <= Date.now()) return setRestAlarm(null);
  const next = placeOf(draft, draft.currentSetId)?.entry;
  const message = next ? `Next: ${exerciseOf(next.exerciseId).name}` : 'Every set is done.';
  setRestAlarm({ endsAt, message });
}

// This module can load before or after the lifter's storage has opened.
dropSavedDraft();
useSession.subscribe(dropSavedDraft);
followRest(useActiveWorkout.getState());
useActiveWorkout.subscribe(followRest);
