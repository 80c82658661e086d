import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RetryBanner } from './RetryBanner';
import { ScreenInsetsContext } from '../contexts/ScreenInsetsContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { useIsOffline } from '../hooks/useIsOffline';
import { colors, sizes, spacing } from '../utils/theme';

// Content disappears behind the middle of the bar, where its rounded ends are widest.
const HEADER_OVERLAP = sizes.navigationBar / 2;

/**
 * The frame of every screen: safe areas, keyboard avoidance and the retry banner. Its child is a
 * `ScrollContent`, or a virtualized list that spreads `useScrollProps()`.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.header] A `NavigationBar`, which the content scrolls under.
 * @param {React.ReactNode} [props.footer] Buttons that stay above the home bar and the keyboard.
 * @param {boolean} [props.hasTabBar]
 * @param {object[]} [props.queries] The retry banner shows while any of these has failed.
 */
export function Screen({ header, footer, hasTabBar = false, queries = [], style, children }) {
  const topInset = Math.max(useSafeAreaInsets().top + spacing.xs, sizes.floatingInset);
  const bottomInset = useBottomInset() + (hasTabBar ? sizes.tabBar + spacing.md : 0);
  const isOffline = useIsOffline();
  const failedQueries = queries.filter((query) => query.isError);
  const hasRetryBanner = failedQueries.length > 0 && !isOffline;
  const hasFooter = Boolean(footer) || hasRetryBanner;
  const contentInsets = {
    paddingTop: spacing.lg + (header ? HEADER_OVERLAP : 0),
    paddingBottom: spacing.lg + (hasFooter ? 0 : bottomInset),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar and the tab bar, so the footer needs no inset above it.
      keyboardVerticalOffset={hasFooter ? sizes.floatingInset - bottomInset : 0}
      style={[styles.screen, { paddingTop: topInset }, style]}
    >
      {header}
      <View style={[styles.content, header && styles.contentUnderHeader]}>
        <ScreenInsetsContext value={contentInsets}>{children}</ScreenInsetsContext>
      </View>
      {hasFooter && (
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.footer}
          contentContainerStyle={[styles.footerContent, { paddingBottom: bottomInset }]}
        >
          {hasRetryBanner && <RetryBanner failedQueries={failedQueries} />}
          {footer}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  contentUnderHeader: { marginTop: -HEADER_OVERLAP },
  // An error in large text could otherwise push the buttons off the screen.
  footer: { flexGrow: 0, maxHeight: '60%' },
  footerContent: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: sizes.pageMargin },
});
