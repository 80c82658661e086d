import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useBottomInset } from '../hooks/useBottomInset';
import { t } from '../i18n';
import { playSelectionHaptic } from '../utils/haptics';
import { colors, outlinedSurface, radii, shadows, sizes, spacing } from '../utils/theme';
import { LIMITED_FONT_SCALE } from '../utils/typography';

const TAB_ICONS = { index: 'home', history: 'time', blacklist: 'ban', settings: 'settings' };

export function TabBar({ state, navigation }) {
  const bottomInset = useBottomInset();

  function selectTab(route) {
    // The event makes the current tab's list scroll to its top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    playSelectionHaptic();
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { bottom: bottomInset }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeName={route.name}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

function TabButton({ routeName, isSelected, onPress }) {
  const color = isSelected ? colors.primaryText : colors.textSecondary;
  const icon = isSelected ? TAB_ICONS[routeName] : `${TAB_ICONS[routeName]}-outline`;
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon name={icon} size={23} color={color} />
      <AppText color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.label}>
        {t(`common.tabs.${routeName}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...outlinedSurface,
    position: 'absolute',
    left: sizes.floatingInset,
    right: sizes.floatingInset,
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
});
