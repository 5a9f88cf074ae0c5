import {
  subscriptionApi,
  subscriptionStatusSchema,
  type SubscriptionStatus,
} from '@social-gym/domain/subscription';
import { Argument } from 'commander';

import type { Feature } from '../../feature';
import { accountIdOf } from '../auth/auth.service';
import { purchase, setSubscriptionStatus, startTrial } from './subscription.service';

export const subscription: Feature = {
  routes(router, context) {
    router.on(subscriptionApi.startTrial, ({ viewer, body }) =>
      startTrial(context, viewer.id, body.plan),
    );
    router.on(subscriptionApi.purchase, ({ viewer, body }) =>
      purchase(context, viewer.id, body.plan),
    );
  },
  commands(program, withContext) {
    program
      .command('subscription <email>')
      .description("set an account's subscription")
      .addArgument(new Argument('<status>').choices(subscriptionStatusSchema.options))
      .action((email: string, status: SubscriptionStatus) =>
        withContext(async (context) => {
          const userId = await accountIdOf(context, email);
          const { plan, expiresAt } = await setSubscriptionStatus(context, userId, status);
          console.log(`${email}: ${status}, ${plan} plan, period ending ${expiresAt}.`);
        }),
      );
  },
};
