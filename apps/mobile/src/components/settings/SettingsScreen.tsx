import type { ReactElement } from 'react';

import { LinkRow } from '@/components/common/LinkRow';
import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { describeSubscription } from '@/components/subscription/describe';
import { ExportRow } from '@/components/transfer/ExportRow';
import { Avatar, RowGroup, Screen, SectionHeading } from '@/components/ui';
import { useMe } from '@/store/me';

import { LeavingRows, useUnsentCount } from './LeavingRows';
import { PreferenceRows } from './PreferenceRows';

export function SettingsScreen(): ReactElement {
  const me = useMe();
  const unsent = useUnsentCount();
  const name = me.displayName ?? me.email;

  return (
    <Screen title="Settings" onBack={goBack} banner={<OfflineBanner />}>
      <RowGroup>
        <LinkRow
          to="/settings/profile"
          leading={<Avatar name={name} uri={me.avatarUrl} size={48} />}
          title={name}
          subtitle={`@${me.handle}`}
          trailing="Edit"
        />
        {me.role !== 'moderator' && (
          <LinkRow
            to="/paywall"
            icon="card-outline"
            title="Subscription"
            subtitle={describeSubscription(me.subscription)}
          />
        )}
        <LinkRow
          to="/settings/sign-in"
          icon="key-outline"
          title="Password and passkeys"
          subtitle={me.email}
        />
      </RowGroup>
      <PreferenceRows />
      <SectionHeading title="Your data" />
      <RowGroup>
        <LinkRow to="/import" icon="enter-outline" title="Import workouts" />
        <ExportRow />
        <LinkRow
          to="/unsent"
          icon="cloud-upload-outline"
          title="Unsent changes"
          trailing={unsent === 0 ? 'None' : String(unsent)}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow to="/about" icon="information-circle-outline" title="About Social Gym" />
      </RowGroup>
      <LeavingRows />
    </Screen>
  );
}
