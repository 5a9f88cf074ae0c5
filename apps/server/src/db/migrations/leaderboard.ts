import { ID, LIFTER } from './columns';

export const leaderboard = `
-- Every attempt that has ranked or been held, so that a report or a verdict outlives its rank.
create table leaderboard_attempts (
  id ${ID} primary key,
  user_id ${LIFTER},
  lift ${ID} not null,
  workout_id ${ID} not null,
  set_ids text[] collate "C" not null,
  weight_kg double precision not null,
  reps smallint not null,
  finished_at timestamptz not null,
  verdict text check (verdict in ('approved', 'struck')),
  -- Set while it waits for a moderator: when time alone may next end that.
  held_until timestamptz
);
create index on leaderboard_attempts (user_id, lift) where verdict is not null;
create index on leaderboard_attempts (user_id, lift, held_until);
create index on leaderboard_attempts (held_until) where held_until is not null;

-- Derived: one eligible lifter's score for one lift, in tenths of a kg. The digits of a cell are
-- its age band, gender and weight class.
create table leaderboard_entries (
  -- When time alone may next change it.
  due_at timestamptz not null,
  score integer not null,
  cell smallint not null,
  reps smallint not null,
  user_id ${LIFTER},
  lift ${ID} not null,
  attempt_id ${ID} not null,
  workout_id ${ID} not null,
  set_ids text[] collate "C" not null,
  primary key (user_id, lift)
);
create index leaderboard_order on leaderboard_entries (lift, cell, score, user_id);
create index leaderboard_due on leaderboard_entries (due_at);

-- Derived: how many entries hold each score. A board is a cell with 0 for each "any". The spare
-- room in each page lets a count change without touching the index.
create table leaderboard_counts (
  lift ${ID} not null,
  board smallint not null,
  score integer not null,
  lifters integer not null,
  primary key (lift, board, score)
) with (fillfactor = 80);
`;
