import { TOP_LIFTS, type Wrap, type WrapSummary } from '@social-gym/domain/wrap';

import { empty, query, queryOne, sql, type Db, type Sql } from '../../db/sql';
import { setIn } from '../workouts/workout-view';

/** The workouts `w` that the wrap `p` covers. */
const covered = sql`w.user_id = p.user_id and not w.deleted
  and w.local_date between p.starts_on and p.ends_on`;

const issuedTo = (userId: string): Sql => sql`user_id = ${userId} and waiting_in is null`;

const summaryColumns = sql`p.id, p.user_id, p.period, p.starts_on as start, p.ends_on as "end", totals.*`;
const totals = sql`lateral (
  select sum(volume_kg::numeric) as total_volume_kg, count(*) as sessions,
    count(distinct local_date) as days_trained
  from workouts w where ${covered}) totals`;

export function findWraps(
  db: Db,
  userId: string,
  before: [end: string, id: string] | undefined,
  limit: number,
): Promise<WrapSummary[]> {
  return query(
    db,
    sql`select ${summaryColumns}
        from (select * from wraps where ${issuedTo(userId)}
                ${before ? sql`and (ends_on, id) < (${before[0]}, ${before[1]})` : empty}
              order by ends_on desc, id desc limit ${limit}) p, ${totals}
        order by p.ends_on desc, p.id desc`,
  );
}

const topLifts = sql`
  select ${setIn(sql`exercises`, sql`set_id`)}
    || jsonb_build_object('exerciseId', exercise_id, 'value', tenths / 10.0)
  from (select distinct on (b.exercise_id) b.exercise_id, w.exercises,
          (bests #>> '{e1rm,tenths}')::integer as tenths, bests #>> '{e1rm,setId}' as set_id
        from workouts w join workout_bests b on b.workout_id = w.id
        where ${covered} and bests ->> 'e1rm' is not null
        order by b.exercise_id, tenths desc, w.finished_at, w.id) best
  order by tenths desc, exercise_id limit ${TOP_LIFTS}`;

const recordSets = sql`
  select ${setIn(sql`w.exercises`, sql`r.set_id`)}
    || jsonb_build_object('exerciseId', r.exercise_id, 'setId', r.set_id, 'localDate', w.local_date)
  from workouts w,
    lateral (select exercise_id, set_id, min(kind) as kind from records
             where workout_id = w.id and not baseline group by exercise_id, set_id) r
  where ${covered} order by w.local_date, w.finished_at, w.id, r.exercise_id, r.kind`;

const sessions = sql`
  select jsonb_build_object('id', w.id, 'name', name, 'localDate', local_date, 'volumeKg', volume_kg,
    'exerciseIds', jsonb_path_query_array(exercises::jsonb, '$[*].exerciseId'))
  from workouts w where ${covered} order by local_date, finished_at, w.id`;

/** One statement, so that the totals and the lists come from the same moment. */
export function findWrap(
  db: Db,
  userId: string,
  id: string,
): Promise<Omit<Wrap, 'prIds'> | undefined> {
  return queryOne(
    db,
    sql`select ${summaryColumns}, to_json(array(${topLifts})) as top_lifts,
          to_json(array(${recordSets})) as records, to_json(array(${sessions})) as workouts
        from (select * from wraps where ${issuedTo(userId)} and id = ${id}) p, ${totals}`,
  );
}
