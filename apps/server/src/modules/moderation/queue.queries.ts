import type { Case, LogEntry, ReportType } from '@social-gym/domain/moderation';

import { empty, query, sql, type Db } from '../../db/sql';
import { lifterCardColumn, type LifterCardRow } from '../lifters/lifter-card';

const MAX_REASONS = 5;

type Key = [createdAt: string, id: string];

export interface SubjectRow {
  id: string;
  targetType: ReportType;
  targetId: string;
  owner: LifterCardRow | null;
}

export type CaseRow = SubjectRow &
  Pick<Case, 'reportCount' | 'reasons' | 'held' | 'openedAt'> & { bannable: boolean };

export type LogRow = SubjectRow & Omit<LogEntry, 'owner' | 'preview'>;

const OWNER = sql`case when u.id is not null then ${lifterCardColumn('u')} end as owner`;

/** A target's oldest open report stands for it, so a page reads no further than it shows. */
export function findCases(db: Db, after: Key | undefined, limit: number): Promise<CaseRow[]> {
  const alike = sql`from reports other where other.target_type = r.target_type
    and other.target_id = r.target_id and other.status = 'open'`;
  return query(
    db,
    sql`select r.id, r.target_type, r.target_id, r.created_at as opened_at, ${OWNER},
          coalesce(u.role = 'lifter' and not u.banned, false) as bannable,
          (select count(other.reporter_id)::int ${alike}) as report_count,
          exists (select ${alike} and other.reporter_id is null) as held,
          (select json_agg(given) from (
             select other.reason, count(*) as count ${alike}
             group by other.reason order by count desc, other.reason limit ${MAX_REASONS}) given) as reasons
        from reports r left join users u on u.id = r.owner_id
        where r.status = 'open' and u.deleted_at is null
          ${after ? sql`and (r.created_at, r.id) > (${after[0]}, ${after[1]})` : empty}
          and not exists (select ${alike} and (other.created_at, other.id) < (r.created_at, r.id))
        order by r.created_at, r.id limit ${limit}`,
  );
}

export function findLog(db: Db, before: Key | undefined, limit: number): Promise<LogRow[]> {
  return query(
    db,
    sql`select a.id, a.decision, a.target_type, a.target_id, a.created_at, a.undone_at, ${OWNER},
          (select handle from users where id = a.moderator_id and deleted_at is null) as moderator_handle,
          (select handle from users where id = a.undone_by and deleted_at is null) as undone_by_handle
        from moderation_actions a left join users u on u.id = a.owner_id
        where u.deleted_at is null
          ${before ? sql`and (a.created_at, a.id) < (${before[0]}, ${before[1]})` : empty}
        order by a.created_at desc, a.id desc limit ${limit}`,
  );
}
