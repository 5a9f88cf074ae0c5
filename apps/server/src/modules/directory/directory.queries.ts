import type { Privacy } from '@social-gym/domain/lifter';
import { FOLLOWER_COUNT_LIMIT } from '@social-gym/domain/social';

import { query, queryOne, raw, sql, type Db, type Sql } from '../../db/sql';
import { lifterCardColumn, type LifterCardRow } from '../lifters/lifter-card';
import { isFollowing, seesContentOf, seesLifter } from '../visibility/visibility';

export interface ProfileRow {
  lifter: LifterCardRow;
  privacy: Privacy;
  accepted: boolean | null;
  followsYou: boolean;
  isOpen: boolean;
  sharedWorkouts: number;
  sharedVolumeKg: number;
  lifetimeKg: number;
  followers: number;
  following: number;
}

export function findProfile(
  db: Db,
  viewerId: string,
  userId: string,
): Promise<ProfileRow | undefined> {
  const count = (own: string, other: string): Sql => sql`(select count(*) from (
    select from follows f join users o on o.id = f.${raw(other)}
    where f.${raw(own)} = ${userId} and f.accepted and ${seesLifter(viewerId, 'o')}
    limit ${FOLLOWER_COUNT_LIMIT}) counted)`;
  return queryOne(
    db,
    sql`select ${lifterCardColumn('u')} as lifter, u.privacy, totals.*,
          (select accepted from follows where follower_id = ${viewerId} and followee_id = u.id),
          ${isFollowing(userId, viewerId)} as follows_you, ${seesContentOf(viewerId, 'u')} as is_open,
          ${count('followee_id', 'follower_id')} as followers,
          ${count('follower_id', 'followee_id')} as following
        from users u, (
          select count(*) filter (where shared) as shared_workouts,
            coalesce(sum(volume_kg) filter (where shared), 0) as shared_volume_kg,
            coalesce(sum(volume_kg), 0) as lifetime_kg
          from workouts where user_id = ${userId} and not deleted) totals
        where u.id = ${userId} and ${seesLifter(viewerId, 'u')}`,
  );
}

/** Matches by handle (0) come before matches by name (1). */
export type SearchKey = [source: 0 | 1, term: string, id: string];

export function findLifters(
  db: Db,
  viewerId: string,
  text: string,
  [source, term, id]: SearchKey,
  limit: number,
): Promise<{ lifter: LifterCardRow; source: 0 | 1; term: string }[]> {
  // A range and not LIKE, so that no character of the text has a meaning.
  const startsWithText = (column: Sql): Sql =>
    sql`(${column} >= lower(${text}) and ${column} < lower(${text}) || ${'\u{10FFFF}'})`;
  const matches = (own: 0 | 1, column: Sql, isWanted: Sql): Sql => sql`(
    select ${lifterCardColumn('u')} as lifter, ${own}::integer as source, ${column} as term, u.id
    from users u
    where ${isWanted} and ${startsWithText(column)} and u.id <> ${viewerId}
      and (${column}, u.id) > (${source === own ? term : ''}, ${source === own ? id : ''})
      and ${seesLifter(viewerId, 'u')}
    order by ${column}, u.id limit ${limit})`;
  const handle = sql`u.handle`;
  return query(
    db,
    sql`${matches(0, handle, sql`${source === 0}`)} union all
        ${matches(1, sql`(lower(u.display_name) collate "C")`, sql`not ${startsWithText(handle)}`)}
        order by source, term, id limit ${limit}`,
  );
}
