import { WORKOUT_LIMITS } from '../workout';
import {
  changeEntry,
  entryOf,
  placeOf,
  selectFirstUnticked,
  settled,
  type Draft,
  type DraftEntry,
} from './draft';
import { inserted, moved } from './list';

export function roomForEntries(draft: Draft): number {
  return WORKOUT_LIMITS.exercises - draft.entries.length;
}

export function addEntry(draft: Draft, entry: DraftEntry, index = draft.entries.length): Draft {
  if (roomForEntries(draft) < 1 || entryOf(draft, entry.id)) return draft;
  const next = { ...draft, entries: inserted(draft.entries, index, entry) };
  return placeOf(next, next.currentSetId)?.set.done ? selectFirstUnticked(next) : settled(next);
}

/** The exercises of an entry's superset, itself included. One left alone is no superset. */
export function supersetOf(draft: Draft, entry: DraftEntry): DraftEntry[] {
  if (entry.superset === null) return [];
  const members = draft.entries.filter(({ superset }) => superset === entry.superset);
  return members.length > 1 ? members : [];
}

/** `addEntry` with the old index undoes it. */
export function removeEntry(draft: Draft, entryId: string): Draft {
  return settled({ ...draft, entries: draft.entries.filter(({ id }) => id !== entryId) });
}

export function moveEntry(draft: Draft, entryId: string, by: 1 | -1): Draft {
  const next = { ...draft, entries: moved(draft.entries, entryId, by) };
  const isMidExercise = placeOf(draft, draft.currentSetId)?.entry.sets.some(({ done }) => done);
  return isMidExercise ? next : selectFirstUnticked(next);
}

/** The new exercise takes over what is still to do. Ticked sets stay with the old one. */
export function replaceEntry(draft: Draft, entryId: string, replacement: DraftEntry): Draft {
  const old = entryOf(draft, entryId);
  if (!old) return draft;
  const ticked = old.sets.filter(({ done }) => done);
  const kept = ticked.length > 0 ? [{ ...old, sets: ticked }] : [];
  if (kept.length > roomForEntries(draft)) return draft;
  const entries = draft.entries.flatMap((entry) =>
    entry === old ? [...kept, { ...replacement, superset: old.superset }] : [entry],
  );
  const isCurrent = placeOf(draft, draft.currentSetId)?.entry === old;
  const currentSetId = isCurrent ? (replacement.sets[0]?.id ?? null) : draft.currentSetId;
  return settled({ ...draft, entries, currentSetId });
}

/** For sets that were logged under the wrong exercise. */
export function relabelEntry(draft: Draft, entryId: string, exerciseId: string): Draft {
  return changeEntry(draft, entryId, () => ({ exerciseId, vouched: [] }));
}

/** Makes one superset of an entry, the next one, and any that either was already paired with. */
export function linkWithNext(draft: Draft, entryId: string): Draft {
  const index = draft.entries.findIndex(({ id }) => id === entryId);
  const [entry, next] = [draft.entries[index], draft.entries[index + 1]];
  if (!entry || !next) return draft;
  const members = [entry, next, ...supersetOf(draft, entry), ...supersetOf(draft, next)];
  const taken = draft.entries.filter((each) => !members.includes(each)).map((e) => e.superset);
  let superset = 0;
  while (taken.includes(superset)) superset += 1;
  const entries = draft.entries.map((each) =>
    members.includes(each) ? { ...each, superset } : each,
  );
  return { ...draft, entries };
}

export function leaveSuperset(draft: Draft, entryId: string): Draft {
  return changeEntry(draft, entryId, () => ({ superset: null }));
}
