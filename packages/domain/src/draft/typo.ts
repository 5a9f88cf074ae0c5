import { e1rmTenths, isLikelyTypo, weightTenths, type Loadable, type Marks } from '../record';
import type { Lift } from '../workout';
import { changeEntry, type Draft, type DraftEntry } from './draft';

/** Whether to ask about a lift. One that the lifter vouched for counts as their record. */
export function needsVouching(
  entry: DraftEntry,
  lift: Lift,
  marks: Marks | undefined,
  exercise: Loadable,
): boolean {
  if (!isLikelyTypo(lift, marks, exercise)) return false;
  const raised = entry.vouched.reduce<Marks>(
    ({ maxWeight, e1rm }, { weightKg, reps }) => ({
      maxWeight: Math.max(maxWeight, weightTenths(weightKg)),
      e1rm: Math.max(e1rm, e1rmTenths(weightKg, reps)),
    }),
    marks!,
  );
  return isLikelyTypo(lift, raised, exercise);
}

export function vouchFor(draft: Draft, entryId: string, lift: Lift): Draft {
  return changeEntry(draft, entryId, ({ vouched }) => ({ vouched: [...vouched, lift] }));
}
