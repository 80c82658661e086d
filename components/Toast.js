import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Snackbar } from './Snackbar';
import { sizes, spacing } from '../utils/theme';

/** Sits under the navigation bar, where it hides no footer button and no keyboard hides it. */
export function Toast({ message, action, onDismiss }) {
  const top = useSafeAreaInsets().top + sizes.navigationBar + spacing.lg;

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View entering={FadeInUp} style={[styles.toast, { top }]}>
      <Snackbar
        icon="information-circle-outline"
        message={message}
        actionLabel={action?.label}
        onAction={runAction}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: sizes.pageMargin, right: sizes.pageMargin },
});
