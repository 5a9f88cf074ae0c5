import { subscriptionAt, type Subscription } from '../subscription/status';

/** Who may use a call or a screen. Each level asks for everything that those before it do. */
export type Access =
  /** Anyone. */
  | 'public'
  /** Any signed-in account, a banned one too: own profile, export and deletion. */
  | 'account'
  /** A lifter with a profile and no ban, lapsed or not: own history, billing and privacy. */
  | 'member'
  /** A lifter on a trial, on a plan or in grace. */
  | 'subscriber'
  | 'moderator';

export type Refusal =
  'unauthenticated' | 'banned' | 'profile_required' | 'subscription_expired' | 'moderators_only';

export interface Standing {
  /** Null until Onboarding is done. */
  handle: string | null;
  role: 'lifter' | 'moderator';
  banned: boolean;
  /** Null until the first trial or purchase. */
  subscription: Subscription | null;
}

/** The one access decision, made alike by the server's routes and the app's gates. */
export function refusalFor(access: Access, standing: Standing | null, now: Date): Refusal | null {
  if (access === 'public') return null;
  if (!standing) return 'unauthenticated';
  if (access === 'account') return null;
  if (standing.banned) return 'banned';
  if (standing.handle === null) return 'profile_required';
  if (access === 'member' || standing.role === 'moderator') return null;
  if (access === 'moderator') return 'moderators_only';
  const { subscription } = standing;
  const entitled = subscription && subscriptionAt(subscription, now).status !== 'expired';
  return entitled ? null : 'subscription_expired';
}
