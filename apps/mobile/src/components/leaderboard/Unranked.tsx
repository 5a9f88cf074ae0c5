import { meApi } from '@social-gym/domain/account';
import type { RankedLift } from '@social-gym/domain/exercise';
import {
  bodyweightStaleOn,
  leaderboardApi,
  LIFT_NAMES,
  type OwnStanding,
} from '@social-gym/domain/leaderboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { today } from '@/components/common/dates';
import { Button, confirm, Stack, Text } from '@/components/ui';
import { startWorkout } from '@/components/workout/start';
import { call } from '@/data/api';
import { refetch } from '@/data/queries';
import { setMe } from '@/store/me';
import { useBodyweights } from '@/sync/bodyweights';

import { useUnsentScore } from './useUnsentScore';

export interface Remedies {
  onLogBodyweight: () => void;
  onShowOwnClass: () => void;
}

type Reason = Extract<OwnStanding, { rank: null }>['reason'];

interface UnrankedProps extends Remedies {
  reason: Reason;
  lift: RankedLift;
}

interface Explanation {
  title: string;
  detail: string;
  remedy: { label: string; onPress: () => void };
}

async function goPublic(): Promise<void> {
  const isSure = await confirm({
    title: 'Make your account public?',
    message:
      'Any lifter can then see your profile, shared workouts and Wall posts. The filters show your age band, gender and weight class.',
    confirmLabel: 'Go public',
  });
  if (!isSure) return;
  await attempt(async () => {
    setMe(await call(meApi.patch, { body: { privacy: 'public' } }));
    await refetch(leaderboardApi.board, leaderboardApi.ranks);
  });
}

function explanations(props: UnrankedProps): Record<Reason | 'not_uploaded', Explanation> {
  const { lift } = props;
  return {
    private: {
      title: 'Your account is private',
      detail: 'Only public accounts are ranked.',
      remedy: { label: 'Go public', onPress: goPublic },
    },
    stale_bodyweight: {
      title: 'Your bodyweight is stale',
      detail: 'Ranks need one from the last 90 days.',
      remedy: { label: 'Log bodyweight', onPress: props.onLogBodyweight },
    },
    no_lift: {
      title: `No ${LIFT_NAMES[lift]} to rank`,
      detail: 'Any set of 1–10 reps counts for 90 days.',
      remedy: {
        label: 'Log it',
        onPress: () => startWorkout({ fill: 'last-time', exercises: [{ exerciseId: lift }] }),
      },
    },
    outside_filters: {
      title: 'You are outside these filters',
      detail: 'You are ranked in another class.',
      remedy: { label: 'Show mine', onPress: props.onShowOwnClass },
    },
    under_review: {
      title: 'Your lift is under review',
      detail: 'It ranks once a moderator approves it. If it was a typo, edit the workout.',
      remedy: { label: 'See it', onPress: () => router.push(`/exercises/${lift}`) },
    },
    not_uploaded: {
      title: 'Not uploaded yet',
      detail: 'You rank once your changes reach the server.',
      remedy: { label: 'See them', onPress: () => router.push('/unsent') },
    },
  };
}

/** Why the lifter has no rank here, and what to do about it. */
export function Unranked(props: UnrankedProps): ReactElement {
  const hasUnsentLift = useUnsentScore(props.lift) > 0;
  const weighedOn = useBodyweights((log) => log.at(-1)?.date);
  const isRemedyUnsent =
    (props.reason === 'no_lift' && hasUnsentLift) ||
    (props.reason === 'stale_bodyweight' && !!weighedOn && today() < bodyweightStaleOn(weighedOn));
  const { title, detail, remedy } =
    explanations(props)[isRemedyUnsent ? 'not_uploaded' : props.reason];
  return (
    <>
      <Stack grow gap="none">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </Stack>
      <Button size="small" style={styles.remedy} {...remedy} />
    </>
  );
}

const styles = StyleSheet.create({ remedy: { maxWidth: '45%' } });
