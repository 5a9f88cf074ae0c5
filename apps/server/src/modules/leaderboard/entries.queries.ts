import type { RankedLift } from '@social-gym/domain/exercise';
import {
  PLAUSIBLE,
  RANKING_MS,
  type Attempt,
  type JudgedAttempt,
  type WorkoutSets,
} from '@social-gym/domain/leaderboard';
import type { Gender, Privacy } from '@social-gym/domain/lifter';

import { execute, json, prepared, query, sql, textList, type Db, type Sql } from '../../db/sql';
import { boardsAround } from './cells';

/** Every pairing of these lifters with these lifts. */
export interface Scope {
  userIds: string[];
  lifts: readonly RankedLift[];
  /** Given when these new workouts are all that changed: an entry above them needs no look. */
  addedWorkoutIds?: string[];
}

export interface StoredAttempt extends Attempt {
  id: string;
  userId: string;
  lift: RankedLift;
  /** For an attempt that ranks: where, and until when at least. */
  cell: number | null;
  dueAt: string | null;
  heldUntil: string | null;
}

/** All that decides one lifter's entry for one lift. */
export interface Evidence {
  userId: string;
  lift: RankedLift;
  isActive: boolean;
  privacy: Privacy;
  birthDate: string;
  gender: Gender;
  timeZone: string;
  bodyweightKg: number;
  bodyweightOn: string | null;
  workouts: WorkoutSets[];
  judged: JudgedAttempt[];
  /** What is stored now, in the form of `fingerprintOf`. */
  stored: string;
}

/** Tells whether a write would change anything. The ranking attempt comes before the held one. */
export function fingerprintOf(attempts: StoredAttempt[]): string {
  return attempts
    .map(({ id, cell, dueAt, heldUntil, setIds }) =>
      [id, cell ?? 'held', Date.parse((dueAt ?? heldUntil)!), ...setIds].join(' '),
    )
    .join(' ');
}

const BEST_SCORE = sql`cast(bests->'e1rm'->>'tenths' as integer)`;
const epochMs = (time: Sql): Sql => sql`(extract(epoch from ${time}) * 1000)::bigint`;

/**
 * Of the window's workouts it opens only those that can matter: the best of those whose top set
 * surely counts, and each one that is near the limit of the plausible or has a struck set.
 */
export function findEvidence(
  db: Db,
  { userIds, lifts, addedWorkoutIds }: Scope,
  now: Date,
  exceptWorkoutId = '',
): Promise<Evidence[]> {
  const own = sql`user_id = u.id and lift = l.lift`;
  const isUnchallenged = addedWorkoutIds
    ? sql`exists (
        select from leaderboard_entries where ${own} and due_at > ${now} and score > all (
          select coalesce(${BEST_SCORE}, 0) from workout_bests
          where workout_id = any(${textList(addedWorkoutIds)}) and exercise_id = l.lift))`
    : sql`false`;
  return query(
    db,
    prepared(sql`
      select u.id as user_id, l.lift, u.privacy, u.birth_date, u.gender, u.time_zone,
        u.bodyweight_kg, u.bodyweight_on,
        u.handle is not null and not u.banned and u.deleted_at is null as is_active,
        to_json(array(
          select (select json_build_object('id', w.id, 'finishedAt', w.finished_at, 'sets',
                    jsonb_path_query_array(w.exercises::jsonb, '$[*] ? (@.exerciseId == $lift).sets[*]',
                                           jsonb_build_object('lift', l.lift)))
                  from workouts w where w.id = contender.workout_id)
          from (
            select distinct on (doubted) workout_id, case
                when score + 1 > 10 * least("capKg", "timesBodyweight" * u.bodyweight_kg)
                  or workout_id in (select workout_id from leaderboard_attempts
                                    where ${own} and verdict = 'struck')
                then workout_id end as doubted
            from workout_bests, ${BEST_SCORE} score
            where user_id = u.id and exercise_id = l.lift and score > 0
              and finished_at > ${new Date(now.getTime() - RANKING_MS)}
              and workout_id <> ${exceptWorkoutId}
            order by doubted, score desc, finished_at, workout_id) contender)) as workouts,
        to_json(array(
          select json_build_object('workoutId', workout_id, 'setIds', set_ids,
            'weightKg', weight_kg, 'reps', reps, 'verdict', verdict)
          from leaderboard_attempts where ${own} and verdict is not null)) as judged,
        concat_ws(' ',
          (select concat_ws(' ', attempt_id, cell, ${epochMs(sql`due_at`)}, array_to_string(set_ids, ' '))
           from leaderboard_entries where ${own}),
          (select concat_ws(' ', id, 'held', ${epochMs(sql`held_until`)}, array_to_string(set_ids, ' '))
           from leaderboard_attempts where ${own} and held_until is not null)) as stored
      from users u, jsonb_to_recordset(${json(lifts.map((lift) => ({ lift, ...PLAUSIBLE[lift] })))})
        l (lift text, "timesBodyweight" float8, "capKg" float8)
      where u.id = any(${textList(userIds)}) and not ${isUnchallenged}`),
  );
}

