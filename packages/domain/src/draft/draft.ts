import { localDateOf } from '../time';
import type { Unit } from '../weight';
import type { Lift, SetKind } from '../workout';

export interface DraftSet {
  id: string;
  kind: SetKind;
  done: boolean;
  /** The last valid values; null while the field is blank. */
  weightKg: number | null;
  reps: number | null;
  /** The fields as typed, which may be half a number or none at all. */
  typedWeight: { text: string; unit: Unit } | null;
  typedReps: string | null;
  /** The lifter chose this weight, so a change to an earlier row leaves it alone. */
  isWeightTouched: boolean;
  rpe: number | null;
  restSec: number | null;
}

export interface DraftEntry {
  id: string;
  exerciseId: string;
  note: string;
  superset: number | null;
  /** From the template or this workout's edit. Null follows the lifter's setting. */
  restSec: number | null;
  repGoal: number | null;
  /** Lifts that the lifter has said are no typo. */
  vouched: Lift[];
  sets: DraftSet[];
}

export interface Rest {
  setId: string;
  /** Milliseconds since the epoch. */
  endsAt: number;
  totalSec: number;
}

/** When a past workout took place, as its fields hold it. */
export interface Schedule {
  date: string;
  time: string;
  minutes: string;
}

/** A workout in the editor, live or past. Plain data, so that it can be stored as it is. */
export interface Draft {
  id: string;
  revision: number;
  shared: boolean;
  templateId: string | null;
  name: string;
  note: string;
  startedAt: string;
  localDate: string;
  /** Null while the workout is live. */
  past: { finishedAt: string; schedule: Schedule } | null;
  entries: DraftEntry[];
  /** The set in the dock. */
  currentSetId: string | null;
  lastTickAt: number | null;
  rest: Rest | null;
}

export function newDraft(id: string, now: number): Draft {
  return {
    id,
    revision: 0,
    shared: false,
    templateId: null,
    name: '',
    note: '',
    startedAt: new Date(now).toISOString(),
    localDate: localDateOf(now),
    past: null,
    entries: [],
    currentSetId: null,
    lastTickAt: null,
    rest: null,
  };
}

export interface Place {
  entry: DraftEntry;
  set: DraftSet;
  index: number;
}

const places = new WeakMap<DraftEntry[], Map<string, Place>>();

/** Every row asks for itself after every change, so the sets are indexed once per change. */
export function placeOf({ entries }: Draft, setId: string | null): Place | undefined {
  let byId = places.get(entries);
  if (!byId) {
    byId = new Map();
    for (const entry of entries) {
      for (const [index, set] of entry.sets.entries()) byId.set(set.id, { entry, set, index });
    }
    places.set(entries, byId);
  }
  return setId === null ? undefined : byId.get(setId);
}

export function entryOf(draft: Draft, entryId: string): DraftEntry | undefined {
  return draft.entries.find(({ id }) => id === entryId);
}

export function setsOf(entries: readonly DraftEntry[]): DraftSet[] {
  return entries.flatMap(({ sets }) => sets);
}

export function changeEntry(
  draft: Draft,
  entryId: string,
  change: (entry: DraftEntry) => Partial<DraftEntry>,
): Draft {
  const entries = draft.entries.map((entry) =>
    entry.id === entryId ? { ...entry, ...change(entry) } : entry,
  );
  return { ...draft, entries };
}

export function changeSet(draft: Draft, setId: string, change: Partial<DraftSet>): Draft {
  const place = placeOf(draft, setId);
  if (!place) return draft;
  return changeEntry(draft, place.entry.id, ({ sets }) => ({
    sets: sets.map((set) => (set === place.set ? { ...set, ...change } : set)),
  }));
}

export function selectSet(draft: Draft, setId: string): Draft {
  return draft.currentSetId === setId ? draft : { ...draft, currentSetId: setId };
}

export function selectFirstUnticked(draft: Draft): Draft {
  return { ...draft, currentSetId: setsOf(draft.entries).find(({ done }) => !done)?.id ?? null };
}

/** After rows came or went, neither the dock nor the timer may point at one that is gone. */
export function settled(draft: Draft): Draft {
  const rest = draft.rest && placeOf(draft, draft.rest.setId) ? draft.rest : null;
  return { ...(placeOf(draft, draft.currentSetId) ? draft : selectFirstUnticked(draft)), rest };
}
