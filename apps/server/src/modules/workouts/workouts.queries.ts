import type { LoggedWorkout } from '@social-gym/domain/workout';

import { empty, execute, prepared, query, queryOne, sql, textList, type Db } from '../../db/sql';
import { seesWorkout } from '../visibility/visibility';
import { workoutColumns, type WorkoutRow } from './workout-view';

export type StoredWorkout = WorkoutRow & { appliedWrites: string[] };

export interface WorkoutToStore extends LoggedWorkout {
  customExerciseIds: string[];
  volumeKg: number;
  revision: number;
  appliedWrites: string[];
  importId: string | null;
  deleted: boolean;
}

/** One lifter's history changes one write at a time. The lock lasts until the transaction ends. */
export async function lockHistory(trx: Db, userId: string): Promise<void> {
  await execute(trx, prepared(sql`select from users where id = ${userId} for no key update`));
}

/** Whoever owns them, deleted ones included. */
export function findStoredWorkouts(db: Db, ids: string[]): Promise<StoredWorkout[]> {
  return query(
    db,
    prepared(
      sql`select ${workoutColumns('w')}, applied_writes from workouts w where id = any(${textList(ids)})`,
    ),
  );
}

/** Returns how many were written: an id that another lifter owns is left alone. */
export function upsertWorkouts(
  trx: Db,
  userId: string,
  workouts: WorkoutToStore[],
  now: Date,
): Promise<number> {
  return execute(
    trx,
    prepared(sql`
      with lifter as (
        update users set history_version = history_version + ${workouts.length}
        where id = ${userId} returning id, history_version)
      insert into workouts (id, user_id, started_at, finished_at, local_date, name, note,
        template_id, exercises, custom_exercise_ids, volume_kg, shared, first_shared_at, import_id,
        revision, applied_writes, version, deleted)
      select w.id, lifter.id, "startedAt", "finishedAt", "localDate", name, note, "templateId",
        exercises, "customExerciseIds", "volumeKg", shared,
        case when shared then ${now}::timestamptz end, "importId", revision, "appliedWrites",
        history_version + 1 - row_number() over (order by "finishedAt" desc), deleted
      from lifter, json_to_recordset(${JSON.stringify(workouts)}) w (id text,
        "startedAt" timestamptz, "finishedAt" timestamptz, "localDate" date, name text, note text,
        "templateId" text, exercises json, "customExerciseIds" text[], "volumeKg" float8,
        shared boolean, "importId" text, revision integer, "appliedWrites" text[], deleted boolean)
      on conflict (id) do update set
        started_at = excluded.started_at, finished_at = excluded.finished_at,
        local_date = excluded.local_date, name = excluded.name, note = excluded.note,
        template_id = excluded.template_id, exercises = excluded.exercises,
        custom_exercise_ids = excluded.custom_exercise_ids, volume_kg = excluded.volume_kg,
        shared = excluded.shared,
        first_shared_at = coalesce(workouts.first_shared_at, excluded.first_shared_at),
        revision = excluded.revision, applied_writes = excluded.applied_writes,
        version = excluded.version, deleted = excluded.deleted
      where workouts.user_id = excluded.user_id`),
  );
}

export function findVisibleWorkout(
  db: Db,
  viewerId: string,
  id: string,
): Promise<WorkoutRow | undefined> {
  return queryOne(
    db,
    sql`select ${workoutColumns('w')} from workouts w join users u on u.id = w.user_id
        where w.id = ${id} and ${seesWorkout(viewerId, 'w', 'u')}`,
  );
}

export function findHistory(
  db: Db,
  userId: string,
  before: [finishedAt: string, id: string] | undefined,
  limit: number,
): Promise<WorkoutRow[]> {
  return query(
    db,
    prepared(sql`
      select ${workoutColumns('w')} from workouts w
      where user_id = ${userId} and not deleted
        ${before ? sql`and (finished_at, id) < (${before[0]}, ${before[1]})` : empty}
      order by finished_at desc, id desc limit ${limit}`),
  );
}

export async function findHistoryVersion(db: Db, userId: string): Promise<number> {
  const row = await queryOne<{ historyVersion: number }>(
    db,
    sql`select history_version from users where id = ${userId}`,
  );
  return row?.historyVersion ?? 0;
}

export function findChangedWorkouts(
  db: Db,
  userId: string,
  { since, upTo, limit }: { since: number; upTo: number; limit: number },
): Promise<(WorkoutRow & { version: number })[]> {
  return query(
    db,
    sql`select ${workoutColumns('w')}, version from workouts w
        where user_id = ${userId} and version > ${since} and version <= ${upTo}
        order by version limit ${limit}`,
  );
}
