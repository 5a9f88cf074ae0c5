import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isGone } from '@/components/common/QueryView';
import { useRefetchOnReturn } from '@/components/common/useRefetchOnReturn';
import { SectionHeading, Stack } from '@/components/ui';
import { usePosts, type PostFilter } from '@/data/posts';
import { itemsOf } from '@/data/queries';
import { useRefusal } from '@/store/me';
import { radii } from '@/theme';

import { GRID_COLUMNS, PostTile } from './PostTile';

const SHOWN = 2 * GRID_COLUMNS;

/** A profile's latest posts under their own heading, or nothing when there are none to see. */
export function LifterPosts({ userId }: { userId: string }): ReactElement | null {
  const filter: PostFilter = { scope: 'everyone', userId };
  const mayLook = useRefusal('subscriber') === null;
  const query = usePosts(filter, { enabled: mayLook });
  useRefetchOnReturn(query, mayLook);
  const posts = itemsOf(query);
  if (!mayLook || posts.length === 0 || isGone(query.error)) return null;

  const seeAll = {
    label: 'All posts',
    onPress: () => router.push({ pathname: '/posts', params: { userId } }),
  };
  return (
    <Stack gap="sm">
      <SectionHeading title="Posts" action={posts.length > SHOWN ? seeAll : undefined} />
      <View style={styles.grid}>
        {posts.slice(0, SHOWN).map((post) => (
          <View key={post.id} style={styles.cell}>
            <PostTile post={post} filter={filter} />
          </View>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.card, overflow: 'hidden' },
  cell: { width: '33.33%' },
});
