import type { DerivedRecord, ExerciseBests, Marks, RecordKind } from '@social-gym/domain/record';

import { execute, json, prepared, query, sql, textList, type Db, type Sql } from '../../db/sql';
import { setIn } from './workout-view';

/** The part of a history whose records may have changed. */
export interface Span {
  exerciseIds: string[];
  from: string;
}

/** Hidden from the planner, as `textList` hides a length, and for the same reason. */
const startOf = ({ from }: Span): Sql => sql`(select ${from}::timestamptz)`;

export interface BestsRow {
  workoutId: string;
  finishedAt: string;
  bests: ExerciseBests;
}

export async function replaceBests(
  trx: Db,
  userId: string,
  workoutIds: string[],
  rows: BestsRow[],
): Promise<void> {
  await execute(
    trx,
    prepared(sql`
      with kept as (
        insert into workout_bests (workout_id, exercise_id, user_id, finished_at, bests)
        select "workoutId", bests->>'exerciseId', ${userId}, "finishedAt", bests
        from jsonb_to_recordset(${json(rows)}) b ("workoutId" text, "finishedAt" timestamptz, bests jsonb)
        on conflict (workout_id, exercise_id) do update
        set finished_at = excluded.finished_at, bests = excluded.bests
        returning workout_id, exercise_id)
      delete from workout_bests
      where workout_id = any(${textList(workoutIds)})
        and (workout_id, exercise_id) not in (select * from kept)`),
  );
}

export interface SpanRow extends Marks {
  exerciseId: string;
  wasDoneBefore: boolean;
  later: [workoutId: string, finishedAtMs: number, bests: ExerciseBests][] | null;
}

/** Per exercise: the marks that stood before the span, and each workout's bests within it. */
export function findSpan(trx: Db, userId: string, span: Span): Promise<SpanRow[]> {
  const from = startOf(span);
  const own = sql`user_id = ${userId} and exercise_id = e.id`;
  const markOf = (kind: RecordKind): Sql => sql`coalesce((
    select tenths from records where ${own} and kind = ${kind} and achieved_at < ${from}
    order by achieved_at desc, workout_id desc limit 1), 0)`;
  return query(
    trx,
    prepared(sql`
      select e.id as exercise_id, ${markOf('maxWeight')} as max_weight, ${markOf('e1rm')} as e1rm,
        (select max(finished_at) from workout_bests where ${own} and finished_at < ${from})
          is not null as was_done_before,
        (select json_agg(json_build_array(workout_id, extract(epoch from finished_at) * 1000, bests))
         from workout_bests where ${own} and finished_at >= ${from}) as later
      from unnest(${textList(span.exerciseIds)}) e (id)`),
  );
}

export async function replaceRecords(
  trx: Db,
  userId: string,
  span: Span,
  records: DerivedRecord[],
): Promise<void> {
  await execute(
    trx,
    prepared(sql`
      with kept as (
        insert into records (user_id, exercise_id, kind, achieved_at, workout_id, set_id, tenths, baseline)
        select ${userId}, r.* from jsonb_to_recordset(${json(records)})
          r ("exerciseId" text, kind text, "achievedAt" timestamptz, "workoutId" text, "setId" text,
             tenths integer, baseline boolean)
        on conflict (user_id, exercise_id, kind, achieved_at, workout_id) do update
        set set_id = excluded.set_id, tenths = excluded.tenths, baseline = excluded.baseline
        returning exercise_id, kind, achieved_at, workout_id)
      delete from records
      where user_id = ${userId} and exercise_id = any(${textList(span.exerciseIds)})
        and kind in ('maxWeight', 'e1rm') and achieved_at >= ${startOf(span)}
        and (exercise_id, kind, achieved_at, workout_id) not in (select * from kept)`),
  );
}

export interface CurrentRecordRow extends Omit<DerivedRecord, 'previousTenths' | 'baseline'> {
  customName: string | null;
  set: { weightKg: number; reps: number };
}

export function findCurrentRecords(
  db: Db,
  userId: string,
  [exerciseId, kind]: [string, string],
  limit: number,
): Promise<CurrentRecordRow[]> {
  return query(
    db,
    sql`select r.*, e.name as custom_name, ${setIn(sql`w.exercises`, sql`r.set_id`)} as set
        from (select distinct on (exercise_id, kind) exercise_id, kind, tenths, workout_id, set_id, achieved_at
              from records where user_id = ${userId} and (exercise_id, kind) > (${exerciseId}, ${kind})
              order by exercise_id, kind, tenths desc limit ${limit}) r
        join workouts w on w.id = r.workout_id
        left join custom_exercises e on e.id = r.exercise_id
        order by r.exercise_id, r.kind`,
  );
}
