import { ThreadScreen } from '@/components/messages/ThreadScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', ThreadScreen);
