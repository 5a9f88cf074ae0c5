import { FollowingScreen } from '@/components/lifters/RelationScreens';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', FollowingScreen);
