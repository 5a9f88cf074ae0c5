import { socialApi } from '@social-gym/domain/social';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { dayLabel } from '@/components/common/dates';
import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { isGone, QueryView } from '@/components/common/QueryView';
import { WorkoutEntries } from '@/components/history/WorkoutEntries';
import { LifterRow } from '@/components/lifters/LifterRow';
import { ReactionBar } from '@/components/reactions/ReactionBar';
import { Card, Screen } from '@/components/ui';
import { useApiQuery } from '@/data/queries';
import { useUnit } from '@/store/me';

import { factsOf, titleOf } from './workout-facts';

export function SharedWorkoutScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const unit = useUnit();
  const query = useApiQuery(
    socialApi.sharedWorkout,
    { params: { id } },
    { meta: { followsHistory: true } },
  );
  const shown = isGone(query.error) ? undefined : query.data;

  return (
    <Screen
      title={shown ? titleOf(shown) : 'Workout'}
      subtitle={shown && `${dayLabel(shown.localDate)} · ${factsOf(shown, unit)}`}
      onBack={goBack}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      footer={shown && <ReactionBar target={{ type: 'workout', id }} reactions={shown} />}
    >
      <QueryView query={query}>
        {({ author, exercises }) => (
          <>
            <Card padded={false}>
              <LifterRow lifter={author} />
            </Card>
            <WorkoutEntries entries={exercises} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
