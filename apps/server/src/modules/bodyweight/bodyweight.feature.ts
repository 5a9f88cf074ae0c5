import { bodyweightApi } from '@social-gym/domain/history';

import type { Feature } from '../../feature';
import { logBodyweight } from './bodyweight.service';

export const bodyweight: Feature = {
  routes(router, context) {
    router.on(bodyweightApi.put, ({ viewer, params, body }) =>
      logBodyweight(context, viewer, { ...params, ...body }),
    );
    router.on(bodyweightApi.delete, ({ viewer, params }) =>
      logBodyweight(context, viewer, { ...params, weightKg: null }),
    );
  },
};
