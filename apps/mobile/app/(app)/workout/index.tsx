import { gated } from '@/components/shell/gated';
import { lazyEditor } from '@/components/workout/lazy-editor';

export default gated('member', lazyEditor('ActiveWorkoutScreen'));
