import { matchRows, type Target, type TargetSet } from '../progression';
import { isWorkingSet, WORKOUT_LIMITS, type SetKind } from '../workout';
import {
  changeEntry,
  entryOf,
  placeOf,
  settled,
  type Draft,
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

/** Repeats the last working set. With none to repeat, it takes last time's first. */
export function addSet(
  draft: Draft,
  entryId: string,
  id: string,
  lastSets: readonly TargetSet[],
): Draft {
  const entry = entryOf(draft, entryId);
  if (!entry || entry.sets.length >= WORKOUT_LIMITS.sets) return draft;
  const model = entry.sets.filter(isWorkingSet).pop() ?? lastSets.find(isWorkingSet);
  const set = newSet(id, {
    kind: 'normal',
    weightKg: model?.weightKg ?? null,
    reps: model?.reps ?? null,
  });
  const next = changeEntry(draft, entryId, ({ sets }) => ({ sets: [...sets, set] }));
  return { ...next, currentSetId: entry.sets.find(({ done }) => !done)?.id ?? id };
}

/** Goes after the warm-ups that open the exercise, blank unless last time had one there. */
export function addWarmUp(
  draft: Draft,
  entryId: string,
  id: string,
  lastSets: readonly TargetSet[],
): Draft {
  const entry = entryOf(draft, entryId);
  if (!entry || entry.sets.length >= WORKOUT_LIMITS.sets) return draft;
  const firstWorking = entry.sets.findIndex(isWorkingSet);
  const index = firstWorking < 0 ? entry.sets.length : firstWorking;
  const last = lastSets.filter((set) => !isWorkingSet(set))[index];
  const set = newSet(id, last ?? { kind: 'warmup', weightKg: null, reps: null });
  const next = changeEntry(draft, entryId, ({ sets }) => ({ sets: inserted(sets, index, set) }));
  return { ...next, currentSetId: id };
}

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
  const sets = entryOf(draft, entry.id)?.sets;
  if (!sets || sets.length >= WORKOUT_LIMITS.sets || placeOf(draft, set.id)) return draft;
  return settled(changeEntry(draft, entry.id, () => ({ sets: inserted(sets, index, set) })));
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
