import { gated } from '@/components/shell/gated';
import { ComposerScreen } from '@/components/wall/ComposerScreen';

export default gated('subscriber', ComposerScreen);
