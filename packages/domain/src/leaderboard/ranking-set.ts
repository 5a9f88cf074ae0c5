import type { RankedLift } from '../exercise/schema';
import { e1rmTenths, type IdentifiedLift } from '../record';
import { byFinish } from '../workout/order';
import type { Lift } from '../workout/sets';

/** An e1RM above either figure waits for a moderator. */
export const PLAUSIBLE: Record<RankedLift, { timesBodyweight: number; capKg: number }> = {
  squat: { timesBodyweight: 5, capKg: 520 },
  'bench-press': { timesBodyweight: 3.5, capKg: 360 },
  deadlift: { timesBodyweight: 5.5, capKg: 520 },
  'overhead-press': { timesBodyweight: 2.2, capKg: 230 },
};

/** One workout's done sets of one weight and rep count. They rank, and are judged, as one. */
export interface Attempt extends Lift {
  workoutId: string;
  setIds: string[];
  finishedAt: string;
  /** The e1RM in tenths of a kg. */
  score: number;
}

export type LiftVerdict = 'approved' | 'struck';
export type JudgedAttempt = Omit<Attempt, 'finishedAt' | 'score'> & { verdict: LiftVerdict };

export interface WorkoutSets {
  id: string;
  finishedAt: string;
  sets: IdentifiedLift[];
}

export function isPlausible(lift: RankedLift, score: number, bodyweightKg: number): boolean {
  const { timesBodyweight, capKg } = PLAUSIBLE[lift];
  // The rounding drops floating point's error, so a lift exactly at the limit ranks.
  return score <= Math.round(Math.min(capKg, timesBodyweight * bodyweightKg) * 1e6) / 1e5;
}

const sameNumbers = (a: Lift, b: Lift): boolean => a.weightKg === b.weightKg && a.reps === b.reps;

/** A strike follows both the set and its numbers, so saving the workout again escapes neither. */
function attemptsOf({ id, finishedAt, sets }: WorkoutSets, judged: JudgedAttempt[]): Attempt[] {
  const struck = judged.filter((each) => each.workoutId === id && each.verdict === 'struck');
  const attempts: Attempt[] = [];
  for (const set of sets) {
    const { weightKg, reps } = set;
    const score = set.done ? e1rmTenths(weightKg, reps) : 0;
    const isStruck = struck.some((each) => each.setIds.includes(set.id) || sameNumbers(each, set));
    if (score === 0 || isStruck) continue;
    const twin = attempts.find((each) => sameNumbers(each, set));
    if (twin) twin.setIds.push(set.id);
    else attempts.push({ workoutId: id, setIds: [set.id], finishedAt, weightKg, reps, score });
  }
  return attempts;
}

/**
 * The best attempt that may rank, the earliest on a tie, and the best one above it that waits for
 * a moderator. Lesser doubtful attempts wait their turn, so one lifter cannot flood the queue.
 */
export function chooseAttempts(
  lift: RankedLift,
  bodyweightKg: number,
  workouts: WorkoutSets[],
  judged: JudgedAttempt[],
): { ranking?: Attempt; held?: Attempt } {
  const bestFirst = [...workouts]
    .sort(byFinish)
    .flatMap((workout) => attemptsOf(workout, judged))
    .map((attempt, order) => ({ attempt, order }))
    .sort((a, b) => b.attempt.score - a.attempt.score || a.order - b.order)
    .map(({ attempt }) => attempt);
  const isApproved = (attempt: Attempt): boolean =>
    judged.some(
      (each) =>
        each.verdict === 'approved' &&
        each.workoutId === attempt.workoutId &&
        sameNumbers(each, attempt),
    );
  const ranking = bestFirst.find(
    (attempt) => isPlausible(lift, attempt.score, bodyweightKg) || isApproved(attempt),
  );
  const [best] = bestFirst;
  return { ranking, held: best && best.score > (ranking?.score ?? 0) ? best : undefined };
}
