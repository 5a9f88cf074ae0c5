import { TZDate } from '@date-fns/tz/date';
import { RANKED_LIFTS } from '@social-gym/domain/exercise';
import {
  bodyweightStaleOn,
  chooseAttempts,
  classOf,
  exclusionOf,
  nextBandOn,
  RANKING_MS,
  type Attempt,
} from '@social-gym/domain/leaderboard';
import { localDateOf } from '@social-gym/domain/time';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { boardOf } from './cells';
import {
  findEvidence,
  fingerprintOf,
  lockDueLifters,
  replaceEntries,
  type Evidence,
  type Scope,
  type StoredAttempt,
} from './entries.queries';

const DUE_BATCH = 200;

function startOfDay(date: string, timeZone: string): number {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day, timeZone).getTime();
}

const isoOf = (time: number): string => new Date(time).toISOString();
const agesOutAt = ({ finishedAt }: Attempt): number => Date.parse(finishedAt) + RANKING_MS;

/** The attempt that ranks and the one that is held, as far as there are any. */
export function attemptsFrom(context: Context, evidence: Evidence, now: Date): StoredAttempt[] {
  const { userId, lift, timeZone, birthDate, bodyweightKg, judged } = evidence;
  const today = localDateOf(now, timeZone);
  if (!evidence.isActive || exclusionOf(evidence, today)) return [];

  const workouts = evidence.workouts.map((workout) => ({
    ...workout,
    finishedAt: isoOf(Date.parse(workout.finishedAt)),
  }));
  const { ranking, held } = chooseAttempts(lift, bodyweightKg, workouts, judged);
  const stored = (attempt: Attempt, state: Partial<StoredAttempt>): StoredAttempt => {
    // Signed, so that the id is stable and yet tells nothing of the workout.
    const identity = [attempt.workoutId, lift, attempt.weightKg, attempt.reps].join(' ');
    const id = context.signer.sign('attempt', identity).slice(0, 21);
    return { ...attempt, id, userId, lift, cell: null, dueAt: null, heldUntil: null, ...state };
  };

  const staleOn = bodyweightStaleOn(evidence.bodyweightOn!);
  const birthday = nextBandOn(birthDate, today) ?? staleOn;
  const lifterChangesAt = startOfDay(birthday < staleOn ? birthday : staleOn, timeZone);
  const dueAt = (attempt: Attempt): string => isoOf(Math.min(agesOutAt(attempt), lifterChangesAt));
  return [
    ranking && stored(ranking, { cell: boardOf(classOf(evidence, today)), dueAt: dueAt(ranking) }),
    held && stored(held, { heldUntil: dueAt(held) }),
  ].filter((attempt) => attempt !== undefined);
}

/**
 * Works the scope's entries out again from history, in one statement, and a second if anything
 * changed. The caller's transaction holds the lock on each lifter's row.
 */
export async function refreshEntries(context: Context, trx: Db, scope: Scope): Promise<void> {
  const now = context.now();
  const results = (await findEvidence(trx, scope, now)).map((evidence) => ({
    lift: evidence.lift,
    stored: evidence.stored,
    attempts: attemptsFrom(context, evidence, now),
  }));
  const changed = results.filter(({ stored, attempts }) => fingerprintOf(attempts) !== stored);
  if (changed.length === 0) return;
  const lifts = [...new Set(changed.map(({ lift }) => lift))];
  const attempts = results.flatMap((each) => (lifts.includes(each.lift) ? each.attempts : []));
  await replaceEntries(trx, { ...scope, lifts }, attempts, now);
}

export function refreshLifters(context: Context, trx: Db, userIds: string[]): Promise<void> {
  return refreshEntries(context, trx, { userIds, lifts: RANKED_LIFTS });
}

/** A cascade would take the entries and leave their counts. */
export function removeLifter(context: Context, trx: Db, userId: string): Promise<void> {
  return replaceEntries(trx, { userIds: [userId], lifts: RANKED_LIFTS }, [], context.now());
}

/** Handles what time alone changes: a lift or a bodyweight aged out, or a birthday came. */
export async function refreshDue(context: Context): Promise<void> {
  const startedAt = context.now();
  const refreshBatch = async (trx: Db): Promise<boolean> => {
    const userIds = await lockDueLifters(trx, startedAt, DUE_BATCH);
    if (userIds.length > 0) await refreshLifters(context, trx, userIds);
    return userIds.length > 0;
  };
  while (await context.db.transaction(refreshBatch));
}
