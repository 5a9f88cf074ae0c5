import type { Gauge } from '@social-gym/domain/progression';
import { formatNumber, formatReps, formatWeight } from '@social-gym/domain/weight';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrendCard } from '@/components/charts/TrendCard';
import { shortDate } from '@/components/common/dates';
import { RankTile } from '@/components/leaderboard/RankTile';
import { Card, Row, SectionHeading, Segmented, StatTile, Text } from '@/components/ui';
import { useRefusal } from '@/store/me';
import { spacing } from '@/theme';

import { repBestsOf, trendsOf, type ExerciseSession } from './exercise-trends';

interface FiguresProps {
  /** Oldest first, and at least one. */
  sessions: ExerciseSession[];
  gauge: Gauge;
}

const FOLDED_REP_COUNTS = 6;

function Trends({ sessions, gauge }: FiguresProps): ReactElement {
  const trends = trendsOf(sessions, gauge);
  const [chosen, setChosen] = useState<string>();
  const trend = trends.find(({ name }) => name === chosen) ?? trends[0]!;
  return (
    <>
      <Segmented
        label="Chart"
        options={trends.map(({ name }) => ({ value: name, label: name }))}
        value={trend.name}
        onChange={setChosen}
      />
      <TrendCard {...trend} />
    </>
  );
}

export function ExerciseFigures({
  exerciseId,
  sessions,
  gauge,
}: FiguresProps & { exerciseId: string }): ReactElement {
  const { unit, equipment } = gauge;
  const isSubscriber = useRefusal('subscriber') === null;
  const [isUnfolded, setUnfolded] = useState(false);
  const bests = repBestsOf(sessions, equipment);
  const isAssisted = equipment === 'assisted';
  const loaded = bests.filter(({ weightKg }) => isAssisted || weightKg > 0);
  const weights = loaded.map(({ weightKg }) => weightKg);
  const mostReps = <StatTile label="Most reps" value={bests.at(-1)?.reps ?? 0} />;
  const toggle = {
    label: isUnfolded ? 'Show fewer' : 'Show all',
    onPress: () => setUnfolded(!isUnfolded),
  };

  return (
    <>
      <Trends sessions={sessions} gauge={gauge} />
      <Row>
        {loaded.length === 0 ? (
          mostReps
        ) : (
          <StatTile
            label={isAssisted ? 'Least assistance' : 'Heaviest'}
            value={formatWeight(isAssisted ? Math.min(...weights) : Math.max(...weights), unit)}
            unit={unit}
          />
        )}
        <StatTile label="Sessions" value={formatNumber(sessions.length)} />
        {isSubscriber && <RankTile exerciseId={exerciseId} />}
      </Row>
      {loaded.length > 0 && (
        <>
          <SectionHeading
            title={isAssisted ? 'Least assistance by reps' : 'Best weight by reps'}
            action={loaded.length > FOLDED_REP_COUNTS ? toggle : undefined}
          />
          <Card style={styles.grid}>
            {loaded.slice(0, isUnfolded ? undefined : FOLDED_REP_COUNTS).map((best) => (
              <View
                key={best.reps}
                accessible
                role="group"
                aria-label={`${formatReps(best.reps)}: ${formatWeight(best.weightKg, unit)} ${unit} on ${shortDate(best.date)}`}
                style={styles.cell}
              >
                <Text variant="labelSmall" tone="muted">
                  {formatReps(best.reps)}
                </Text>
                <Text variant="figure">{formatWeight(best.weightKg, unit)}</Text>
                <Text variant="caption" tone="muted">
                  {shortDate(best.date)}
                </Text>
              </View>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  cell: { minWidth: '33.3%', paddingVertical: spacing.sm, paddingLeft: spacing.sm },
});
