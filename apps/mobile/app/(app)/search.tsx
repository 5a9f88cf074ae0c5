import { SearchScreen } from '@/components/lifters/SearchScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', SearchScreen);
