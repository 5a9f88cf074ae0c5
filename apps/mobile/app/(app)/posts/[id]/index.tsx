import { gated } from '@/components/shell/gated';
import { PostScreen } from '@/components/wall/PostScreen';

export default gated('subscriber', PostScreen);
