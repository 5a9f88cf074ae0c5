import { ID, LIFTER } from './columns';

export const messages = `
-- Each of the two members has a row, so that a lifter's list is one range of an index.
create table conversations (
  user_id ${LIFTER},
  other_id ${LIFTER},
  id ${ID} not null,
  last_position integer not null,
  last_message_at timestamptz not null,
  unread integer not null,
  primary key (user_id, other_id)
);
create index conversations_latest on conversations (user_id, last_message_at, other_id);
create index conversations_unread on conversations (user_id) where unread > 0;
create index on conversations (other_id);

create table messages (
  id ${ID} primary key,
  conversation_id ${ID} not null,
  position integer not null,
  sender_id ${LIFTER},
  recipient_id ${LIFTER},
  text text,
  template_id ${ID},
  -- The template as it was when sent, with each exercise described.
  template jsonb,
  sent_at timestamptz not null,
  read_at timestamptz,
  unique (conversation_id, position)
);
create index on messages (sender_id);
create index on messages (recipient_id);
create index messages_unread on messages (recipient_id, sender_id, position) where read_at is null;
`;
