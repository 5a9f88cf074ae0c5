import { authApi } from '@social-gym/domain/account';

import type { Feature } from '../../feature';
import { register, signIn } from './auth.service';
import { closeSession, refreshSession } from './sessions.service';

export const auth: Feature = {
  routes(router, context) {
    router.on(authApi.register, ({ body }) => register(context, body.email, body.password));
    router.on(authApi.login, ({ body }) => signIn(context, body.email, body.password));
    router.on(authApi.refresh, ({ body }) => refreshSession(context, body.refreshToken));
    router.on(authApi.logout, ({ viewer }) => closeSession(context, viewer.id, viewer.sessionId));
  },
};
