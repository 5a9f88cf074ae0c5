import { DEFAULT_REST_SEC, type Exercise } from '@social-gym/domain/exercise';

import { execute, json, prepared, query, queryOne, sql, type Db } from '../../db/sql';

export type CustomExercise = Omit<Exercise, 'ownerId' | 'defaultRestSec'>;

const columns = sql`id, name, muscle_group, equipment, archived, user_id as owner_id,
  ${DEFAULT_REST_SEC}::integer as default_rest_sec`;

export function findExercises(db: Db, ids: string[]): Promise<Exercise[]> {
  return query(db, prepared(sql`select ${columns} from custom_exercises where id = any(${ids})`));
}

export function findExercisesSince(db: Db, userId: string, since: number): Promise<Exercise[]> {
  return query(
    db,
    sql`select ${columns} from custom_exercises where user_id = ${userId} and version > ${since}`,
  );
}

export async function countExercises(db: Db, userId: string): Promise<number> {
  const row = await queryOne<{ count: number }>(
    db,
    sql`select count(*) from custom_exercises where user_id = ${userId}`,
  );
  return row!.count;
}

/** Returns how many were written: an id that another lifter owns is left alone. */
export function upsertExercises(
  db: Db,
  userId: string,
  exercises: CustomExercise[],
): Promise<number> {
  return execute(
    db,
    sql`with lifter as (
          update users set history_version = history_version + 1 where id = ${userId}
          returning id, history_version)
        insert into custom_exercises (id, user_id, name, muscle_group, equipment, archived, version)
        select e.id, lifter.id, name, "muscleGroup", equipment, archived, history_version
        from lifter, jsonb_to_recordset(${json(exercises)})
          e (id text, name text, "muscleGroup" text, equipment text, archived boolean)
        on conflict (id) do update
        set name = excluded.name, muscle_group = excluded.muscle_group, version = excluded.version,
            equipment = excluded.equipment, archived = excluded.archived
        where custom_exercises.user_id = excluded.user_id`,
  );
}
