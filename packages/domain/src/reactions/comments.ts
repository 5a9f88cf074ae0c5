import { z } from 'zod';

import { endpoint, idParams, pageOf, pageQuery, textSchema } from '../api';
import { lifterCardSchema } from '../lifter';
import type { ServerEvent } from '../realtime';
import { targetParams } from './target';

export const MAX_COMMENT_LENGTH = 300;
export const commentTextSchema = textSchema('A comment', MAX_COMMENT_LENGTH, 1);

const commentSchema = targetParams.extend({
  id: z.string(),
  userId: z.string(),
  author: lifterCardSchema,
  text: z.string(),
  /** Only its author is shown a comment that a moderator hid. */
  hidden: z.boolean(),
  canDelete: z.boolean(),
  createdAt: z.string(),
});
export type Comment = z.output<typeof commentSchema>;

export const commentApi = {
  list: endpoint({
    method: 'GET',
    path: '/comments/:targetType/:targetId',
    summary: 'The comments on a workout or a post, newest first',
    access: 'subscriber',
    params: targetParams,
    query: pageQuery,
    response: pageOf(commentSchema),
  }),
  put: endpoint({
    method: 'PUT',
    path: '/comments/:id',
    summary: 'Comment on a workout or a post. A repeat changes nothing',
    access: 'subscriber',
    params: idParams,
    body: targetParams.extend({ text: commentTextSchema }),
    response: commentSchema,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete an own comment, or one on an own workout or post',
    access: 'subscriber',
    params: idParams,
  }),
};

/** A comment came or went. The comments themselves are read over REST. */
export const commentCountEvent = {
  type: 'comment:count',
  data: targetParams.extend({ count: z.number() }),
} satisfies ServerEvent;
