import { meApi } from '@social-gym/domain/account';

import type { Feature } from '../../feature';
import { getMe, patchProfile, putProfile } from './profile.service';

export const profile: Feature = {
  routes(router, context) {
    router.on(meApi.get, ({ viewer }) => getMe(context, viewer));
    router.on(meApi.putProfile, ({ viewer, body }) => putProfile(context, viewer, body));
    router.on(meApi.patch, ({ viewer, body }) => patchProfile(context, viewer, body));
  },
};
