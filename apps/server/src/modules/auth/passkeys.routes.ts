import { passkeyApi } from '@social-gym/domain/account';

import type { Context } from '../../context';
import type { Router } from '../../http/router';
import { originOf } from '../../middlewares/authenticate';
import {
  addPasskey,
  beginAddingPasskey,
  beginPasskeySignUp,
  removePasskey,
  signInWithPasskey,
  signUpWithPasskey,
} from './passkeys.service';
import { associationFiles } from './relying-party';
import { requestOptions } from './webauthn';

export function passkeyRoutes(router: Router, context: Context): void {
  router.on(passkeyApi.beginSignUp, ({ body, request }) =>
    beginPasskeySignUp(context, body.email, {
      origin: originOf(context, request),
      address: request.ip,
    }),
  );
  router.on(passkeyApi.signUp, ({ body, request }) =>
    signUpWithPasskey(context, originOf(context, request), body),
  );
  router.on(
    passkeyApi.beginSignIn,
    ({ request }) =>
      requestOptions(context, { purpose: 'sign-in', origin: originOf(context, request) }),
    { perMinute: 300 },
  );
  router.on(passkeyApi.signIn, ({ body, request }) =>
    signInWithPasskey(context, originOf(context, request), body),
  );
  router.on(
    passkeyApi.beginProof,
    ({ viewer }) =>
      requestOptions(context, { purpose: 'proof', origin: viewer.origin, userId: viewer.id }),
    { perMinute: 30 },
  );
  router.on(passkeyApi.beginAdd, ({ viewer, body }) => beginAddingPasskey(context, viewer, body));
  router.on(passkeyApi.add, ({ viewer, body }) => addPasskey(context, viewer, body));
  router.on(passkeyApi.remove, ({ viewer, body }) => removePasskey(context, viewer.id, body.id));

  for (const [path, content] of associationFiles(context.settings)) {
    router.app.get(path, { schema: { hide: true } }, async () => content);
  }
}
