import { emailSchema, type Tokens } from '@social-gym/domain/account';
import { DAY_MS } from '@social-gym/domain/time';
import { nanoid } from 'nanoid';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { ApiError } from '../../http/errors';
import { deleteExpired, findCredentials, insertAccount, lockCredentials } from './auth.queries';
import { hashPassword, passwordMatches } from './passwords';
import { openSession } from './sessions.service';
import { rememberAddress, signInCounters, throttle, throttleGuess } from './throttle';

const IDLE_SESSION_DAYS = 365;

interface Login {
  email: string;
  password: string;
}

export function emailTaken(): ApiError {
  return new ApiError(409, 'email_taken', 'This e-mail has an account. Sign in instead.', 'email');
}

/** Returns the new account's id. */
export async function createAccount(
  context: Context,
  email: string,
  passwordHash: string | null,
  db: Db = context.db,
): Promise<string> {
  const id = nanoid();
  if (await insertAccount(db, { id, email, passwordHash }, context.now())) return id;
  throw emailTaken();
}

export async function register(
  context: Context,
  { email, password }: Login,
  address: string,
): Promise<Tokens> {
  await throttle(context, ['signUpsFromAddress', address]);
  const id = await createAccount(context, email, await hashPassword(password));
  await rememberAddress(context, { id, email }, address);
  return openSession(context, id);
}

export async function signIn(
  context: Context,
  { email, password }: Login,
  address: string,
): Promise<Tokens> {
  const wrong = new ApiError(401, 'wrong_credentials', 'The e-mail or the password is wrong.');
  const account = await findCredentials(context.db, { email });
  const isRight = await throttleGuess(context, await signInCounters(context, email, address), () =>
    passwordMatches(password, account?.passwordHash ?? null),
  );
  if (!account || !isRight) throw wrong;

  await rememberAddress(context, account, address);
  return context.db.transaction(async (trx) => {
    // A reset that came while the old password was being checked must shut this device out too.
    const current = await lockCredentials(trx, account.id);
    if (current?.passwordHash !== account.passwordHash) throw wrong;
    return openSession(context, account.id, trx);
  });
}

/** For the operator's commands, which name an account as its owner typed it. */
export async function accountIdOf(context: Context, typedEmail: string): Promise<string> {
  const email = emailSchema.safeParse(typedEmail).data;
  const account = email && (await findCredentials(context.db, { email }));
  if (!account) throw new Error(`No account has the e-mail ${typedEmail}.`);
  return account.id;
}

export function sweepSignIns(context: Context): Promise<void> {
  const now = context.now();
  return deleteExpired(context.db, now, new Date(now.getTime() - IDLE_SESSION_DAYS * DAY_MS));
}
