import { gated } from '@/components/shell/gated';
import { EmptyState, Screen } from '@/components/ui';

export default gated('subscriber', () => (
  <Screen inTabs title="Wall">
    <EmptyState icon="construct-outline" title="This tab is not built yet" />
  </Screen>
));
