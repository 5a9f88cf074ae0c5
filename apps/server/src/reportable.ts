import type { Preview, ReportType } from '@social-gym/domain/moderation';

import type { Context } from './context';
import { sql, type Db, type Sql } from './db/sql';
import type { Viewer } from './middlewares/authenticate';

/** What moderators' decisions on a target add up to. A struck lift is `hidden`. */
export type Verdict = 'hidden' | 'approved' | null;

/** How the module that owns a kind of content lets it be reported and moderated. */
export interface Reportable {
  type: ReportType;
  /** Undefined unless the viewer may see it. What is built in has a null owner. */
  findVisible(
    db: Db,
    viewerId: string,
    id: string,
  ): Promise<{ ownerId: string | null } | undefined>;
  /** Whoever may see it, hidden or not, in one statement. What was deleted is left out. */
  preview(
    context: Context,
    moderator: Viewer,
    ids: string[],
  ): Promise<(Preview & { id: string })[]>;
  /**
   * States the whole result, after a decision or an undo, under the lock on the owner's row. Only
   * a lift is ever `approved`. The content may have been deleted since.
   */
  setVerdict?(
    context: Context,
    trx: Db,
    target: { id: string; ownerId: string | null },
    verdict: Verdict,
  ): Promise<void>;
}

/** The one exception to the visibility rule: a moderator may open the files of what was reported. */
export function mayReview(viewerId: string | Sql, type: ReportType, targetId: Sql): Sql {
  return sql`(exists (select from users reviewer where reviewer.id = ${viewerId}
                      and reviewer.role = 'moderator' and reviewer.deleted_at is null)
    and exists (select from reports where target_type = ${type} and target_id = ${targetId}))`;
}
