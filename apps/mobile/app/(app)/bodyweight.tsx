import { BodyweightScreen } from '@/components/bodyweight/BodyweightScreen';
import { gated } from '@/components/shell/gated';

export default gated('member', BodyweightScreen);
