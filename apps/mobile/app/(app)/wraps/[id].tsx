import { gated } from '@/components/shell/gated';
import { WrapScreen } from '@/components/wraps/WrapScreen';

export default gated('subscriber', WrapScreen);
