import { randomBytes } from 'node:crypto';

import { meApi, type Tokens } from '@social-gym/domain/account';
import type { Privacy, ProfileInput } from '@social-gym/domain/lifter';
import { subscriptionApi } from '@social-gym/domain/subscription';
import bcrypt from 'bcryptjs';

import type { Context } from '../context';
import { execute, sql } from '../db/sql';
import { signAccessToken } from '../middlewares/authenticate';
import { createAccount } from '../modules/auth/auth.service';
import { openSession } from '../modules/auth/sessions.service';
import { TestClient } from './client';

export const TEST_PASSWORD = 'chalk-and-iron';
const cheapHash = bcrypt.hashSync(TEST_PASSWORD, 4);

export const TEST_PROFILE = {
  displayName: 'Test lifter',
  birthDate: '1998-06-15',
  gender: 'male',
  bodyweightKg: 82,
  unit: 'kg',
  timeZone: 'UTC',
} as const;

export interface LifterOptions extends Partial<ProfileInput> {
  privacy?: Privacy;
  role?: 'moderator';
  /** The default outlasts any jump of the clock. */
  subscription?: 'lasting' | 'trial' | 'none';
}

export type TestLifter = TestClient & { id: string; handle: string; email: string; tokens: Tokens };

/** A lifter with a profile, whose calls always carry a token that is fresh by the server's clock. */
export async function signUp(
  context: Context,
  url: string,
  { privacy, role, subscription = 'lasting', ...profile }: LifterOptions = {},
): Promise<TestLifter> {
  const handle = profile.handle ?? `lifter_${randomBytes(4).toString('hex')}`;
  const email = `${handle}@example.com`;
  const id = await createAccount(context, email, cheapHash);
  const tokens = await openSession(context, id);
  const [sessionId = ''] = tokens.refreshToken.split('.');
  const client = new TestClient(url, () => signAccessToken(context, sessionId));

  await client.call(meApi.putProfile, {
    body: { ...TEST_PROFILE, ...profile, handle },
  });
  if (privacy) await client.call(meApi.patch, { body: { privacy } });
  if (role) await execute(context.db, sql`update users set role = ${role} where id = ${id}`);
  if (subscription === 'trial') {
    await client.call(subscriptionApi.startTrial, { body: { plan: 'monthly' } });
  } else if (subscription === 'lasting') {
    await execute(
      context.db,
      sql`update users set subscription_status = 'active', subscription_plan = 'annual',
                           subscription_expires_at = '2100-01-01' where id = ${id}`,
    );
  }
  return Object.assign(client, { id, handle, email, tokens });
}
