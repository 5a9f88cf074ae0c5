import type { ReactionTarget } from '@social-gym/domain/reactions';

import { execute, sql, type Db, type Sql } from '../../db/sql';
import { seesPost, seesWorkout } from '../visibility/visibility';

export type ReactionKind = 'cheers' | 'comments';

export function isAbout({ type, id }: ReactionTarget): Sql {
  return sql`target_type = ${type} and target_id = ${id}`;
}

/** The id of the target's owner if the viewer may see the target, and otherwise null. */
export function visibleOwner(
  viewer: string | Sql,
  type: ReactionTarget['type'] | Sql,
  id: string | Sql,
): Sql {
  return sql`(case ${type}::text
    when 'workout' then (select tw.user_id from workouts tw join users tu on tu.id = tw.user_id
                         where tw.id = ${id} and ${seesWorkout(viewer, 'tw', 'tu')})
    else (select tp.user_id from posts tp join users tu on tu.id = tp.user_id
          where tp.id = ${id} and ${seesPost(viewer, 'tp', 'tu')}) end)`;
}

/**
 * Every write to cheers or comments goes through here, so the totals cannot drift. `write` returns
 * `target_type, target_id, change`. Totals are locked in key order, so writers do not deadlock.
 */
export function writeCounted(trx: Db, kind: ReactionKind, write: Sql): Promise<number> {
  return execute(
    trx,
    sql`with written as (${write})
        insert into reaction_totals as totals (target_type, target_id, kind, total)
        select target_type, target_id, ${kind}, sum(change) from written where change <> 0
        group by target_type, target_id order by target_type, target_id
        on conflict (target_type, target_id, kind)
        do update set total = totals.total + excluded.total`,
  );
}
