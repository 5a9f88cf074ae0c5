import { createHash, randomBytes } from 'node:crypto';

import { MINUTE_MS } from '@social-gym/domain/time';

import type { Context } from '../../context';
import { execute, queryOne, sql, type Db } from '../../db/sql';

export type Purpose = 'reset' | 'sign-up' | 'sign-in' | 'proof' | 'add-passkey';

interface Subject {
  userId: string | null;
  email: string | null;
}

const hashOf = (secret: string): string => createHash('sha256').update(secret).digest('base64url');

/** A random secret that `redeemChallenge` accepts once, for this purpose alone. */
export async function issueChallenge(
  context: Context,
  purpose: Purpose,
  minutes: number,
  { userId = null, email = null }: Partial<Subject> = {},
): Promise<string> {
  const secret = randomBytes(32).toString('base64url');
  const expiresAt = new Date(context.now().getTime() + minutes * MINUTE_MS);
  await execute(
    context.db,
    sql`insert into challenges (hash, purpose, user_id, email, expires_at)
        values (${hashOf(secret)}, ${purpose}, ${userId}, ${email}, ${expiresAt})`,
  );
  return secret;
}

export function redeemChallenge(
  context: Context,
  purpose: Purpose,
  secret: string,
): Promise<Subject | undefined> {
  return queryOne(
    context.db,
    sql`delete from challenges
        where hash = ${hashOf(secret)} and purpose = ${purpose} and expires_at > ${context.now()}
        returning user_id, email`,
  );
}

export async function revokeChallenges(db: Db, userId: string): Promise<void> {
  await execute(db, sql`delete from challenges where user_id = ${userId}`);
}
