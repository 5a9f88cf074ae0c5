import { PlansScreen } from '@/components/subscription/PlansScreen';
import { gated } from '@/components/shell/gated';

export default gated('member', PlansScreen);
