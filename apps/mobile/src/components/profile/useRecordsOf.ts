import { MAX_PAGE_SIZE } from '@social-gym/domain/api';
import { socialApi } from '@social-gym/domain/social';
import { useEffect } from 'react';

import { itemsOf, useApiList } from '@/data/queries';

import type { ExerciseRecords } from './RecordList';

/** Another lifter's records, by exercise. Every page is fetched, since the list sorts them all. */
export function useRecordsOf(userId: string): ExerciseRecords[] {
  const list = useApiList(socialApi.records, {
    params: { userId },
    query: { limit: MAX_PAGE_SIZE },
  });
  const { hasNextPage, isFetching, isError, fetchNextPage } = list;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const byExercise = new Map<string, ExerciseRecords>();
  for (const { exerciseId, exerciseName: name, kind, value, weightKg } of itemsOf(list)) {
    const known = byExercise.get(exerciseId) ?? { exerciseId, name, heaviestKg: 0, e1rmTenths: 0 };
    const figure =
      kind === 'e1rm' ? { e1rmTenths: Math.round(value * 10) } : { heaviestKg: weightKg };
    byExercise.set(exerciseId, { ...known, ...figure });
  }
  return [...byExercise.values()];
}
