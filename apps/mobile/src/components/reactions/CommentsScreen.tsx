import {
  reactionTargetSchema,
  type Comment,
  type ReactionTarget,
} from '@social-gym/domain/reactions';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { isGone } from '@/components/common/QueryView';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Divider, EmptyState, Screen } from '@/components/ui';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { useComments } from './comments';

export function CommentsScreen(): ReactElement {
  const { data: target } = reactionTargetSchema.safeParse(useLocalSearchParams());
  return target ? <Comments target={target} /> : <NotFoundScreen />;
}

function Comments({ target }: { target: ReactionTarget }): ReactElement {
  const query = useComments(target);
  const list = useRef<FlashListRef<Comment>>(null);
  const showNewest = (): void => list.current?.scrollToOffset({ offset: 0 });

  return (
    <Screen
      title="Comments"
      onBack={goBack}
      scroll={false}
      padded={false}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      footer={!isGone(query.error) && <CommentComposer target={target} onSent={showNewest} />}
    >
      <PagedList
        query={query}
        listRef={list}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <CommentRow comment={item} />}
        empty={
          <EmptyState
            icon="chatbubble-outline"
            title="No comments yet"
            message="Write the first one below."
          />
        }
      />
    </Screen>
  );
}
