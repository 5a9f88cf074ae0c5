import type { Standing } from '@social-gym/domain/access';
import type { Genre, Track, TrackFile } from '@social-gym/domain/music';

import { empty, execute, prepared, query, queryOne, sql, type Db } from '../../db/sql';
import { subscriptionOf, type SubscriptionColumns } from '../../middlewares/authenticate';

export interface TrackRow extends Omit<Track, 'audioUrl' | 'artUrl'> {
  audioFile: Exclude<TrackFile, 'art.webp'>;
  addedAt: string;
}

export interface TrackFilter {
  genre?: Genre;
  after?: [addedAt: string, id: string];
  limit?: number;
}

export function findAddedTracks(db: Db, { genre, after, limit }: TrackFilter): Promise<TrackRow[]> {
  return query(
    db,
    sql`select * from tracks where true
        ${genre ? sql`and genre = ${genre}` : empty}
        ${after ? sql`and (added_at, id) > (${after[0]}, ${after[1]})` : empty}
        order by added_at, id limit ${limit ?? null}`,
  );
}

export function findAddedTrack(db: Db, id: string): Promise<TrackRow | undefined> {
  return queryOne(db, prepared(sql`select * from tracks where id = ${id}`));
}

export async function insertTrack(db: Db, track: TrackRow): Promise<void> {
  await execute(
    db,
    sql`insert into tracks (id, title, genre, duration_sec, size_bytes, audio_file, added_at)
        values (${track.id}, ${track.title}, ${track.genre}, ${track.durationSec},
                ${track.sizeBytes}, ${track.audioFile}, ${track.addedAt})`,
  );
}

export function deleteTrack(db: Db, id: string): Promise<TrackRow | undefined> {
  return queryOne(db, sql`delete from tracks where id = ${id} returning *`);
}

export async function findStanding(db: Db, userId: string): Promise<Standing | undefined> {
  const row = await queryOne<Omit<Standing, 'subscription'> & SubscriptionColumns>(
    db,
    prepared(sql`
      select handle, role, banned, subscription_status, subscription_plan, subscription_expires_at
      from users where id = ${userId} and deleted_at is null`),
  );
  return row && { ...row, subscription: subscriptionOf(row) };
}
