import { changesApi } from '@social-gym/domain/history';

import type { Feature } from '../../feature';
import { changesSince } from './sync.service';

export const sync: Feature = {
  routes(router, { db }) {
    router.on(changesApi.get, ({ viewer, query }) => changesSince(db, viewer.id, query.since));
  },
};
