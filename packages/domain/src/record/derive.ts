import { byFinish, type Finished } from '../workout/order';
import { RECORD_KINDS, type ExerciseBests, type RecordKind } from './bests';

/** The numbers to beat on an exercise that has been done, in tenths of a kg; 0 for none yet. */
export type Marks = Readonly<Record<RecordKind, number>>;

export interface WorkoutBests extends Finished {
  bests: readonly ExerciseBests[];
}

export interface DerivedRecord {
  workoutId: string;
  exerciseId: string;
  kind: RecordKind;
  tenths: number;
  /** The mark that it beat, if there was one. */
  previousTenths: number | null;
  setId: string;
  achievedAt: string;
  /** From the first workout with the exercise: listed, but with no badge or Celebration. */
  baseline: boolean;
}

export interface RecordHistory {
  /** Oldest first. */
  records: DerivedRecord[];
  /** By exercise id, after the last workout. */
  marks: Map<string, Marks>;
}

const NO_MARKS: Marks = { maxWeight: 0, e1rm: 0 };

/**
 * The records that these workouts set, given in any order. To run it on the end of a history, pass
 * the marks of everything before that, with an entry for every exercise that was done.
 */
export function deriveRecords(
  workouts: readonly WorkoutBests[],
  priorMarks?: ReadonlyMap<string, Marks>,
): RecordHistory {
  const records: DerivedRecord[] = [];
  const marks = new Map(priorMarks);
  for (const workout of [...workouts].sort(byFinish)) {
    for (const bests of workout.bests) {
      const before = marks.get(bests.exerciseId);
      let after = before ?? NO_MARKS;
      for (const kind of RECORD_KINDS) {
        const best = bests[kind];
        if (!best || best.tenths <= after[kind]) continue;
        records.push({
          workoutId: workout.id,
          exerciseId: bests.exerciseId,
          kind,
          tenths: best.tenths,
          previousTenths: after[kind] || null,
          setId: best.setId,
          achievedAt: workout.finishedAt,
          baseline: !before,
        });
        after = { ...after, [kind]: best.tenths };
      }
      if (after !== before) marks.set(bests.exerciseId, after);
    }
  }
  return { records, marks };
}

/** The sets whose `isPR` is true. */
export function prSetIds(
  records: readonly Pick<DerivedRecord, 'setId' | 'baseline'>[],
): Set<string> {
  const ids = new Set<string>();
  for (const record of records) if (!record.baseline) ids.add(record.setId);
  return ids;
}
