import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { LayerProps } from './layer.types';

/**
 * Covers the app with a plain view on the window. iOS presents one modal at a time, so a `Modal`
 * would block a second sheet, and the photo picker or share sheet that a choice opens.
 */
export function Layer({ covered, onDismiss, children }: LayerProps): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View aria-hidden={covered} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
