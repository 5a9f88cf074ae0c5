import { ID, LIFTER } from './columns';

export const wall = `
create table posts (
  id ${ID} primary key,
  user_id ${LIFTER},
  media_id ${ID} not null,
  caption text not null,
  -- The tagged set, if any.
  workout_id ${ID},
  set_id ${ID},
  is_video boolean not null,
  hidden boolean not null default false,
  deleted boolean not null default false,
  created_at timestamptz not null
);
create index on posts (workout_id, set_id) where workout_id is not null;
`;
