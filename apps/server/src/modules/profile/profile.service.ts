import {
  ADULT_AGE,
  ageOn,
  birthDateFault,
  type Me,
  type ProfileInput,
} from '@social-gym/domain/lifter';
import { subscriptionAt } from '@social-gym/domain/subscription';
import { localDateOf } from '@social-gym/domain/time';

import { react } from '../../changes';
import type { Context } from '../../context';
import { isUniqueViolation } from '../../db/sql';
import { ApiError, invalid, notFound } from '../../http/errors';
import {
  refused,
  requireAccess,
  subscriptionOf,
  type Viewer,
} from '../../middlewares/authenticate';
import { writeBodyweights } from '../bodyweight/bodyweight.service';
import { avatarUrl } from '../lifters/lifter-card';
import { findAccount, updateProfile, type ProfileChange } from './profile.queries';

export async function getMe(context: Context, viewer: Viewer): Promise<Me> {
  const row = await findAccount(context.db, viewer.id);
  if (!row) throw notFound('account');
  const subscription = subscriptionOf(row);
  return {
    ...row,
    avatarUrl: avatarUrl(context, viewer, row.avatarMediaId),
    subscription: subscription && subscriptionAt(subscription, context.now()),
  };
}

/** A lapsed lifter may go followers-only, and change what viewing their history needs. */
function needsSubscription(
  me: Me,
  { unit: _unit, timeZone: _zone, ...change }: ProfileChange,
): boolean {
  const { privacy, bodyweightKg, ...details } = change;
  return (
    bodyweightKg !== undefined ||
    (privacy === 'public' && me.privacy !== 'public') ||
    Object.entries(details).some(([field, value]) => value !== me[field as keyof typeof details])
  );
}

/** A whole profile always holds a bodyweight, so only one that differs counts as a weigh-in. */
export async function putProfile(
  context: Context,
  viewer: Viewer,
  input: ProfileInput,
): Promise<Me> {
  const me = await getMe(context, viewer);
  const isSameWeight = input.bodyweightKg === me.bodyweightKg;
  return applyChange(
    context,
    viewer,
    me,
    isSameWeight ? { ...input, bodyweightKg: undefined } : input,
  );
}

export async function patchProfile(
  context: Context,
  viewer: Viewer,
  change: ProfileChange,
): Promise<Me> {
  return applyChange(context, viewer, await getMe(context, viewer), change);
}

async function applyChange(
  context: Context,
  viewer: Viewer,
  me: Me,
  change: ProfileChange,
): Promise<Me> {
  if (viewer.banned) throw refused('banned');
  // Before the first trial the profile is still being set up, so all of it can change.
  if (me.subscription && me.handle && needsSubscription(me, change))
    requireAccess(context, viewer, 'subscriber');

  const today = localDateOf(context.now(), change.timeZone ?? viewer.timeZone);
  const fault = change.birthDate && birthDateFault(change.birthDate, today);
  if (fault) throw invalid('birthDate', fault);
  const isMinor = (birthDate?: string | null): boolean =>
    !!birthDate && ageOn(birthDate, today) < ADULT_AGE;
  const startsPrivate = isMinor(change.birthDate) && !isMinor(me.birthDate);

  try {
    await context.db.transaction(async (trx) => {
      await updateProfile(
        trx,
        viewer.id,
        startsPrivate ? { ...change, privacy: 'followers' } : change,
      );
      if (change.bodyweightKg !== undefined) {
        await writeBodyweights(trx, viewer.id, [{ date: today, weightKg: change.bodyweightKg }]);
      }
      await react(context, trx, 'lifter', { userId: viewer.id });
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'users_handle_key')) throw error;
    throw new ApiError(409, 'handle_taken', 'This handle is taken. Try another.', 'handle');
  }
  return getMe(context, viewer);
}
