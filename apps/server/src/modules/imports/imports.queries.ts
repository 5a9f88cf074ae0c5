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

export async function insertImport(db: Db, userId: string, row: ImportRow): Promise<void> {
  await execute(
    db,
    sql`insert into imports (id, user_id, file_name, workouts, exercise_ids, weigh_in_dates, created_at)
        values (${row.id}, ${userId}, ${row.fileName}, ${row.workouts}, ${row.exerciseIds}, ${row.weighInDates}, ${row.createdAt})`,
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

export function deleteImport(
  db: Db,
  userId: string,
  id: string,
): Promise<(ImportRow & { workoutIds: string[] }) | undefined> {
  return queryOne(
    db,
    sql`delete from imports where id = ${id} and user_id = ${userId}
        returning *, array(select w.id from workouts w where import_id = ${id}) as workout_ids`,
  );
}

export async function findUsedExerciseIds(db: Db, userId: string): Promise<string[]> {
  const rows = await query<{ id: string }>(
    db,
    sql`select distinct unnest(custom_exercise_ids) as id from workouts where user_id = ${userId}`,
  );
  return rows.map(({ id }) => id);
}
