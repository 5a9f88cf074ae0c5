import { aboutApi, accountApi, authApi, RESET_LINK_MINUTES } from '@social-gym/domain/account';

import type { Feature } from '../../feature';
import { originOf } from '../../middlewares/authenticate';
import { version } from '../../version';
import { accountIdOf, register, signIn, sweepSignIns } from './auth.service';
import { changePassword, signInMethods } from './credentials.service';
import { passkeyRoutes } from './passkeys.routes';
import { relyingPartyAt } from './relying-party';
import { createResetLink, requestReset, resetPassword } from './reset.service';
import { closeSession, refreshSession } from './sessions.service';

export const auth: Feature = {
  routes(router, context) {
    router.on(authApi.register, ({ body, request }) => register(context, body, request.ip));
    router.on(authApi.login, ({ body, request }) => signIn(context, body, request.ip));
    router.on(authApi.refresh, ({ body }) => refreshSession(context, body.refreshToken));
    router.on(authApi.logout, ({ viewer }) => closeSession(context, viewer.id, viewer.sessionId));
    router.on(authApi.forgotPassword, ({ body, request }) =>
      requestReset(context, body.email, request.ip),
    );
    router.on(authApi.resetPassword, ({ body }) =>
      resetPassword(context, body.token, body.password),
    );
    router.on(accountApi.signInMethods, ({ viewer }) => signInMethods(context, viewer.id));
    router.on(accountApi.changePassword, ({ viewer, body }) =>
      changePassword(context, viewer, body),
    );
    router.on(aboutApi.get, async ({ request }) => ({
      version,
      contact: context.settings.CONTACT ?? null,
      sendsMail: context.settings.SMTP_URL !== undefined,
      passkeys: relyingPartyAt(context.settings, originOf(context, request)),
    }));
    passkeyRoutes(router, context);
  },
  jobs: [{ name: 'sweep-sign-ins', cron: '41 * * * *', run: sweepSignIns }],
  commands(program, withContext) {
    program
      .command('reset-link <email>')
      .description(
        `print a link that sets a new password, once, within ${RESET_LINK_MINUTES} minutes`,
      )
      .action((email: string) =>
        withContext(async (context) => {
          console.log(await createResetLink(context, await accountIdOf(context, email)));
        }),
      );
  },
};
