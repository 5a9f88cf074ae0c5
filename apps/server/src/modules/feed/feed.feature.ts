import { socialApi } from '@social-gym/domain/social';

import type { Feature } from '../../feature';
import { getSharedWorkout, listShared } from './feed.service';

export const feed: Feature = {
  routes(router, context) {
    router.on(socialApi.feed, ({ viewer, query }) => listShared(context, viewer, query));
    router.on(socialApi.workouts, ({ viewer, params, query }) =>
      listShared(context, viewer, query, params.userId),
    );
    router.on(socialApi.sharedWorkout, ({ viewer, params }) =>
      getSharedWorkout(context, viewer, params.id),
    );
  },
};
