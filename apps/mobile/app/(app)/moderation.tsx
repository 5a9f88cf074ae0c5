import { ModerationScreen } from '@/components/moderation/ModerationScreen';
import { gated } from '@/components/shell/gated';

export default gated('moderator', ModerationScreen);
