import { queryOne, sql, type Db } from '../../db/sql';
import { seesLifter } from './visibility';

export function findVisibleLifter(
  db: Db,
  viewerId: string,
  id: string,
): Promise<{ id: string; handle: string } | undefined> {
  return queryOne(
    db,
    sql`select u.id, u.handle from users u where u.id = ${id} and ${seesLifter(viewerId, 'u')}`,
  );
}
