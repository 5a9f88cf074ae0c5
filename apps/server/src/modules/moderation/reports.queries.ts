import type { ReportTarget } from '@social-gym/domain/moderation';

import { execute, query, sql, type Db, type Sql } from '../../db/sql';
import { lifterCardColumn, type LifterCardRow } from '../lifters/lifter-card';
import { hasReported } from '../visibility/visibility';

export function isOn({ type, id }: ReportTarget): Sql {
  return sql`target_type = ${type} and target_id = ${id}`;
}

export async function isReportedBy(
  db: Db,
  reporterId: string,
  { type, id }: ReportTarget,
): Promise<boolean> {
  return (await execute(db, sql`select where ${hasReported(reporterId, type, sql`${id}`)}`)) > 0;
}

export async function insertReport(
  db: Db,
  report: { reporterId: string; target: ReportTarget; ownerId: string | null; reason: string },
  now: Date,
): Promise<void> {
  const { reporterId, target, ownerId, reason } = report;
  await execute(
    db,
    sql`insert into reports (reporter_id, target_type, target_id, owner_id, reason, created_at)
        values (${reporterId}, ${target.type}, ${target.id}, ${ownerId}, ${reason}, ${now})
        on conflict do nothing`,
  );
}

export function findLifters(db: Db, ids: string[]): Promise<{ card: LifterCardRow }[]> {
  return query(
    db,
    sql`select ${lifterCardColumn('u')} as card from users u
        where u.id = any(${ids}) and u.deleted_at is null`,
  );
}
