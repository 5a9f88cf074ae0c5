import { socialApi } from '@social-gym/domain/social';
import { weekStreak } from '@social-gym/domain/streak';
import { formatNumber, formatVolume } from '@social-gym/domain/weight';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { today } from '@/components/common/dates';
import { LinkRow } from '@/components/common/LinkRow';
import { useRefetchOnReturn } from '@/components/common/useRefetchOnReturn';
import { SessionRow } from '@/components/history/SessionRow';
import { LifterRanks } from '@/components/leaderboard/LifterRanks';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { IconButton, Pill, Row, RowGroup, Screen, SectionHeading, StatTile } from '@/components/ui';
import { LifterPosts } from '@/components/wall/LifterPosts';
import { itemsOf, useApiList, useApiQuery } from '@/data/queries';
import { useMe, useRefusal } from '@/store/me';
import { useHistory } from '@/sync/history';

import { Badges } from './Badges';
import { ProfileHero } from './ProfileHero';
import { RecordList } from './RecordList';
import { useOwnRecords } from './useOwnRecords';

const RECENT_SESSIONS = 3;

function RequestsRow(): ReactElement {
  const requests = useApiList(socialApi.requests, { query: {} });
  useRefetchOnReturn(requests);
  const waiting = itemsOf(requests).length;
  return (
    <LinkRow
      to="/requests"
      icon="person-add-outline"
      title="Follow requests"
      trailing={
        waiting > 0 && (
          <Pill tone="danger" label={`${waiting}${requests.hasNextPage ? '+' : ''} waiting`} />
        )
      }
    />
  );
}

/** All but the counts, ranks and posts comes from the device, so it is whole with no network. */
export function OwnProfileScreen(): ReactElement {
  const me = useMe();
  const isSubscriber = useRefusal('subscriber') === null;
  const history = useHistory();
  const records = useOwnRecords();
  const profile = useApiQuery(
    socialApi.profile,
    { params: { userId: me.id } },
    { enabled: isSubscriber },
  );
  useRefetchOnReturn(profile, isSubscriber);
  const liftedKg = history.reduce((sum, { volumeKg }) => sum + volumeKg, 0);

  return (
    <Screen
      inTabs
      title="Profile"
      banner={<SyncBanner />}
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          variant="outlined"
          onPress={() => router.push('/settings')}
        />
      }
    >
      <ProfileHero
        lifter={{ ...me, handle: me.handle ?? '', displayName: me.displayName ?? '' }}
        tags={[me.privacy === 'followers' && 'Followers only']}
        counts={isSubscriber ? profile.data?.stats : null}
      />
      <Row>
        <StatTile label="Workouts" value={formatNumber(history.length)} />
        <StatTile label={`Lifted, ${me.unit}`} value={formatVolume(liftedKg, me.unit)} />
        <StatTile
          label="Week streak"
          value={weekStreak(
            history.map(({ localDate }) => localDate),
            today(),
          )}
        />
      </Row>
      <RowGroup>
        {me.role === 'moderator' && (
          <LinkRow to="/moderation" icon="shield-checkmark-outline" title="Moderation Queue" />
        )}
        {isSubscriber && me.privacy === 'followers' && <RequestsRow />}
        <LinkRow to="/history" icon="calendar-outline" title="History" />
        <LinkRow to="/wraps" icon="sparkles-outline" title="Wraps" />
        <LinkRow to="/bodyweight" icon="scale-outline" title="Bodyweight" />
        <LinkRow to="/music" icon="musical-notes-outline" title="Music" />
      </RowGroup>
      <LifterRanks userId={me.id} />
      <RecordList records={records} onOpen={(id) => router.push(`/exercises/${id}`)} />
      <Badges liftedKg={liftedKg} showsProgress />
      <LifterPosts userId={me.id} />
      {history.length > 0 && (
        <>
          <SectionHeading
            title="Workouts"
            action={{ label: 'See all', onPress: () => router.push('/history') }}
          />
          <RowGroup>
            {history.slice(0, RECENT_SESSIONS).map((summary) => (
              <SessionRow key={summary.id} summary={summary} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
