import { matchRows, type Target, type TargetSet } from '../progression';
import { isWorkingSet, WORKOUT_LIMITS, type SetKind } from '../workout';
import {
  changeEntry,
  entryOf,
  placeOf,
  settled,
  type Draft,
  type DraftEntry,
  type DraftSet,
  type Place,
} from './draft';
import { inserted, moved } from './list';
import { newSet } from './plan';

/** Working sets count from 1, and so do warm-ups. */
export function rowNumbers(rows: readonly { kind: SetKind }[]): number[] {
  let working = 0;
  let warmUps = 0;
  return rows.map((row) => (isWorkingSet(row) ? (working += 1) : (warmUps += 1)));
}

function entryWithRoom(draft: Draft, entryId: string): DraftEntry | undefined {
  const entry = entryOf(draft, entryId);
  return entry && entry.sets.length < WORKOUT_LIMITS.sets ? entry : undefined;
}

function insertSet(draft: Draft, entryId: string, index: number, set: DraftSet): Draft {
  return changeEntry(draft, entryId, ({ sets }) => ({ sets: inserted(sets, index, set) }));
}

type AddRow = (draft: Draft, entryId: string, id: string, lastSets: readonly TargetSet[]) => Draft;

/** Repeats the last working set. With none to repeat, it takes last time's first. */
export const addSet: AddRow = (draft, entryId, id, lastSets) => {
  const sets = entryWithRoom(draft, entryId)?.sets;
  if (!sets) return draft;
  const model = sets.filter(isWorkingSet).pop() ?? lastSets.find(isWorkingSet);
  const set = newSet(id, {
    kind: 'normal',
    weightKg: model?.weightKg ?? null,
    reps: model?.reps ?? null,
  });
  const currentSetId = sets.find(({ done }) => !done)?.id ?? id;
  return { ...insertSet(draft, entryId, sets.length, set), currentSetId };
};

/** Goes after the warm-ups that open the exercise, blank unless last time had one there. */
export const addWarmUp: AddRow = (draft, entryId, id, lastSets) => {
  const sets = entryWithRoom(draft, entryId)?.sets;
  if (!sets) return draft;
  const firstWorking = sets.findIndex(isWorkingSet);
  const index = firstWorking < 0 ? sets.length : firstWorking;
  const last = lastSets.filter((set) => !isWorkingSet(set))[index];
  const set = newSet(id, last ?? { kind: 'warmup', weightKg: null, reps: null });
  return { ...insertSet(draft, entryId, index, set), currentSetId: id };
};

export function removeSet(draft: Draft, setId: string): Draft {
  const place = placeOf(draft, setId);
  if (!place) return draft;
  const sets = place.entry.sets.filter((set) => set !== place.set);
  const currentSetId =
    draft.currentSetId === setId
      ? (sets.find(({ done }) => !done)?.id ?? null)
      : draft.currentSetId;
  return settled({ ...changeEntry(draft, place.entry.id, () => ({ sets })), currentSetId });
}

/** Undoes a removal, keeping whatever else has changed since. */
export function restoreSet(draft: Draft, { entry, set, index }: Place): Draft {
  if (!entryWithRoom(draft, entry.id) || placeOf(draft, set.id)) return draft;
  return settled(insertSet(draft, entry.id, index, set));
}

export function moveSet(draft: Draft, setId: string, by: 1 | -1): Draft {
  const place = placeOf(draft, setId);
  if (!place) return draft;
  return changeEntry(draft, place.entry.id, ({ sets }) => ({ sets: moved(sets, setId, by) }));
}

/** Fills the unticked working rows. Those beyond last time's take the last of the targets. */
export function applyTarget(draft: Draft, entryId: string, target: Target): Draft {
  const entry = entryOf(draft, entryId);
  if (!entry) return draft;
  const aims = matchRows(entry.sets, target.sets);
  const lastAim = target.sets.filter(isWorkingSet).pop() ?? target.headline;
  const sets = entry.sets.map((set, index): DraftSet => {
    if (set.done || !isWorkingSet(set)) return set;
    const { weightKg, reps } = aims[index] ?? lastAim;
    return { ...newSet(set.id, { kind: set.kind, weightKg, reps }), rpe: set.rpe };
  });
  return changeEntry(draft, entryId, () => ({ sets }));
}
