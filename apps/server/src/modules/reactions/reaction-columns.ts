import type { ReactionTarget } from '@social-gym/domain/reactions';

import { sql, type Sql } from '../../db/sql';

/** The columns `cheerCount`, `commentCount` and `cheered`: three look-ups by key, at any size. */
export function reactionColumns(
  viewerId: string | Sql,
  targetType: ReactionTarget['type'] | Sql,
  targetId: Sql,
): Sql {
  const total = (kind: Sql): Sql => sql`coalesce((select rt.total from reaction_totals rt
    where rt.target_type = ${targetType} and rt.target_id = ${targetId} and rt.kind = ${kind}), 0)`;
  return sql`${total(sql`'cheers'`)} as cheer_count, ${total(sql`'comments'`)} as comment_count,
    coalesce((select not rc.withdrawn from cheers rc where rc.target_type = ${targetType}
              and rc.target_id = ${targetId} and rc.user_id = ${viewerId}), false) as cheered`;
}
