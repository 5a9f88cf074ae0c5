import { gated } from '@/components/shell/gated';
import { ExportScreen } from '@/components/transfer/ExportScreen';

export default gated('account', ExportScreen);
