import type { RankedLift } from '@social-gym/domain/exercise';
import type { LiftVerdict } from '@social-gym/domain/leaderboard';
import type { Lift } from '@social-gym/domain/workout';

import { query, queryOne, sql, type Db } from '../../db/sql';
import { seesContentOf } from '../visibility/visibility';

/** A row that has been overtaken by a better lift since the viewer saw it can still be reported. */
export function findAttemptOwner(
  db: Db,
  viewerId: string,
  id: string,
): Promise<{ ownerId: string } | undefined> {
  return queryOne(
    db,
    sql`select u.id as owner_id from leaderboard_attempts a join users u on u.id = a.user_id
        where a.id = ${id} and a.verdict is distinct from 'struck' and ${seesContentOf(viewerId, 'u')}`,
  );
}

export interface AttemptRow extends Lift {
  id: string;
  lift: RankedLift;
  localDate: string;
  bodyweightKg: number | null;
}

export function findAttempts(db: Db, ids: string[]): Promise<AttemptRow[]> {
  return query(
    db,
    sql`select a.id, a.lift, a.weight_kg, a.reps, w.local_date, u.bodyweight_kg
        from leaderboard_attempts a
        join workouts w on w.id = a.workout_id and not w.deleted
        join users u on u.id = a.user_id
        where a.id = any(${ids})`,
  );
}

export function storeVerdict(
  trx: Db,
  id: string,
  verdict: LiftVerdict | null,
): Promise<{ userId: string; lift: RankedLift } | undefined> {
  return queryOne(
    trx,
    sql`update leaderboard_attempts set verdict = ${verdict} where id = ${id} returning user_id, lift`,
  );
}
