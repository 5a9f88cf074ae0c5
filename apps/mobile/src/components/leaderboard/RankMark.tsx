import { formatNumber } from '@social-gym/domain/weight';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { makeStyles, radii } from '@/theme';

const PODIUM = 3;

/** A rank, on a medal for the first three. */
export function RankMark({ rank }: { rank: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, rank <= PODIUM && styles.podium, rank === 1 && styles.first]}>
      <Text variant="figureSmall" tone={rank === 1 ? 'onRecord' : 'text'}>
        {formatNumber(rank)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  mark: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  podium: { backgroundColor: colors.borderStrong },
  first: { backgroundColor: colors.record },
}));
