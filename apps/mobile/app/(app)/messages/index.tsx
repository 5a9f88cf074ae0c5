import { ConversationsScreen } from '@/components/messages/ConversationsScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', ConversationsScreen);
