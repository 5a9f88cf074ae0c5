import { ID } from './columns';

export const moderation = `
create table moderation_actions (
  id ${ID} primary key,
  decision text not null check (decision in ('hide', 'dismiss', 'approve', 'strike', 'ban')),
  target_type text not null,
  target_id ${ID} not null,
  owner_id ${ID} references users on delete cascade,
  moderator_id ${ID} references users on delete set null,
  created_at timestamptz not null,
  undone_by ${ID} references users on delete set null,
  undone_at timestamptz
);
create index on moderation_actions (target_type, target_id);
create index on moderation_actions (owner_id);
create index on moderation_actions (created_at, id);

-- A row with no reporter is a held lift. The leaderboard queues one with
--   insert into reports (target_type, target_id, owner_id, reason, created_at)
--   values ('lift', …) on conflict do nothing
-- and may delete it, while it is open, once the lift is no longer held.
create table reports (
  id ${ID} primary key default gen_random_uuid()::text,
  reporter_id ${ID} references users on delete cascade,
  target_type text not null,
  target_id ${ID} not null,
  -- Whose content it is, and so whom a ban would hit. Null for what is built in.
  owner_id ${ID} references users on delete cascade,
  reason text not null,
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  -- The decision that closed it.
  action_id ${ID},
  created_at timestamptz not null,
  unique nulls not distinct (reporter_id, target_type, target_id)
);
create index reports_waiting on reports (created_at, id) where status = 'open';
create index on reports (target_type, target_id, status, created_at, id);
create index on reports (owner_id);
`;
