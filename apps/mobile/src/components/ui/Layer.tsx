import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { LayerProps } from './layer.types';

/** Covers the app. Android and browsers stack modals, and close the top one on Back or Escape. */
export function Layer({ label, onDismiss, children }: LayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
