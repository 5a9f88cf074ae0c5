import { OwnProfileScreen } from '@/components/profile/OwnProfileScreen';
import { gated } from '@/components/shell/gated';

export default gated('member', OwnProfileScreen);
