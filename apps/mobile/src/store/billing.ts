import {
  subscriptionApi,
  subscriptionAt,
  TRIAL_DAYS,
  type Subscription,
} from '@social-gym/domain/subscription';

import { call } from '@/data/api';
import { ApiFailure, messageOf } from '@/data/api-failure';
import { BillingFailure, type BillingService, type PlanOffer } from '@/services/billing';

import { refreshMe, setMe, useAccount } from './me';

const OFFERS: PlanOffer[] = [
  { plan: 'annual', price: '$35.88', pricePerMonth: '$2.99', trialDays: TRIAL_DAYS },
  { plan: 'monthly', price: '$4.99', pricePerMonth: '$4.99', trialDays: TRIAL_DAYS },
];

function fail(error: unknown): never {
  const code = error instanceof ApiFailure ? error.code : undefined;
  const isKnown = code === 'offline' || code === 'trial_used';
  throw new BillingFailure(isKnown ? code : 'declined', messageOf(error));
}

async function keep(granting: Promise<Subscription>): Promise<Subscription> {
  const lifterId = useAccount.getState().me?.id;
  const subscription = await granting.catch(async (error: unknown) => {
    // A trial whose reply was lost, or one begun on another device, is still the lifter's.
    if (error instanceof ApiFailure && error.code === 'trial_used') await refreshMe().catch(fail);
    return fail(error);
  });
  const { me } = useAccount.getState();
  if (me && me.id === lifterId) setMe({ ...me, subscription });
  return subscription;
}

/** Takes no money: our server owns the subscription, and the device keeps a copy. */
export const billing: BillingService = {
  getPlans: async () => OFFERS,
  startTrial: (plan) => keep(call(subscriptionApi.startTrial, { body: { plan } })),
  purchase: (plan) => keep(call(subscriptionApi.purchase, { body: { plan } })),
  async restore() {
    await refreshMe().catch(fail);
    const subscription = await billing.getStatus();
    if (subscription && subscription.status !== 'expired') return subscription;
    throw new BillingFailure('nothing_to_restore', 'This account has no trial or plan to restore.');
  },
  async getStatus() {
    const stored = useAccount.getState().me?.subscription;
    return stored ? subscriptionAt(stored, new Date()) : null;
  },
};
