import { gated } from '@/components/shell/gated';
import { ImportScreen } from '@/components/transfer/ImportScreen';

export default gated('subscriber', ImportScreen);
