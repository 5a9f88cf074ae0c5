import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { EmptyState, Screen } from '@/components/ui';
import { usePosts, type PostFilter } from '@/data/posts';

import { PostList } from './PostList';

/** All of one lifter's posts. */
export function LifterPostsScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId?: string }>();
  const filter: PostFilter = { scope: 'everyone', userId };
  const query = usePosts(filter);
  const author = userId ? query.data?.pages[0]?.items[0]?.author : undefined;
  const toWall = { label: 'Go to the Wall', onPress: () => router.navigate('/wall') };
  return (
    <Screen
      title="Posts"
      subtitle={author && `@${author.handle}`}
      onBack={goBack}
      scroll={false}
      padded={false}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
    >
      <PostList
        query={query}
        filter={filter}
        view="grid"
        empty={<EmptyState icon="images-outline" title="No posts to show" action={toWall} />}
      />
    </Screen>
  );
}
