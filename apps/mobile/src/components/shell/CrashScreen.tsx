import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState, Screen } from '@/components/ui';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ErrorState
        title="This screen failed"
        message={`What you logged is still saved. ${error.message}`}
        onRetry={retry}
      />
    </Screen>
  );
}
