import { earlierRows, entryOf, rowNumbers, unmatchedSets } from '@social-gym/domain/draft';
import type { Exercise } from '@social-gym/domain/exercise';
import { matchRows, targetFor, type Target } from '@social-gym/domain/progression';
import type { SetKind, WorkoutSet } from '@social-gym/domain/workout';

import { useExerciseSettings, type ExerciseSettings } from '@/store/exercise-settings';
import { useLastTime } from '@/store/last-time';
import { useExerciseLookUp } from '@/sync/exercises';

import { useDraft, useEditor } from './editor';

export interface GuideRow {
  id: string;
  /** "set 2" or "warm-up 1". */
  name: string;
  number: number;
  /** Null if last time had no such set, and undefined until last time is read. */
  last: WorkoutSet | null | undefined;
}

export interface Guide extends ExerciseSettings {
  exercise: Exercise;
  rows: GuideRow[];
  lastDate: string | null | undefined;
  lastSets: WorkoutSet[];
  target: Target | null;
}

const asRows = (kinds: SetKind[]): { kind: SetKind }[] => kinds.map((kind) => ({ kind }));

/** An exercise against last time. It ignores the rows' numbers, so a tick does not disturb it. */
export function useGuide(entryId: string): Guide {
  const { exerciseId, repGoal, ownRestSec } = useDraft((draft) => {
    const entry = entryOf(draft, entryId);
    return {
      exerciseId: entry?.exerciseId ?? '',
      repGoal: entry?.repGoal,
      ownRestSec: entry?.restSec,
    };
  });
  const ids = useDraft((draft) => entryOf(draft, entryId)?.sets.map(({ id }) => id) ?? []);
  const kinds = useDraft((draft) => entryOf(draft, entryId)?.sets.map(({ kind }) => kind) ?? []);
  const earlier = useDraft((draft) => earlierRows(draft, exerciseId, entryId).map((r) => r.kind));
  const exercise = useExerciseLookUp()(exerciseId);
  const { unit, step, restSec } = useExerciseSettings()(exerciseId);
  const lastTime = useLastTime(exerciseId, useEditor().before);

  const lastSets = unmatchedSets(lastTime?.sets ?? [], asRows(earlier));
  const matches = matchRows(asRows(kinds), lastSets);
  const rows = rowNumbers(asRows(kinds)).map((number, index) => ({
    id: ids[index]!,
    number,
    name: `${kinds[index] === 'warmup' ? 'warm-up' : 'set'} ${number}`,
    last: lastTime && matches[index],
  }));
  return {
    exercise,
    unit,
    step,
    restSec: ownRestSec ?? restSec,
    rows,
    lastDate: lastTime?.localDate,
    lastSets,
    target: targetFor(lastSets, { equipment: exercise.equipment, unit, step, repGoal }),
  };
}
