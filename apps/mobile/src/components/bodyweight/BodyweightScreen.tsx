import { formatNumber, fromKg } from '@social-gym/domain/weight';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TrendCard } from '@/components/charts/TrendCard';
import { goBack } from '@/components/common/navigation';
import { CardList } from '@/components/history/CardList';
import { DatedRow } from '@/components/history/DatedRow';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button, EmptyState, Screen, SectionHeading, Text } from '@/components/ui';
import { useRefusal, useUnit } from '@/store/me';
import { useBodyweights } from '@/sync/bodyweights';
import { spacing } from '@/theme';

import { BodyweightSheet } from './BodyweightSheet';

const signed = (change: number): string => (change > 0 ? '+' : '') + formatNumber(change);

export function BodyweightScreen(): ReactElement {
  const unit = useUnit();
  const canChange = useRefusal('subscriber') === null;
  const [sheet, setSheet] = useState<{ day?: string } | null>(null);
  const points = useBodyweights().map(({ date, weightKg }) => ({
    date,
    value: fromKg(weightKg, unit),
  }));
  const days = points
    .map((point, index) => ({ ...point, change: point.value - (points[index - 1] ?? point).value }))
    .reverse();
  const open = (day?: string): void => (canChange ? setSheet({ day }) : router.push('/paywall'));

  return (
    <Screen
      title="Bodyweight"
      subtitle="The latest decides your weight class"
      onBack={goBack}
      banner={<SyncBanner />}
      scroll={false}
      padded={false}
      footer={
        <Button icon="add" label="Log bodyweight" style={styles.add} onPress={() => open()} />
      }
    >
      <CardList
        items={days}
        keyOf={({ date }) => date}
        renderRow={({ date, value, change }) => (
          <DatedRow
            date={date}
            figure={`${value} ${unit}`}
            trailing={change !== 0 && <Text tone="muted">{signed(change)}</Text>}
            onPress={() => open(date)}
          />
        )}
      >
        {points.length > 0 ? (
          <>
            <TrendCard name="Bodyweight" points={points} unit={unit} />
            <SectionHeading title="Weigh-ins" />
          </>
        ) : (
          <EmptyState
            icon="scale-outline"
            title="No weigh-ins yet"
            message="Log your bodyweight at least every 90 days to appear on the leaderboard."
          />
        )}
      </CardList>
      <BodyweightSheet visible={sheet !== null} day={sheet?.day} onClose={() => setSheet(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ add: { margin: spacing.lg, marginTop: spacing.sm } });
