import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { gated } from '@/components/shell/gated';

export default gated('member', SettingsScreen);
