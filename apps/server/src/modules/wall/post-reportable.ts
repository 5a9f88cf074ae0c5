import type { Reportable } from '../../reportable';
import { toPost } from './post-view';
import { findPost, findPostsToReview, setHidden } from './wall.queries';

export const postReportable: Reportable = {
  type: 'post',

  async findVisible(db, viewerId, id) {
    const post = await findPost(db, viewerId, id);
    return post && { ownerId: post.userId };
  },

  async preview(context, moderator, ids) {
    const rows = await findPostsToReview(context.db, moderator.id, ids);
    return rows.map((row) => {
      const { id, caption, lift, mediaUrl, posterUrl } = toPost(context, moderator, row);
      return {
        id,
        // The name of a custom exercise is the lifter's own text too.
        text: [caption, lift && `Tagged: ${lift.exerciseName}`].filter(Boolean).join('\n'),
        imageUrl: posterUrl ?? mediaUrl,
        videoUrl: posterUrl && mediaUrl,
      };
    });
  },

  setVerdict: (_context, trx, { id }, verdict) => setHidden(trx, id, verdict === 'hidden'),
};
