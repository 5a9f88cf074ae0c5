import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { confirm } from '@/components/ui';

import { goBack } from './navigation';

/**
 * Asks before a form with changes is left, by its Back button or the system's. Gives the way to
 * leave unasked, for after a save. `onLeft` runs once the form is gone, its changes saved or given up.
 */
export function useLeaveGuard(hasChanges: boolean, onLeft?: () => void): () => void {
  const [isLeaving, setLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, async () => {
    const isSure = await confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    setLeaving(isSure);
  });

  // Leaving waits for this render, which lifts the guard above.
  useEffect(() => {
    if (!isLeaving) return;
    goBack();
    return onLeft;
  }, [isLeaving, onLeft]);

  return () => setLeaving(true);
}
