import { PaywallScreen } from '@/components/subscription/PaywallScreen';
import { gated } from '@/components/shell/gated';

export default gated('member', PaywallScreen);
