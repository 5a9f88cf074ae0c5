import { socialApi } from '@social-gym/domain/social';

import type { Feature } from '../../feature';
import { requireContentVisible } from '../follows/follows.service';
import { listRecords } from '../workouts/records.service';
import { getProfile, searchLifters } from './directory.service';

/** Finding other lifters and reading their profiles. */
export const directory: Feature = {
  routes(router, context) {
    router.on(socialApi.search, ({ viewer, query }) => searchLifters(context, viewer, query));
    router.on(socialApi.profile, ({ viewer, params }) =>
      getProfile(context, viewer, params.userId),
    );
    router.on(socialApi.records, async ({ viewer, params, query }) => {
      await requireContentVisible(context.db, viewer.id, params.userId);
      return listRecords(context.db, params.userId, query);
    });
  },
};
