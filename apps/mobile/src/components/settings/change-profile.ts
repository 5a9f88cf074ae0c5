import { meApi } from '@social-gym/domain/account';
import type { RequestOf } from '@social-gym/domain/api';

import { call } from '@/data/api';
import { queryClient } from '@/data/query-client';
import { setMe } from '@/store/me';

export async function changeProfile(body: RequestOf<typeof meApi.patch>['body']): Promise<void> {
  setMe(await call(meApi.patch, { body }));
  // Names, ranks and who sees what are part of nearly every answer.
  void queryClient.invalidateQueries();
}
