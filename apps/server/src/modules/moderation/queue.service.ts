import type { Page, PageQuery } from '@social-gym/domain/api';
import {
  decisionsOn,
  type Case,
  type LogEntry,
  type Preview,
  type Subject,
} from '@social-gym/domain/moderation';

import type { Context } from '../../context';
import { readCursor, timeAndId, toPage } from '../../http/cursor';
import type { Viewer } from '../../middlewares/authenticate';
import { toLifterCard } from '../lifters/lifter-card';
import { findCases, findLog, type SubjectRow } from './queue.queries';
import { reportableOf } from './reports.service';

/** Reads what the rows are about, with one statement for each kind of content among them. */
async function loadSubjects(
  context: Context,
  moderator: Viewer,
  rows: SubjectRow[],
): Promise<(row: SubjectRow) => Subject> {
  const previews = new Map<string, Preview>();
  for (const type of new Set(rows.map((row) => row.targetType))) {
    const ids = rows.filter((row) => row.targetType === type).map((row) => row.targetId);
    const found = await reportableOf(context, type)?.preview(context, moderator, ids);
    for (const preview of found ?? []) previews.set(`${type}/${preview.id}`, preview);
  }
  return ({ targetType, targetId, owner }) => ({
    targetType,
    targetId,
    owner: owner && toLifterCard(context, moderator, owner),
    preview: previews.get(`${targetType}/${targetId}`) ?? null,
  });
}

export async function listCases(
  context: Context,
  moderator: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Case>> {
  const rows = await findCases(context.db, readCursor(cursor, timeAndId), limit + 1);
  const subjectOf = await loadSubjects(context, moderator, rows);
  return toPage(
    rows,
    limit,
    (row) => [row.openedAt, row.id],
    (row) => ({ ...row, ...subjectOf(row), decisions: decisionsOn(row) }),
  );
}

export async function listLog(
  context: Context,
  moderator: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<LogEntry>> {
  const rows = await findLog(context.db, readCursor(cursor, timeAndId), limit + 1);
  const subjectOf = await loadSubjects(context, moderator, rows);
  return toPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) => ({ ...row, ...subjectOf(row) }),
  );
}
