import {
  formatScore,
  LIFT_NAMES,
  weightClassLabel,
  weightClassOf,
} from '@social-gym/domain/leaderboard';
import { e1rmTenths } from '@social-gym/domain/record';
import { formatWeight, type Unit } from '@social-gym/domain/weight';

import type { Reportable } from '../../reportable';
import { refreshEntries } from './entries.service';
import { findAttemptOwner, findAttempts, storeVerdict, type AttemptRow } from './review.queries';

const DAY = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

/** A moderator too learns only the weight class, never the bodyweight. */
function describe(attempt: AttemptRow, unit: Unit): string {
  const { lift, weightKg, reps, localDate, bodyweightKg } = attempt;
  const e1rm = formatScore(e1rmTenths(weightKg, reps) / 10, unit);
  const weightClass = bodyweightKg && weightClassLabel(weightClassOf(bodyweightKg), unit);
  return [
    `${LIFT_NAMES[lift]} ${formatWeight(weightKg, unit)} ${unit} × ${reps} on ${DAY.format(new Date(localDate))}`,
    `Estimated 1RM ${e1rm} ${unit}${weightClass ? `, in the ${weightClass} class` : ''}`,
  ].join('\n');
}

export const reportableLift: Reportable = {
  type: 'lift',
  findVisible: findAttemptOwner,
  async preview(context, moderator, ids) {
    const attempts = await findAttempts(context.db, ids);
    return attempts.map((attempt) => ({ id: attempt.id, text: describe(attempt, moderator.unit) }));
  },
  async setVerdict(context, trx, { id }, verdict) {
    const attempt = await storeVerdict(trx, id, verdict === 'hidden' ? 'struck' : verdict);
    if (!attempt) return;
    await refreshEntries(context, trx, { userIds: [attempt.userId], lifts: [attempt.lift] });
  },
};
