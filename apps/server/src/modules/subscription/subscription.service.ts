import { TRIAL_DAYS, type Plan, type Subscription } from '@social-gym/domain/subscription';
import { DAY_MS } from '@social-gym/domain/time';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { ApiError } from '../../http/errors';
import { findEntitlements, insertTrial } from './subscription.queries';

export async function startTrial(
  context: Context,
  userId: string,
  plan: Plan,
): Promise<Subscription> {
  const now = context.now();
  const endsAt = new Date(now.getTime() + TRIAL_DAYS * DAY_MS).toISOString();
  if (await insertTrial(context.db, userId, { plan, startsAt: now.toISOString(), endsAt })) {
    return { status: 'trial', plan, expiresAt: endsAt };
  }
  throw new ApiError(409, 'trial_used', 'This account has had its free trial. Choose a plan.');
}

export async function wasEntitledAt(db: Db, userId: string, instant: string): Promise<boolean> {
  const periods = await findEntitlements(db, userId);
  return periods.some(({ startsAt, endsAt }) => startsAt <= instant && instant < endsAt);
}
