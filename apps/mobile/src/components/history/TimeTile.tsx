import { minutesOf } from '@social-gym/domain/time';
import type { ReactElement } from 'react';

import { StatTile } from '@/components/ui';

/** How long a workout took, or nothing if that is not known. */
export function TimeTile({
  workout,
}: {
  workout: Parameters<typeof minutesOf>[0];
}): ReactElement | null {
  const minutes = minutesOf(workout);
  return minutes > 0 ? <StatTile label="Time" value={minutes} unit="min" /> : null;
}
