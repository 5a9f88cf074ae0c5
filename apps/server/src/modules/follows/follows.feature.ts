import { socialApi } from '@social-gym/domain/social';

import type { Feature } from '../../feature';
import { acceptAllIfPublic, deleteBlock, deleteFollow } from './follows.queries';
import { acceptFollower, block, follow, listRelated } from './follows.service';

export const follows: Feature = {
  routes(router, context) {
    const { db } = context;
    router.on(socialApi.follow, async ({ viewer, params }) => ({
      status: await follow(context, viewer.id, params.userId),
    }));
    router.on(socialApi.unfollow, ({ viewer, params }) =>
      deleteFollow(db, viewer.id, params.userId),
    );
    router.on(socialApi.acceptFollower, ({ viewer, params }) =>
      acceptFollower(db, viewer.id, params.userId),
    );
    router.on(socialApi.removeFollower, ({ viewer, params }) =>
      deleteFollow(db, params.userId, viewer.id),
    );
    router.on(socialApi.block, ({ viewer, params }) => block(context, viewer.id, params.userId));
    router.on(socialApi.unblock, ({ viewer, params }) => deleteBlock(db, viewer.id, params.userId));

    for (const relation of ['blocked', 'requests', 'mutuals'] as const) {
      router.on(socialApi[relation], ({ viewer, query }) =>
        listRelated(context, viewer, relation, query),
      );
    }
    for (const relation of ['followers', 'following'] as const) {
      router.on(socialApi[relation], ({ viewer, params, query }) =>
        listRelated(context, viewer, relation, query, params.userId),
      );
    }
  },
  reactions: { lifter: (_context, trx, { userId }) => acceptAllIfPublic(trx, userId) },
};
