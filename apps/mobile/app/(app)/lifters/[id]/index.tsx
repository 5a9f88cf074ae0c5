import { LifterScreen } from '@/components/profile/LifterScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', LifterScreen);
