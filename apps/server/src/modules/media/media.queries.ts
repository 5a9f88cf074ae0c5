import type { MediaType, MediaVariant } from '@social-gym/domain/media';

import { execute, prepared, query, queryOne, sql, type Db } from '../../db/sql';
import { mayReview } from '../../reportable';
import { seesLifter, seesPost } from '../visibility/visibility';

export interface MediaRow {
  id: string;
  userId: string;
  state: 'arriving' | 'ready' | 'leaving';
  mediaType: MediaType;
  contentType: string;
  width: number;
  height: number;
  durationSec: number | null;
  thumbhash: string;
  hasPlainPoster: boolean;
}

/** False when the id is in use. An own upload that never finished arriving is begun again. */
export async function beginMedia(
  db: Db,
  media: Omit<MediaRow, 'state'>,
  sweepAt: Date,
): Promise<boolean> {
  const begun = await execute(
    db,
    sql`insert into media (id, user_id, state, media_type, content_type, width, height,
                           duration_sec, thumbhash, has_plain_poster, sweep_at)
        values (${media.id}, ${media.userId}, 'arriving', ${media.mediaType}, ${media.contentType},
                ${media.width}, ${media.height}, ${media.durationSec}, ${media.thumbhash},
                ${media.hasPlainPoster}, ${sweepAt})
        on conflict (id) do update
        set (media_type, content_type, width, height, duration_sec, thumbhash, has_plain_poster, sweep_at)
          = (excluded.media_type, excluded.content_type, excluded.width, excluded.height,
             excluded.duration_sec, excluded.thumbhash, excluded.has_plain_poster, excluded.sweep_at)
        where media.user_id = excluded.user_id and media.state = 'arriving'`,
  );
  return begun > 0;
}

export async function markReady(db: Db, id: string): Promise<void> {
  await execute(db, sql`update media set state = 'ready' where id = ${id} and state = 'arriving'`);
}

export function findMedia(db: Db, id: string): Promise<MediaRow | undefined> {
  return queryOne(db, sql`select * from media where id = ${id}`);
}

/** Takes an own upload out of the sweep's way. The row's lock settles a race with the sweep. */
export function markInUse(trx: Db, userId: string, id: string): Promise<MediaRow | undefined> {
  return queryOne(
    trx,
    sql`update media set sweep_at = null
        where id = ${id} and user_id = ${userId} and state = 'ready' returning *`,
  );
}

export async function scheduleSweep(db: Db, id: string, at: Date): Promise<void> {
  await execute(db, sql`update media set sweep_at = ${at} where id = ${id}`);
}

/** Gives the id of the avatar that it replaced. */
export async function replaceAvatar(
  trx: Db,
  userId: string,
  mediaId: string | null,
): Promise<string | null> {
  const before = await queryOne<{ avatarMediaId: string | null }>(
    trx,
    sql`select avatar_media_id from users where id = ${userId} for no key update`,
  );
  await execute(trx, sql`update users set avatar_media_id = ${mediaId} where id = ${userId}`);
  return before?.avatarMediaId ?? null;
}

/** The media, if the viewer may see it now: as a fresh own upload, in a post or as an avatar. */
export function findVisibleMedia(
  db: Db,
  viewerId: string,
  { id, variant }: { id: string; variant: MediaVariant },
  now: Date,
): Promise<Pick<MediaRow, 'contentType'> | undefined> {
  return queryOne(
    db,
    prepared(sql`
      select m.content_type
      from media m join users u on u.id = m.user_id and u.deleted_at is null
      join users v on v.id = ${viewerId} and v.deleted_at is null and (not v.banned or v.id = u.id)
      where m.id = ${id} and m.state = 'ready' and (
        (u.id = v.id and m.sweep_at > ${now})
        or (u.avatar_media_id = m.id and ${variant === 'thumb'}
          and (${seesLifter(viewerId, 'u')} or ${mayReview(viewerId, 'user', sql`u.id`)}))
        or exists (select from posts p where p.media_id = m.id and not p.deleted
          and (${seesPost(viewerId, 'p', 'u')} or ${mayReview(viewerId, 'post', sql`p.id`)})))`),
  );
}

/** Looks at some of the media that is due: what nothing uses is `leaving`, the rest stays. */
export function judgeDueMedia(
  db: Db,
  now: Date,
  limit: number,
): Promise<Pick<MediaRow, 'id' | 'state'>[]> {
  const isUsed = sql`(exists (select from posts p where p.media_id = m.id and not p.deleted)
    or exists (select from users u where u.id = m.user_id and u.avatar_media_id = m.id))`;
  return query(
    db,
    sql`update media m
        set state = case when ${isUsed} then state else 'leaving' end,
            sweep_at = case when ${isUsed} then null else sweep_at end
        where sweep_at <= ${now}
          and id in (select id from media where sweep_at <= ${now} limit ${limit})
        returning id, state`,
  );
}

export async function deleteMedia(db: Db, ids: string[]): Promise<void> {
  await execute(db, sql`delete from media where id = any(${ids})`);
}

export async function findMediaIdsOf(db: Db, userId: string): Promise<string[]> {
  const rows = await query<{ id: string }>(db, sql`select id from media where user_id = ${userId}`);
  return rows.map(({ id }) => id);
}

/** The next posted video with no copy. The attempt is counted first, in case it kills the server. */
export function takeVideoToCopy(
  db: Db,
  maxAttempts: number,
  skippedIds: string[],
): Promise<MediaRow | undefined> {
  return queryOne(
    db,
    sql`update media set copy_attempts = copy_attempts + 1
        where id = (select id from media
          where media_type = 'video' and not has_copy and copy_attempts < ${maxAttempts}
            and state = 'ready' and sweep_at is null and id <> all(${skippedIds})
          order by copy_attempts, id limit 1)
        returning *`,
  );
}

/** False when the video has gone in the meantime. */
export async function markCopied(db: Db, id: string, thumbhash: string): Promise<boolean> {
  const marked = await execute(
    db,
    sql`update media set has_copy = true, thumbhash = ${thumbhash}
        where id = ${id} and state = 'ready'`,
  );
  return marked > 0;
}
