import type { Tokens } from '@social-gym/domain/account';
import { nanoid } from 'nanoid';

import type { Context } from '../../context';
import { ApiError } from '../../http/errors';
import { findCredentials, insertAccount } from './auth.queries';
import { hashPassword, passwordMatches } from './passwords';
import { openSession } from './sessions.service';

/** Returns the new account's id. */
export async function createAccount(
  context: Context,
  email: string,
  passwordHash: string | null,
): Promise<string> {
  const id = nanoid();
  if (await insertAccount(context.db, { id, email, passwordHash, now: context.now() })) return id;
  throw new ApiError(409, 'email_taken', 'This e-mail has an account. Sign in instead.', 'email');
}

export async function register(context: Context, email: string, password: string): Promise<Tokens> {
  return openSession(context, await createAccount(context, email, await hashPassword(password)));
}

export async function signIn(context: Context, email: string, password: string): Promise<Tokens> {
  const account = await findCredentials(context.db, email);
  const isMatch = await passwordMatches(password, account?.passwordHash ?? null);
  if (account && isMatch) return openSession(context, account.id);
  throw new ApiError(401, 'wrong_credentials', 'The e-mail or the password is wrong.');
}
