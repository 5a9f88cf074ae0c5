import { gated } from '@/components/shell/gated';
import { WallScreen } from '@/components/wall/WallScreen';

export default gated('subscriber', WallScreen);
