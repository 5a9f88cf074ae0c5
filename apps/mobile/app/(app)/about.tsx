import { AboutScreen } from '@/components/settings/AboutScreen';
import { gated } from '@/components/shell/gated';

export default gated('account', AboutScreen);
