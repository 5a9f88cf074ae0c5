import { ID, LIFTER } from './columns';

export const training = `
create table custom_exercises (
  id ${ID} primary key,
  user_id ${LIFTER},
  name text not null,
  muscle_group text not null,
  equipment text not null,
  archived boolean not null,
  version bigint not null
);
create index on custom_exercises (user_id, version);

-- A null weight marks a removed entry, so that devices hear of the removal.
create table bodyweights (
  user_id ${LIFTER},
  weighed_on date not null,
  weight_kg double precision,
  version bigint not null,
  primary key (user_id, weighed_on)
);

-- A deleted workout keeps its id, emptied, so that it stays deleted.
create table workouts (
  id ${ID} primary key,
  user_id ${LIFTER},
  started_at timestamptz not null,
  finished_at timestamptz not null,
  local_date date not null,
  name text,
  note text,
  template_id ${ID},
  -- Always read and written whole: [{id, exerciseId, note, superset, sets: [...]}]. As jsonb,
  -- turning it back into text would be most of the cost of reading it.
  exercises json not null,
  custom_exercise_ids text[] collate "C" not null,
  volume_kg double precision not null,
  shared boolean not null,
  first_shared_at timestamptz,
  import_id ${ID},
  revision integer not null,
  -- Fingerprints of the writes applied so far, by which a replay is known.
  applied_writes text[] not null,
  version bigint not null,
  deleted boolean not null default false
);
create index workouts_history on workouts (user_id, finished_at, id)
  include (shared, volume_kg) where not deleted;
create index workouts_changes on workouts (user_id, version);
create index workouts_by_date on workouts (user_id, local_date) where not deleted;
create index workouts_shared on workouts (user_id, first_shared_at, id) where shared;
create index workouts_imported on workouts (import_id) where import_id is not null;

-- Derived: each best that a workout reached first, per exercise and kind. The first workout with
-- an exercise is its baseline.
create table records (
  user_id ${LIFTER},
  exercise_id ${ID} not null,
  kind text not null check (kind in ('maxWeight', 'e1rm')),
  achieved_at timestamptz not null,
  workout_id ${ID} not null,
  set_id ${ID} not null,
  tenths integer not null,
  baseline boolean not null,
  primary key (user_id, exercise_id, kind, achieved_at, workout_id)
);
create index on records (workout_id);

-- Derived: each workout's bests per exercise, from which records are worked out again.
create table workout_bests (
  workout_id ${ID} not null,
  exercise_id ${ID} not null,
  user_id ${LIFTER},
  finished_at timestamptz not null,
  bests jsonb not null,
  primary key (workout_id, exercise_id)
);
create index on workout_bests (user_id, exercise_id, finished_at, workout_id);
`;
