import { z } from 'zod';

import { endpoint, idParams, pageOf, pageQuery } from '../api';
import { GENRES } from './genres';

const genreSchema = z.enum(GENRES, `genre must be one of ${GENRES.join(', ')}.`);

/** A track has its cover and one of the two sound files. */
const TRACK_FILES = ['audio.m4a', 'audio.mp3', 'art.webp'] as const;
export type TrackFile = (typeof TRACK_FILES)[number];

const trackSchema = z.object({
  id: z.string(),
  title: z.string(),
  genre: genreSchema,
  durationSec: z.number(),
  sizeBytes: z.number(),
  audioUrl: z.string(),
  artUrl: z.string(),
});
export type Track = z.output<typeof trackSchema>;

export const musicApi = {
  list: endpoint({
    method: 'GET',
    path: '/tracks',
    summary: 'The tracks: the built-in ones, then those that the operator added',
    access: 'subscriber',
    query: pageQuery.extend({ genre: genreSchema.optional() }),
    response: pageOf(trackSchema),
  }),
  file: endpoint({
    method: 'GET',
    path: '/tracks/:id/:file',
    summary: "A track's sound or cover, by a link that the server signed for one subscriber",
    access: 'public',
    params: idParams.extend({ file: z.enum(TRACK_FILES) }),
    query: z.object({
      viewer: z.string().default(''),
      expires: z.string().default(''),
      signature: z.string().default(''),
    }),
    download: 'sound or a picture',
  }),
};
