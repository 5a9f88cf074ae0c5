import { z } from 'zod';

import { DAY_MS } from '../time';

export const TRIAL_DAYS = 7;
export const GRACE_DAYS = 3;

export const planSchema = z.enum(['monthly', 'annual'], 'plan must be monthly or annual.');
export type Plan = z.output<typeof planSchema>;

export const subscriptionStatusSchema = z.enum(['trial', 'active', 'grace', 'expired']);
export type SubscriptionStatus = z.output<typeof subscriptionStatusSchema>;

export const subscriptionSchema = z.object({
  status: subscriptionStatusSchema,
  plan: planSchema,
  /** When the trial or the paid period ends. Grace follows a paid period. */
  expiresAt: z.string(),
});
export type Subscription = z.output<typeof subscriptionSchema>;

/** Moves a stored or cached subscription on to what it has become by `now`. */
export function subscriptionAt(subscription: Subscription, now: Date): Subscription {
  const overdueMs = now.getTime() - Date.parse(subscription.expiresAt);
  if (subscription.status === 'expired' || overdueMs < 0) return subscription;
  const inGrace = subscription.status !== 'trial' && overdueMs < GRACE_DAYS * DAY_MS;
  return { ...subscription, status: inGrace ? 'grace' : 'expired' };
}
