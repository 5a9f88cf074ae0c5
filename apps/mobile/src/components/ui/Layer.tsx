import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { LayerProps } from './layer.types';

/** Covers the app. Android and browsers stack modals, and close the top one on Back or Escape. */
export function Layer({ label, covered, onDismiss, children }: LayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
