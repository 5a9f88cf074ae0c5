import type { LifterCard } from '@social-gym/domain/lifter';
import { socialApi } from '@social-gym/domain/social';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BusyButton } from '@/components/common/BusyButton';
import { goBack } from '@/components/common/navigation';
import { confirm, EmptyState, IconButton } from '@/components/ui';
import { useApiList, useApiQuery } from '@/data/queries';
import { useMe } from '@/store/me';

import { LifterList } from './LifterList';
import { changeRelation } from './relations';

const findLifters = { label: 'Find lifters', onPress: () => router.push('/search') };
const back = { label: 'Go back', onPress: goBack };

async function removeFollower({ id, handle }: LifterCard): Promise<void> {
  const isSure = await confirm({
    title: `Remove @${handle}?`,
    message: 'They stop following you and are not told.',
    confirmLabel: 'Remove follower',
    destructive: true,
  });
  if (isSure) await changeRelation('removeFollower', id);
}

/** Whose list this is. Their profile, which leads here, has already been fetched. */
function useHandleOf(userId: string): string | undefined {
  const { data } = useApiQuery(socialApi.profile, { params: { userId } });
  return data && `@${data.handle}`;
}

export function FollowersScreen(): ReactElement {
  const { id: userId } = useLocalSearchParams<{ id: string }>();
  const isOwn = useMe().id === userId;
  return (
    <LifterList
      title="Followers"
      subtitle={useHandleOf(userId)}
      query={useApiList(socialApi.followers, { params: { userId }, query: {} })}
      empty={<EmptyState icon="people-outline" title="No followers yet" action={findLifters} />}
      actionFor={(lifter) =>
        isOwn && (
          <BusyButton
            size="small"
            variant="ghost"
            label="Remove"
            aria-label={`Remove @${lifter.handle}`}
            onPress={() => removeFollower(lifter)}
          />
        )
      }
    />
  );
}

export function FollowingScreen(): ReactElement {
  const { id: userId } = useLocalSearchParams<{ id: string }>();
  return (
    <LifterList
      title="Following"
      subtitle={useHandleOf(userId)}
      query={useApiList(socialApi.following, { params: { userId }, query: {} })}
      empty={
        <EmptyState icon="people-outline" title="Not following anyone yet" action={findLifters} />
      }
    />
  );
}

export function RequestsScreen(): ReactElement {
  return (
    <LifterList
      title="Follow requests"
      query={useApiList(socialApi.requests, { query: {} }, { staleTime: 0 })}
      empty={<EmptyState icon="person-add-outline" title="Nobody is waiting" action={back} />}
      actionFor={({ id, handle }) => (
        <>
          <BusyButton
            size="small"
            label="Accept"
            aria-label={`Accept @${handle}`}
            onPress={() => changeRelation('acceptFollower', id)}
          />
          <IconButton
            icon="close"
            label={`Decline @${handle}`}
            onPress={() => changeRelation('removeFollower', id)}
          />
        </>
      )}
    />
  );
}

export function BlockedScreen(): ReactElement {
  return (
    <LifterList
      title="Blocked lifters"
      query={useApiList(socialApi.blocked, { query: {} })}
      opensProfiles={false}
      empty={
        <EmptyState
          icon="ban-outline"
          title="You have blocked nobody"
          message="Block a lifter from their profile or their posts."
          action={back}
        />
      }
      actionFor={({ id, handle }) => (
        <BusyButton
          size="small"
          variant="secondary"
          label="Unblock"
          aria-label={`Unblock @${handle}`}
          onPress={() => changeRelation('unblock', id)}
        />
      )}
    />
  );
}
