import { gated } from '@/components/shell/gated';
import { LifterPostsScreen } from '@/components/wall/LifterPostsScreen';

export default gated('subscriber', LifterPostsScreen);
