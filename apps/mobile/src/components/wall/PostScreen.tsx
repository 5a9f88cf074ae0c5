import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/ui';

import { PostCard } from './PostCard';
import { usePlayback } from './usePlayback';
import { usePost } from './usePost';

/** Where a post's own link leads. */
export function PostScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  const playback = usePlayback(query.data?.mediaType === 'video' ? [id] : []);
  return (
    <Screen title="Post" onBack={goBack} banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}>
      <QueryView query={query}>{(post) => <PostCard post={post} playback={playback} />}</QueryView>
    </Screen>
  );
}
