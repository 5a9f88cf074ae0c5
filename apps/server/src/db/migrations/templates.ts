import { ID, LIFTER } from './columns';

export const templates = `
-- A deleted template keeps its id, emptied, so that it stays deleted.
create table templates (
  id ${ID} primary key,
  -- Null for what is built in.
  owner_id ${ID} references users on delete cascade,
  name text not null,
  description text not null,
  -- [{exerciseId, sets, reps, restSec}]
  items jsonb not null,
  custom_exercise_ids text[] collate "C" not null,
  words tsvector not null,
  public boolean not null,
  hidden boolean not null default false,
  deleted boolean not null default false,
  -- No foreign key: a copy outlives its source.
  source_id ${ID},
  saves integer not null default 0,
  revision integer not null default 1,
  unique (owner_id, source_id)
);
-- The order of the Library: what is built in, then the most saved.
create index templates_library
  on templates ((case when owner_id is null then -2147483647 else -saves end), id)
  where public and not hidden;
create index templates_words on templates using gin (words) where public and not hidden;

-- Outlives the copy, so that saving, deleting and saving again counts once.
create table template_saves (
  template_id ${ID} not null references templates on delete cascade,
  user_id ${LIFTER},
  primary key (template_id, user_id)
);
create index on template_saves (user_id);
`;
