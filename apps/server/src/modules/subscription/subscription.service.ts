import {
  accessEndOf,
  PLAN_DAYS,
  subscriptionAt,
  TRIAL_DAYS,
  type Plan,
  type Subscription,
  type SubscriptionStatus,
} from '@social-gym/domain/subscription';
import { DAY_MS } from '@social-gym/domain/time';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { ApiError } from '../../http/errors';
import { announce, disconnect } from '../../realtime/broadcast';
import {
  findEntitlements,
  lockSubscription,
  startEntitlement,
  updateSubscription,
} from './subscription.queries';

const daysAfter = (start: Date, days: number): string =>
  new Date(start.getTime() + days * DAY_MS).toISOString();

/** `decide` sees the subscription as it stands, under a lock. Handing it back changes nothing. */
function changeSubscription(
  context: Context,
  userId: string,
  decide: (current: Subscription | null, now: Date) => Subscription,
): Promise<Subscription> {
  return context.db.transaction(async (trx) => {
    const stored = await lockSubscription(trx, userId);
    const now = context.now();
    const current = stored && subscriptionAt(stored, now);
    const next = decide(current, now);
    if (next !== current) {
      await updateSubscription(trx, userId, next);
      await startEntitlement(trx, userId, next.status === 'trial' ? 'trial' : 'paid', {
        startsAt: now.toISOString(),
        endsAt: accessEndOf(next),
      });
      if (next.status === 'expired') await announce(trx, disconnect, { userId });
    }
    return subscriptionAt(next, now);
  });
}

export function startTrial(context: Context, userId: string, plan: Plan): Promise<Subscription> {
  return changeSubscription(context, userId, (current, now) => {
    if (!current) return { status: 'trial', plan, expiresAt: daysAfter(now, TRIAL_DAYS) };
    throw new ApiError(409, 'trial_used', 'This account has had its free trial. Choose a plan.');
  });
}

/** Days that are left are kept. Asking again for a running plan, as after a lost reply, adds none. */
export function purchase(context: Context, userId: string, plan: Plan): Promise<Subscription> {
  return changeSubscription(context, userId, (current, now) => {
    if (current?.status === 'active' && current.plan === plan) return current;
    const isRunning = current?.status === 'trial' || current?.status === 'active';
    const start = isRunning ? new Date(current.expiresAt) : now;
    return { status: 'active', plan, expiresAt: daysAfter(start, PLAN_DAYS[plan]) };
  });
}

/** For the operator: puts an account at the start of a status. */
export function setSubscriptionStatus(
  context: Context,
  userId: string,
  status: SubscriptionStatus,
): Promise<Subscription> {
  return changeSubscription(context, userId, (current, now) => {
    const plan = current?.plan ?? 'monthly';
    const days = { trial: TRIAL_DAYS, active: PLAN_DAYS[plan], grace: 0, expired: 0 }[status];
    // Grace is never stored: it is a paid period that has just ended.
    return {
      status: status === 'grace' ? 'active' : status,
      plan,
      expiresAt: daysAfter(now, days),
    };
  });
}

export async function wasEntitledAt(db: Db, userId: string, instant: string): Promise<boolean> {
  const periods = await findEntitlements(db, userId);
  return periods.some(({ startsAt, endsAt }) => startsAt <= instant && instant < endsAt);
}
