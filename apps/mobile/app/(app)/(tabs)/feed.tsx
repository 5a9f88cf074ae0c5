import { FeedScreen } from '@/components/feed/FeedScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', FeedScreen);
