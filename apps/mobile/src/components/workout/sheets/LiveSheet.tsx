import type { ReactElement, ReactNode } from 'react';

import { Button, Sheet } from '@/components/ui';

interface LiveSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A sheet whose changes take effect as they are made, so closing it in any way loses nothing. */
export function LiveSheet(props: LiveSheetProps): ReactElement {
  return <Sheet {...props} footer={<Button label="Done" onPress={props.onClose} />} />;
}
