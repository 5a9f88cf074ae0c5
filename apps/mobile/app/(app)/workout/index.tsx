import { gated } from '@/components/shell/gated';
import { ActiveWorkoutScreen } from '@/components/workout/ActiveWorkoutScreen';

export default gated('member', ActiveWorkoutScreen);
