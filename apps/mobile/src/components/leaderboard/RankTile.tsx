import { formatNumber } from '@social-gym/domain/weight';
import type { ReactElement } from 'react';

import { StatTile } from '@/components/ui';
import { useMe } from '@/store/me';

import { openBoard, ownClass } from './board-link';
import { placeLabel } from './place';
import { useRanks } from './useRanks';

/** The lifter's place in their class, for an exercise in which they are ranked. */
export function RankTile({ exerciseId }: { exerciseId: string }): ReactElement | null {
  const me = useMe();
  const ranked = useRanks(me.id).find(({ lift }) => lift === exerciseId);
  if (!ranked) return null;
  return (
    <StatTile
      label="Your class"
      value={placeLabel(ranked.inClass.rank)}
      unit={`of ${formatNumber(ranked.inClass.total)}`}
      onPress={() => openBoard({ lift: ranked.lift, ...ownClass(me) })}
    />
  );
}
