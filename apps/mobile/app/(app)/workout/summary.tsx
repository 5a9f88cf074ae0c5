import { gated } from '@/components/shell/gated';
import { SummaryScreen } from '@/components/workout/summary/SummaryScreen';

export default gated('member', SummaryScreen);
