import type { ReactNode } from 'react';

export type LayerProps = { label: string; onDismiss: () => void; children: ReactNode };
