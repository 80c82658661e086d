import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useNavigateBack } from '../hooks/useNavigateBack';
import { t } from '../i18n';
import { outlinedSurface, radii, shadows, sizes, spacing } from '../utils/theme';
import { LIMITED_FONT_SCALE } from '../utils/typography';

const DISMISS_ICONS = { back: 'chevron-back', close: 'close' };

/** The floating bar of a pushed screen. `dismissKind` is "back", "close" or null. */
export function NavigationBar({ title, dismissKind = 'back', actions }) {
  const navigateBack = useNavigateBack();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {dismissKind && (
          <IconButton
            icon={DISMISS_ICONS[dismissKind]}
            label={t(`common.${dismissKind}`)}
            onPress={navigateBack}
          />
        )}
      </View>
      <AppText
        variant="headline"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...outlinedSurface,
    height: sizes.navigationBar,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.floatingInset,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
    zIndex: 1,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
