import type { Plan } from '@social-gym/domain/subscription';

import { execute, query, sql, type Db } from '../../db/sql';

export interface Entitlement {
  startsAt: string;
  endsAt: string;
}

/** False when the account has had a trial or a plan before. */
export async function insertTrial(
  db: Db,
  userId: string,
  { plan, startsAt, endsAt }: Entitlement & { plan: Plan },
): Promise<boolean> {
  const added = await execute(
    db,
    sql`with started as (
          update users set subscription_status = 'trial', subscription_plan = ${plan},
                           subscription_expires_at = ${endsAt}
          where id = ${userId} and subscription_status is null returning id)
        insert into entitlements (user_id, kind, starts_at, ends_at)
        select id, 'trial', ${startsAt}::timestamptz, ${endsAt}::timestamptz from started`,
  );
  return added > 0;
}

export function findEntitlements(db: Db, userId: string): Promise<Entitlement[]> {
  return query(db, sql`select starts_at, ends_at from entitlements where user_id = ${userId}`);
}
