import { MAX_PAGE_SIZE } from '@social-gym/domain/api';
import { socialApi, type LifterProfile } from '@social-gym/domain/social';
import { formatVolume } from '@social-gym/domain/weight';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PagedList } from '@/components/common/PagedList';
import { isGone, QueryView } from '@/components/common/QueryView';
import { WorkoutCard } from '@/components/feed/WorkoutCard';
import { LifterRanks } from '@/components/leaderboard/LifterRanks';
import { blockLifter } from '@/components/lifters/block';
import { reportContent } from '@/components/moderation/report';
import {
  choose,
  EmptyState,
  IconButton,
  Row,
  Screen,
  SectionHeading,
  Stack,
  StatTile,
} from '@/components/ui';
import { LifterPosts } from '@/components/wall/LifterPosts';
import { itemsOf, useApiList, useApiQuery } from '@/data/queries';
import { forgetAnswers } from '@/data/query-client';
import { useMe } from '@/store/me';
import { spacing } from '@/theme';

import { Badges } from './Badges';
import { FollowButtons } from './FollowButtons';
import { ProfileHero } from './ProfileHero';
import { RecordList, type ExerciseRecords } from './RecordList';

async function openMenu(profile: LifterProfile): Promise<void> {
  const choice = await choose({
    title: `@${profile.handle}`,
    options: [
      { value: 'report', label: 'Report', icon: 'flag-outline' },
      { value: 'block', label: 'Block', icon: 'ban-outline', destructive: true },
    ],
  });
  if (choice === 'block' && (await blockLifter(profile))) goBack();
  if (choice === 'report' && (await reportContent({ type: 'user', id: profile.id }))) {
    goBack();
    await forgetAnswers();
  }
}

function useRecordsOf(userId: string): ExerciseRecords[] {
  const list = useApiList(socialApi.records, {
    params: { userId },
    query: { limit: MAX_PAGE_SIZE },
  });
  const { hasNextPage, isFetching, isError, fetchNextPage } = list;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const byExercise = new Map<string, ExerciseRecords>();
  for (const { exerciseId, exerciseName: name, kind, value, weightKg } of itemsOf(list)) {
    const known = byExercise.get(exerciseId) ?? { exerciseId, name, heaviestKg: 0, e1rmTenths: 0 };
    const figure =
      kind === 'e1rm' ? { e1rmTenths: Math.round(value * 10) } : { heaviestKg: weightKg };
    byExercise.set(exerciseId, { ...known, ...figure });
  }
  return [...byExercise.values()];
}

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
            <StatTile label="Shared workouts" value={stats.sharedWorkouts.toLocaleString('en')} />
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
      actions={
        shown &&
        !isOwn && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Report or block"
            onPress={() => openMenu(shown)}
          />
        )
      }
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
                message="You will see their workouts and posts once they accept your request."
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
