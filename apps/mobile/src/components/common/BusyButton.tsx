import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui';

type BusyButtonProps = Omit<ButtonProps, 'onPress' | 'loading'> & {
  /** It shows its own failure, as `attempt` does. */
  onPress(): Promise<unknown>;
};

/**
 * A button that shows its work and takes no second tap until that is done. In a list, which reuses
 * its rows, give it the item's id as its key.
 */
export function BusyButton({ onPress, ...button }: BusyButtonProps): ReactElement {
  const work = useMutation({ mutationFn: () => onPress() });
  return <Button loading={work.isPending} onPress={() => work.mutate()} {...button} />;
}
