import { ID, LIFTER } from './columns';

export const moderation = `
create table reports (
  id ${ID} primary key,
  reporter_id ${LIFTER},
  target_type text not null,
  target_id ${ID} not null,
  reason text not null,
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null,
  unique (reporter_id, target_type, target_id)
);
`;
