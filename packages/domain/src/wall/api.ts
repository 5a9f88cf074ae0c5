import { z } from 'zod';

import { endpoint, idParams, idSchema, pageOf, pageQuery, textSchema } from '../api';
import { EQUIPMENT } from '../exercise/schema';
import { lifterCardSchema } from '../lifter/schema';
import { mediaTypeSchema } from '../media/api';
import { reactionsSchema } from '../reactions';

export const MAX_CAPTION_LENGTH = 300;
export const captionSchema = textSchema('Caption', MAX_CAPTION_LENGTH);

const WALL_SCOPES = ['everyone', 'following', 'lifts'] as const;
export type WallScope = (typeof WALL_SCOPES)[number];

/** The code of the 404 for a tag that names no done set of the author's. */
export const SET_MISSING = 'set_missing';

const setTagSchema = z.object({ workoutId: idSchema, setId: idSchema });
export type SetTag = z.output<typeof setTagSchema>;

/** All that a tag shows of a workout, which may be unshared. */
const taggedLiftSchema = z.object({
  exerciseName: z.string(),
  equipment: z.enum(EQUIPMENT),
  weightKg: z.number(),
  reps: z.number(),
  isPR: z.boolean(),
});
export type TaggedLift = z.output<typeof taggedLiftSchema>;

const postSchema = reactionsSchema.extend({
  id: z.string(),
  userId: z.string(),
  author: lifterCardSchema,
  mediaId: z.string(),
  mediaType: mediaTypeSchema,
  mediaUrl: z.string(),
  thumbUrl: z.string(),
  /** The picture that stands in for a video until it plays. */
  posterUrl: z.string().nullable(),
  width: z.number(),
  height: z.number(),
  durationSec: z.number().nullable(),
  thumbhash: z.string(),
  caption: z.string(),
  lift: taggedLiftSchema.nullable(),
  /** Removed by a moderator. Only its author still receives it. */
  hidden: z.boolean(),
  createdAt: z.string(),
});
export type Post = z.output<typeof postSchema>;

export const wallApi = {
  list: endpoint({
    method: 'GET',
    path: '/posts',
    summary: 'The posts that the caller may see, newest first',
    access: 'subscriber',
    query: pageQuery.extend({
      scope: z
        .enum(WALL_SCOPES, `scope must be one of ${WALL_SCOPES.join(', ')}.`)
        .default('everyone'),
      /** Only this lifter's posts. */
      userId: idSchema.optional(),
    }),
    response: pageOf(postSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post',
    access: 'subscriber',
    params: idParams,
    response: postSchema,
  }),
  put: endpoint({
    method: 'PUT',
    path: '/posts/:id',
    summary: 'Post an own upload, or change the caption or tag of an own post',
    access: 'subscriber',
    params: idParams,
    body: z.object({
      mediaId: idSchema,
      caption: captionSchema.default(''),
      /** Left out, an existing tag stays. */
      tag: setTagSchema.nullable().optional(),
    }),
    response: postSchema,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete an own post and its files for good',
    access: 'subscriber',
    params: idParams,
  }),
};
