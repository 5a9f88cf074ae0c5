import type { Page } from '@social-gym/domain/api';
import {
  commentApi,
  commentCountEvent,
  paramsOfTarget,
  topicOf,
  type Comment,
  type ReactionTarget,
} from '@social-gym/domain/reactions';
import { useEffect } from 'react';

import { refetch, useApiList, type PagedQuery } from '@/data/queries';
import { onServerEvent, watchTopic } from '@/data/socket';
import { refreshReactions } from '@/sync/cheers';

/** A target's comments, read again whenever one comes or goes. */
export function useComments({ type, id }: ReactionTarget): PagedQuery<Page<Comment>> {
  const params = paramsOfTarget({ type, id });
  useEffect(() => {
    const reload = (): void => void refetch(commentApi.list);
    const stops = [
      watchTopic(topicOf({ type, id }), reload),
      onServerEvent(commentCountEvent, ({ targetType, targetId }) => {
        if (targetType === type && targetId === id) reload();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [type, id]);
  return useApiList(commentApi.list, { params, query: {} }, { staleTime: 0 });
}

/** After the lifter's own change, which must show even while the socket is down. */
export function reloadComments(target: ReactionTarget): Promise<void> {
  refreshReactions(target);
  return refetch(commentApi.list);
}
