import { socialApi } from '@social-gym/domain/social';

import { attempt } from '@/components/common/attempt';
import { call } from '@/data/api';
import { forgetAnswers } from '@/data/query-client';
import { pushService } from '@/sync/notifications';

type Change = 'follow' | 'unfollow' | 'acceptFollower' | 'removeFollower' | 'block' | 'unblock';

/** Any list may show more or less afterwards, so all that the server answered is asked again. */
export function changeRelation(change: Change, userId: string): Promise<boolean> {
  return attempt(async () => {
    await call(socialApi[change], { params: { userId } });
    if (change === 'follow') void pushService.register();
    await forgetAnswers();
  });
}
