import type { Subscription } from '@social-gym/domain/subscription';

import { execute, query, queryOne, sql, type Db } from '../../db/sql';
import { subscriptionOf, type SubscriptionColumns } from '../../middlewares/authenticate';

export interface Entitlement {
  startsAt: string;
  endsAt: string;
}

/** As last granted, whatever the clock says. */
export async function lockSubscription(trx: Db, userId: string): Promise<Subscription | null> {
  const row = await queryOne<SubscriptionColumns>(
    trx,
    sql`select subscription_status, subscription_plan, subscription_expires_at
        from users where id = ${userId} for no key update`,
  );
  return row ? subscriptionOf(row) : null;
}

export async function updateSubscription(
  trx: Db,
  userId: string,
  { status, plan, expiresAt }: Subscription,
): Promise<void> {
  await execute(
    trx,
    sql`update users set subscription_status = ${status}, subscription_plan = ${plan},
                         subscription_expires_at = ${expiresAt}
        where id = ${userId}`,
  );
}

/** The new period takes over from whatever was left of earlier ones. */
export async function startEntitlement(
  trx: Db,
  userId: string,
  kind: 'trial' | 'paid',
  { startsAt, endsAt }: Entitlement,
): Promise<void> {
  await execute(
    trx,
    sql`with ended as (
          update entitlements set ends_at = ${startsAt}
          where user_id = ${userId} and ends_at > ${startsAt})
        insert into entitlements (user_id, kind, starts_at, ends_at)
        values (${userId}, ${kind}, ${startsAt}, ${endsAt})`,
  );
}

export function findEntitlements(db: Db, userId: string): Promise<Entitlement[]> {
  return query(db, sql`select starts_at, ends_at from entitlements where user_id = ${userId}`);
}
