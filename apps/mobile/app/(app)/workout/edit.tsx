import { gated } from '@/components/shell/gated';
import { EditWorkoutScreen } from '@/components/workout/EditWorkoutScreen';

export default gated('member', EditWorkoutScreen);
