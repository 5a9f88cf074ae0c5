import { MEDIA_MISSING, type MediaType, type MediaVariant } from '@social-gym/domain/media';

import type { Context } from '../../context';
import type { Db } from '../../db/sql';
import type { StoredFile } from '../../files/send';
import { ApiError, invalid, notFound } from '../../http/errors';
import { fileKey } from './media.files';
import { COPY_JOB, SWEEP_JOB } from './media.jobs';
import { isValidLink, type MediaLink } from './media.links';
import { findVisibleMedia, markInUse, replaceAvatar, scheduleSweep } from './media.queries';
import { PICTURE_CONTENT_TYPE, THUMBNAIL_CONTENT_TYPE } from './processing';

const CONTENT_TYPES: Record<Exclude<MediaVariant, 'full'>, string> = {
  thumb: THUMBNAIL_CONTENT_TYPE,
  poster: PICTURE_CONTENT_TYPE,
  '720p': 'video/mp4',
  frame: PICTURE_CONTENT_TYPE,
  'frame-thumb': THUMBNAIL_CONTENT_TYPE,
};

/** The file behind a link, if the link is sound and its viewer may still see the file. */
export async function openLink(context: Context, link: MediaLink): Promise<StoredFile> {
  const media =
    isValidLink(context, link) &&
    (await findVisibleMedia(context.db, link.viewer, link, context.now()));
  if (!media) throw notFound('file');
  return {
    key: fileKey(link.id, link.variant),
    contentType: link.variant === 'full' ? media.contentType : CONTENT_TYPES[link.variant],
    cacheControl: 'private, max-age=3600',
  };
}

/** Keeps one of the lifter's own uploads for a post or an avatar. */
export async function claimMedia(trx: Db, userId: string, mediaId: string): Promise<MediaType> {
  const media = await markInUse(trx, userId, mediaId);
  if (media) return media.mediaType;
  const message = 'This upload is not available. Upload the file again.';
  throw new ApiError(404, MEDIA_MISSING, message, 'mediaId');
}

/** Its files go with the next sweep, unless something else still uses them. */
export function releaseMedia(context: Context, trx: Db, mediaId: string): Promise<void> {
  return scheduleSweep(trx, mediaId, context.now());
}

/** To call once a claim or a release is committed. */
export async function wakeMediaJobs({ jobs }: Context): Promise<void> {
  await Promise.all([jobs.wake(SWEEP_JOB), jobs.wake(COPY_JOB)]);
}

export async function setAvatar(
  context: Context,
  userId: string,
  mediaId: string | null,
): Promise<void> {
  await context.db.transaction(async (trx) => {
    const replaced = await replaceAvatar(trx, userId, mediaId);
    if (replaced) await releaseMedia(context, trx, replaced);
    if (mediaId && (await claimMedia(trx, userId, mediaId)) !== 'photo') {
      throw invalid('mediaId', 'An avatar must be a photo.');
    }
  });
  await wakeMediaJobs(context);
}
