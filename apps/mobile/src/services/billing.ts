import type { Plan, Subscription } from '@social-gym/domain/subscription';

export interface PlanOffer {
  plan: Plan;
  /** Ready to show, as an app store would give it. */
  price: string;
  pricePerMonth: string;
  trialDays: number;
}

export type BillingFailureCode = 'offline' | 'trial_used' | 'nothing_to_restore' | 'declined';

export class BillingFailure extends Error {
  constructor(
    readonly code: BillingFailureCode,
    message: string,
  ) {
    super(message);
  }
}

/** All that the app knows of billing. Each call that fails rejects with a `BillingFailure`. */
export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  startTrial(plan: Plan): Promise<Subscription>;
  purchase(plan: Plan): Promise<Subscription>;
  /** Finds a trial or a plan that is running, such as one taken on another device. */
  restore(): Promise<Subscription>;
  /** Null before the first trial or purchase. It works offline. */
  getStatus(): Promise<Subscription | null>;
}
