import type { Tokens } from '@social-gym/domain/account';
import { nanoid } from 'nanoid';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import { refused, signAccessToken } from '../../middlewares/authenticate';
import { announce, disconnect } from '../../realtime/broadcast';
import { advanceSession, deleteSession, deleteSessionsOf, insertSession } from './sessions.queries';

/** A token's successor is always the same, so a lost reply can simply be asked for again. */
function tokensFor(context: Context, sessionId: string, generation: number): Tokens {
  const claim = `${sessionId}.${generation}`;
  return {
    accessToken: signAccessToken(context, sessionId),
    refreshToken: `${claim}.${context.signer.sign('refresh', claim)}`,
  };
}

export async function openSession(
  context: Context,
  userId: string,
  db: Db = context.db,
): Promise<Tokens> {
  const sessionId = nanoid();
  await insertSession(db, sessionId, userId, context.now());
  return tokensFor(context, sessionId, 0);
}

export async function closeSession(
  context: Context,
  userId: string,
  sessionId: string,
): Promise<void> {
  await deleteSession(context.db, sessionId);
  await announce(context.db, disconnect, { userId, sessionId });
}

/** Signs out every device of a lifter, or all but one. */
export async function closeSessionsOf(trx: Db, userId: string, keptId?: string): Promise<void> {
  for (const { id: sessionId } of await deleteSessionsOf(trx, userId, keptId)) {
    await announce(trx, disconnect, { userId, sessionId });
  }
}

export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const [sessionId = '', count = '', signature = ''] = refreshToken.split('.');
  if (!context.signer.verify('refresh', `${sessionId}.${count}`, signature)) {
    throw refused('unauthenticated');
  }
  const generation = Number(count);
  const session = await advanceSession(context.db, sessionId, generation, context.now());
  if (session?.generation === generation) return tokensFor(context, sessionId, generation + 1);

  // Its successor has been used, so two parties hold this session's tokens.
  if (session) await closeSession(context, session.userId, sessionId);
  throw refused('unauthenticated');
}
