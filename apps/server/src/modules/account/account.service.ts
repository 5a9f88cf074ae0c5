import type { Proof } from '@social-gym/domain/account';
import type { Me } from '@social-gym/domain/lifter';

import { react } from '../../changes';
import type { Context } from '../../context';
import type { Viewer } from '../../middlewares/authenticate';
import { accountIdOf } from '../auth/auth.service';
import { requireProof, revokeAccess } from '../auth/credentials.service';
import { deleteUser, findDeleted, lockDeleted, markDeleted, updateRole } from './account.queries';

export const PURGE_JOB = 'purge-accounts';

/** Hides everything in one transaction, and leaves the slow removal to the purge. */
export async function deleteAccount(context: Context, viewer: Viewer, proof: Proof): Promise<void> {
  await requireProof(context, viewer, proof);
  await context.db.transaction(async (trx) => {
    await markDeleted(trx, viewer.id, context.now());
    await revokeAccess(trx, viewer.id);
    await react(context, trx, 'lifter', { userId: viewer.id });
  });
  await context.jobs.wake(PURGE_JOB);
}

function purgeAccount(context: Context, userId: string): Promise<void> {
  return context.db.transaction(async (trx) => {
    if (!(await lockDeleted(trx, userId))) return;
    await react(context, trx, 'purge', { userId });
    await deleteUser(trx, userId);
  });
}

/** An account that fails stays for the next run, and holds up no other. */
export async function purgeDeletedAccounts(context: Context): Promise<void> {
  const failures: unknown[] = [];
  for (const { id } of await findDeleted(context.db)) {
    await purgeAccount(context, id).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}

export async function setRole(context: Context, email: string, role: Me['role']): Promise<void> {
  await updateRole(context.db, await accountIdOf(context, email), role);
}
