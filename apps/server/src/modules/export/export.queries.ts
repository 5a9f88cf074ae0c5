import { query, sql, type Db, type Sql } from '../../db/sql';
import { carriedTemplate, seesLifter } from '../visibility/visibility';

/**
 * What a lifter stored besides their training. Each selects a unique, indexed `key`, by which it
 * is paged; its other columns are the exported item.
 */
export function sectionsOf(userId: string): Record<string, Sql> {
  const handleOf = (id: Sql): Sql =>
    sql`(select handle from users u where u.id = ${id} and ${seesLifter(userId, 'u')})`;
  return {
    following: sql`select followee_id as key, ${handleOf(sql`followee_id`)}, accepted, created_at
      from follows where follower_id = ${userId}`,
    followers: sql`select follower_id as key, ${handleOf(sql`follower_id`)}, accepted, created_at
      from follows where followee_id = ${userId}`,
    blocked: sql`select blocked_id as key, (select handle from users where id = blocked_id), created_at
      from blocks where blocker_id = ${userId}`,
    posts: sql`select id as key, id, media_id, is_video, caption, workout_id, set_id, hidden, created_at
      from posts where user_id = ${userId} and not deleted`,
    comments: sql`select id as key, id, target_type, target_id, text, hidden, created_at
      from comments where user_id = ${userId}`,
    cheers: sql`select target_id || target_type as key, target_type, target_id, created_at
      from cheers where user_id = ${userId} and not withdrawn`,
    templates: sql`select id as key, id, name, description, items, public, saves
      from templates where owner_id = ${userId} and not deleted`,
    messages: sql`select id as key, ${handleOf(sql`sender_id`)} as sender,
        ${handleOf(sql`recipient_id`)} as recipient, text,
        ${carriedTemplate('messages')} as template, sent_at, read_at
      from messages where sender_id = ${userId}
        or (recipient_id = ${userId} and ${handleOf(sql`sender_id`)} is not null)`,
    reports: sql`select id as key, target_type, target_id, reason, status, created_at
      from reports where reporter_id = ${userId}`,
    passkeys: sql`select id as key, created_at, used_at from passkeys where user_id = ${userId}`,
    subscriptionPeriods: sql`select starts_at::text || ends_at::text as key, kind, starts_at, ends_at
      from entitlements where user_id = ${userId}`,
    imports: sql`select id as key, file_name, workouts, created_at from imports where user_id = ${userId}`,
  };
}

export type SectionRow = { key: string } & Record<string, unknown>;

export function findSectionRows(
  db: Db,
  section: Sql,
  afterKey: string,
  limit: number,
): Promise<SectionRow[]> {
  return query(
    db,
    sql`select * from (${section}) s where key > ${afterKey} order by key limit ${limit}`,
  );
}
