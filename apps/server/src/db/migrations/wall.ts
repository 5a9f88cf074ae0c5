import { ID, LIFTER } from './columns';

export const wall = `
-- The row comes before its files and goes after them, so a crash strands none.
create table media (
  id ${ID} primary key,
  user_id ${LIFTER},
  state text not null check (state in ('arriving', 'ready', 'leaving')),
  media_type text not null check (media_type in ('photo', 'video')),
  content_type text not null,
  width integer not null,
  height integer not null,
  duration_sec double precision,
  thumbhash text not null,
  has_plain_poster boolean not null,
  -- ffmpeg's 720p copy. With it, a frame of the video takes the place of a plain poster.
  has_copy boolean not null default false,
  copy_attempts integer not null default 0,
  -- When to remove it unless something uses it by then. Null while it is in use.
  sweep_at timestamptz
);
create index on media (user_id);
create index on media (sweep_at) where sweep_at is not null;
create index media_to_copy on media (copy_attempts, id) where media_type = 'video' and not has_copy;

-- A deleted post keeps its id, emptied, so that a late retry cannot bring it back.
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
create index on posts (media_id) where not deleted;
create index posts_newest on posts (created_at, id) where not deleted;
create index posts_of_lifts on posts (created_at, id) where not deleted and workout_id is not null;
create index posts_by_lifter on posts (user_id, created_at, id);
`;
