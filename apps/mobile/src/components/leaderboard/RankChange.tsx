import { leaderboardApi, LIFT_NAMES, type RankMove } from '@social-gym/domain/leaderboard';
import type { ReactElement } from 'react';

import { plural } from '@/components/common/plural';
import { Pill, Stack } from '@/components/ui';
import { useApiQuery } from '@/data/queries';
import { useRefusal } from '@/store/me';
import type { OwnWorkout } from '@/sync/history';

import { placeLabel } from './place';

function describe({ rank, placesGained }: RankMove): string {
  const move = placesGained === null ? 'New at' : `Up ${plural(placesGained, 'place')} to`;
  return `${move} ${placeLabel(rank)} in your class`;
}

interface RankChangeProps {
  workout: OwnWorkout;
  align?: 'center';
}

/** What a workout did for the lifter's ranks. It appears once the workout has reached the server. */
export function RankChange({ workout, align }: RankChangeProps): ReactElement | null {
  const { data } = useApiQuery(
    leaderboardApi.moves,
    { params: { id: workout.id } },
    { enabled: useRefusal('subscriber') === null, keep: false, meta: { followsHistory: true } },
  );
  const moves = data?.items.filter(({ placesGained }) => placesGained !== 0) ?? [];
  if (moves.length === 0) return null;
  const prefixOf = ({ lift }: RankMove): string =>
    workout.exercises.length > 1 ? `${LIFT_NAMES[lift]}: ` : '';

  return (
    <Stack gap="xs" align={align} role="status">
      {moves.map((move) => (
        <Pill
          key={move.lift}
          tone="onHero"
          icon="caret-up"
          iconTone="onHeroBetter"
          label={prefixOf(move) + describe(move)}
        />
      ))}
    </Stack>
  );
}
