import { matchRows, targetFor, type TargetOptions, type TargetSet } from '../progression';
import { isWorkingSet, WORKOUT_LIMITS, type SetKind } from '../workout';
import { setsOf, type Draft, type DraftEntry, type DraftSet } from './draft';

/** One exercise to start with. A template gives the optional parts. */
export interface PlannedExercise {
  exerciseId: string;
  /** Working sets. Last time's warm-ups come on top. */
  sets?: number | null;
  reps?: number | null;
  restSec?: number | null;
  superset?: number | null;
}

export type Fill = 'last-time' | 'target';

/** What is known of an exercise when its rows are made. */
export interface Background extends Omit<TargetOptions, 'repGoal'> {
  lastSets: readonly TargetSet[];
  lastNote: string | null;
}

const SETS_WITH_NO_HISTORY = 3;

export function newSet(
  id: string,
  { kind, weightKg, reps }: Pick<DraftSet, 'kind' | 'weightKg' | 'reps'>,
): DraftSet {
  return {
    id,
    kind,
    done: false,
    weightKg,
    reps,
    typedWeight: null,
    typedReps: null,
    isWeightTouched: false,
    rpe: null,
    restSec: null,
  };
}

/** The rows of the same exercise that come before an entry, or before a new one at the end. */
export function earlierRows(draft: Draft, exerciseId: string, entryId?: string): DraftSet[] {
  const index = draft.entries.findIndex(({ id }) => id === entryId);
  const before = index < 0 ? draft.entries : draft.entries.slice(0, index);
  return setsOf(before.filter((entry) => entry.exerciseId === exerciseId));
}

/** An exercise that appears twice takes up last time's sets where its first block left off. */
export function unmatchedSets<S extends { kind: SetKind }>(
  lastSets: readonly S[],
  earlier: readonly { kind: SetKind }[],
): S[] {
  const taken = matchRows(earlier, lastSets);
  return lastSets.filter((set) => !taken.includes(set));
}

type Row = Pick<DraftSet, 'kind' | 'weightKg' | 'reps'>;

function withWorkingCount(rows: readonly Row[], count: number, blank: Row): Row[] {
  const working = rows.filter(isWorkingSet);
  const surplus = working.slice(count);
  const extra = Array.from({ length: Math.max(0, count - working.length) }, (): Row => ({
    ...(working[working.length - 1] ?? blank),
    kind: 'normal',
  }));
  return [...rows.filter((row) => !surplus.includes(row)), ...extra];
}

/** Unticked rows, filled with last time's numbers or with the target. */
export function planEntry(
  plan: PlannedExercise,
  fill: Fill,
  { lastSets, lastNote, ...options }: Background,
  newId: () => string,
): DraftEntry {
  const repGoal = plan.reps ?? null;
  const target = fill === 'target' ? targetFor(lastSets, { ...options, repGoal }) : null;
  const known: Row[] =
    target?.sets ??
    lastSets.map((set) => (repGoal && isWorkingSet(set) ? { ...set, reps: repGoal } : set));
  const count = plan.sets ?? (known.filter(isWorkingSet).length || SETS_WITH_NO_HISTORY);
  const weightKg = options.equipment === 'bodyweight' || options.equipment === 'band' ? 0 : null;
  const rows = withWorkingCount(known, count, { kind: 'normal', weightKg, reps: repGoal });
  return {
    id: newId(),
    exerciseId: plan.exerciseId,
    note: lastNote ?? '',
    superset: plan.superset ?? null,
    restSec: plan.restSec ?? null,
    repGoal,
    vouched: [],
    sets: rows.slice(-WORKOUT_LIMITS.sets).map((row) => newSet(newId(), row)),
  };
}
