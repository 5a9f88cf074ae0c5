import { gated } from '@/components/shell/gated';
import { WrapsScreen } from '@/components/wraps/WrapsScreen';

export default gated('subscriber', WrapsScreen);
