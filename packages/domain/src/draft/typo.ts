import type { Equipment } from '../exercise';
import { e1rmTenths, isLikelyTypo, weightTenths, type Marks } from '../record';
import type { Lift } from '../workout';
import { changeEntry, type Draft, type DraftEntry } from './draft';

/** Whether to ask about a lift. One that the lifter vouched for counts as their record. */
export function needsVouching(
  entry: DraftEntry,
  lift: Lift,
  marks: Marks | undefined,
  equipment: Equipment,
): boolean {
  if (!isLikelyTypo(lift, marks, equipment)) return false;
  const raised = entry.vouched.reduce<Marks>(
    ({ maxWeight, e1rm }, { weightKg, reps }) => ({
      maxWeight: Math.max(maxWeight, weightTenths(weightKg)),
      e1rm: Math.max(e1rm, e1rmTenths(weightKg, reps)),
    }),
    marks!,
  );
  return isLikelyTypo(lift, raised, equipment);
}

export function vouchFor(draft: Draft, entryId: string, lift: Lift): Draft {
  return changeEntry(draft, entryId, ({ vouched }) => ({ vouched: [...vouched, lift] }));
}
