import { useEffect, useState, type ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { dayLabel } from '@/components/common/dates';
import { goBack } from '@/components/common/navigation';
import { useIsShortWindow } from '@/components/common/useIsShortWindow';
import { ShareSwitch } from '@/components/history/ShareSwitch';
import { RankChange } from '@/components/leaderboard/RankChange';
import { SaveFailureBanner } from '@/components/sync/SaveFailureBanner';
import { SyncBanner } from '@/components/sync/SyncBanner';
import {
  Button,
  EmptyState,
  Hero,
  LoadingState,
  Pill,
  RowGroup,
  Screen,
  Text,
} from '@/components/ui';
import { AddLiftMedia } from '@/components/wall/AddLiftMedia';
import { useIsOffline } from '@/data/connection';
import { changeSummary, closeSummary, useActiveWorkout } from '@/store/active-workout';
import { useSession } from '@/store/session';

import { Celebration, hasFeats } from './Celebration';
import { useOutcome, type Outcome } from './outcome';
import { Results } from './Results';

function Summary({ outcome }: { outcome: Outcome }): ReactElement {
  const { workout } = outcome;
  const isShort = useIsShortWindow();
  const isOffline = useIsOffline();
  const willPost = useActiveWorkout(({ summary }) => summary?.willPost ?? workout.shared);
  const [isFirstShowing] = useState(() => !useActiveWorkout.getState().summary?.isCelebrated);
  const [isLeaving, setLeaving] = useState(false);
  useEffect(() => changeSummary({ isCelebrated: true }), []);

  async function leave(): Promise<void> {
    setLeaving(true);
    if (await attempt(closeSummary)) goBack();
    else setLeaving(false);
  }

  const recordSetId = outcome.exercises.find(({ record }) => record)?.record?.setId;
  const addMedia = <AddLiftMedia workout={workout} setId={recordSetId} />;
  return (
    <Screen
      footer={
        <>
          {/* It starts on, so it must never be out of sight when Done is in sight. */}
          <RowGroup>
            <ShareSwitch
              value={willPost}
              onChange={(value) => changeSummary({ willPost: value })}
            />
          </RowGroup>
          {!isShort && addMedia}
          <Button size="large" label="Done" loading={isLeaving} onPress={leave} />
        </>
      }
    >
      {isFirstShowing && hasFeats(outcome) ? (
        <Celebration outcome={outcome}>
          <RankChange workout={workout} align="center" />
        </Celebration>
      ) : (
        <Hero>
          <Pill
            tone="onHero"
            icon="checkmark-circle"
            iconTone="onHeroBetter"
            label={`Saved · ${dayLabel(workout.localDate)}`}
          />
          <Text variant="display" tone="onHero" level={1}>
            {workout.name ?? 'Workout done'}
          </Text>
          <RankChange workout={workout} />
        </Hero>
      )}
      <SaveFailureBanner />
      {isOffline && <SyncBanner />}
      <Results outcome={outcome} />
      {isShort && addMedia}
    </Screen>
  );
}

/** Going back leaves the summary too. Signing out does not: it then reopens with the account. */
function closeOnLeaving(): void {
  if (useSession.getState().phase === 'signedIn') void attempt(closeSummary);
}

export function SummaryScreen(): ReactElement {
  const [workoutId] = useState(() => useActiveWorkout.getState().summary?.workoutId ?? '');
  const outcome = useOutcome(workoutId);
  useEffect(() => closeOnLeaving, []);

  if (outcome) return <Summary outcome={outcome} />;
  return (
    <Screen>
      {outcome === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="flag-outline"
          title="No workout has just finished"
          message="Earlier ones are in your history."
          action={{ label: 'Go to your log', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
