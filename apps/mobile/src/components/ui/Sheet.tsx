import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, radii, sizes, spacing } from '@/theme';

import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useEntrance } from './useEntrance';
import { useFooterEdge } from './useFooterEdge';
import { useCovered } from './useLayerOrder';

type SheetProps = {
  /** Leave it out to show the sheet for as long as it is mounted. */
  visible?: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn off for a body that holds its own list; the sheet then takes the full height. */
  scroll?: boolean;
};

export function Sheet({ visible = true, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children, footer, scroll = true }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useEntrance(160);
  const { edge, bodyProps } = useFooterEdge();
  const covered = useCovered();

  // A keyboard left open by the screen below would cover the sheet. The field is noted during the
  // first render, before a field of the sheet can take the focus.
  const [fieldBelow] = useState(() =>
    Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null,
  );
  useEffect(() => fieldBelow?.blur(), [fieldBelow]);

  return (
    <Layer covered={covered} label={title} onDismiss={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.panel,
            !scroll && styles.fill,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text
              variant="title"
              level={2}
              numberOfLines={3}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="muted" onPress={() => onClose()} />
          </Row>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
              {...bodyProps}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.fill]}>{children}</View>
          )}
          {footer ? <View style={[styles.footer, edge]}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost covered={covered} />
    </Layer>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.page,
  },
  fill: { flex: 1 },
  title: { flex: 1, minWidth: 0 },
  header: { padding: spacing.sm, paddingLeft: spacing.lg, paddingBottom: 0 },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
