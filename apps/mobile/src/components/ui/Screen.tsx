import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, spacing } from '@/theme';

import { PullToRefresh } from './PullToRefresh';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useFooterEdge } from './useFooterEdge';

export type ScreenProps = Partial<ScreenHeaderProps> & {
  children?: ReactNode;
  /** Takes the place of the standard header. */
  header?: ReactNode;
  /** Stays under the header while the body scrolls. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn off for a body that holds its own list. */
  scroll?: boolean;
  /** Turn off for a body that reaches the edges. */
  padded?: boolean;
  /** The tab bar under this screen already clears the home bar. */
  inTabs?: boolean;
  refreshing?: boolean;
  onRefresh?: () => void;
  scrollRef?: Ref<ScrollView>;
};

export function Screen({
  title,
  header,
  banner,
  footer,
  children,
  scroll = true,
  padded = true,
  inTabs = false,
  refreshing = false,
  onRefresh,
  scrollRef,
  ...heading
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { edge, bodyProps } = useFooterEdge();
  const top = header ?? (title === undefined ? null : <ScreenHeader title={title} {...heading} />);
  const body = padded && [styles.padded, !top && styles.headless];
  return (
    // The inset is on the outer view, so that the keyboard's padding replaces it and adds nothing.
    <View style={[styles.screen, { paddingBottom: inTabs ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {top}
        <View style={styles.banner}>{banner}</View>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            {...(footer ? bodyProps : null)}
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />
            }
            style={styles.fill}
            contentContainerStyle={[styles.content, body]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, body]}>{children}</View>
        )}
        {footer ? <View style={padded && [styles.footer, edge]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  // The offset parts a banner from the body without leaving a gap when it draws nothing.
  banner: { top: -spacing.xs, gap: spacing.xs, paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 1 },
  headless: { paddingTop: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
