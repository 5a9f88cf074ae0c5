import { EditProfileScreen } from '@/components/settings/EditProfileScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', EditProfileScreen);
