import { LogScreen } from '@/components/log/LogScreen';
import { gated } from '@/components/shell/gated';

export default gated('member', LogScreen);
