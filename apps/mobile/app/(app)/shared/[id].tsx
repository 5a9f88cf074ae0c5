import { SharedWorkoutScreen } from '@/components/feed/SharedWorkoutScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', SharedWorkoutScreen);
