import { LIFTER } from './columns';

export const social = `
create table follows (
  follower_id ${LIFTER},
  followee_id ${LIFTER},
  accepted boolean not null,
  created_at timestamptz not null,
  primary key (follower_id, followee_id)
);
create index on follows (followee_id, accepted, created_at, follower_id);
create index on follows (follower_id, accepted, created_at, followee_id);

create table blocks (
  blocker_id ${LIFTER},
  blocked_id ${LIFTER},
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create index users_by_name on users ((lower(display_name) collate "C"), id);
`;
