import { ID, LIFTER } from './columns';

export const wraps = `
-- One row for each week and month in which a lifter trained. It holds no figures: they are read
-- from history, so no correction can leave them stale.
create table wraps (
  user_id ${LIFTER},
  id ${ID} not null,
  period text not null check (period in ('week', 'month')),
  starts_on date not null,
  ends_on date not null,
  -- The lifter's time zone until the wrap is due there, and null once it is issued.
  waiting_in text,
  primary key (user_id, id)
);
create index wraps_issued on wraps (user_id, ends_on, id) where waiting_in is null;
create index wraps_waiting on wraps (waiting_in, ends_on) where waiting_in is not null;
`;
