import { gated } from '@/components/shell/gated';
import { UnsentScreen } from '@/components/sync/UnsentScreen';

export default gated('account', UnsentScreen);
