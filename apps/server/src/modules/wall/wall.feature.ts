import { wallApi } from '@social-gym/domain/wall';

import type { Feature } from '../../feature';
import { postReportable } from './post-reportable';
import { dropLostTags } from './wall.queries';
import { deletePost, getPost, listPosts, savePost } from './wall.service';

export const wall: Feature = {
  routes(router, context) {
    router.on(wallApi.list, ({ viewer, query }) => listPosts(context, viewer, query));
    router.on(wallApi.get, ({ viewer, params }) => getPost(context, viewer, params.id));
    router.on(wallApi.put, ({ viewer, params, body }) =>
      savePost(context, viewer, params.id, body),
    );
    router.on(wallApi.delete, ({ viewer, params }) => deletePost(context, viewer.id, params.id));
  },

  reactions: {
    async history(_context, trx, { workoutIds, rewritten }) {
      if (rewritten) await dropLostTags(trx, workoutIds);
    },
  },

  reportables: [postReportable],
};
