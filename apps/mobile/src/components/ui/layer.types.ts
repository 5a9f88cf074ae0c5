import type { ReactNode } from 'react';

export type LayerProps = {
  label: string;
  covered: boolean;
  onDismiss: () => void;
  children: ReactNode;
};
