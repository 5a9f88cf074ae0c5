import { MusicScreen } from '@/components/music/MusicScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', MusicScreen);
