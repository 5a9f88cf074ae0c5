import {
  formatWeight,
  parseReps,
  parseWeightKg,
  stepReps,
  stepWeightKg,
  type Unit,
} from '../weight';
import type { Lift } from '../workout';
import { changeEntry, changeSet, placeOf, type Draft, type DraftSet } from './draft';

export type SetField = 'weight' | 'reps';

/** Where the reps stepper begins in a blank field. */
const FIRST_REPS = 8;

const isBlank = (text: string): boolean => text.trim() === '';

function weightError({ typedWeight }: DraftSet): string | null {
  if (!typedWeight) return null;
  const parsed = parseWeightKg(typedWeight.text, typedWeight.unit);
  return parsed.ok ? null : parsed.message;
}

function repsError({ typedReps }: DraftSet): string | null {
  if (typedReps === null) return null;
  const parsed = parseReps(typedReps);
  return parsed.ok ? null : parsed.message;
}

/** A blank field is no error until its set is ticked, since Finish drops the row. */
export function fieldError(set: DraftSet, field: SetField): string | null {
  const value = field === 'weight' ? set.weightKg : set.reps;
  if (value === null && !set.done) return null;
  return field === 'weight' ? weightError(set) : repsError(set);
}

export function setError(set: DraftSet): string | null {
  return fieldError(set, 'weight') ?? fieldError(set, 'reps');
}

/** The first field that keeps the set from being ticked. */
export function unreadyField(set: DraftSet): SetField | null {
  if (set.weightKg === null || weightError(set)) return 'weight';
  return set.reps === null || repsError(set) ? 'reps' : null;
}

/** Null while a field is blank or invalid. */
export function liftOf(set: DraftSet): Lift | null {
  const { weightKg, reps } = set;
  return weightKg === null || reps === null || unreadyField(set) ? null : { weightKg, reps };
}

export function fieldText(set: DraftSet, field: SetField, unit: Unit): string {
  if (field === 'reps') return set.typedReps ?? String(set.reps ?? '');
  if (set.typedWeight && (set.typedWeight.unit === unit || weightError(set))) {
    return set.typedWeight.text;
  }
  return set.weightKg === null ? '' : formatWeight(set.weightKg, unit);
}

/** Warm-ups and drop sets are meant to differ from the sets around them. */
const sharesWeight = ({ kind }: DraftSet): boolean => kind === 'normal' || kind === 'failure';

function setWeight(
  draft: Draft,
  setId: string,
  weightKg: number,
  typedWeight: DraftSet['typedWeight'],
): Draft {
  const place = placeOf(draft, setId);
  if (!place) return draft;
  const follows = (set: DraftSet, index: number): boolean =>
    index > place.index &&
    !set.done &&
    !set.isWeightTouched &&
    sharesWeight(set) &&
    sharesWeight(place.set);
  return changeEntry(draft, place.entry.id, ({ sets }) => ({
    sets: sets.map((set, index) => {
      if (set === place.set) return { ...set, weightKg, typedWeight, isWeightTouched: true };
      return follows(set, index) ? { ...set, weightKg } : set;
    }),
  }));
}

export function typeWeight(draft: Draft, setId: string, text: string, unit: Unit): Draft {
  const typedWeight = { text, unit };
  const parsed = parseWeightKg(text, unit);
  if (parsed.ok) return setWeight(draft, setId, parsed.value, typedWeight);
  const weightKg = isBlank(text) ? null : (placeOf(draft, setId)?.set.weightKg ?? 0);
  return changeSet(draft, setId, { weightKg, typedWeight, isWeightTouched: true });
}

export function typeReps(draft: Draft, setId: string, text: string): Draft {
  const parsed = parseReps(text);
  const lastValid = isBlank(text) ? null : (placeOf(draft, setId)?.set.reps ?? 1);
  return changeSet(draft, setId, { reps: parsed.ok ? parsed.value : lastValid, typedReps: text });
}

/** `change` is signed and in `unit`. A blank field begins at `firstKg`, such as the empty bar. */
export function nudgeWeight(
  draft: Draft,
  setId: string,
  { change, unit, firstKg }: { change: number; unit: Unit; firstKg: number },
): Draft {
  const weightKg = placeOf(draft, setId)?.set.weightKg ?? null;
  const next = weightKg === null ? firstKg : stepWeightKg(weightKg, change, unit);
  return setWeight(draft, setId, next, null);
}

export function nudgeReps(draft: Draft, setId: string, change: number): Draft {
  const reps = placeOf(draft, setId)?.set.reps ?? null;
  const next = reps === null ? FIRST_REPS : stepReps(reps, change);
  return changeSet(draft, setId, { reps: next, typedReps: null });
}
