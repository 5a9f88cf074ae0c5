import { e1rmTenths } from '../record';
import { toKg, type Unit } from '../weight/units';
import { WORKOUT_LIMITS } from '../workout/schema';
import type { Lift } from '../workout/sets';

/** How many lifters of one board hold each score (an e1RM in tenths of a kg), best first. */
export type Tally = readonly (readonly [score: number, lifters: number])[];

const DISTRIBUTION_BARS = 14;

/** The share at each end that joins the outermost bar, so a few giants do not flatten the rest. */
const OUTLIERS = 0.005;

function liftersAbove(tally: Tally, score: number): number {
  let count = 0;
  for (const [held, lifters] of tally) {
    if (held <= score) break;
    count += lifters;
  }
  return count;
}

export function totalOf(tally: Tally): number {
  return liftersAbove(tally, 0);
}

/** Equal scores share a rank, and the next rank skips: 1, 2, 2, 4. */
export function rankOf(tally: Tally, score: number): number {
  return liftersAbove(tally, score) + 1;
}

/** "Top 8%": rounded up, so that it never flatters. */
export function topPercent(rank: number, total: number): number {
  return Math.ceil((100 * rank) / total);
}

function scoreAtPlace(tally: Tally, place: number): number {
  let passed = 0;
  return tally.find(([, lifters]) => (passed += lifters) >= place)?.[0] ?? 0;
}

export interface Distribution {
  /** Lifters per equal span of e1RM, lightest first. */
  bars: number[];
  ownBar: number | null;
}

export function distributionOf(tally: Tally, ownScore?: number): Distribution {
  const total = totalOf(tally);
  const trimmed = Math.floor(total * OUTLIERS);
  const lowest = scoreAtPlace(tally, total - trimmed);
  const span = scoreAtPlace(tally, trimmed + 1) - lowest;
  const barOf = (score: number): number => {
    const share = span === 0 ? 0.5 + Math.sign(score - lowest) : (score - lowest) / span;
    return Math.max(0, Math.min(DISTRIBUTION_BARS - 1, Math.floor(share * DISTRIBUTION_BARS)));
  };
  const bars = new Array<number>(DISTRIBUTION_BARS).fill(0);
  for (const [score, lifters] of tally) bars[barOf(score)]! += lifters;
  return { bars, ownBar: ownScore === undefined ? null : barOf(ownScore) };
}

export interface PassingSet extends Lift {
  /** How many of the lifters now ahead it would pass. */
  passes: number;
}

/** The lightest multiple of the plate step that, for the same reps, passes someone who is ahead. */
export function passingSet(
  tally: Tally,
  own: { score: number; reps: number },
  { step, unit }: { step: number; unit: Unit },
): PassingSet | null {
  const ahead = liftersAbove(tally, own.score);
  if (ahead === 0) return null;
  const nearest = scoreAtPlace(tally, ahead);
  const { reps } = own;
  for (let steps = Math.floor(nearest / 10 / (1 + reps / 30) / toKg(step, unit)); ; steps += 1) {
    const weightKg = toKg(Math.round(steps * step * 100) / 100, unit);
    if (weightKg > WORKOUT_LIMITS.weightKg) return null;
    const score = e1rmTenths(weightKg, reps);
    if (score > nearest) return { weightKg, reps, passes: ahead - liftersAbove(tally, score - 1) };
  }
}
