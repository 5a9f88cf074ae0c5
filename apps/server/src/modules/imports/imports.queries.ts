import { empty, execute, query, queryOne, sql, type Db } from '../../db/sql';
import type { Comparable } from './duplicates';

export interface ImportRow {
  id: string;
  fileName: string;
  workouts: number;
  exerciseIds: string[];
  weighInDates: string[];
  createdAt: string;
}

/** A day either side too, since another zone can put the same instant on another date. */
export function findWorkoutsAround(db: Db, userId: string, dates: string[]): Promise<Comparable[]> {
  return query(
    db,
    sql`select started_at, local_date, name, exercises from workouts
        where user_id = ${userId} and not deleted and local_date in (
          select day + shift from unnest(${dates}::date[]) day, generate_series(-1, 1) shift)`,
  );
}

/** Comes after the import's writes, since it notes the version that they reached. */
export async function insertImport(db: Db, userId: string, row: ImportRow): Promise<void> {
  await execute(
    db,
    sql`insert into imports (id, user_id, file_name, workouts, exercise_ids, weigh_in_dates,
          version, created_at)
        values (${row.id}, ${userId}, ${row.fileName}, ${row.workouts}, ${row.exerciseIds},
          ${row.weighInDates}, (select history_version from users where id = ${userId}),
          ${row.createdAt})`,
  );
}

export function findImports(
  db: Db,
  userId: string,
  before: [createdAt: string, id: string] | undefined,
  limit: number,
): Promise<ImportRow[]> {
  return query(
    db,
    sql`select * from imports where user_id = ${userId}
          ${before ? sql`and (created_at, id) < (${before[0]}, ${before[1]})` : empty}
        order by created_at desc, id desc limit ${limit}`,
  );
}

/** Returns what the import brought in and the lifter has not changed since. */
export function deleteImport(
  db: Db,
  userId: string,
  id: string,
): Promise<Record<'workoutIds' | 'exerciseIds' | 'weighInDates', string[]> | undefined> {
  return queryOne(
    db,
    sql`delete from imports i where id = ${id} and user_id = ${userId} returning
          array(select w.id from workouts w
            where w.import_id = i.id and w.version <= i.version) as workout_ids,
          array(select e.id from custom_exercises e
            where e.id = any(i.exercise_ids) and e.version <= i.version) as exercise_ids,
          array(select b.weighed_on::text from bodyweights b
            where b.user_id = i.user_id and b.weighed_on = any(i.weigh_in_dates::date[])
              and b.version <= i.version) as weigh_in_dates`,
  );
}

export async function findUsedExerciseIds(db: Db, userId: string): Promise<string[]> {
  const rows = await query<{ id: string }>(
    db,
    sql`select unnest(custom_exercise_ids) as id from workouts where user_id = ${userId}
        union select unnest(custom_exercise_ids) from templates where owner_id = ${userId}`,
  );
  return rows.map(({ id }) => id);
}
