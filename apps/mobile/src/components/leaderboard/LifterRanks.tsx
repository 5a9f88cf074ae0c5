import { formatScore, LIFT_NAMES } from '@social-gym/domain/leaderboard';
import { formatNumber } from '@social-gym/domain/weight';
import type { ReactElement } from 'react';

import { ListRow, RowGroup, SectionHeading, Stack, Text } from '@/components/ui';
import { useMe } from '@/store/me';

import { openBoard, ownClass } from './board-link';
import { placeLabel } from './place';
import { useRanks } from './useRanks';

/** A profile's ranks under their own heading, or nothing for a lifter who has none. */
export function LifterRanks({ userId }: { userId: string }): ReactElement | null {
  const me = useMe();
  const ranks = useRanks(userId);
  if (ranks.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionHeading title="Ranks" />
      <RowGroup>
        {ranks.map(({ lift, e1rm, overall, inClass }) => (
          <ListRow
            key={lift}
            title={LIFT_NAMES[lift]}
            subtitle={`${formatScore(e1rm, me.unit)} ${me.unit} · ${placeLabel(overall.rank)} overall`}
            trailing={
              <Stack gap="none" align="flex-end">
                <Text variant="figure">{placeLabel(inClass.rank)}</Text>
                <Text variant="caption" tone="muted">
                  of {formatNumber(inClass.total)} in class
                </Text>
              </Stack>
            }
            onPress={() => openBoard({ lift, ...(userId === me.id && ownClass(me)) })}
          />
        ))}
      </RowGroup>
    </Stack>
  );
}
