import {
  accessEndOf,
  subscriptionAt,
  type Plan,
  type Subscription,
} from '@social-gym/domain/subscription';
import { localDateOf } from '@social-gym/domain/time';

import { shortDate } from '@/components/common/dates';

export const PLAN_NAMES: Record<Plan, string> = { monthly: 'Monthly', annual: 'Annual' };

const dayOf = (instant: string): string => shortDate(localDateOf(instant));

/** Where a subscription stands now, in one line. */
export function describeSubscription(stored: Subscription | null): string {
  if (!stored) return 'No trial or plan yet';
  const { status, plan, expiresAt } = subscriptionAt(stored, new Date());
  return {
    trial: `Free trial until ${dayOf(expiresAt)}`,
    active: `${PLAN_NAMES[plan]} plan until ${dayOf(expiresAt)}`,
    grace: `Plan ended. Renew by ${dayOf(accessEndOf(stored))}`,
    expired: `Ended on ${dayOf(expiresAt)}`,
  }[status];
}
