import { LIFT_NAMES, type BoardChoice } from '@social-gym/domain/leaderboard';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';

interface EmptyBoardProps {
  choice: BoardChoice;
  onChange: (choice: BoardChoice) => void;
}

export function EmptyBoard({ choice, onChange }: EmptyBoardProps): ReactElement {
  const { lift, ageBand, gender, weightClass, scope } = choice;
  if (ageBand || gender || weightClass || scope === 'following') {
    return (
      <EmptyState
        icon="funnel-outline"
        title="Nobody matches these filters"
        action={{ label: 'Widen the filters', onPress: () => onChange({ lift }) }}
      />
    );
  }
  return (
    <EmptyState
      icon="podium-outline"
      title={`Nobody is ranked in the ${LIFT_NAMES[lift]} yet`}
      message="Log a set of 1–10 reps and first place is yours."
    />
  );
}
