import { searchExercises } from '@social-gym/domain/catalogue';
import { exerciseTraitLabel, RANKED_LIFTS } from '@social-gym/domain/exercise';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { shortDate } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import { EmptyState, ListRow, SearchField } from '@/components/ui';
import { useCustomExercises, useExerciseLookUp } from '@/sync/exercises';
import { useHistory, type WorkoutSummary } from '@/sync/history';

import { CardList } from './CardList';

/** The dates on which each exercise was done. Both the exercises and their dates are newest first. */
function datesByExercise(history: WorkoutSummary[]): Map<string, string[]> {
  const dates = new Map<string, string[]>();
  for (const { bests, localDate } of history) {
    for (const { exerciseId } of bests) {
      if (!dates.has(exerciseId)) dates.set(exerciseId, []);
      dates.get(exerciseId)?.push(localDate);
    }
  }
  return dates;
}

/** The exercises that the lifter has done, and by searching any other. */
export function ExerciseList(): ReactElement {
  const [text, setText] = useState('');
  const done = datesByExercise(useHistory());
  const lookUp = useExerciseLookUp();
  // An archived exercise is out of the picker, but its history must still be found.
  const custom = Object.values(useCustomExercises()).map((each) => ({
    ...each,
    archived: each.archived && !done.has(each.id),
  }));
  const recentIds = done.size > 0 ? [...done.keys()] : [...RANKED_LIFTS];
  const exercises =
    text.trim() || done.size === 0
      ? searchExercises(text, { custom, recentIds })
      : recentIds.map(lookUp);

  return (
    <CardList
      items={exercises}
      keyOf={({ id }) => id}
      renderRow={({ id, name, equipment }) => {
        const dates = done.get(id);
        return (
          <ListRow
            chevron
            title={name}
            subtitle={
              dates
                ? `${plural(dates.length, 'session')} · last ${shortDate(dates[0]!)}`
                : `${exerciseTraitLabel(equipment)} · not done yet`
            }
            onPress={() => router.push(`/exercises/${id}`)}
          />
        );
      }}
    >
      <SearchField
        label="Find an exercise"
        placeholder="Find an exercise"
        value={text}
        onChangeText={setText}
      />
      {exercises.length === 0 && (
        <EmptyState icon="search" title="No exercise matches" message="Try a shorter name." />
      )}
    </CardList>
  );
}
