import { gated } from '@/components/shell/gated';
import { ViewerScreen } from '@/components/wall/ViewerScreen';

export default gated('subscriber', ViewerScreen);