const HELD_REASON = 'Held: heavier than is plausible';

/**
 * Makes these the scope's ranking and held attempts. The counts change by the difference, in the
 * order of their key, so that writers wait for one another and never deadlock.
 */
export async function replaceEntries(
  trx: Db,
  { userIds, lifts }: Scope,
  attempts: StoredAttempt[],
  now: Date,
): Promise<void> {
  const inScope = sql`user_id = any(${textList(userIds)}) and lift = any(${textList(lifts)})`;
  await execute(
    trx,
    prepared(sql`
      with wanted as (
        select * from jsonb_to_recordset(${json(attempts)}) a (id text, "userId" text, lift text,
          "workoutId" text, "setIds" text[], "weightKg" float8, reps smallint, score integer,
          "finishedAt" timestamptz, cell smallint, "dueAt" timestamptz, "heldUntil" timestamptz)),
      ranking as (select * from wanted where cell is not null),
      remembered as (
        insert into leaderboard_attempts (id, user_id, lift, workout_id, set_ids, weight_kg, reps,
          finished_at, held_until)
        select id, "userId", lift, "workoutId", "setIds", "weightKg", reps, "finishedAt", "heldUntil"
        from wanted
        on conflict (id) do update set set_ids = excluded.set_ids,
          finished_at = excluded.finished_at, held_until = excluded.held_until),
      released as (
        update leaderboard_attempts set held_until = null
        where ${inScope} and held_until is not null and id not in (select id from wanted)),
      queued as (
        insert into reports (target_type, target_id, owner_id, reason, created_at)
        select 'lift', id, "userId", ${HELD_REASON}, ${now} from wanted where cell is null
        on conflict do nothing),
      withdrawn as (
        delete from reports
        where target_type = 'lift' and reporter_id is null and status = 'open'
          and target_id = any(array(
            select id from leaderboard_attempts where ${inScope} and held_until is not null
            except select id from wanted where cell is null))),
      entered as (
        insert into leaderboard_entries (user_id, lift, cell, score, reps, attempt_id, workout_id,
          set_ids, due_at)
        select "userId", lift, cell, score, reps, id, "workoutId", "setIds", "dueAt" from ranking
        on conflict (user_id, lift) do update set cell = excluded.cell, score = excluded.score,
          reps = excluded.reps, attempt_id = excluded.attempt_id, workout_id = excluded.workout_id,
          set_ids = excluded.set_ids, due_at = excluded.due_at),
      removed as (
        delete from leaderboard_entries
        where ${inScope} and (user_id, lift) not in (select "userId", lift from ranking))
      insert into leaderboard_counts as counts (lift, board, score, lifters)
      select lift, board, score, sum(change)
      from (select lift, cell, score, -1 as change from leaderboard_entries where ${inScope}
            union all select lift, cell, score, 1 from ranking) moves,
        ${boardsAround(sql`cell`)} boards
      group by lift, board, score having sum(change) <> 0
      order by lift, board, score
      on conflict (lift, board, score) do update set lifters = counts.lifters + excluded.lifters`),
  );
}

/** A lifter who is in the middle of a write is left for the next pass, so this never waits. */
export async function lockDueLifters(trx: Db, now: Date, limit: number): Promise<string[]> {
  const rows = await query<{ id: string }>(
    trx,
    sql`select id from users where id = any(array(
          (select user_id from leaderboard_entries where due_at <= ${now} order by due_at limit ${limit})
          union
          (select user_id from leaderboard_attempts where held_until <= ${now} limit ${limit})))
        for no key update skip locked`,
  );
  return rows.map(({ id }) => id);
}
