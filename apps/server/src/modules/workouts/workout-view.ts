import { catalogueExercise } from '@social-gym/domain/catalogue';
import type { Exercise } from '@social-gym/domain/exercise';
import type { Workout } from '@social-gym/domain/history';
import type { LoggedWorkout } from '@social-gym/domain/workout';

import { raw, sql, type Sql } from '../../db/sql';

export interface WorkoutRow extends LoggedWorkout {
  userId: string;
  volumeKg: number;
  revision: number;
  deleted: boolean;
  recordSetIds: string[];
  customExercises: Pick<Exercise, 'id' | 'name' | 'equipment'>[] | null;
}

/** The columns of a `WorkoutRow`, from the `workouts` row with this alias. */
export function workoutColumns(alias: string): Sql {
  const w = raw(alias);
  return sql`${w}.id, ${w}.user_id, ${w}.started_at, ${w}.finished_at, ${w}.local_date, ${w}.name,
    ${w}.note, ${w}.template_id, ${w}.exercises, ${w}.volume_kg, ${w}.shared, ${w}.revision,
    ${w}.deleted,
    array(select set_id from records where workout_id = ${w}.id and not baseline) as record_set_ids,
    case when cardinality(${w}.custom_exercise_ids) > 0 then (
      select json_agg(json_build_object('id', e.id, 'name', e.name, 'equipment', e.equipment))
      from custom_exercises e where e.id = any(${w}.custom_exercise_ids)) end as custom_exercises`;
}

/** The set with this id, as jsonb, from a workout's `exercises` column. */
export function setIn(exercises: Sql, setId: Sql | string): Sql {
  return sql`jsonb_path_query_first(${exercises}::jsonb, '$[*].sets[*] ? (@.id == $id)',
    jsonb_build_object('id', ${setId}::text))`;
}

export function toWorkout(row: WorkoutRow, viewerId: string): Workout {
  const isOwner = row.userId === viewerId;
  return {
    ...row,
    status: row.deleted ? 'deleted' : 'finished',
    note: isOwner ? row.note : null,
    templateId: isOwner ? row.templateId : null,
    exercises: row.exercises.map((entry) => {
      const { name, equipment } =
        catalogueExercise(entry.exerciseId) ??
        row.customExercises!.find(({ id }) => id === entry.exerciseId)!;
      // Spelled out, since spreading costs more than all else in a page of 480 sets.
      const sets = entry.sets.map(({ id, weightKg, reps, done, restSec, kind, rpe }) => ({
        id,
        weightKg,
        reps,
        done,
        restSec,
        kind,
        rpe,
        isPR: row.recordSetIds.includes(id),
      }));
      const { id, exerciseId, superset } = entry;
      return { id, exerciseId, name, equipment, note: isOwner ? entry.note : null, superset, sets };
    }),
  };
}
