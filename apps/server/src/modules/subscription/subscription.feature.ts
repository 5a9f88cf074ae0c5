import { subscriptionApi } from '@social-gym/domain/subscription';

import type { Feature } from '../../feature';
import { startTrial } from './subscription.service';

export const subscription: Feature = {
  routes(router, context) {
    router.on(subscriptionApi.startTrial, ({ viewer, body }) =>
      startTrial(context, viewer.id, body.plan),
    );
  },
};
