import { HistoryScreen } from '@/components/history/HistoryScreen';
import { gated } from '@/components/shell/gated';

export default gated('member', HistoryScreen);
