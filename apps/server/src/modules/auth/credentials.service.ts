import type { accountApi, Proof } from '@social-gym/domain/account';
import type { ResponseOf } from '@social-gym/domain/api';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { ApiError, invalid } from '../../http/errors';
import { refused, type Viewer } from '../../middlewares/authenticate';
import { findCredentials, updatePassword, type Credentials } from './auth.queries';
import { revokeChallenges } from './challenges';
import { deletePasskeysOf, findPasskeysOf } from './passkeys.queries';
import { hashPassword, passwordMatches } from './passwords';
import { closeSessionsOf } from './sessions.service';
import { throttleGuess } from './throttle';
import { verifyAssertion } from './webauthn';

async function credentialsOf(context: Context, id: string): Promise<Credentials> {
  const account = await findCredentials(context.db, { id });
  if (!account) throw refused('unauthenticated');
  return account;
}

export async function signInMethods(
  context: Context,
  userId: string,
): Promise<ResponseOf<typeof accountApi.signInMethods>> {
  const { passwordHash } = await credentialsOf(context, userId);
  return { hasPassword: passwordHash !== null, passkeys: await findPasskeysOf(context.db, userId) };
}

/** A wrong proof answers 403, since 401 would tell the app that its session has ended. */
export async function requireProof(
  context: Context,
  { id: userId, sessionId, origin }: Viewer,
  { password, passkey }: Proof,
): Promise<Credentials> {
  const account = await credentialsOf(context, userId);
  if (passkey) {
    await verifyAssertion(context, { purpose: 'proof', origin, userId }, passkey);
    return account;
  }
  if (!password) throw invalid('password', 'Enter your password.');
  const isRight = await throttleGuess(context, [['guessesInSession', sessionId]], () =>
    passwordMatches(password, account.passwordHash),
  );
  if (isRight) return account;
  throw new ApiError(403, 'wrong_password', 'This password is wrong.', 'password');
}

export async function changePassword(
  context: Context,
  viewer: Viewer,
  { newPassword, ...proof }: Proof & { newPassword: string },
): Promise<void> {
  await requireProof(context, viewer, proof);
  const passwordHash = await hashPassword(newPassword);
  await context.db.transaction(async (trx) => {
    await updatePassword(trx, viewer.id, passwordHash);
    await revokeChallenges(trx, viewer.id);
    await closeSessionsOf(trx, viewer.id, viewer.sessionId);
  });
}

/** Ends every session and socket, and every way in but the password. */
export async function revokeAccess(trx: Db, userId: string): Promise<void> {
  await deletePasskeysOf(trx, userId);
  await revokeChallenges(trx, userId);
  await closeSessionsOf(trx, userId);
}
