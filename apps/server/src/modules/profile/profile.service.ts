import { ADULT_AGE, ageOn, MINIMUM_AGE, type Me } from '@social-gym/domain/lifter';
import { subscriptionAt } from '@social-gym/domain/subscription';
import { localDateOf } from '@social-gym/domain/time';

import { react } from '../../changes';
import type { Context } from '../../context';
import { isUniqueViolation } from '../../db/sql';
import { ApiError, invalid, notFound } from '../../http/errors';
import { refused, subscriptionOf, type Viewer } from '../../middlewares/authenticate';
import { writeBodyweights } from '../bodyweight/bodyweight.service';
import { avatarUrl } from '../lifters/lifter-card';
import { findAccount, updateProfile, type ProfileChange } from './profile.queries';

const OLDEST_AGE = 120;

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

export async function changeProfile(
  context: Context,
  viewer: Viewer,
  change: ProfileChange,
): Promise<Me> {
  if (viewer.banned) throw refused('banned');
  const today = localDateOf(context.now(), change.timeZone ?? viewer.timeZone);
  const age = change.birthDate ? ageOn(change.birthDate, today) : undefined;
  if (age !== undefined && (age < MINIMUM_AGE || age > OLDEST_AGE)) {
    throw invalid('birthDate', `Birth date must make you ${MINIMUM_AGE}–${OLDEST_AGE} years old.`);
  }
  const startsPrivate = viewer.handle === null && age !== undefined && age < ADULT_AGE;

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
