import { MAX_MEDIA_BYTES, type Upload } from '@social-gym/domain/media';
import { DAY_MS } from '@social-gym/domain/time';
import type { FastifyRequest } from 'fastify';
import { nanoid } from 'nanoid';

import type { Context } from '../../context';
import { ApiError } from '../../http/errors';
import { refused, requireAccess, type Viewer } from '../../middlewares/authenticate';
import { removeFiles, storeFiles, withWorkFolder } from './media.files';
import { mediaLink } from './media.links';
import { beginMedia, findMedia, markReady } from './media.queries';
import { receiveFiles } from './media.receive';
import { MediaRefusal, type MediaProcessor, type ProcessedMedia } from './processing';

const REFUSAL_STATUSES: Partial<Record<MediaRefusal['code'], number>> = {
  media_too_large: 413,
  media_unsupported: 415,
  media_timeout: 503,
};

function explainRefusal(error: unknown): never {
  if (!(error instanceof MediaRefusal)) throw error;
  throw new ApiError(REFUSAL_STATUSES[error.code] ?? 422, error.code, error.message);
}

export async function keepMedia(
  context: Context,
  userId: string,
  id: string,
  media: ProcessedMedia,
): Promise<void> {
  const video = media.mediaType === 'video' ? media : undefined;
  const row = { ...media, id, userId, hasPlainPoster: video?.hasPlainPoster ?? false };
  const sweepAt = new Date(context.now().getTime() + DAY_MS);
  if (!(await beginMedia(context.db, row, sweepAt))) return;

  const paths = { full: media.fullPath, thumb: media.thumbnailPath, poster: video?.posterPath };
  try {
    await storeFiles(context, id, paths);
  } catch (error) {
    await removeFiles(context, [id]);
    throw error;
  }
  await markReady(context.db, id);
}

export async function uploadMedia(
  context: Context,
  processor: MediaProcessor,
  { viewer, request, id = nanoid() }: { viewer: Viewer; request: FastifyRequest; id?: string },
): Promise<Upload> {
  // Onboarding comes before the Paywall, and may upload an avatar.
  const isOnboarding = viewer.handle === null && !viewer.banned;
  if (!isOnboarding) requireAccess(context, viewer, 'subscriber');
  const maxBytes = MAX_MEDIA_BYTES[isOnboarding ? 'photo' : 'video'];

  await withWorkFolder(context, async (outputDirectory) => {
    const files = await receiveFiles(request, outputDirectory, maxBytes);
    const media = await processor.process({ ...files, outputDirectory }).catch(explainRefusal);
    if (isOnboarding && media.mediaType === 'video') throw refused('profile_required');
    await keepMedia(context, viewer.id, id, media);
  });

  const stored = await findMedia(context.db, id);
  if (stored?.userId !== viewer.id || stored.state !== 'ready') {
    throw new ApiError(409, 'id_taken', 'This id is taken. Upload the file with another.', 'id');
  }
  return {
    ...stored,
    url: mediaLink(context, viewer, id, 'full'),
    thumbUrl: mediaLink(context, viewer, id, 'thumb'),
  };
}
