import { DAY_MS, MINUTE_MS } from '@social-gym/domain/time';

import type { Context } from '../../context';
import { ApiError } from '../../http/errors';
import {
  countAttempt,
  isKnownAddress,
  uncountAttempt,
  upsertKnownAddress,
} from './throttle.queries';

/** Whatever counts by network address leaves room for a whole gym on one Wi-Fi. */
export const LIMITS = {
  guessesAtAccountFromAddress: { attempts: 10, minutes: 5 },
  guessesFromAddress: { attempts: 300, minutes: 15 },
  guessesAtAccount: { attempts: 50, minutes: 15 },
  guessesInSession: { attempts: 10, minutes: 15 },
  signUpsFromAddress: { attempts: 200, minutes: 60 },
  resetsFromAddress: { attempts: 100, minutes: 60 },
  resetsOfAccount: { attempts: 5, minutes: 60 },
} as const;

const KNOWN_ADDRESS_DAYS = 90;

/** A limit, and whom it is counted for. */
type Counter = [limit: keyof typeof LIMITS, subject: string];

const keyOf = ({ signer }: Context, ...parts: string[]): string =>
  signer.sign('throttle', parts.join('\n'));

/** Counts an attempt. One that a counter refuses does not reach the later counters. */
export async function throttle(context: Context, ...counters: Counter[]): Promise<void> {
  if (context.settings.RATE_LIMITS === 'off') return;
  const now = context.now();
  for (const counter of counters) {
    const limit = LIMITS[counter[0]];
    const windowEnd = new Date(now.getTime() + limit.minutes * MINUTE_MS);
    const tally = await countAttempt(context.db, keyOf(context, ...counter), now, windowEnd);
    if (tally.attempts > limit.attempts) {
      const minutes = Math.ceil((Date.parse(tally.expiresAt) - now.getTime()) / MINUTE_MS);
      throw new ApiError(429, 'rate_limited', `Too many attempts. Try again in ${minutes} min.`);
    }
  }
}

/** A guess is counted before it is checked, so that a burst cannot pass, and taken back if right. */
export async function throttleGuess(
  context: Context,
  counters: Counter[],
  isRight: () => Promise<boolean>,
): Promise<boolean> {
  if (context.settings.RATE_LIMITS === 'off') return isRight();
  await throttle(context, ...counters);
  if (!(await isRight())) return false;
  for (const counter of counters) await uncountAttempt(context.db, keyOf(context, ...counter));
  return true;
}

/** Strangers can fill the wider counters, so an address that the owner has used skips those. */
export async function signInCounters(
  context: Context,
  email: string,
  address: string,
): Promise<Counter[]> {
  const own: Counter = ['guessesAtAccountFromAddress', `${email} ${address}`];
  return (await isKnownAddress(context.db, keyOf(context, email, address), context.now()))
    ? [own]
    : [own, ['guessesFromAddress', address], ['guessesAtAccount', email]];
}

export function rememberAddress(
  context: Context,
  account: { id: string; email: string },
  address: string,
): Promise<void> {
  const expiresAt = new Date(context.now().getTime() + KNOWN_ADDRESS_DAYS * DAY_MS);
  return upsertKnownAddress(
    context.db,
    keyOf(context, account.email, address),
    account.id,
    expiresAt,
  );
}
