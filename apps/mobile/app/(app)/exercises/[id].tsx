import { ExerciseScreen } from '@/components/history/ExerciseScreen';
import { gated } from '@/components/shell/gated';

export default gated('member', ExerciseScreen);
