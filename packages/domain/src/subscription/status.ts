import { z } from 'zod';

import { DAY_MS } from '../time';

export const TRIAL_DAYS = 7;
const GRACE_DAYS = 3;

export const planSchema = z.enum(['monthly', 'annual'], 'plan must be monthly or annual.');
export type Plan = z.output<typeof planSchema>;

export const PLAN_DAYS: Record<Plan, number> = { monthly: 30, annual: 365 };

export const subscriptionStatusSchema = z.enum(['trial', 'active', 'grace', 'expired']);
export type SubscriptionStatus = z.output<typeof subscriptionStatusSchema>;

export const subscriptionSchema = z.object({
  status: subscriptionStatusSchema,
  plan: planSchema,
  /** When the trial or the paid period ends. Grace follows a paid period. */
  expiresAt: z.string(),
});
export type Subscription = z.output<typeof subscriptionSchema>;

/** When access stops: at the end of a trial, or of the grace after a paid period. */
export function accessEndOf({ status, expiresAt }: Subscription): string {
  const graceDays = status === 'active' || status === 'grace' ? GRACE_DAYS : 0;
  return new Date(Date.parse(expiresAt) + graceDays * DAY_MS).toISOString();
}

/** Moves a stored or cached subscription on to what it has become by `now`. */
export function subscriptionAt(subscription: Subscription, now: Date): Subscription {
  const hasPassed = (instant: string): boolean => now.getTime() >= Date.parse(instant);
  if (!hasPassed(subscription.expiresAt)) return subscription;
  return { ...subscription, status: hasPassed(accessEndOf(subscription)) ? 'expired' : 'grace' };
}
