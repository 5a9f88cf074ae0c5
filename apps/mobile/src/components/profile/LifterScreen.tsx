import { socialApi, type LifterProfile } from '@social-gym/domain/social';
import { formatNumber, formatVolume } from '@social-gym/domain/weight';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { isGone, QueryView } from '@/components/common/QueryView';
import { WorkoutCard } from '@/components/feed/WorkoutCard';
import { LifterRanks } from '@/components/leaderboard/LifterRanks';
import { EmptyState, Row, Screen, SectionHeading, Stack, StatTile } from '@/components/ui';
import { LifterPosts } from '@/components/wall/LifterPosts';
import { useApiList, useApiQuery } from '@/data/queries';
import { useMe } from '@/store/me';
import { spacing } from '@/theme';

import { Badges } from './Badges';
import { FollowButtons } from './FollowButtons';
import { LifterMenu } from './LifterMenu';
import { ProfileHero } from './ProfileHero';
import { RecordList } from './RecordList';
import { useRecordsOf } from './useRecordsOf';

function Heading({ profile }: { profile: LifterProfile }): ReactElement {
  const isOwn = useMe().id === profile.id;
  return (
    <ProfileHero
      lifter={profile}
      counts={profile.stats}
      tags={[profile.followsYou && 'Follows you', isOwn && 'You']}
    >
      {!isOwn && <FollowButtons profile={profile} />}
    </ProfileHero>
  );
}

function OpenProfile({
  profile,
  stats,
}: {
  profile: LifterProfile;
  stats: NonNullable<LifterProfile['stats']>;
}): ReactElement {
  const { unit } = useMe();
  const records = useRecordsOf(profile.id);
  return (
    <PagedList
      query={useApiList(socialApi.workouts, { params: { userId: profile.id }, query: {} })}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <WorkoutCard workout={item} />}
      empty={<EmptyState icon="barbell-outline" title="No shared workouts yet" />}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <Heading profile={profile} />
          <Row>
            <StatTile label="Shared workouts" value={formatNumber(stats.sharedWorkouts)} />
            <StatTile
              label="Lifted in them"
              value={formatVolume(stats.sharedVolumeKg, unit)}
              unit={unit}
            />
          </Row>
          <LifterRanks userId={profile.id} />
          <RecordList records={records} />
          <Badges liftedKg={stats.badgesKg.at(-1) ?? 0} />
          <LifterPosts userId={profile.id} />
          <SectionHeading title="Workouts" />
        </Stack>
      }
    />
  );
}

export function LifterScreen(): ReactElement {
  const { id: userId } = useLocalSearchParams<{ id: string }>();
  const isOwn = useMe().id === userId;
  const query = useApiQuery(socialApi.profile, { params: { userId } }, { staleTime: 0 });
  const shown = isGone(query.error) ? undefined : query.data;

  return (
    <Screen
      title={shown ? `@${shown.handle}` : 'Lifter'}
      onBack={goBack}
      scroll={!shown?.stats}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      actions={shown && !isOwn && <LifterMenu profile={shown} />}
    >
      <QueryView query={query}>
        {(profile) =>
          profile.stats ? (
            <OpenProfile profile={profile} stats={profile.stats} />
          ) : (
            <>
              <Heading profile={profile} />
              <EmptyState
                icon="lock-closed-outline"
                title="This account is followers-only"
                message={
                  profile.followStatus === 'requested'
                    ? 'You will see their workouts and posts once they accept your request.'
                    : 'Follow sends them a request. Once they accept, you see their workouts and posts.'
                }
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
