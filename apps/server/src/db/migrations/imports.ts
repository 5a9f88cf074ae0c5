import { ID, LIFTER } from './columns';

export const imports = `
-- What undoing an import removes. Its workouts name it in workouts.import_id.
create table imports (
  id ${ID} primary key,
  user_id ${LIFTER},
  file_name text not null,
  workouts integer not null,
  exercise_ids text[] not null,
  weigh_in_dates text[] not null,
  -- The lifter's history version once it was in. A row with a higher one has been changed since.
  version bigint not null,
  created_at timestamptz not null
);
create index on imports (user_id, created_at, id);
`;
