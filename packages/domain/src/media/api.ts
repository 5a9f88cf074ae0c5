import { z } from 'zod';

import { endpoint, idParams, idSchema } from '../api';

/**
 * The files of one upload. A video has a `poster`; ffmpeg adds `720p`, and a `frame` with its
 * thumbnail where the app sent no poster. A variant's content never changes, so it caches.
 */
export const MEDIA_VARIANTS = ['full', 'thumb', 'poster', '720p', 'frame', 'frame-thumb'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export const mediaTypeSchema = z.enum(['photo', 'video']);

/** The code of the 404 for an upload that never arrived or has been swept away. */
export const MEDIA_MISSING = 'media_missing';

const uploadSchema = z.object({
  id: z.string(),
  url: z.string(),
  thumbUrl: z.string(),
  mediaType: mediaTypeSchema,
  width: z.number(),
  height: z.number(),
  durationSec: z.number().nullable(),
});
export type Upload = z.output<typeof uploadSchema>;

export const mediaApi = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo or video. It needs a subscription, except for a photo in Onboarding',
    access: 'account',
    upload: ['file', 'poster'],
    query: z.object({
      /** Chosen by the client, so that a repeat after a lost reply stores nothing twice. */
      id: idSchema.optional(),
    }),
    response: uploadSchema,
  }),
  file: endpoint({
    method: 'GET',
    path: '/media/:id/:variant',
    summary: 'A media file, by a link that the server signed for one viewer',
    access: 'public',
    params: idParams.extend({ variant: z.enum(MEDIA_VARIANTS) }),
    query: z.object({
      viewer: z.string().default(''),
      expires: z.string().default(''),
      signature: z.string().default(''),
    }),
    download: 'a picture or a video',
  }),
  setAvatar: endpoint({
    method: 'PUT',
    path: '/me/avatar',
    summary: 'Make an uploaded photo the avatar, or remove it with null',
    access: 'account',
    body: z.object({ mediaId: idSchema.nullable() }),
  }),
};
