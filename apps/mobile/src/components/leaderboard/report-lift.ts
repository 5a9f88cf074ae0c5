import { leaderboardApi, type Board } from '@social-gym/domain/leaderboard';
import type { InfiniteData } from '@tanstack/react-query';

import { reportContent } from '@/components/moderation/report';
import { keyOf } from '@/data/queries';
import { forgetAnswers, queryClient } from '@/data/query-client';

/** Reports a lift, which leaves the lifter's boards without waiting for them to load again. */
export async function reportLift(id: string): Promise<void> {
  if (!(await reportContent({ type: 'lift', id }))) return;
  const without = (page: Board): Board => ({
    ...page,
    items: page.items.filter(({ liftId }) => liftId !== id),
  });
  queryClient.setQueriesData<InfiniteData<Board>>(
    { queryKey: keyOf(leaderboardApi.board) },
    (board) => board && { ...board, pages: board.pages.map(without) },
  );
  await forgetAnswers();
}
