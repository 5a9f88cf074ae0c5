import type { SetKind } from '../workout/schema';
import { isWorkingSet } from '../workout/sets';

/** For each row, its set from last time: working n to working n, and warm-up n to warm-up n. */
export function matchRows<S extends { kind: SetKind }>(
  rows: readonly { kind: SetKind }[],
  lastSets: readonly S[],
): (S | null)[] {
  const working = lastSets.filter(isWorkingSet);
  const warmUps = lastSets.filter((set) => !isWorkingSet(set));
  return rows.map((row) => (isWorkingSet(row) ? working : warmUps).shift() ?? null);
}
