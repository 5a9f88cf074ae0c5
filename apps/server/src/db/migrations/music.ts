import { ID } from './columns';

export const music = `
-- Only what the operator added. The built-in tracks are listed beside their files.
create table tracks (
  id ${ID} primary key,
  title text not null,
  genre text not null,
  duration_sec integer not null,
  size_bytes integer not null,
  audio_file text not null check (audio_file in ('audio.m4a', 'audio.mp3')),
  added_at timestamptz not null
);
create index on tracks (added_at, id);
`;
