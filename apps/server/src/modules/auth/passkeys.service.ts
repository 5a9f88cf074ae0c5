import type {
  Assertion,
  Attestation,
  CreationOptions,
  Proof,
  Tokens,
} from '@social-gym/domain/account';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { ApiError } from '../../http/errors';
import { refused, type Viewer } from '../../middlewares/authenticate';
import { findCredentials, lockCredentials } from './auth.queries';
import { createAccount, emailTaken } from './auth.service';
import { requireProof } from './credentials.service';
import {
  deletePasskey,
  findPasskey,
  findPasskeysOf,
  insertPasskey,
  type PasskeyKey,
} from './passkeys.queries';
import { openSession } from './sessions.service';
import { throttle } from './throttle';
import { creationOptions, passkeyRefused, verifyAssertion, verifyAttestation } from './webauthn';

const MAX_PASSKEYS = 20;

async function keep(context: Context, db: Db, userId: string, key: PasskeyKey): Promise<void> {
  if (!(await insertPasskey(db, userId, key, context.now()))) throw passkeyRefused();
}

/** The address is checked first, so that no device makes a passkey that could not be used. */
export async function beginPasskeySignUp(
  context: Context,
  email: string,
  { origin, address }: { origin: string; address: string },
): Promise<CreationOptions> {
  await throttle(context, ['signUpsFromAddress', address]);
  if (await findCredentials(context.db, { email })) throw emailTaken();
  return creationOptions(context, { purpose: 'sign-up', origin }, email);
}

export async function signUpWithPasskey(
  context: Context,
  origin: string,
  answer: Attestation,
): Promise<Tokens> {
  const { key, email } = await verifyAttestation(context, { purpose: 'sign-up', origin }, answer);
  return context.db.transaction(async (trx) => {
    const userId = await createAccount(context, email, null, trx);
    await keep(context, trx, userId, key);
    return openSession(context, userId, trx);
  });
}

export async function signInWithPasskey(
  context: Context,
  origin: string,
  answer: Assertion,
): Promise<Tokens> {
  const userId = await verifyAssertion(context, { purpose: 'sign-in', origin }, answer);
  return context.db.transaction(async (trx) => {
    // A reset or a deletion may have come while the signature was being checked.
    const isCurrent = (await lockCredentials(trx, userId)) && (await findPasskey(trx, answer.id));
    if (!isCurrent) throw passkeyRefused();
    return openSession(context, userId, trx);
  });
}

export async function beginAddingPasskey(
  context: Context,
  viewer: Viewer,
  proof: Proof,
): Promise<CreationOptions> {
  const { id: userId, email } = await requireProof(context, viewer, proof);
  if ((await findPasskeysOf(context.db, userId)).length >= MAX_PASSKEYS) {
    throw new ApiError(
      409,
      'too_many_passkeys',
      `An account has at most ${MAX_PASSKEYS} passkeys. Remove one first.`,
    );
  }
  return creationOptions(context, { purpose: 'add-passkey', origin: viewer.origin, userId }, email);
}

export async function addPasskey(
  context: Context,
  { id: userId, origin }: Viewer,
  answer: Attestation,
): Promise<void> {
  const { key } = await verifyAttestation(
    context,
    { purpose: 'add-passkey', origin, userId },
    answer,
  );
  await keep(context, context.db, userId, key);
}

export async function removePasskey(context: Context, userId: string, id: string): Promise<void> {
  await context.db.transaction(async (trx) => {
    const account = await lockCredentials(trx, userId);
    if (!account) throw refused('unauthenticated');
    await deletePasskey(trx, userId, id);
    if (account.passwordHash || (await findPasskeysOf(trx, userId)).length > 0) return;
    throw new ApiError(
      409,
      'last_way_in',
      'This passkey is your only way to sign in. Set a password or add another passkey first.',
    );
  });
}
