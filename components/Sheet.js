import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OverlayModal } from './OverlayModal';
import { useBottomInset } from '../hooks/useBottomInset';
import { t } from '../i18n';
import { colors, radii, shadows, sizes, spacing } from '../utils/theme';

/**
 * A floating sheet, open for as long as it is rendered. iOS cannot present one modal while another
 * closes, so a sequence of steps changes the content of one `Sheet`.
 */
export function Sheet(panelProps) {
  return (
    <OverlayModal onRequestClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </OverlayModal>
  );
}

/** The scrim and the panel alone, for a route that is presented as a transparent modal. */
export function SheetPanel({ overline, title, onClose, children }) {
  const margins = {
    marginTop: useSafeAreaInsets().top + spacing.lg,
    marginBottom: useBottomInset(),
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        entering={FadeInDown}
        onAccessibilityEscape={onClose}
        style={[styles.panel, margins]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.header}>
            {Boolean(overline) && (
              <AppText variant="overline" numberOfLines={2}>
                {overline}
              </AppText>
            )}
            <AppText variant="title" role="heading">
              {title}
            </AppText>
          </View>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
            style={styles.closeButton}
          />
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    marginHorizontal: sizes.floatingInset,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: spacing.xl },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingRight: spacing.xxxl },
  closeButton: { position: 'absolute', top: spacing.md, right: spacing.sm },
});
