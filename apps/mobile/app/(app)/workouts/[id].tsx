import { WorkoutScreen } from '@/components/history/WorkoutScreen';
import { gated } from '@/components/shell/gated';

export default gated('member', WorkoutScreen);
