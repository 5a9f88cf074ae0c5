import { weekStreak } from '@social-gym/domain/streak';
import type { ReactElement } from 'react';

import { StatTile } from '@/components/ui';
import { useHistory } from '@/sync/history';

export function StreakTile({ today }: { today: string }): ReactElement {
  const dates = useHistory().map(({ localDate }) => localDate);
  const weeks = weekStreak(dates, today);
  return <StatTile label="Week streak" value={weeks} unit={weeks === 1 ? 'week' : 'weeks'} />;
}
