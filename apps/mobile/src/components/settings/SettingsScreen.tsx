import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { describeSubscription } from '@/components/subscription/describe';
import { Avatar, ListRow, RowGroup, Screen, SectionHeading } from '@/components/ui';
import { useMe } from '@/store/me';

import { LeavingRows, useUnsentCount } from './LeavingRows';
import { PreferenceRows } from './PreferenceRows';

export function SettingsScreen(): ReactElement {
  const me = useMe();
  const unsent = useUnsentCount();
  const name = me.displayName ?? me.email;
  const isModerator = me.role === 'moderator';

  return (
    <Screen title="Settings" onBack={goBack} banner={<OfflineBanner />}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} uri={me.avatarUrl} size={48} />}
          title={name}
          subtitle={`@${me.handle}`}
          trailing="Edit"
          chevron
          onPress={() => router.push('/settings/profile')}
        />
        <ListRow
          icon="card-outline"
          title="Subscription"
          subtitle={isModerator ? 'Moderators need none' : describeSubscription(me.subscription)}
          chevron
          onPress={() => router.push('/paywall')}
        />
        <ListRow
          icon="key-outline"
          title="Password and passkeys"
          subtitle={me.email}
          chevron
          onPress={() => router.push('/settings/sign-in')}
        />
      </RowGroup>
      <PreferenceRows />
      <SectionHeading title="Your data" />
      <RowGroup>
        <ListRow
          icon="enter-outline"
          title="Import workouts"
          chevron
          onPress={() => router.push('/import')}
        />
        <ListRow
          icon="download-outline"
          title="Export your data"
          chevron
          onPress={() => router.push('/export')}
        />
        <ListRow
          icon="cloud-upload-outline"
          title="Unsent changes"
          trailing={unsent === 0 ? 'None' : String(unsent)}
          chevron
          onPress={() => router.push('/unsent')}
        />
      </RowGroup>
      <RowGroup>
        {isModerator && (
          <ListRow
            icon="shield-checkmark-outline"
            title="Moderation queue"
            chevron
            onPress={() => router.push('/moderation')}
          />
        )}
        <ListRow
          icon="information-circle-outline"
          title="About Social Gym"
          chevron
          onPress={() => router.push('/about')}
        />
      </RowGroup>
      <LeavingRows />
    </Screen>
  );
}
