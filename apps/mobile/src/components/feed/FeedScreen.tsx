import { socialApi } from '@social-gym/domain/social';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { useRefetchOnReturn } from '@/components/common/useRefetchOnReturn';
import { MessagesButton } from '@/components/messages/MessagesButton';
import { EmptyState, IconButton, Screen } from '@/components/ui';
import { useApiList } from '@/data/queries';

import { WorkoutCard } from './WorkoutCard';

const openSearch = (): void => router.push('/search');

export function FeedScreen(): ReactElement {
  const feed = useApiList(socialApi.feed, { query: {} });
  useRefetchOnReturn(feed);

  return (
    <Screen
      inTabs
      title="Feed"
      scroll={false}
      banner={<OfflineBanner updatedAt={feed.dataUpdatedAt} />}
      actions={
        <>
          <IconButton icon="search" label="Find lifters" variant="outlined" onPress={openSearch} />
          <MessagesButton />
        </>
      }
    >
      <PagedList
        query={feed}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WorkoutCard workout={item} />}
        empty={
          <EmptyState
            icon="people-outline"
            title="Follow lifters to fill your feed"
            message="The workouts that they share appear here."
            action={{ label: 'Search for lifters', onPress: openSearch }}
          />
        }
      />
    </Screen>
  );
}
