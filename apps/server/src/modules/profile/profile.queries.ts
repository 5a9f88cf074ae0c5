import type { Me, Privacy, ProfileInput } from '@social-gym/domain/lifter';

import { execute, queryOne, sql, type Db } from '../../db/sql';
import type { SubscriptionColumns } from '../../middlewares/authenticate';

export type ProfileChange = Partial<ProfileInput & { privacy: Privacy }>;

export type AccountRow = Omit<Me, 'avatarUrl' | 'subscription'> &
  SubscriptionColumns & { avatarMediaId: string | null };

export function findAccount(db: Db, userId: string): Promise<AccountRow | undefined> {
  return queryOne(
    db,
    sql`select id, email, handle, display_name, avatar_media_id, birth_date, gender, bodyweight_kg,
               unit, time_zone, privacy, role, banned, created_at,
               subscription_status, subscription_plan, subscription_expires_at
        from users where id = ${userId}`,
  );
}

export async function updateProfile(db: Db, userId: string, change: ProfileChange): Promise<void> {
  await execute(
    db,
    sql`update users set
          display_name = coalesce(${change.displayName ?? null}, display_name),
          handle = coalesce(${change.handle ?? null}, handle),
          birth_date = coalesce(${change.birthDate ?? null}, birth_date),
          gender = coalesce(${change.gender ?? null}, gender),
          unit = coalesce(${change.unit ?? null}, unit),
          time_zone = coalesce(${change.timeZone ?? null}, time_zone),
          privacy = coalesce(${change.privacy ?? null}, privacy)
        where id = ${userId}`,
  );
}
