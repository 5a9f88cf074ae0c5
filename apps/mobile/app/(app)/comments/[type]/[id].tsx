import { CommentsScreen } from '@/components/reactions/CommentsScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', CommentsScreen);
