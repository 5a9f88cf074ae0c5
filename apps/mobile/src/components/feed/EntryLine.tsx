import { heaviestSets } from '@social-gym/domain/progression';
import type { SharedWorkout } from '@social-gym/domain/social';
import { formatSets } from '@social-gym/domain/weight';
import { isWorkingSet } from '@social-gym/domain/workout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/ui';
import { useUnit } from '@/store/me';

/** An exercise with its heaviest sets, since a whole ramp would be cut off before its top. */
export function EntryLine({
  name,
  equipment,
  sets,
}: SharedWorkout['exercises'][number]): ReactElement {
  const unit = useUnit();
  const done = sets.filter((set) => set.done);
  const counted = done.some(isWorkingSet) ? done.filter(isWorkingSet) : done;
  const top = heaviestSets(counted, { unit, equipment });
  return (
    <Row align="baseline">
      <Text numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {top.length < counted.length && (
        <Text variant="caption" tone="muted">{`top of ${counted.length} sets`}</Text>
      )}
      <Text variant="figureSmall" numberOfLines={1} style={styles.sets}>
        {formatSets(top, unit, equipment)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, sets: { maxWidth: '60%' } });
