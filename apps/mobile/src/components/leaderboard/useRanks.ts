import { leaderboardApi, type LiftRank } from '@social-gym/domain/leaderboard';

import { isGone } from '@/components/common/QueryView';
import { useApiQuery } from '@/data/queries';
import { useRefusal } from '@/store/me';

/** The lifts in which a lifter is ranked. A lapsed viewer sees none. */
export function useRanks(userId: string): LiftRank[] {
  const enabled = useRefusal('subscriber') === null;
  const { data, error } = useApiQuery(
    leaderboardApi.ranks,
    { params: { userId } },
    { enabled, meta: { followsHistory: true } },
  );
  return enabled && data && !isGone(error) ? data.items : [];
}
