import { liftOf, type DraftSet } from '@social-gym/domain/draft';
import { verdictOf, type Gauge, type Verdict } from '@social-gym/domain/progression';
import { formatSet } from '@social-gym/domain/weight';
import type { Lift } from '@social-gym/domain/workout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Pill, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { Popped } from '../animations';
import { columns } from './columns';

interface LastTimeCellProps extends Gauge {
  set: DraftSet;
  last: Lift | null | undefined;
  isRecord: boolean;
}

function VerdictMark({ outcome, margin, label }: Verdict): ReactElement | null {
  if (outcome === 'none') return null;
  const tone = outcome === 'beat' ? 'better' : outcome === 'missed' ? 'accent' : 'muted';
  return (
    <View accessible role="img" aria-label={`${label} on last time`} style={styles.verdict}>
      {outcome !== 'matched' && (
        <Icon name={outcome === 'beat' ? 'caret-up' : 'caret-down'} size={12} tone={tone} />
      )}
      <Text variant="labelSmall" tone={tone} maxFontSizeMultiplier={1.4}>
        {margin || label}
      </Text>
    </View>
  );
}

/** Last time's set, and once the row is ticked, how it stands against it. */
export function LastTimeCell({
  set,
  last,
  isRecord,
  equipment,
  unit,
}: LastTimeCellProps): ReactElement {
  const verdict = verdictOf(set.done ? liftOf(set) : null, last, { equipment, unit });
  const isRepeatedWarmUp = set.kind === 'warmup' && verdict.outcome === 'matched';
  return (
    <View style={[columns.last, styles.cell]}>
      <Text tone="muted" maxFontSizeMultiplier={1.4}>
        {last ? formatSet(last, unit, equipment) : last === null && '—'}
      </Text>
      {isRecord && (
        <Popped>
          <Pill tone="record" icon="trophy" label="PR" />
        </Popped>
      )}
      {!isRepeatedWarmUp && <VerdictMark {...verdict} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  verdict: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 1 },
});
