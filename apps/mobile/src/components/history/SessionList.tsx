import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { formatDate } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import { Banner, choose, EmptyState, Row, SectionHeading, StatTile } from '@/components/ui';
import { logPastWorkout } from '@/components/workout/start';
import { useUnit } from '@/store/me';
import { exerciseOf } from '@/sync/exercises';
import { useHistory } from '@/sync/history';

import { CardList } from './CardList';
import { MonthCalendar, monthOf } from './MonthCalendar';
import { sessionLine, sessionTitle } from './session-facts';
import { SessionRow } from './SessionRow';
import { StreakTile } from './StreakTile';
import { useIsArriving } from './useIsArriving';
import { useToday } from './useToday';

/** The calendar, over every session from its month backwards. */
export function SessionList(): ReactElement {
  const history = useHistory();
  const unit = useUnit();
  const today = useToday();
  const isArriving = useIsArriving();
  const [month, setMonth] = useState(monthOf(today));
  const isPresent = month === monthOf(today);
  const sessions = history.filter(({ localDate }) => isPresent || monthOf(localDate) <= month);
  const inMonth = sessions.filter(({ localDate }) => monthOf(localDate) === month).length;

  async function openDay(date: string): Promise<void> {
    const ofDay = history.filter(({ localDate }) => localDate === date);
    const open = await choose<() => void>({
      title: formatDate(date, 'EEEE d MMMM'),
      options: [
        ...ofDay.map((summary) => ({
          value: () => router.push(`/workouts/${summary.id}`),
          label: sessionTitle(summary, exerciseOf),
          hint: sessionLine(summary, unit),
          icon: 'barbell-outline' as const,
        })),
        { value: () => logPastWorkout(date), label: 'Log a workout on this day', icon: 'add' },
      ],
    });
    open?.();
  }

  return (
    <CardList
      items={sessions}
      keyOf={({ id }) => id}
      renderRow={(summary) => <SessionRow summary={summary} />}
    >
      {isArriving && (
        <Banner icon="cloud-download-outline" message="Your history is still arriving." />
      )}
      <MonthCalendar
        month={month}
        today={today}
        dates={history.map(({ localDate }) => localDate)}
        onMonth={setMonth}
        onDay={openDay}
      />
      {history.length > 0 && (
        <Row gap="md">
          <StatTile
            label={formatDate(month, 'MMMM')}
            value={inMonth}
            unit={inMonth === 1 ? 'session' : 'sessions'}
          />
          <StreakTile today={today} />
        </Row>
      )}
      {sessions.length > 0 && (
        <SectionHeading
          title={
            isPresent
              ? plural(sessions.length, 'session')
              : `${formatDate(month, 'MMMM y')} and earlier`
          }
        />
      )}
      {history.length === 0 && !isArriving && (
        <EmptyState
          icon="calendar-outline"
          title="No sessions yet"
          message="Tap a day to add one that you have already done, or bring your log from another app."
          action={{ label: 'Import a log', onPress: () => router.push('/import') }}
        />
      )}
    </CardList>
  );
}
