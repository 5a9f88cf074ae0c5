import { decisionsOn, type Decision } from '@social-gym/domain/moderation';

import { react } from '../../changes';
import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { ApiError, notFound } from '../../http/errors';
import { announce, disconnect } from '../../realtime/broadcast';
import {
  closeReports,
  findAction,
  findReportedOwner,
  findRuling,
  insertAction,
  lockOwner,
  markUndone,
  reopenReports,
  setBanned,
  type Action,
} from './decisions.queries';
import { reportableOf } from './reports.service';

async function applyBan(context: Context, trx: Db, userId: string, banned: boolean): Promise<void> {
  await setBanned(trx, userId, banned);
  await react(context, trx, 'lifter', { userId });
  if (banned) await announce(trx, disconnect, { userId });
}

/** The verdict is worked out from the log, so decisions can be undone in any order. */
async function applyVerdict(context: Context, trx: Db, { target, ownerId }: Action): Promise<void> {
  const ruling = await findRuling(trx, target);
  const verdict = ruling === 'approve' ? 'approved' : ruling ? 'hidden' : null;
  const reportable = reportableOf(context, target.type);
  await reportable?.setVerdict?.(context, trx, { id: target.id, ownerId }, verdict);
}

async function apply(context: Context, trx: Db, action: Action, stands: boolean): Promise<void> {
  if (action.decision === 'ban' && action.ownerId) {
    await applyBan(context, trx, action.ownerId, stands);
  } else if (action.decision !== 'dismiss') await applyVerdict(context, trx, action);
}

function notAllowed(decision: Decision, allowed: Decision[]): ApiError {
  const message =
    decision === 'ban'
      ? 'Only a lifter who is neither banned nor a moderator can be banned.'
      : `decision must be one of ${allowed.join(', ')} here.`;
  return new ApiError(409, 'decision_not_allowed', message, 'decision');
}

export function decide(
  context: Context,
  moderatorId: string,
  { id, decision, target }: Omit<Action, 'ownerId'>,
): Promise<void> {
  return context.db.transaction(async (trx) => {
    const reported = await findReportedOwner(trx, target);
    const owner = reported && (await lockOwner(trx, reported.ownerId));
    if (!reported || (reported.ownerId && !owner)) throw notFound('report');
    const action = { id, decision, target, ownerId: reported.ownerId };

    if (!(await insertAction(trx, action, moderatorId, context.now()))) {
      const earlier = await findAction(trx, id);
      const isRepeat =
        earlier?.decision === decision &&
        earlier.target.type === target.type &&
        earlier.target.id === target.id;
      if (isRepeat) return;
      throw new ApiError(409, 'id_taken', 'This id belongs to another decision.', 'id');
    }
    const closed = await closeReports(trx, action);
    if (!closed) throw new ApiError(409, 'already_decided', 'This has been decided already.');
    const bannable = owner?.bannable ?? false;
    const allowed = decisionsOn({ targetType: target.type, held: closed.held, bannable });
    if (!allowed.includes(decision)) throw notAllowed(decision, allowed);
    await apply(context, trx, action, true);
  });
}

export function undo(context: Context, moderatorId: string, id: string): Promise<void> {
  return context.db.transaction(async (trx) => {
    const action = await findAction(trx, id);
    if (!action) throw notFound('decision');
    await lockOwner(trx, action.ownerId);
    if (!(await markUndone(trx, id, moderatorId, context.now()))) return;
    await reopenReports(trx, action);
    await apply(context, trx, action, false);
  });
}
