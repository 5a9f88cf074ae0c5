import { refusalFor, type Access, type Refusal, type Standing } from '@social-gym/domain/access';
import type { Privacy } from '@social-gym/domain/lifter';
import { SOCKET_PROTOCOL } from '@social-gym/domain/realtime';
import type { Subscription } from '@social-gym/domain/subscription';
import type { Unit } from '@social-gym/domain/weight';
import type { FastifyRequest } from 'fastify';
import jwt from 'jsonwebtoken';

import type { Context } from '../context';
import { prepared, queryOne, sql } from '../db/sql';
import { ApiError } from '../http/errors';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

/** Who is calling, read afresh for every request so that a ban or a role applies at once. */
export interface Viewer extends Standing {
  id: string;
  sessionId: string;
  timeZone: string;
  unit: Unit;
  privacy: Privacy;
  /** Where this caller reaches the server, for the links that it is given. */
  origin: string;
}

const REFUSALS: Record<Refusal, string> = {
  unauthenticated: 'Sign in to continue.',
  banned: 'This account is banned. You can still export your data or delete the account.',
  profile_required: 'Finish your profile first.',
  subscription_expired: 'This needs a subscription or a trial.',
  moderators_only: 'Only moderators can do this.',
};

export function refused(refusal: Refusal): ApiError {
  return new ApiError(refusal === 'unauthenticated' ? 401 : 403, refusal, REFUSALS[refusal]);
}

export function requireAccess(context: Context, viewer: Standing, access: Access): void {
  const refusal = refusalFor(access, viewer, context.now());
  if (refusal) throw refused(refusal);
}

export function originOf(context: Context, request: FastifyRequest): string {
  return context.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
}

const seconds = (context: Context): number => Math.floor(context.now().getTime() / 1000);

export function signAccessToken(context: Context, sessionId: string): string {
  return jwt.sign({ sid: sessionId, iat: seconds(context) }, context.signer.accessTokenKey, {
    expiresIn: ACCESS_TOKEN_SECONDS,
  });
}

function sessionIdOf(context: Context, { headers }: FastifyRequest): string {
  const token =
    headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ??
    headers['sec-websocket-protocol']?.replace(`${SOCKET_PROTOCOL},`, '').trim();
  try {
    const claims = jwt.verify(token ?? '', context.signer.accessTokenKey, {
      algorithms: ['HS256'],
      clockTimestamp: seconds(context),
    });
    return (claims as { sid: string }).sid;
  } catch {
    throw refused('unauthenticated');
  }
}

/** The subscription columns of a `users` row. */
export interface SubscriptionColumns {
  subscriptionStatus: Subscription['status'] | null;
  subscriptionPlan: Subscription['plan'];
  subscriptionExpiresAt: string;
}

export function subscriptionOf(row: SubscriptionColumns): Subscription | null {
  const { subscriptionStatus: status, subscriptionPlan: plan } = row;
  return status && { status, plan, expiresAt: row.subscriptionExpiresAt };
}

export async function loadViewer(
  context: Context,
  { sessionId, origin }: Pick<Viewer, 'sessionId' | 'origin'>,
  access: Access,
): Promise<Viewer> {
  const row = await queryOne<Omit<Viewer, 'subscription'> & SubscriptionColumns>(
    context.db,
    prepared(sql`
      select u.id, u.handle, u.role, u.banned, u.time_zone, u.unit, u.privacy,
             u.subscription_status, u.subscription_plan, u.subscription_expires_at
      from sessions s join users u on u.id = s.user_id
      where s.id = ${sessionId} and u.deleted_at is null`),
  );
  if (!row) throw refused('unauthenticated');
  const viewer = { ...row, sessionId, origin, subscription: subscriptionOf(row) };
  requireAccess(context, viewer, access);
  return viewer;
}

export function authenticate(
  context: Context,
  request: FastifyRequest,
  access: Access,
): Promise<Viewer> {
  const caller = { sessionId: sessionIdOf(context, request), origin: originOf(context, request) };
  return loadViewer(context, caller, access);
}
