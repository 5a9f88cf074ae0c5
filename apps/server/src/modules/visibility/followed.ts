import { sql, type Sql } from '../../db/sql';
import { seesContentOf } from './visibility';

/**
 * The `id` and `at` of the newest rows by those whom the viewer follows. `rowsBy` selects these two
 * for one author, along an index. Only the authors of the newest rows can reach a page, and only
 * back to the oldest of those rows, so it costs about one index probe per followed lifter.
 */
export function newestByFollowed(
  viewerId: string,
  rowsBy: (authorId: Sql) => Sql,
  limit: number,
): Sql {
  return sql`
    with authors as (
      select u.id, newest.at from follows f join users u on u.id = f.followee_id,
        lateral (${rowsBy(sql`u.id`)} order by at desc, id desc limit 1) newest
      where f.follower_id = ${viewerId} and f.accepted and ${seesContentOf(viewerId, 'u')}
      order by newest.at desc, newest.id desc limit ${limit})
    select recent.* from authors, lateral (
      select * from (${rowsBy(sql`authors.id`)}) own
      where at >= coalesce((select min(at) from authors having count(*) = ${limit}), '-infinity')
      order by at desc, id desc limit ${limit}) recent
    order by at desc, id desc limit ${limit}`;
}
