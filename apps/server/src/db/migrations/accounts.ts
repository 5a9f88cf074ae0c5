import { ID, LIFTER } from './columns';

export const accounts = `
create table instance (
  singleton boolean primary key default true check (singleton),
  secret text not null
);

-- Empty unless the lifters are made up.
create table demo_steps (name text primary key);

-- The profile columns are null until Onboarding is done.
create table users (
  id ${ID} primary key,
  email text not null unique,
  password_hash text,
  handle ${ID} unique,
  display_name text,
  avatar_media_id ${ID},
  birth_date date,
  gender text check (gender in ('male', 'female', 'undisclosed')),
  unit text not null default 'kg' check (unit in ('kg', 'lb')),
  time_zone text not null default 'UTC',
  privacy text not null default 'public' check (privacy in ('public', 'followers')),
  role text not null default 'lifter' check (role in ('lifter', 'moderator')),
  banned boolean not null default false,
  -- The latest entry of the bodyweight log.
  bodyweight_kg double precision,
  bodyweight_on date,
  -- As last granted; the clock turns it into grace and expired.
  subscription_status text check (subscription_status in ('trial', 'active', 'expired')),
  subscription_plan text check (subscription_plan in ('monthly', 'annual')),
  subscription_expires_at timestamptz,
  -- Counts the changes to workouts, custom exercises and bodyweights, for devices to follow.
  history_version bigint not null default 0,
  -- Where the count went on from after the last restore of a backup.
  restored_version bigint not null default 0,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index on users (deleted_at) where deleted_at is not null;

-- One per signed-in device. generation is that of the newest refresh token that was used.
create table sessions (
  id ${ID} primary key,
  user_id ${LIFTER},
  generation integer not null default 0,
  used_at timestamptz not null
);
create index on sessions (user_id);

create table passkeys (
  id ${ID} primary key,
  user_id ${LIFTER},
  public_key text not null,
  counter bigint not null,
  created_at timestamptz not null,
  used_at timestamptz
);
create index on passkeys (user_id);

-- Secrets that work once: passkey challenges and reset links. Only their hashes are kept.
create table challenges (
  hash ${ID} primary key,
  purpose text not null,
  user_id ${ID} references users on delete cascade,
  -- Of an account that is yet to be created.
  email text,
  expires_at timestamptz not null
);
create index on challenges (user_id);

-- Keys are hashed, so the table holds no e-mail or network address.
create table throttles (
  key ${ID} primary key,
  attempts integer not null,
  expires_at timestamptz not null
);

-- Where a lifter has lately given the right password, hashed likewise.
create table known_addresses (
  key ${ID} primary key,
  user_id ${LIFTER},
  expires_at timestamptz not null
);
create index on known_addresses (user_id);

-- Every period of a trial or a plan, grace included.
create table entitlements (
  user_id ${LIFTER},
  kind text not null check (kind in ('trial', 'paid')),
  starts_at timestamptz not null,
  ends_at timestamptz not null
);
create index on entitlements (user_id);
`;
