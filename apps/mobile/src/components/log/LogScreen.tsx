import { nextSession, ROTATION_WINDOW } from '@social-gym/domain/progression';
import { weekStartOf } from '@social-gym/domain/time';
import { formatVolume } from '@social-gym/domain/weight';
import { router, useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { formatDate } from '@/components/common/dates';
import { usePullToRefresh } from '@/components/common/usePullToRefresh';
import { repeatWorkout } from '@/components/history/repeat';
import { sessionTitle } from '@/components/history/session-facts';
import { SessionRow } from '@/components/history/SessionRow';
import { StreakTile } from '@/components/history/StreakTile';
import { useIsArriving } from '@/components/history/useIsArriving';
import { useToday } from '@/components/history/useToday';
import { BodyweightReminder } from '@/components/leaderboard/BodyweightReminder';
import { SyncBanner } from '@/components/sync/SyncBanner';
import {
  Banner,
  Button,
  IconButton,
  Row,
  RowGroup,
  Screen,
  SectionHeading,
  StatTile,
} from '@/components/ui';
import { startWorkout } from '@/components/workout/start';
import { useActiveWorkout } from '@/store/active-workout';
import { useRefusal, useUnit } from '@/store/me';
import { useExerciseLookUp } from '@/sync/exercises';
import { useHistory, type WorkoutSummary } from '@/sync/history';
import { syncNow } from '@/sync/lifecycle';

import { ArrivingHero, FirstRunHero, RunningHero } from './heroes';
import { UpNextHero } from './UpNextHero';

const RECENT_SESSIONS = 6;

const startEmpty = (): Promise<void> => startWorkout({ fill: 'last-time', exercises: [] });
const openHistory = (): void => router.push('/history');

function dueSession(history: WorkoutSummary[]): WorkoutSummary | undefined {
  const recent = history
    .slice(0, ROTATION_WINDOW)
    .map((each) => ({ ...each, exerciseIds: each.bests.map(({ exerciseId }) => exerciseId) }));
  const dueId = nextSession(recent)?.id;
  return history.find(({ id }) => id === dueId) ?? history[0];
}

function TodayHero({ today }: { today: string }): ReactElement {
  const history = useHistory();
  const isRunning = useActiveWorkout(({ draft }) => draft !== null);
  const isArriving = useIsArriving();
  const session = dueSession(history);
  if (isRunning) return <RunningHero />;
  if (isArriving) return <ArrivingHero count={history.length} />;
  if (!session) return <FirstRunHero onStart={startEmpty} />;
  return <UpNextHero session={session} today={today} />;
}

function RecentTraining({ today }: { today: string }): ReactElement | null {
  const history = useHistory();
  const unit = useUnit();
  const lookUp = useExerciseLookUp();
  if (history.length === 0) return null;
  const monday = weekStartOf(today);
  const weekKg = history.reduce(
    (sum, each) => sum + (each.localDate >= monday ? each.volumeKg : 0),
    0,
  );
  return (
    <>
      <Row gap="md">
        <StatTile label="This week" value={formatVolume(weekKg, unit)} unit={unit} />
        <StreakTile today={today} />
      </Row>
      <SectionHeading title="Recent sessions" action={{ label: 'See all', onPress: openHistory }} />
      <RowGroup>
        {history.slice(0, RECENT_SESSIONS).map((summary) => (
          <SessionRow
            key={summary.id}
            summary={summary}
            action={
              <IconButton
                icon="repeat"
                tone="accent"
                label={`Repeat ${sessionTitle(summary, lookUp)}`}
                onPress={() => repeatWorkout(summary.id, 'last-time')}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function LogScreen(): ReactElement {
  const today = useToday();
  const isLapsed = useRefusal('subscriber') !== null;
  const pull = usePullToRefresh(syncNow);
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);

  return (
    <Screen
      inTabs
      title="Log"
      subtitle={formatDate(today, 'EEEE d MMMM')}
      actions={
        <IconButton icon="time-outline" label="History" variant="outlined" onPress={openHistory} />
      }
      banner={<SyncBanner />}
      scrollRef={scroller}
      {...pull}
    >
      {isLapsed && (
        <Banner
          message="Logging needs a plan. Reading your history is always free."
          action={{ label: 'See plans', onPress: () => router.push('/paywall') }}
        />
      )}
      <BodyweightReminder />
      <TodayHero today={today} />
      <Row wrap>
        <Button
          variant="secondary"
          icon="add"
          label="Start empty workout"
          style={styles.start}
          onPress={startEmpty}
        />
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label="Start from template"
          style={styles.start}
          onPress={() => router.push('/templates')}
        />
      </Row>
      {/* The rows say "Today" and "Yesterday", so a new day draws them afresh. */}
      <RecentTraining key={today} today={today} />
    </Screen>
  );
}

const styles = StyleSheet.create({ start: { flexGrow: 1 } });
