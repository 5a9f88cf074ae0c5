import { ID, LIFTER } from './columns';

export const reactions = `
create table cheers (
  target_type text not null check (target_type in ('workout', 'post')),
  target_id ${ID} not null,
  user_id ${LIFTER},
  created_at timestamptz not null,
  primary key (target_type, target_id, user_id)
);
create index on cheers (user_id);

create table comments (
  id ${ID} primary key,
  target_type text not null check (target_type in ('workout', 'post')),
  target_id ${ID} not null,
  user_id ${LIFTER},
  text text not null,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index on comments (target_type, target_id, created_at, id);
create index on comments (user_id);
`;
