import { ID, LIFTER } from './columns';

export const reactions = `
-- In both tables, counted is false while the lifter is banned or deleted.
create table cheers (
  target_type text not null check (target_type in ('workout', 'post')),
  target_id ${ID} not null,
  user_id ${LIFTER},
  -- A cheer that was taken back keeps its row, so that giving it again notifies nobody.
  withdrawn boolean not null default false,
  counted boolean not null default true,
  created_at timestamptz not null,
  primary key (target_type, target_id, user_id)
);
create index on cheers (user_id, counted);

create table comments (
  id ${ID} primary key,
  target_type text not null check (target_type in ('workout', 'post')),
  target_id ${ID} not null,
  user_id ${LIFTER},
  text text not null,
  hidden boolean not null default false,
  counted boolean not null default true,
  created_at timestamptz not null
);
create index on comments (target_type, target_id, created_at, id);
create index on comments (user_id, counted);

-- Derived: how many rows of each table count for a target. It changes in the same statement.
create table reaction_totals (
  target_type text not null,
  target_id ${ID} not null,
  kind text not null check (kind in ('cheers', 'comments')),
  total integer not null,
  primary key (target_type, target_id, kind)
);
`;
