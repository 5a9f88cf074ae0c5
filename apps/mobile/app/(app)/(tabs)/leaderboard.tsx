import { LeaderboardScreen } from '@/components/leaderboard/LeaderboardScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', LeaderboardScreen);
