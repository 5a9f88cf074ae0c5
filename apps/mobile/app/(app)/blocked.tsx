import { BlockedScreen } from '@/components/lifters/RelationScreens';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', BlockedScreen);
