import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="There is nothing here"
        message="The link may be old or mistyped."
        action={{ label: 'Go to your log', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
