import type { ReportTarget, ReportType } from '@social-gym/domain/moderation';

import type { Context } from '../../context';
import { invalid, notFound } from '../../http/errors';
import type { Reportable } from '../../reportable';
import { avatarUrl } from '../lifters/lifter-card';
import { findVisibleLifter } from '../visibility/visible-lifter';
import { findLifters, insertReport, isReportedBy } from './reports.queries';

export function reportableOf({ features }: Context, type: ReportType): Reportable | undefined {
  return features.flatMap((each) => each.reportables ?? []).find((each) => each.type === type);
}

export async function report(
  context: Context,
  reporterId: string,
  target: ReportTarget,
  reason: string,
): Promise<void> {
  const { db } = context;
  const found = await reportableOf(context, target.type)?.findVisible(db, reporterId, target.id);
  if (!found) {
    // The first report is what hid it from this lifter.
    if (await isReportedBy(db, reporterId, target)) return;
    throw notFound(target.type);
  }
  if (found.ownerId === reporterId) {
    throw invalid('targetId', 'You cannot report yourself or your own content.');
  }
  await insertReport(db, { reporterId, target, ownerId: found.ownerId, reason }, context.now());
}

export const reportableUser: Reportable = {
  type: 'user',
  findVisible: async (db, viewerId, id) =>
    (await findVisibleLifter(db, viewerId, id)) && { ownerId: id },
  async preview(context, moderator, ids) {
    return (await findLifters(context.db, ids)).map(({ card }) => ({
      id: card.id,
      text: `${card.displayName}\n@${card.handle}`,
      imageUrl: avatarUrl(context, moderator, card.avatarMediaId),
    }));
  },
};
