import type { LifterProfile } from '@social-gym/domain/social';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BusyButton } from '@/components/common/BusyButton';
import { changeRelation } from '@/components/lifters/relations';
import { Button, confirm, Row } from '@/components/ui';

async function toggleFollow({
  id,
  handle,
  followStatus,
  privacy,
}: LifterProfile): Promise<unknown> {
  if (followStatus === 'none') return changeRelation('follow', id);
  const isCostly = followStatus === 'following' && privacy === 'followers';
  const isSure =
    !isCostly ||
    (await confirm({
      title: `Unfollow @${handle}?`,
      message: 'You would have to ask again to see their workouts.',
      confirmLabel: 'Unfollow',
    }));
  return isSure && changeRelation('unfollow', id);
}

export function FollowButtons({ profile }: { profile: LifterProfile }): ReactElement {
  const { followStatus, followsYou } = profile;
  const labels = {
    none: followsYou ? 'Follow back' : 'Follow',
    requested: 'Requested',
    following: 'Following',
  };

  return (
    <Row wrap>
      <BusyButton
        label={labels[followStatus]}
        variant={followStatus === 'none' ? 'primary' : 'onHero'}
        icon={followStatus === 'following' ? 'checkmark' : undefined}
        onPress={() => toggleFollow(profile)}
        style={styles.button}
      />
      {followStatus === 'following' && followsYou && (
        <Button
          label="Message"
          variant="onHero"
          icon="chatbubble-outline"
          onPress={() => router.push(`/messages/${profile.id}`)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
